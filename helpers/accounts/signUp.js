import i18next from 'i18next';
import * as z from 'zod';
import {signUpRequest} from '@/common/accounts/schemas';
import {newPassphrase} from '@/common/keys/schemas';
import {currentLocale} from '../format';
import {createKeyring} from '../keys/keyring';
import {enterBy} from './entering';

export const signUpForm = signUpRequest
    .pick({local: true, domain: true, displayName: true, password: true, invitationCode: true})
    .extend({passphrase: newPassphrase, repeatedPassphrase: z.string()})
    // The server sees the password, and must not be able to unlock the keys with it.
    .refine((form) => form.passphrase !== form.password, {path: ['passphrase'], message: 'passphrase_is_password'})
    .refine((form) => form.passphrase === form.repeatedPassphrase, {
        path: ['repeatedPassphrase'],
        message: 'passphrases_differ',
    });

/** Makes the keys on this device. Only their protected form leaves it, and they start out locked. */
export async function signUp({passphrase, repeatedPassphrase, ...request}) {
    const keys = await createKeyring({
        address: `${request.local}@${request.domain}`,
        name: request.displayName,
        passphrase,
    });
    const personalName = i18next.t('auth:signUp.personalName');
    return enterBy('/auth/signup', {...request, ...keys, personalName, locale: currentLocale()});
}
