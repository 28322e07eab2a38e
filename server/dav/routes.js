import {notFound} from '../../common/errors.js';
import {toRefusal} from '../http/errors.js';
import {checkConditions} from './conditions.js';
import {brokeOff, noParent, notAllowed, sendDavRefusal, withCondition} from './errors.js';
import {putFileAtOnce} from './files/upload.js';
import {Vacancy} from './node.js';
import {requirePath} from './paths.js';
import {actorOfConnection, signInAndResolve} from './signIn.js';
import {COMPLIANCE} from './tree.js';
import {copy, move} from './verbs/copyMove.js';
import remove from './verbs/delete.js';
import get from './verbs/get.js';
import lock from './verbs/lock.js';
import {mkcalendar, mkcol} from './verbs/mkcol.js';
import post from './verbs/post.js';
import propfind from './verbs/propfind.js';
import proppatch from './verbs/proppatch.js';
import put from './verbs/put.js';
import report from './verbs/report.js';
import unlock from './verbs/unlock.js';

// A verb is `{needs, creates, run(node, request, reply, guard)}`: it `needs` that method of a node, and unless it
// `creates`, a node that exists.
const VERBS = {
    GET: get,
    HEAD: get,
    PUT: put,
    POST: post,
    DELETE: remove,
    PROPFIND: propfind,
    PROPPATCH: proppatch,
    MKCOL: mkcol,
    MKCALENDAR: mkcalendar,
    COPY: copy,
    MOVE: move,
    LOCK: lock,
    UNLOCK: unlock,
    REPORT: report,
};
const METHODS = Object.keys(VERBS);
const MEDIA_TYPE = /^[\w.+-]+\/[\w.+-]+ *(;|$)/;

const allowHeader = (methods) => ['OPTIONS', ...methods].join(', ');

// The same for every address and user, because Windows and Office ask before they sign in.
function options(request, reply) {
    return reply.headers({dav: COMPLIANCE, allow: allowHeader(METHODS), 'ms-author-via': 'DAV'}).send();
}

async function serve(request, reply) {
    const {ctx} = request.server;
    const path = requirePath(request.url);
    const actor = request.method === 'PUT' && actorOfConnection(request);
    const created = actor && (await putFileAtOnce({ctx, actor}, path, request));
    if (created) return reply.code(201).headers(created).send();

    const node = await signInAndResolve(ctx, request, path);
    const verb = VERBS[request.method];
    if (!node.exists && !verb.creates) throw notFound();
    if (!node[verb.needs]) {
        if (node.constructor === Vacancy) throw noParent();
        reply.header('allow', allowHeader(METHODS.filter((method) => node[VERBS[method].needs])));
        throw notAllowed();
    }
    return verb.run(node, request, reply, await checkConditions(node, request));
}

/** WebDAV, CalDAV and CardDAV, and the addresses at which clients look for them. */
export async function davRoutes(app) {
    // Each verb reads the body itself, once the user and the limit are known.
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', (request, body, done) => done(null));
    app.addHook('onRequest', ({headers}, reply, done) => {
        // Clients send an empty or made-up type for a file that they do not know, which Fastify would refuse.
        if (!MEDIA_TYPE.test(headers['content-type'])) headers['content-type'] = undefined;
        done();
    });
    app.setErrorHandler((error, request, reply) => {
        // A client that is still sending reads the refusal only when it is done.
        request.raw.resume();
        const refusal = request.raw.readableAborted ? brokeOff() : toRefusal(app.ctx, error);
        return sendDavRefusal(reply, withCondition(refusal));
    });

    for (const url of ['/dav', '/dav/*']) app.route({url, method: METHODS, handler: serve}).options(url, options);
    for (const url of ['/', '/principals', '/principals/']) app.propfind(url, serve).options(url, options);
    for (const url of ['caldav', 'carddav'].flatMap((name) => [`/.well-known/${name}`, `/.well-known/${name}/`])) {
        const handler = (request, reply) => reply.redirect('/dav/', 301);
        app.route({url, method: ['GET', 'OPTIONS', 'PROPFIND'], handler});
    }
}
