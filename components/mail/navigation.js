import {router} from 'expo-router';
import {switchAccount} from '@/helpers/accounts/accounts';

/** Screens work as the current account, which in "All inboxes" may not be the one meant. */
export function pushAs(account, pathname, params) {
    switchAccount(account.id);
    router.push({pathname, params});
}

/** @param {{mailbox?: string, folder?: string, label?: string}} params as `usePlace` reads them */
export const goToList = (account, params) => pushAs(account, '/mail', params);

export const compose = (account, params) => pushAs(account, '/compose', params);
