import * as z from 'zod';
import {
    MAX_ARMORED_KEY_LENGTH,
    MAX_HINT_LENGTH,
    MAX_KEY_LOOKUP_ADDRESSES,
    MAX_PASSWORD_LENGTH,
    MIN_PASSPHRASE_LENGTH,
} from '../limits.js';
import {id, right, language} from '../schemas.js';

const armoredKey = z.string().min(1).max(MAX_ARMORED_KEY_LENGTH);
const address = z.string().trim().toLowerCase().max(254);
const shortBytes = z.base64().min(16).max(512);
const signature = z.base64().max(8192);

export const newPassphrase = z
    .string()
    .min(MIN_PASSPHRASE_LENGTH, 'passphrase_too_short')
    .max(MAX_PASSWORD_LENGTH, 'passphrase_too_long');

export const ownKeysChange = z.object({
    publicKey: armoredKey,
    encryptedPrivateKey: armoredKey,
    keyring: z.looseObject({}),
    signature: signature.nullable(),
});

export const keyLookup = z.object({addresses: z.array(address).max(MAX_KEY_LOOKUP_ADDRESSES)});
export const addressParams = z.object({address});
export const aliasKey = z.object({publicKey: armoredKey});
export const foundKey = z.object({address, source: z.enum(['directory', 'contact', 'pinned']), publicKey: armoredKey});

/** `version` counts the saves; a change names the one it builds on. */
export const pinRecord = z.object({version: z.int().min(0), text: z.string(), signature});
export const pinRecordChange = pinRecord.extend({
    keys: z.array(z.object({address, fingerprint: z.hex().max(64), publicKey: armoredKey})),
});

const sharedKeys = z.object({
    version: z.int().min(0),
    publicKey: armoredKey,
    encryptedPrivateKeys: z.array(armoredKey).min(1),
    wrappedSecret: z.base64(),
    endorsements: z.array(signature),
});
export const sharedKeyringChange = sharedKeys.extend({holderIds: z.array(id).min(1)});
export const sharedKeyring = z.object({
    resourceId: id,
    workspaceId: id.nullable(),
    name: z.string(),
    address: z.string().nullable(),
    right,
    keys: sharedKeys.nullable(),
    needsNewKey: z.boolean(),
    readers: z.array(z.object({userId: id, address: z.string(), holdsKey: z.boolean()})),
});

/** What the server learns of a protected message. The key is wrapped by a value that only the password gives. */
export const protection = z.object({
    version: z.literal(1),
    hint: z.string().trim().min(1, 'hint_missing').max(MAX_HINT_LENGTH, 'hint_too_long'),
    salt: shortBytes,
    proof: shortBytes,
    wrappedKey: shortBytes,
    language: language.nullable().catch(null).describe('Of the notice, if not that of the account'),
});

export const protectedLink = z.object({
    id,
    address: z.string(),
    state: z.enum(['open', 'expired', 'revoked']),
    expiresAt: z.date(),
});
