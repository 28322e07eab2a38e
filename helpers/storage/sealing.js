const FORMAT = 1;
const NONCE_END = 13;

/** AES-GCM: a format byte, the nonce, then the ciphertext. */
export async function seal(key, bytes) {
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_END - 1));
    const ciphertext = new Uint8Array(await crypto.subtle.encrypt({name: 'AES-GCM', iv}, key, bytes));
    const sealed = new Uint8Array(NONCE_END + ciphertext.length);
    sealed.set([FORMAT, ...iv]);
    sealed.set(ciphertext, NONCE_END);
    return sealed;
}

export async function unseal(key, sealed) {
    const iv = sealed.slice(1, NONCE_END);
    return new Uint8Array(await crypto.subtle.decrypt({name: 'AES-GCM', iv}, key, sealed.subarray(NONCE_END)));
}
