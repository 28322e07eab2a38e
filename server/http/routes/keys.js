import * as z from 'zod';
import {user} from '../../../common/accounts/schemas.js';
import * as schemas from '../../../common/keys/schemas.js';
import {MAX_KEY_RECORD_BYTES} from '../../../common/limits.js';
import {idParams, pageOf, wholePage} from '../../../common/schemas.js';
import {saveAliasKey} from '../../keys/aliasKeys.js';
import {getDirectoryKey} from '../../keys/directory.js';
import {lookUpKeys} from '../../keys/lookUp.js';
import {replaceOwnKeys} from '../../keys/ownKeys.js';
import {getPinRecord, savePinRecord} from '../../keys/pins.js';
import {getKeyring, listKeyrings, saveKeyring} from '../../keys/sharedKeyrings.js';
import {findPublishedKey} from '../../keys/webKeyDirectory.js';
import {routesAbout} from '../describe.js';

const route = routesAbout('Keys');
const bodyLimit = MAX_KEY_RECORD_BYTES;

function serveWebKeyDirectory(app, root, params) {
    const {mailDomains} = app.ctx.settings;
    const options = {isPublic: true, params: params.extend({hash: z.string()}), download: 'application/octet-stream'};

    app.get(`${root}/hu/:hash`, route('A key, from the Web Key Directory', options), async (request, reply) => {
        const {domain = mailDomains.find((name) => name === request.hostname.toLowerCase()), hash} = request.params;
        // A proxy may forward the direct method under the server's own name, which leaves the domain open.
        const key = await findPublishedKey(app.ctx, {domains: domain ? [domain] : mailDomains, hash, ip: request.ip});
        return reply.type(options.download).send(key);
    });

    app.get(
        `${root}/policy`,
        route('Shows that there is a Web Key Directory', {isPublic: true, params, download: 'text/plain'}),
        (request, reply) => reply.type('text/plain').send(Buffer.alloc(0)),
    );
}

export default async function keyRoutes(app) {
    const {ctx} = app;

    serveWebKeyDirectory(app, '/.well-known/openpgpkey', z.object({}));
    serveWebKeyDirectory(app, '/.well-known/openpgpkey/:domain', z.object({domain: z.string().toLowerCase()}));

    app.get(
        '/keys/:address',
        route('The public key of one of our addresses', {params: schemas.addressParams, answer: schemas.foundKey}),
        ({params}) => getDirectoryKey(ctx, params.address),
    );

    app.put(
        '/keys/:address',
        route("Publish a copy of my mailbox's key that names an alias", {
            params: schemas.addressParams,
            body: schemas.aliasKey,
        }),
        ({actor, params, body}) => saveAliasKey(ctx, actor, params.address, body.publicKey),
    );

    app.post(
        '/keys/lookup',
        route('Keys from the directory, my contacts and my pins', {
            body: schemas.keyLookup,
            answer: pageOf(schemas.foundKey),
        }),
        async ({actor, body}) => wholePage(await lookUpKeys(ctx, actor, body.addresses)),
    );

    app.put(
        '/account/keys',
        route('Change my keys or their protection', {body: schemas.ownKeysChange, answer: user, bodyLimit}),
        ({actor, body}) => replaceOwnKeys(ctx, actor, body),
    );

    app.get('/account/pins', route('My signed record of accepted keys', {answer: schemas.pinRecord}), ({actor}) =>
        getPinRecord(ctx, actor),
    );

    app.put(
        '/account/pins',
        route('Save my record of accepted keys', {body: schemas.pinRecordChange, answer: schemas.pinRecord, bodyLimit}),
        ({actor, body}) => savePinRecord(ctx, actor, body),
    );

    app.get(
        '/keyrings',
        route('The keyrings of my shared mailboxes and encrypted folders', {answer: pageOf(schemas.sharedKeyring)}),
        async ({actor}) => wholePage(await listKeyrings(ctx, actor)),
    );

    app.get(
        '/keyrings/:id',
        route("A mailbox's or folder's keyring, and who may have it", {
            params: idParams,
            answer: schemas.sharedKeyring,
        }),
        ({actor, params}) => getKeyring(ctx, actor, params.id),
    );

    app.put(
        '/keyrings/:id',
        route('Create, hand on or renew a keyring', {
            params: idParams,
            body: schemas.sharedKeyringChange,
            answer: schemas.sharedKeyring,
            bodyLimit,
        }),
        ({actor, params, body}) => saveKeyring(ctx, actor, params.id, body),
    );
}
