// The keyring's secret, kept by the system's keystore, which releases it only for a face or fingerprint.
import * as SecureStore from 'expo-secure-store';

const itemOf = (account) => `keyring.${account.id}`;
const options = (authenticationPrompt) => ({
    // A service of its own, because items that need authentication cannot share one with those that do not.
    keychainService: 'letterlock.keyrings',
    keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    requireAuthentication: true,
    authenticationPrompt,
});

export const hasBiometrics = () => SecureStore.canUseBiometricAuthentication();

export const keepSecret = (account, secret, prompt) =>
    SecureStore.setItemAsync(itemOf(account), secret, options(prompt));

/** Null once the enrolled faces or fingerprints have changed. */
export const recallSecret = (account, prompt) => SecureStore.getItemAsync(itemOf(account), options(prompt));

export const dropSecret = (account) => SecureStore.deleteItemAsync(itemOf(account), options(''));
