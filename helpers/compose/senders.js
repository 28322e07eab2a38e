import {normalizeAddress} from '@/common/addresses';
import {SECOND} from '@/common/units';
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

/** With the latest aliases and signatures if the server answers soon, and otherwise as the device knows them. */
export async function loadMailboxes(account) {
    const query = mailboxesQuery(account);
    const patience = new Promise((resolve) => setTimeout(resolve, SECOND));
    await Promise.race([account.queryClient.prefetchQuery({...query, staleTime: 0}), patience]);
    return account.queryClient.ensureQueryData(query);
}

export const findSender = async (account, ...wishes) => chooseSender(await loadMailboxes(account), ...wishes);
