import {normalizeAddress} from '@/common/addresses';
import {protectionFault} from '@/common/keys/protection';
import {KeyError} from '@/common/pgp/errors';
import {KB} from '@/common/units';
import {run} from '@/helpers/crypto/engine';
import {openedKeys, ownPublicKeys} from './lock';
import {provenPublicKey, publicKeyFile} from './ownKeys';
import {pinOnFirstUse} from './pins';
import {findRecipientKeys, requireRecipientKeys} from './recipients';
import {
    currentPublicKeys,
    findSenderKeyring,
    holderKeys,
    openShared,
    publicKeyOfKeyring,
    withPrivateKeys,
} from './sharedKeys';
import {offerKind, signatureStatus} from './trust';

// Enough of a message to find its sender in. If it is not, the signature merely stays unverified.
const HEAD_BYTES = 256 * KB;

const addressesOf = (...lists) =>
    lists.flatMap((list) => list ?? []).map((one) => normalizeAddress(one.address ?? one));

/** @param sender `{from, mailboxId}` */
export async function senderKeys(account, sender) {
    const keyring = await findSenderKeyring(account, sender);
    const publicKey = keyring ? publicKeyOfKeyring(keyring) : ownPublicKeys(account)[0];
    const [signingKey] = (keyring ? await openShared(account, keyring) : openedKeys(account)).privateKeys;
    if ((await run('describeKey', publicKey)).status !== 'ok') throw new KeyError('own_key_unusable');
    return {publicKey, signingKey};
}

/**
 * Signs and encrypts mail. A Bcc recipient's copy is their `keyPacket` followed by the ciphertext.
 * @param fields as `buildMessage` takes them
 */
export async function sealMessage(account, fields, {mailboxId} = {}) {
    const {publicKey, signingKey} = await senderKeys(account, {from: fields.from, mailboxId});
    const [open, blind] = [addressesOf(fields.to, fields.cc), [...new Set(addressesOf(fields.bcc))]];
    const keys = await requireRecipientKeys(account, [...open, ...blind]);
    const {ciphertext, keyPackets} = await run('sealMail', fields, {
        publicKeys: [...open.map((address) => keys.get(address)), publicKey],
        blindKeys: blind.map((address) => keys.get(address)),
        signingKey,
    });
    return {ciphertext, bccKeys: blind.map((address, index) => ({address, keyPacket: keyPackets[index]}))};
}

const writerKeys = async (account, sender) => holderKeys(account, await findSenderKeyring(account, sender));

/** Encrypts a draft, Bcc and all, for those who write from the mailbox. It needs no passphrase. */
export async function sealDraft(account, fields, {mailboxId} = {}) {
    return run('sealUnsentMail', fields, await writerKeys(account, {from: fields.from, mailboxId}));
}

/** Encrypts a draft's attachment, or the device's copy of it, for the same readers as `sealDraft`. */
export const sealDraftPart = async (account, draft, bytes) =>
    run('encryptToHolders', bytes, await writerKeys(account, draft));

/** Protects mail with a new `password` and `hint`, or with those of the `conversation` that `openMessage` found. */
export async function sealWithPassword(account, fields, {mailboxId, password, hint, conversation, language}) {
    const fault = !conversation && protectionFault({password, hint});
    if (fault) throw new KeyError(fault.code);
    const sender = await senderKeys(account, {from: fields.from, mailboxId});
    const secrets = conversation ?? (await run('startConversation', password, hint));
    const addresses = addressesOf([fields.from], fields.to, fields.cc, fields.bcc);
    const {ciphertext, protection} = await run('sealProtectedMail', fields, {...secrets, addresses}, sender);
    return {ciphertext, protection: {...protection, language: language?.slice(0, 2)}};
}

/** The mailbox's key as a file: for an alias as `address`, the copy that names it. */
export async function ownKeyAttachment(account, {mailboxId, address = account.address} = {}) {
    const keyring = await findSenderKeyring(account, {from: address, mailboxId});
    const publicKey = keyring ? publicKeyOfKeyring(keyring) : await provenPublicKey(account);
    const fingerprint = await run('fingerprintOf', publicKey);
    const [{keys}] = await findRecipientKeys(account, [address]);
    const named = keys.find((key) => key.fingerprint === fingerprint && key.addresses.includes(address));
    return publicKeyFile(`OpenPGP_0x${fingerprint.slice(-16)}`, named?.publicKey ?? publicKey);
}

async function findSender(account, raw, from) {
    const address = from ?? (await run('senderIn', (await raw).slice(0, HEAD_BYTES)));
    const [sender] = await findRecipientKeys(account, [address.slice(0, 254)]);
    return sender;
}

async function judgeOffers(account, offers, sender) {
    const others = offers.map(({address}) => address).filter((address) => address !== sender.address);
    const known = [sender, ...(await findRecipientKeys(account, others))];
    return offers.map((offer) => {
        const kind = offerKind(
            offer,
            known.find(({address}) => address === offer.address),
        );
        return {...offer, kind};
    });
}

/**
 * Reads a message, with whatever OpenPGP it has. It fails as locked only if there is something to decrypt.
 * @param {Uint8Array | Promise<Uint8Array>} raw while it is on its way, the keys of `from` are looked up
 * @param {string} [options.from] the sender that the screen shows, if it does not take them from `raw`
 * @param {number} [options.maxBytes] a lower limit than the usual one on what compressed data may grow to
 * @param {boolean} [options.verify] false skips the sender's keys, and gives no `signature` or `offeredKeys`
 * @returns {Promise<{message, encryption, signature, offeredKeys, apart, conversation}>}
 */
export async function openMessage(account, raw, {mailboxId, from, maxBytes, verify = true} = {}) {
    const [bytes, sender] = await Promise.all([raw, verify ? findSender(account, raw, from) : null]);
    const publicKeys = sender?.keys.map(({publicKey}) => publicKey) ?? [];
    const opened = await withPrivateKeys(account, mailboxId, (privateKeys) =>
        run('openAnyMail', bytes, {
            privateKeys,
            publicKeys,
            currentKeys: currentPublicKeys(account, mailboxId),
            maxBytes,
        }),
    );
    if (!verify) return {...opened, signature: null, offeredKeys: []};

    const isSender = normalizeAddress(opened.message.from?.address ?? '') === sender.address;
    const signature = opened.signature && {
        ...opened.signature,
        status: isSender ? signatureStatus(opened.signature, sender) : 'unknown',
    };
    if (signature?.status === 'verified' && !sender.pin) pinOnFirstUse(account, [sender]);
    return {...opened, signature, offeredKeys: await judgeOffers(account, opened.offeredKeys, sender)};
}
