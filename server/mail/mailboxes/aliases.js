import {invalid, notFound} from '../../../common/errors.js';
import {MAX_ALIASES} from '../../../common/limits.js';
import {routeAddress} from '../../accounts/addresses.js';
import {transact} from '../../storage/database.js';
import {announceMailbox, requireMailbox} from './lookup.js';
import {claimFurtherAddress, getMailbox} from './mailboxes.js';

export function addAlias(ctx, actor, mailboxId, parts) {
    return transact(ctx, async (ctx) => {
        const {aliases} = await requireMailbox(ctx, actor, mailboxId, 'manage');
        if (aliases.length >= MAX_ALIASES) {
            throw invalid('too_many_aliases', `A mailbox can have at most ${MAX_ALIASES} aliases.`);
        }
        await routeAddress(ctx, await claimFurtherAddress(ctx, actor, parts), mailboxId);
        announceMailbox(ctx, mailboxId);
        return getMailbox(ctx, actor, mailboxId);
    });
}

/** Mail to the address is refused from now on, and nobody can take it again. */
export async function removeAlias(ctx, actor, mailboxId, address) {
    const {aliases} = await requireMailbox(ctx, actor, mailboxId, 'manage');
    if (!aliases.includes(address)) throw notFound('This mailbox has no such alias.');
    await routeAddress(ctx, address, null);
    announceMailbox(ctx, mailboxId);
}
