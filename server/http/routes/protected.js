import path from 'node:path';
import fastifyStatic from '@fastify/static';
import * as z from 'zod';
import {protectedLink, protection} from '../../../common/keys/schemas.js';
import {id, idParams, pageOf, wholePage} from '../../../common/schemas.js';
import {acceptAnswer} from '../../protected/answers.js';
import {listLinks, revokeLinks} from '../../protected/links.js';
import {describeLink, releaseCiphertext, releaseKey} from '../../protected/opening.js';
import {routesAbout} from '../describe.js';
import {withUploadedFile} from '../fileUpload.js';

const route = routesAbout('Protected messages');
const PAGE = path.join(import.meta.dirname, '../../../dist/protected');

// The message's frame inherits this policy, and needs inline styles. Nothing may come from another host.
const POLICY = [
    "default-src 'none'",
    "script-src 'self' 'wasm-unsafe-eval'",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data:",
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
].join('; ');

const byToken = {isPublic: true, params: z.object({token: z.string()})};
const proven = protection.pick({proof: true});
const gate = protection.pick({version: true, hint: true, salt: true}).extend({
    sender: z.object({name: z.string(), address: z.string()}),
    expiresAt: z.date(),
    lockedForSeconds: z.int(),
});

async function servePage(app) {
    await app.register(fastifyStatic, {
        root: PAGE,
        serve: false,
        cacheControl: false,
        preCompressed: true,
        suppressWarning: true,
    });
    const options = {config: {public: true}, schema: {hide: true}};
    app.get('/m/:token', options, (request, reply) =>
        reply.header('content-security-policy', POLICY).header('x-robots-tag', 'noindex').sendFile('index.html'),
    );
    app.get('/m/assets/:file', options, ({params}, reply) =>
        reply.header('content-security-policy', POLICY).header('cache-control', 'no-cache').sendFile(params.file),
    );
}

export default async function protectedRoutes(app) {
    const {ctx} = app;
    await servePage(app);

    app.get(
        '/protected-messages/:id/links',
        route('The links of a message that was sent with a password', {
            params: idParams,
            answer: pageOf(protectedLink),
        }),
        async ({actor, params}) => wholePage(await listLinks(ctx, actor, params.id)),
    );

    app.delete(
        '/protected-messages/:id/links',
        route('Revoke one link, or all', {params: idParams, querystring: z.object({linkId: id.optional()})}),
        ({actor, params, query}) => revokeLinks(ctx, actor, params.id, query.linkId),
    );

    app.get('/protected/:token', route("A link's sender and hint", {...byToken, answer: gate}), ({params}) =>
        describeLink(ctx, params.token),
    );

    app.post(
        '/protected/:token/key',
        route('Prove the password, for the wrapped key', {
            ...byToken,
            body: proven,
            answer: z.object({wrappedKey: z.string(), address: z.string()}),
        }),
        ({params, body}) => releaseKey(ctx, params.token, body.proof),
    );

    app.post(
        '/protected/:token/ciphertext',
        route('Prove the password, for the message', {...byToken, body: proven, download: 'application/octet-stream'}),
        async ({params, body}, reply) =>
            reply.type('application/octet-stream').send(await releaseCiphertext(ctx, params.token, body.proof)),
    );

    app.post(
        '/protected/:token/answers',
        route('Answer with a binary OpenPGP message', {...byToken, upload: proven}),
        (request) =>
            withUploadedFile(request, proven, ({chunks, fields}) =>
                acceptAnswer(ctx, request.params.token, fields().proof, chunks),
            ),
    );
}
