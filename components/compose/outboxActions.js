import {router} from 'expo-router';
import i18next from 'i18next';
import {SECOND} from '@/common/units';
import {confirm, showActions, showSnackbar} from '@/components/ui';
import {switchAccount} from '@/helpers/accounts/accounts';
import {findWaiting} from '@/helpers/compose/outbox';
import {discardMail, withdrawMail} from '@/helpers/compose/withdraw';
import {errorText} from '@/helpers/errorText';
import {formatDateTime} from '@/helpers/format';

const t = (key, values) => i18next.t(key, {ns: 'compose', ...values});

/** Stops a message that has not left yet, and opens it as a draft. */
export async function cancelSend(account, id) {
    const draft = await withdrawMail(account, id);
    await switchAccount(account.id);
    router.push({pathname: '/compose', params: {draft}});
}

/** Says what becomes of a message that was just sent off, and offers Undo for as long as that works. */
export function announceSending(account, id, {sendAt, undoSeconds, online}) {
    const action = {label: t('undo'), onPress: () => cancelSend(account, id)};
    if (!online) return showSnackbar(t('outbox.waiting'), {action});
    if (sendAt) return showSnackbar(t('later.scheduled', {time: formatDateTime(sendAt)}), {action});
    showSnackbar(t('outbox.sending'), undoSeconds > 0 ? {action, duration: undoSeconds * SECOND} : {});
}

async function discard(account, id) {
    const question = {
        title: t('outbox.discardTitle'),
        message: t('outbox.discardMessage'),
        confirmLabel: t('discard'),
        destructive: true,
    };
    if (await confirm(question)) await discardMail(account, id);
}

/** Offers what can be done with a message that waits on this device. */
export function openOutboxRow(account, {id}) {
    const {error} = findWaiting(account, id) ?? {};
    showActions({
        title: error ? t('outbox.refused') : t('outbox.notSentYet'),
        actions: [
            error && {
                icon: 'refresh-outline',
                label: t('retry'),
                subtitle: errorText(error),
                onPress: () => account.queue.retry(id),
            },
            {icon: 'create-outline', label: t('edit'), onPress: () => cancelSend(account, id)},
            {icon: 'trash-outline', label: t('discard'), destructive: true, onPress: () => discard(account, id)},
        ],
    });
}
