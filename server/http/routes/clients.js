import * as z from 'zod';
import {isEmailAddress, splitAddress} from '../../../common/addresses.js';
import {appleProfile} from '../../net/clientSetup/appleProfile.js';
import {autoconfig} from '../../net/clientSetup/autoconfig.js';
import {davServers, mailServers} from '../../net/clientSetup/servers.js';
import {routesAbout} from '../describe.js';
import {asDownload} from '../download.js';

const route = routesAbout('Other clients');

const PROFILE = {name: 'Letterlock.mobileconfig', mime: 'application/x-apple-aspen-config'};

const mailServer = z.object({
    host: z.string(),
    ports: z.array(z.object({port: z.int(), security: z.enum(['tls', 'starttls', 'none'])})),
});
const davServer = mailServer.extend({url: z.string()});
const clientSettings = z.object({
    username: z.string(),
    appleProfileUrl: z.string(),
    imap: mailServer,
    pop3: mailServer,
    smtp: mailServer,
    webdav: davServer,
    caldav: davServer,
    carddav: davServer,
});

export default async function clientRoutes(app) {
    const {ctx} = app;

    app.get('/client-settings', route('Where mail and DAV clients connect', {answer: clientSettings}), ({actor}) => ({
        username: actor.address,
        appleProfileUrl: `${ctx.settings.publicUrl}/apple.mobileconfig?address=${actor.address}`,
        ...mailServers(ctx),
        ...davServers(ctx, actor),
    }));

    // Thunderbird asks the host `autoconfig.DOMAIN` for the first, and the domain itself for the second.
    for (const path of ['/mail/config-v1.1.xml', '/.well-known/autoconfig/mail/config-v1.1.xml']) {
        app.get(path, route("Thunderbird's autoconfig", {isPublic: true, download: 'text/xml'}), (request, reply) =>
            reply.type('text/xml; charset=utf-8').send(autoconfig(ctx)),
        );
    }

    // Public, since only Safari can install it. It is the same whether or not the account exists.
    const isOurs = (address) =>
        isEmailAddress(address) && ctx.settings.mailDomains.includes(splitAddress(address).domain);
    app.get(
        '/apple.mobileconfig',
        route("A configuration profile for Apple's Mail, Calendar and Contacts", {
            isPublic: true,
            querystring: z.object({address: z.string().trim().toLowerCase().refine(isOurs)}),
            download: PROFILE.mime,
        }),
        ({query}, reply) => asDownload(reply, PROFILE).send(appleProfile(ctx, query.address)),
    );
}
