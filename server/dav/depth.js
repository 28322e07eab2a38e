import {invalid} from '../../common/errors.js';

const DEPTHS = new Map([
    ['0', 0],
    ['1', 1],
    ['infinity', Infinity],
]);

/** The request's Depth header as a number, which must be one of `allowed`. RFC 4918 §10.2. */
export function depthOf({headers}, allowed = [0, 1, Infinity]) {
    const depth = DEPTHS.get(headers.depth?.toLowerCase() ?? 'infinity');
    if (!allowed.includes(depth)) throw invalid('bad_depth', `Depth must be ${allowed.join(' or ').toLowerCase()}.`);
    return depth;
}
