import * as z from 'zod';
import {confirmation, user, userChanges} from '../../../common/accounts/schemas.js';
import {requestDeletion} from '../../accounts/deletion.js';
import {createExportTicket, exportAccount, redeemExportTicket} from '../../accounts/export.js';
import {storageOfUser} from '../../accounts/quota.js';
import {changeUser, getUser} from '../../accounts/users.js';
import {routesAbout} from '../describe.js';
import {asDownload} from '../download.js';

const route = routesAbout('Account');
const zipDownload = {download: 'application/zip', exposeHeadRoute: false};

export default async function accountRoutes(app) {
    const {ctx} = app;
    const sendExport = (actor, reply) =>
        asDownload(reply, {name: `${actor.address}.zip`, mime: 'application/zip'}).send(exportAccount(ctx, actor));

    app.get('/account', route('My account', {answer: user}), ({actor}) => getUser(ctx, actor.id));

    app.patch('/account', route('Change my name or locale', {body: userChanges, answer: user}), ({actor, body}) =>
        changeUser(ctx, actor, body),
    );

    app.get(
        '/account/storage',
        route('The storage I use', {answer: z.object({usedBytes: z.int(), quotaBytes: z.int()})}),
        ({actor}) => storageOfUser(ctx, actor.id),
    );

    app.get('/account/export', route('Download all I own', zipDownload), ({actor}, reply) => sendExport(actor, reply));

    app.post(
        '/account/export',
        route('Make a link that downloads all I own, once and within two minutes', {created: z.object({url: z.url()})}),
        ({actor}) => ({url: `${ctx.settings.publicUrl}/account/export/${createExportTicket(ctx, actor)}`}),
    );

    app.get(
        '/account/export/:ticket',
        route('Follow an export link', {...zipDownload, isPublic: true, params: z.object({ticket: z.string()})}),
        async ({params}, reply) => sendExport(await redeemExportTicket(ctx, params.ticket), reply),
    );

    app.post('/account/deletion', route('Close my account and have it purged', {body: confirmation}), ({actor, body}) =>
        requestDeletion(ctx, actor, body.password),
    );
}
