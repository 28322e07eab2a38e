import * as z from 'zod';
import {localPartFault} from '../addresses.js';
import {MAX_ARMORED_KEY_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH} from '../limits.js';
import {emailAddress, id, locale, name} from '../schemas.js';

const typedAddress = z.string().trim().toLowerCase().max(254, 'address_format');
const armoredKey = z.string().min(1).max(MAX_ARMORED_KEY_LENGTH);

const localPart = typedAddress.superRefine((local, check) => {
    const fault = localPartFault(local);
    if (fault) check.addIssue(fault);
});

export const currentPassword = z.string().min(1, 'password_missing').max(MAX_PASSWORD_LENGTH, 'password_too_long');
const newPassword = z
    .string()
    .min(MIN_PASSWORD_LENGTH, 'password_too_short')
    .max(MAX_PASSWORD_LENGTH, 'password_too_long');

export const code = z.string().trim().min(1, 'code_missing').max(64, 'wrong_code');
export const displayName = z.string().trim().length(0).or(name);
const mailLocale = locale.describe('The language and region of the mail that the server writes, such as `de-CH`');
export const availabilityQuery = z.object({local: typedAddress, domain: typedAddress});
export const newAddress = z.object({local: localPart, domain: typedAddress});

export const signUpRequest = newAddress.extend({
    password: newPassword,
    displayName: displayName.default(''),
    publicKey: armoredKey,
    encryptedPrivateKey: armoredKey,
    keyring: z.looseObject({}).optional(),
    invitationCode: z.string().max(64).optional(),
    personalName: name.default('Personal').describe('The name of the first calendar and address book'),
    deviceName: name.optional(),
    locale: mailLocale.optional(),
});

export const signInRequest = z.object({
    address: typedAddress.min(1, 'address_missing'),
    password: currentPassword,
    code: code.optional().describe('The second step: a mailed, authenticator or backup code'),
    deviceName: name.optional(),
});

export const user = z.object({
    id,
    address: z.string(),
    displayName: z.string(),
    locale: mailLocale.nullable(),
    createdAt: z.date(),
    publicKey: z.string(),
    encryptedPrivateKey: z.string(),
    keyring: z.looseObject({}).nullable(),
    deletionRequestedAt: z.date().nullable(),
});

export const userChanges = z.object({displayName, locale: mailLocale}).partial();

export const session = z.object({token: z.string(), user});

/** What a sensitive change carries. A wrong password here is a 403, so it signs nobody out. */
export const confirmation = z.object({password: currentPassword});
export const passwordChange = confirmation.extend({newPassword});
export const recoveryRequest = confirmation.extend({address: emailAddress});
export const appPasswordRequest = confirmation.extend({name});

export const resetRequest = signInRequest.pick({address: true});
export const resetConfirmation = resetRequest.extend({
    code,
    newPassword,
    secondCode: code.optional().describe('An authenticator or backup code, where the account has them'),
});

export const secondStepRequest = z.discriminatedUnion('method', [
    confirmation.extend({method: z.literal('email')}),
    confirmation.extend({method: z.literal('totp'), secret: z.string().regex(/^[A-Z2-7]{32}$/), code}),
]);

export const security = z.object({
    recoveryAddress: z.string().nullable(),
    unconfirmedRecoveryAddress: z.string().nullable(),
    secondStep: z.enum(['email', 'totp']).nullable(),
    backupCodesLeft: z.int(),
});

/** A signed-in device or an app password. */
export const credential = z.object({
    id,
    name: z.string(),
    createdAt: z.date(),
    lastUsedAt: z.date().nullable(),
    current: z.boolean(),
});
