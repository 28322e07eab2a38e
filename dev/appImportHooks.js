import {existsSync} from 'node:fs';

const ROOT = new URL('../', import.meta.url);
const HELPERS = new URL('helpers/', ROOT).href;

/** Resolves `@/` and the extensionless imports by which the app picks a platform's file. */
export function resolve(specifier, context, nextResolve) {
    const fromRoot = specifier.startsWith('@/');
    const fromHelper = specifier.startsWith('.') && context.parentURL?.startsWith(HELPERS);
    if (!fromRoot && !fromHelper) return nextResolve(specifier, context);

    const {href} = fromRoot ? new URL(specifier.slice(2), ROOT) : new URL(specifier, context.parentURL);
    const ending = ['.web.js', '.js', '/index.js'].find((candidate) => existsSync(new URL(href + candidate)));
    return nextResolve(href + (ending ?? ''), context);
}
