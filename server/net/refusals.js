import {Refusal} from '../../common/errors.js';
import {isOutage} from '../storage/database.js';

/** What a mail client may be told about an error. Anything but a refusal is logged, and asks for another try. */
export function asRefusal(ctx, error) {
    if (error instanceof Refusal) return error;
    // ECONNECTION is how smtp-server says that a client left in the middle of a message.
    ctx.log[isOutage(error) || error.code === 'ECONNECTION' ? 'warn' : 'error']({err: error}, 'a mail command failed');
    return new Refusal(503, 'unavailable', 'The server cannot do this right now. Try again later.');
}

/** A refusal's message as one line of ASCII, since it may quote a name that a user chose. */
export const plainText = ({message}) => message.replace(/[^ -~]/g, '?');
