import {normalizeAddress} from '@/common/addresses';
import {allows} from '@/common/workspaces/rights';
import {mailboxesQuery} from '@/helpers/mail/queries';

const withoutTag = (address) => normalizeAddress(address).replace(/\+[^@]*/, '');

/** Every address that the user may send from, as the draft's `mailboxId`, `from` and `signature`. */
export function sendersIn(mailboxes) {
    return mailboxes
        .filter(({right}) => allows(right, 'write'))
        .flatMap(({id: mailboxId, name, address: own, aliases, signature}) =>
            [own, ...aliases].map((address) => ({mailboxId, from: {name, address}, signature: signature.trim()})),
        );
}

export const reaches = (address) => (sender) => sender.from.address === withoutTag(address);

/** The first of `addresses` that is the mailbox's, or else its main one, or else the user's own. */
export function chooseSender(mailboxes, mailboxId, addresses = []) {
    const senders = sendersIn(mailboxes);
    const its = senders.filter((sender) => sender.mailboxId === mailboxId);
    const written = addresses.filter(Boolean).map((address) => its.find(reaches(address)));
    return written.find(Boolean) ?? its[0] ?? senders[0];
}

export const loadMailboxes = (account) => account.queryClient.ensureQueryData(mailboxesQuery(account));

export const findSender = async (account, ...wishes) => chooseSender(await loadMailboxes(account), ...wishes);
