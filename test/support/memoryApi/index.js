// A stand-in for the server's main routes that keeps everything in memory and fails on demand.
// test/server/contract.test.js holds it to the real server's answers.
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import {ZodError} from 'zod';
import {conflict, forbidden, invalid, notFound, signedOut} from '../../../common/errors.js';
import {sendRefusal} from '../../../server/http/errors.js';
import {signUpAt} from '../accounts.js';
import {createClient} from '../client.js';
import {authRoutes} from './auth.js';
import {fileRoutes} from './files.js';
import {mailRoutes} from './mail.js';

const REFUSALS = {
    401: signedOut(),
    403: forbidden('forbidden', 'Refused on demand.'),
    404: notFound(),
    409: conflict('conflict', 'Refused on demand.'),
    500: {status: 500, code: 'server_error', message: 'Failed on demand.'},
};

/**
 * `failNext(route, fault)` spoils the next request whose `METHOD /path` starts with `route`. A fault is one of the
 * statuses above, `timeout` (no answer), `drop` (the connection breaks first) or `lose` (it breaks after the work).
 */
export async function startMemoryApi() {
    const app = Fastify({forceCloseConnections: true});
    const data = {users: new Map(), sessions: new Map(), messages: new Map(), files: new Map()};
    const faults = [];
    const requests = [];

    await app.register(multipart, {attachFieldsToBody: true, limits: {fileSize: Infinity}});
    app.setErrorHandler((error, _request, reply) =>
        sendRefusal(reply, error instanceof ZodError ? invalid(error.issues[0].message, 'Check the request.') : error),
    );
    app.setNotFoundHandler((_request, reply) => sendRefusal(reply, notFound()));

    app.addHook('onRequest', async (request, reply) => {
        const line = `${request.method} ${request.url}`;
        requests.push(line);
        const at = faults.findIndex(({route}) => line.startsWith(route));
        request.fault = at >= 0 && faults.splice(at, 1)[0].fault;
        if (request.fault in REFUSALS) throw REFUSALS[request.fault];
        if (request.fault === 'drop') request.socket.destroy();
        if (request.fault === 'drop' || request.fault === 'timeout') return reply.hijack();

        request.token = request.headers.authorization?.replace('Bearer ', '');
        request.user = data.sessions.get(request.token);
        if (!request.user && !request.routeOptions.config.public) throw signedOut();
    });
    app.addHook('onSend', async (request) => {
        if (request.fault === 'lose') request.socket.destroy();
    });

    app.get('/health', {config: {public: true}}, () => ({ok: true}));
    for (const routes of [authRoutes, mailRoutes, fileRoutes]) routes(app, data);

    const url = await app.listen({host: '127.0.0.1', port: 0});
    return {
        url,
        data,
        requests,
        api: createClient(url),
        signUp: (local, fields) => signUpAt(url, local, fields),
        failNext: (route, fault, times = 1) => faults.push(...Array(times).fill({route, fault})),
        stop: () => app.close(),
    };
}
