// Known-answer tests of the cryptography that this very device runs, native code included.
import {toBase64} from '@exodus/bytes/base64.js';
import {writeMessage} from '@/common/mime/build';
import {joinBytes, utf8Bytes, utf8Text} from '@/common/mime/bytes';
import {encryptedPart, wrapEncrypted} from '@/common/mime/pgpMime';
import {packetsIn} from '@/common/pgp/armor';
import {decrypt} from '@/common/pgp/decrypt';
import {generateKey, publicKeyOf} from '@/common/pgp/keys';
import {openMail} from '@/common/pgp/openMail';
import * as known from './knownAnswers';
import {sealMail} from './mail';
import {stretch} from './stretch';
import {randomBytes, unwrapValue} from './symmetric';

const KNOWN_KEYS = {privateKeys: [known.GNUPG_KEY], publicKeys: [known.GNUPG_KEY]};

async function isRefusedOnceAltered(armored) {
    const packets = packetsIn(utf8Bytes(armored));
    packets[packets.length - 1] ^= 1;
    const outcome = await decrypt(packets, KNOWN_KEYS).catch((error) => error);
    return outcome.code === 'pgp_damaged';
}

const CHECKS = {
    random: () => new Set(randomBytes(8192)).size === 256 && toBase64(randomBytes(16)) !== toBase64(randomBytes(16)),

    async hash() {
        return toBase64(new Uint8Array(await crypto.subtle.digest('SHA-256', utf8Bytes('abc')))) === known.SHA_256;
    },

    cipher: async () => (await unwrapValue(new Uint8Array(32), known.AES_GCM)) === known.PLAINTEXT,

    ocb: async () => utf8Text((await decrypt(utf8Bytes(known.OCB_MESSAGE), KNOWN_KEYS)).bytes) === known.PLAINTEXT,

    stretching: async () => toBase64(await stretch(known.PLAINTEXT, toBase64(new Uint8Array(16)))) === known.ARGON2ID,

    async reading() {
        const raw = writeMessage([], encryptedPart(known.GNUPG_MESSAGE));
        const {message, signature} = await openMail(raw, KNOWN_KEYS);
        return message.sections[0].text === known.GNUPG_TEXT && signature.result === 'good';
    },

    tampering: async () => (await isRefusedOnceAltered(known.GNUPG_MESSAGE)) && isRefusedOnceAltered(known.OCB_MESSAGE),

    async writing() {
        const signingKey = await generateKey({name: 'Encryption check'});
        const publicKeys = [await publicKeyOf(signingKey)];
        const bytes = joinBytes(Array.from({length: 16}, () => randomBytes(65536)));
        const {ciphertext} = await sealMail({attachments: [{bytes}]}, {publicKeys, signingKey});
        const opened = await openMail(wrapEncrypted({}, ciphertext), {privateKeys: [signingKey], publicKeys});
        return toBase64(opened.message.attachments[0].bytes) === toBase64(bytes) && opened.signature.result === 'good';
    },
};

/** @returns {Promise<{name: string, passed: boolean, reason?: string}[]>} */
export async function checkEncryption() {
    const results = [];
    for (const [name, check] of Object.entries(CHECKS)) {
        try {
            results.push({name, passed: await check()});
        } catch (error) {
            results.push({name, passed: false, reason: (error.cause ?? error).message});
        }
    }
    return results;
}
