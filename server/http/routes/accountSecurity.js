import * as z from 'zod';
import * as schemas from '../../../common/accounts/schemas.js';
import {idParams, pageOf, wholePage} from '../../../common/schemas.js';
import {createAppPassword} from '../../accounts/appPasswords.js';
import {listCredentials, revokeCredential} from '../../accounts/credentials.js';
import {changePassword} from '../../accounts/passwordChanges.js';
import {
    confirmRecoveryAddress,
    getSecurity,
    proposeRecoveryAddress,
    removeRecoveryAddress,
} from '../../accounts/recovery.js';
import {proposeTotpSecret, replaceBackupCodes, turnOffSecondStep, turnOnSecondStep} from '../../accounts/secondStep.js';
import {routesAbout} from '../describe.js';

const route = routesAbout('Sign-in safety');
const {confirmation, credential} = schemas;
const backupCodes = z.object({backupCodes: z.array(z.string())});

export default async function accountSecurityRoutes(app) {
    const {ctx} = app;

    app.get('/account/security', route('My recovery address and second step', {answer: schemas.security}), ({actor}) =>
        getSecurity(ctx, actor),
    );

    app.post(
        '/account/password',
        route('Change my password, and sign out my other devices', {body: schemas.passwordChange}),
        ({actor, body}) => changePassword(ctx, actor, body),
    );

    app.post(
        '/account/recovery',
        route('Mail a code to a new recovery address', {body: schemas.recoveryRequest}),
        ({actor, body}) => proposeRecoveryAddress(ctx, actor, body),
    );

    app.post(
        '/account/recovery/confirm',
        route('Confirm the recovery address', {body: z.object({code: schemas.code})}),
        ({actor, body}) => confirmRecoveryAddress(ctx, actor, body.code),
    );

    app.post('/account/recovery/removal', route('Remove the recovery address', {body: confirmation}), ({actor, body}) =>
        removeRecoveryAddress(ctx, actor, body.password),
    );

    app.post(
        '/account/second-step/secret',
        route('Make a secret for an authenticator app', {answer: z.object({secret: z.string(), uri: z.string()})}),
        ({actor}) => proposeTotpSecret(actor),
    );

    app.post(
        '/account/second-step',
        route('Turn two-step sign-in on', {body: schemas.secondStepRequest, answer: backupCodes}),
        ({actor, body}) => turnOnSecondStep(ctx, actor, body),
    );

    app.post(
        '/account/second-step/removal',
        route('Turn two-step sign-in off', {body: confirmation}),
        ({actor, body}) => turnOffSecondStep(ctx, actor, body.password),
    );

    app.post(
        '/account/backup-codes',
        route('Replace my backup codes', {body: confirmation, answer: backupCodes}),
        ({actor, body}) => replaceBackupCodes(ctx, actor, body.password),
    );

    app.post(
        '/account/app-passwords',
        route('Create an app password, which is shown only this once', {
            body: schemas.appPasswordRequest,
            created: credential.extend({appPassword: z.string()}),
        }),
        ({actor, body}) => createAppPassword(ctx, actor, body),
    );

    for (const [path, kind, title] of [
        ['/account/app-passwords', 'app_password', 'app passwords'],
        ['/account/devices', 'session', 'signed-in devices'],
    ]) {
        app.get(path, route(`List my ${title}`, {answer: pageOf(credential)}), async ({actor}) =>
            wholePage(await listCredentials(ctx, actor, kind)),
        );
        app.delete(`${path}/:id`, route(`Revoke one of my ${title}`, {params: idParams}), ({actor, params}) =>
            revokeCredential(ctx, actor, kind, params.id),
        );
    }
}
