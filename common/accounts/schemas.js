import * as z from 'zod';
import {localPartFault} from '../addresses.js';
import {MAX_ARMORED_KEY_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH} from '../limits.js';
import {id, name} from '../schemas.js';

const typedAddress = z.string().trim().toLowerCase().max(254, 'address_format');
const armoredKey = z.string().min(1).max(MAX_ARMORED_KEY_LENGTH);

export const localPart = typedAddress.superRefine((local, check) => {
    const fault = localPartFault(local);
    if (fault) check.addIssue(fault);
});

export const currentPassword = z.string().min(1, 'password_missing').max(MAX_PASSWORD_LENGTH, 'password_too_long');
export const newPassword = z
    .string()
    .min(MIN_PASSWORD_LENGTH, 'password_too_short')
    .max(MAX_PASSWORD_LENGTH, 'password_too_long');

export const displayName = z.string().trim().length(0).or(name);
export const availabilityQuery = z.object({local: typedAddress, domain: typedAddress});
export const newAddress = z.object({local: localPart, domain: typedAddress});

export const signUpRequest = newAddress.extend({
    password: newPassword,
    displayName: displayName.default(''),
    publicKey: armoredKey,
    encryptedPrivateKey: armoredKey,
    keyring: z.looseObject({}).optional(),
    deviceName: name.optional(),
});

export const signInRequest = z.object({
    address: typedAddress.min(1, 'address_missing'),
    password: currentPassword,
    code: z.string().max(64).optional(),
    deviceName: name.optional(),
});

export const user = z.object({
    id,
    address: z.string(),
    displayName: z.string(),
    createdAt: z.date(),
    publicKey: z.string(),
    encryptedPrivateKey: z.string(),
    keyring: z.looseObject({}).nullable(),
    deletionRequestedAt: z.date().nullable(),
});

export const session = z.object({token: z.string(), user});
