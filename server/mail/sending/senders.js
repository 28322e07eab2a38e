import {forbidden, Refusal} from '../../../common/errors.js';
import {findOpenMailboxAt, requireMailbox} from '../mailboxes/lookup.js';

export const notYourAddress = (address) => forbidden('not_your_address', `You cannot send as <${address}>.`);

/** The mailbox that has this address or alias, if the actor may send from it. */
export async function mailboxToSendAs(ctx, actor, address) {
    const mailbox = await findOpenMailboxAt(ctx, address);
    if (!mailbox) throw notYourAddress(address);
    return requireMailbox(ctx, actor, mailbox.id, 'write').catch((error) => {
        throw error instanceof Refusal && error.status !== 401 ? notYourAddress(address) : error;
    });
}
