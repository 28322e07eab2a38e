import i18next from 'i18next';
import {confirm} from '@/components/ui/questions';
import {signOut} from '@/helpers/accounts/accounts';
import {goToInbox} from './navigation';

export async function leaveAccount(account) {
    await signOut(account);
    goToInbox();
}

/** Signs out once the user has heard what leaves the device, and above all what was never sent. */
export async function confirmSignOut(account) {
    const t = i18next.getFixedT(null, 'settings');
    const count = account.queue.entries().length;
    const agreed = await confirm({
        title: t('signOut.title', {address: account.address}),
        message: count > 0 ? t('signOut.unsent', {count}) : t('signOut.message'),
        confirmLabel: count > 0 ? t('signOut.anyway') : t('signOut.action'),
        destructive: true,
    });
    if (agreed) await leaveAccount(account);
}
