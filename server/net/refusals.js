import {Refusal} from '../../common/errors.js';
import {isOutage} from '../storage/database.js';

/** What a mail client may be told about an error. Anything but a refusal is logged, and asks for another try. */
export function asRefusal(ctx, error) {
    if (error instanceof Refusal) return error;
    ctx.log[isOutage(error) ? 'warn' : 'error']({err: error}, 'a mail command failed');
    return new Refusal(503, 'unavailable', 'The server cannot do this right now. Try again later.');
}
