import * as z from 'zod';
import {
    availabilityQuery,
    resetConfirmation,
    resetRequest,
    session,
    signInRequest,
    signUpRequest,
} from '../../../common/accounts/schemas.js';
import {isAvailable} from '../../accounts/addresses.js';
import {revokeCredential} from '../../accounts/credentials.js';
import {requestReset, resetPassword} from '../../accounts/passwordChanges.js';
import {signIn} from '../../accounts/signIn.js';
import {signUp} from '../../accounts/signUp.js';
import {routesAbout} from '../describe.js';

const route = routesAbout('Sign-in');
const availability = z.object({available: z.boolean()});

export default async function authRoutes(app) {
    const {ctx} = app;

    app.get(
        '/auth/available',
        route('Check whether an address is free', {
            isPublic: true,
            querystring: availabilityQuery,
            answer: availability,
        }),
        async ({query, ip}) => ({available: await isAvailable(ctx, query, ip)}),
    );

    app.post(
        '/auth/signup',
        route('Create an account', {isPublic: true, body: signUpRequest, created: session}),
        ({body, ip}) => signUp(ctx, body, ip),
    );

    app.post('/auth/login', route('Sign in', {isPublic: true, body: signInRequest, answer: session}), ({body, ip}) =>
        signIn(ctx, body, ip),
    );

    app.post('/auth/logout', route('End this sign-in'), ({actor}) =>
        revokeCredential(ctx, actor, 'session', actor.credentialId),
    );

    app.post(
        '/auth/reset',
        route('Mail a reset code, if the account has a recovery address', {isPublic: true, body: resetRequest}),
        ({body, ip}) => requestReset(ctx, body.address, ip),
    );

    app.post(
        '/auth/reset/confirm',
        route('Set a new password with a reset code, and end every sign-in', {isPublic: true, body: resetConfirmation}),
        ({body, ip}) => resetPassword(ctx, body, ip),
    );
}
