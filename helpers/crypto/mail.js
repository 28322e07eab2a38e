import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {normalizeAddress} from '@/common/addresses';
import {utf8Bytes, utf8Text} from '@/common/mime/bytes';
import {headerOf} from '@/common/mime/parts';
import {buildPayload} from '@/common/mime/pgpMime';
import {addressOf} from '@/common/mime/writeHeaders';
import {decrypt} from '@/common/pgp/decrypt';
import {encryptToHolders, encryptToRecipients} from '@/common/pgp/encrypt';
import {autocryptHeader} from '@/common/pgp/keys';
import {openMail} from '@/common/pgp/openMail';
import {signRecord, verifyRecord} from '@/common/pgp/records';
import {ANSWER_HEADER, stretchPassword, TICKET_HEADER, wrapSessionKey} from './protection';
import {newSalt} from './stretch';

export const sealMail = (fields, keys) => encryptToRecipients(buildPayload({...fields, bcc: []}), keys);

export const sealUnsentMail = (fields, publicKeys) => encryptToHolders(buildPayload(fields), publicKeys);

/** All that protecting a message takes, without the password itself. */
export async function startConversation(password, hint) {
    const salt = newSalt();
    return {version: 1, hint: hint.trim(), salt, ...(await stretchPassword(password, salt))};
}

/** Signed, so that nobody can choose the password of our reply; encrypted, since it names the Bcc recipients. */
async function writeTicket(conversation, {publicKey, signingKey}) {
    const signature = await signRecord('ticket', conversation, signingKey);
    const sealed = await encryptToHolders(utf8Bytes(JSON.stringify({conversation, signature})), [publicKey]);
    return toBase64(sealed).replace(/.{72}/g, '$& ');
}

/** The conversation in a ticket of our own, and whether one of `currentKeys` signed it; null for anything else. */
async function readTicket(ticket, {privateKeys, currentKeys = []}) {
    try {
        const {bytes} = await decrypt(fromBase64(ticket.replace(/\s/g, '')), {privateKeys});
        const {conversation, signature} = JSON.parse(utf8Text(bytes));
        const isSignedBy = (keys) => verifyRecord('ticket', conversation, signature, keys);
        return (await isSignedBy(privateKeys)) ? {conversation, isCurrent: await isSignedBy(currentKeys)} : null;
    } catch {
        return null;
    }
}

/** One ciphertext serves twice: the sender's key opens it as the Sent copy, and the password unwraps its key. */
export async function sealProtectedMail(fields, conversation, sender) {
    // The page encrypts an answer to the key that it finds in here, where the server cannot swap it.
    const senderKey = await autocryptHeader(sender.publicKey, addressOf(fields.from), Infinity);
    const headers = {...fields.headers, ...senderKey, [TICKET_HEADER]: await writeTicket(conversation, sender)};
    const keys = {publicKeys: [sender.publicKey], signingKey: sender.signingKey};
    const {ciphertext, sessionKey} = await sealMail({...fields, headers}, keys);
    const {version, hint, salt, proof, contentKey} = conversation;
    const wrappedKey = await wrapSessionKey(contentKey, sessionKey);
    return {ciphertext, protection: {version, hint, salt, proof, wrappedKey}};
}

/** As `openMail`, and finds the `conversation` of our own protected mail and of the answers to it. */
export async function openAnyMail(raw, keys) {
    const opened = await openMail(raw, keys);
    const {message} = opened;
    const header = headerOf(message, TICKET_HEADER.toLowerCase()) ?? headerOf(message, ANSWER_HEADER.toLowerCase());
    const ticket = header && opened.encryption === 'end-to-end' ? await readTicket(header, keys) : null;
    const isOurs = ticket?.conversation.addresses.includes(normalizeAddress(message.from?.address ?? ''));
    if (!isOurs) return {...opened, conversation: null};
    // Whoever has a retired key can read or forge its tickets, so a reply to those needs a password anew.
    return {...opened, encryption: 'password', conversation: ticket.isCurrent ? ticket.conversation : null};
}
