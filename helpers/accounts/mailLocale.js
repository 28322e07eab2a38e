import {currentLocale} from '../format';

const LAST_LOCALE = 'lastLocale';

/**
 * Tells the server in which language to write the account's mail. Only a change on this device counts,
 * so that two devices in different languages do not keep overruling each other.
 */
export async function shareLocale(account) {
    const locale = currentLocale();
    if (!account.store.get(LAST_LOCALE)) await account.store.set(LAST_LOCALE, locale);
    if (account.user.locale !== null && account.store.get(LAST_LOCALE) === locale) return;
    await account.setUser(await account.api.patch('/account', {locale}));
    await account.store.set(LAST_LOCALE, locale);
}
