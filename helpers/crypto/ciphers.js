// The ciphers that a phone runs in OpenSSL: in JavaScript, Hermes takes 14 seconds for 25 MB.
import {createCipheriv, createDecipheriv} from 'react-native-quick-crypto';
import {joinBytes} from '@/common/mime/bytes';

// CAST5, Blowfish and IDEA are in OpenSSL's legacy provider, which is not loaded, and it has no Twofish.
const CFB_NAMES = {aes128: 'aes-128-cfb', aes192: 'aes-192-cfb', aes256: 'aes-256-cfb', tripledes: 'des-ede3-cfb'};
const TAG_BYTES = 16;

const cfbBy = (create) => (algorithm, key, iv, bytes) => {
    if (!CFB_NAMES[algorithm]) return null;
    const {buffer, byteOffset, length} = create(CFB_NAMES[algorithm], key, iv).update(bytes);
    return new Uint8Array(buffer, byteOffset, length);
};

function ocb(key) {
    const start = (create, nonce, associatedData) =>
        create(`aes-${key.length * 8}-ocb`, key, nonce, {authTagLength: TAG_BYTES}).setAAD(associatedData);
    return {
        async encrypt(bytes, nonce, associatedData) {
            const cipher = start(createCipheriv, nonce, associatedData);
            return joinBytes([cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
        },
        async decrypt(bytes, nonce, associatedData) {
            const cipher = start(createDecipheriv, nonce, associatedData);
            // The native side would take a tag of 8 bytes.
            if (bytes.length < TAG_BYTES) throw new Error('The OCB tag is cut short');
            cipher.setAuthTag(bytes.subarray(-TAG_BYTES));
            return joinBytes([cipher.update(bytes.subarray(0, -TAG_BYTES)), cipher.final()]);
        },
    };
}

/** Null from either CFB routine leaves the work to the OpenPGP library. */
export const ciphers = {encryptCfb: cfbBy(createCipheriv), decryptCfb: cfbBy(createDecipheriv), ocb};
