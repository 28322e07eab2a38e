import i18next from 'i18next';
import {showNotification} from '@/helpers/notifications';
import {forgetMessages, forgetOtherMailboxes} from './content';
import {mailboxesQuery} from './queries';
import {isSealed} from './rows';

/** Set in the account's store once there has been something to notify of, which is the moment to ask for leave. */
export const HAS_HAD_NEWS = 'mail.hasHadNews';

const MOST_NOTIFICATIONS = 4;

const t = (key, values) => i18next.t(key, {ns: 'mail', ...values});

/** A notification outlives the lock and shows on the lock screen, so it says nothing of encrypted content. */
function describe(message) {
    const body = isSealed(message) ? t('encryptedMessage') : `${message.subject || t('noSubject')}\n${message.snippet}`;
    return {id: message.id, title: message.fromName || message.from, body: body.trim(), href: `/message/${message.id}`};
}

async function announce(account, mailbox, arrivals) {
    await account.store.set(HAS_HAD_NEWS, true);
    const summary = {
        id: mailbox.id,
        title: t('newMessages', {count: arrivals.length}),
        body: mailbox.address,
        href: `/mail?mailbox=${mailbox.id}`,
    };
    for (const {href, ...notice} of arrivals.length > MOST_NOTIFICATIONS ? [summary] : arrivals.map(describe)) {
        await showNotification({...notice, data: {accountId: account.id, href}});
    }
}

/**
 * Reads each mailbox's change feed from where this device left it: it announces new mail, unless `quiet`,
 * and drops the offline copies of deleted mail, and of mailboxes that are no longer shared.
 */
export async function catchUp(account, {quiet = false} = {}) {
    const mailboxes = await account.queryClient.fetchQuery(mailboxesQuery(account));
    await account.offlineCache.restored;
    for (const mailbox of mailboxes) {
        const place = `mail.feed.v1.${mailbox.id}`;
        const params = {since: account.store.get(place)};
        const {state, changed, removedIds, arrivedIds} = await account.api.get(`/mailboxes/${mailbox.id}/changes`, {
            params,
        });
        forgetMessages(account, removedIds);
        const arrivals = changed.filter(({id}) => arrivedIds.includes(id));
        if (mailbox.notify && !quiet && arrivals.length > 0) await announce(account, mailbox, arrivals);
        if (state !== params.since) await account.store.set(place, state);
    }
    forgetOtherMailboxes(account, mailboxes);
}
