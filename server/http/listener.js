import Fastify from 'fastify';
import {notFound} from '../../common/errors.js';
import {MAX_JSON_BYTES} from '../../common/limits.js';
import {MINUTE, SECOND} from '../../common/units.js';
import {davRoutes} from '../dav/routes.js';
import {api} from './api.js';
import {sendRefusal, toRefusal} from './errors.js';
import {inviteBodiesOnDemand} from './expectContinue.js';
import {timeRequests} from './metrics.js';
import {serveRealtime} from './realtime.js';
import {webClient} from './webClient.js';

const DAV_METHODS = ['PROPFIND', 'PROPPATCH', 'MKCOL', 'MKCALENDAR', 'COPY', 'MOVE', 'LOCK', 'UNLOCK', 'REPORT'];
const STOP_PATIENCE = 10 * SECOND;

// Nothing we send may act as a page, unless its route sets a policy of its own.
const SECURITY_HEADERS = {
    'content-security-policy': "default-src 'none';frame-ancestors 'none';sandbox",
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-resource-policy': 'same-origin',
    'referrer-policy': 'no-referrer',
    'strict-transport-security': 'max-age=31536000; includeSubDomains',
    'x-content-type-options': 'nosniff',
    'x-dns-prefetch-control': 'off',
    'x-frame-options': 'DENY',
};

/** Serves the API, DAV, socket.io and the web client on one port. */
export async function listenHttp(ctx) {
    const {settings, certificate} = ctx;
    const behindProxy = settings.trustedProxies.length > 0;
    const servesTls = certificate && !behindProxy && !(settings.loopbackOnly && settings.publicUrl.startsWith('http:'));
    const refuse = (error, request, reply) => sendRefusal(reply, toRefusal(ctx, error));

    const app = Fastify({
        https: servesTls ? certificate.options : null,
        trustProxy: behindProxy && settings.trustedProxies,
        bodyLimit: MAX_JSON_BYTES,
        connectionTimeout: 2 * MINUTE,
        routerOptions: {maxParamLength: 1024},
        frameworkErrors: refuse,
    });
    if (servesTls) certificate.onReload((options) => app.server.setSecureContext(options));
    for (const method of DAV_METHODS) app.addHttpMethod(method, {hasBody: true});
    app.decorate('ctx', ctx);
    inviteBodiesOnDemand(app.server);
    timeRequests(ctx, app);
    app.setErrorHandler(refuse);
    app.setNotFoundHandler((request, reply) => sendRefusal(reply, notFound('There is no such route.')));

    app.addHook('onRequest', (request, reply, done) => {
        reply.headers(SECURITY_HEADERS);
        done();
    });
    await app.register(api);
    await app.register(davRoutes);
    await app.register(webClient);

    const realtime = serveRealtime(ctx, app.server);
    await app.listen({host: settings.listenHost, port: settings.httpPort});
    return {
        ports: {http: app.server.address().port},
        async close() {
            realtime.close();
            const impatient = setTimeout(() => app.server.closeAllConnections(), STOP_PATIENCE);
            await app.close();
            clearTimeout(impatient);
        },
    };
}
