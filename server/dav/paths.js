import {invalid} from '../../common/errors.js';

const ORIGIN = /^https?:\/\/[^/]*/i;

export const encodeSegment = (name) => encodeURIComponent(name).replaceAll('%40', '@');

export const homeHref = (segment, actor) => `/dav/${segment}/${encodeSegment(actor.address)}/`;
export const principalHref = (actor) => homeHref('principals', actor);

/** The decoded segments of a path or URL, or null if it is malformed. */
export function splitPath(url) {
    const [path] = url.replace(ORIGIN, '').split('?', 1);
    if (!path.startsWith('/') || path.includes('#')) return null;
    try {
        const segments = path.split('/').filter(Boolean).map(decodeURIComponent);
        return segments.some((segment) => /^\.\.?$|\0/.test(segment)) ? null : segments;
    } catch {
        return null;
    }
}

/** As `splitPath`, for a request line or header. Node reads those as Latin-1, while some clients send bare UTF-8. */
export function requirePath(url) {
    const segments = splitPath(url.replace(/[\x80-\xff]/g, (byte) => `%${byte.charCodeAt(0).toString(16)}`));
    if (!segments) throw invalid('bad_path', 'The path is malformed. Names must be percent-encoded UTF-8.');
    return segments;
}
