import {invalid} from '../../common/errors.js';
import {MAX_APP_PASSWORDS} from '../../common/limits.js';
import {hashToken, typableSecret, withoutSpacing} from '../storage/secrets.js';
import {addCredential, listCredentials} from './credentials.js';
import {confirmPassword} from './passwords.js';

/** A password for one mail or DAV client. It is returned this once, and does not sign in to the app. */
export async function createAppPassword(ctx, actor, {name, password}) {
    await confirmPassword(ctx, actor, password);
    if ((await listCredentials(ctx, actor, 'app_password')).length >= MAX_APP_PASSWORDS) {
        throw invalid('too_many_app_passwords', `There can be ${MAX_APP_PASSWORDS} app passwords. Revoke one first.`);
    }
    const appPassword = typableSecret(5);
    const secretHash = hashToken(withoutSpacing(appPassword));
    return {...(await addCredential(ctx, actor.id, {kind: 'app_password', secretHash, name})), appPassword};
}
