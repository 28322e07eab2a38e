// Signatures on Letterlock's own records. They are made with the bare key, so they hold after it expires.
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import * as openpgp from 'openpgp';
import {utf8Bytes} from '../mime/bytes.js';
import {parseKey, parseKeys} from './keys.js';
import {ANY_TIME, READING} from './policy.js';

const config = {...openpgp.config, ...READING};
const {binary} = openpgp.enums.signature;

// The purpose keeps one kind of record from passing for another, or for mail.
async function literal(purpose, value) {
    const message = await openpgp.createMessage({binary: utf8Bytes(JSON.stringify(['letterlock', purpose, value]))});
    return message.packets[0];
}

async function signingKeyOf(armoredKey) {
    const key = await parseKey(armoredKey);
    return key.getSigningKey(undefined, ANY_TIME, undefined, config).catch(() => null);
}

/** @returns {Promise<string | null>} null for a key that cannot sign at all */
export async function signRecord(purpose, value, privateKey) {
    const signer = (await signingKeyOf(privateKey))?.keyPacket;
    if (!signer) return null;
    const packet = Object.assign(new openpgp.SignaturePacket(), {
        signatureType: binary,
        hashAlgorithm: openpgp.enums.hash.sha512,
        publicKeyAlgorithm: signer.algorithm,
    });
    await packet.sign(signer, await literal(purpose, value), new Date(), true, config);
    return toBase64(packet.write());
}

export async function verifyRecord(purpose, value, signature, publicKeys) {
    try {
        const packet = new openpgp.SignaturePacket();
        packet.read(fromBase64(signature), config);
        const [signer] = (await parseKeys(publicKeys)).flatMap((key) => key.getKeys(packet.issuerKeyID));
        if (packet.signatureType !== binary) return false;
        await packet.verify(signer.keyPacket, binary, await literal(purpose, value), ANY_TIME, true, config);
        return true;
    } catch {
        return false;
    }
}

// It names the record that it replaces, so it fits no other state of the account.
const keysChange = (current, next) => [
    current.encryptedPrivateKey,
    next.publicKey,
    next.encryptedPrivateKey,
    next.keyring,
];

export const signKeysChange = (current, next, privateKey) => signRecord('keys', keysChange(current, next), privateKey);

/** Whether the holder of the current key asked for the change. A key that cannot sign cannot be asked to. */
export async function isKeysChangeSigned(current, next, signature) {
    if (!(await signingKeyOf(current.publicKey))) return true;
    return verifyRecord('keys', keysChange(current, next), signature, [current.publicKey]);
}
