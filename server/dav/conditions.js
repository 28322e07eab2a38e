import {invalid, Refusal} from '../../common/errors.js';
import {preconditionFailed} from './errors.js';
import {requirePath} from './paths.js';
import {resolve} from './tree.js';

// Each list can name another resource, which costs a look-up.
const MAX_LISTS = 100;
const IF_PART = /\s*(?:<([^>]*)>|\[\s*((?:W\/)?"[^"]*"|[^\]\s]*)\s*\]|(not)|([()]))/giy;

const malformed = () => invalid('bad_if_header', 'The If header is malformed.');
const bareEtag = (given) => given.trim().replace(/^W\//, '').replaceAll('"', '');

/**
 * RFC 4918 §10.4.
 * @returns {{resource?: string, conditions: {negated: boolean, token?: string, etag?: string}[]}[]}
 */
export function parseIfHeader(header) {
    const lists = [];
    let resource, conditions;
    let negated = false;
    let length = 0;
    for (const [whole, token, etag, not, bracket] of header.matchAll(IF_PART)) {
        length += whole.length;
        if (!conditions) {
            if (bracket === '(') conditions = [];
            else if (token) resource = token;
            else throw malformed();
        } else if (bracket) {
            if (bracket === '(' || negated || conditions.length === 0) throw malformed();
            lists.push({resource, conditions});
            conditions = undefined;
        } else {
            if (!not) conditions.push(token === undefined ? {negated, etag: bareEtag(etag)} : {negated, token});
            negated = Boolean(not);
        }
    }
    if (conditions || length < header.trimEnd().length || !lists.length || lists.length > MAX_LISTS) throw malformed();
    return lists;
}

function holds({etag: currentEtag, locks}, conditions) {
    return conditions.every(({negated, token, etag}) => {
        const matches = etag === undefined ? locks.some((lock) => lock.token === token) : etag === currentEtag;
        return matches !== negated;
    });
}

async function otherNodeNamed(node, resource) {
    try {
        const other = await resolve(node, requirePath(resource));
        return other.href === node.href ? null : other;
    } catch (error) {
        if (error instanceof Refusal && error.status !== 401) return {locks: []};
        throw error;
    }
}

const namesEtag = (header, current) =>
    Boolean(current) && header.split(',').some((given) => [current.etag, '*'].includes(bareEtag(given)));

// RFC 9110 §13.2.2. For GET, If-None-Match asks for 304 instead.
function meetsHttpConditions({method, headers}, current) {
    const {'if-match': match, 'if-none-match': noneMatch, 'if-unmodified-since': unmodifiedSince} = headers;
    if (match !== undefined && !namesEtag(match, current)) return false;
    if (!match && unmodifiedSince && current?.modifiedAt - Date.parse(unmodifiedSince) >= 1000) return false;
    return !noneMatch || method === 'GET' || method === 'HEAD' || !namesEtag(noneMatch, current);
}

/**
 * Refuses a request whose conditions do not hold, and returns its guard: the `lockTokens` that it submits, and the
 * `precondition(current)` that a feature checks again once it has the collection's lock.
 */
export async function checkConditions(node, request) {
    const lists = request.headers.if ? parseIfHeader(request.headers.if) : [];
    for (const list of lists) list.other = list.resource && (await otherNodeNamed(node, list.resource));

    function precondition(current) {
        const state = {etag: current?.etag, locks: node.locks};
        const meetsIf = lists.length === 0 || lists.some(({other, conditions}) => holds(other || state, conditions));
        if (!meetsIf || !meetsHttpConditions(request, current)) throw preconditionFailed();
    }
    precondition(node.exists ? node : null);
    return {precondition, lockTokens: lists.flatMap(({conditions}) => conditions.flatMap(({token}) => token ?? []))};
}
