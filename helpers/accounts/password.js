import {invalid} from '@/common/errors';
import {run} from '../crypto/engine';

const opensKeys = (account, passphrase) =>
    run('openKeyring', account.user, {passphrase}).then(
        () => true,
        () => false,
    );

/** Refuses the passphrase as a password, before the server can see it. */
export async function changePassword(account, change) {
    if (await opensKeys(account, change.newPassword)) throw invalid('password_is_passphrase');
    await account.api.post('/account/password', change);
}
