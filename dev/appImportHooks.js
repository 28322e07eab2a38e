import {existsSync} from 'node:fs';

const ROOT = new URL('../', import.meta.url);
const HELPERS = new URL('helpers/', ROOT).href;
// Its browser twin starts a Web Worker, which Node lacks.
const AS_ON_PHONES = `${HELPERS}crypto/engine`;

/** Resolves `@/` and the extensionless imports by which the app picks a platform's file. */
export function resolve(specifier, context, nextResolve) {
    const fromRoot = specifier.startsWith('@/');
    const fromHelper = specifier.startsWith('.') && context.parentURL?.startsWith(HELPERS);
    if (!fromRoot && !fromHelper) return nextResolve(specifier, context);

    const {href} = fromRoot ? new URL(specifier.slice(2), ROOT) : new URL(specifier, context.parentURL);
    const endings = href === AS_ON_PHONES ? ['.js'] : ['.web.js', '.js', '/index.js'];
    const ending = endings.find((candidate) => existsSync(new URL(href + candidate)));
    return nextResolve(href + (ending ?? ''), context);
}
