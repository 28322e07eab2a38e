// A browser has no keystore that asks for a face or fingerprint, so it never keeps the secret.
export const hasBiometrics = () => false;

export const dropSecret = async () => {};
