import {existsSync} from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import {notFound} from '../../common/errors.js';

const BUILD = path.join(import.meta.dirname, '../../dist/app');
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const BUILT_FILE = /^(_expo|assets)\/|^[\w-]+\.\w+$/;

// A message's frame inherits this policy and narrows it; remote images pass here only for "Load images".
const POLICY = [
    "default-src 'none'",
    "script-src 'self' 'wasm-unsafe-eval'",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob: https: http:",
    "font-src 'self' data:",
    "connect-src 'self' blob: data:",
    "worker-src 'self' blob:",
    "manifest-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
].join('; ');

/** Serves what `npm run build` made. Every other path below /app/ is a screen of the one page. */
export async function webClient(app) {
    await app.register(fastifyStatic, {
        root: BUILD,
        serve: false,
        cacheControl: false,
        preCompressed: true,
        suppressWarning: true,
    });

    for (const entrance of ['/', '/app']) app.get(entrance, (request, reply) => reply.redirect('/app/'));
    app.get('/app/*', (request, reply) => {
        if (!existsSync(BUILD)) throw notFound('The web client is not built. Run: npm run build');
        const file = BUILT_FILE.test(request.params['*']) ? request.params['*'] : 'index.html';
        return reply
            .header('content-security-policy', POLICY)
            .header('cache-control', HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache')
            .sendFile(file);
    });
}
