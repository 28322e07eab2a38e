import {hash} from 'node:crypto';
import {signedOut} from '../../common/errors.js';
import {authenticateClient} from '../accounts/passwords.js';
import {resolve} from './tree.js';

const signedInConnections = new WeakMap();

function credentialsOf({headers, ip}) {
    const bytes = Buffer.from(/^Basic +(\S+)$/i.exec(headers.authorization)?.[1] ?? '', 'base64');
    // RFC 7617 §B.2: older clients send Latin-1.
    const text = bytes.toString().includes('\ufffd') ? bytes.toString('latin1') : bytes.toString();
    const colon = text.indexOf(':');
    if (colon < 1) throw signedOut();
    return {address: text.slice(0, colon), password: text.slice(colon + 1), ip};
}

const proofOf = ({ip, headers}) => hash('sha256', `${ip} ${headers.authorization}`);

/**
 * A connection that repeats its password keeps its actor, as an IMAP connection does. That holds only for a statement
 * that checks a right, because it also sees whether the credential still stands.
 */
export function actorOfConnection(request) {
    const known = signedInConnections.get(request.raw.socket);
    return known?.proof === proofOf(request) ? known.actor : null;
}

/** Signs the request in, and finds its node. */
export async function signInAndResolve(ctx, request, path) {
    const known = actorOfConnection(request);
    const node = known && (await resolve({ctx, actor: known}, path).catch(() => null));
    if (node?.right) return node;

    const {socket} = request.raw;
    signedInConnections.delete(socket);
    const actor = await authenticateClient(ctx, credentialsOf(request));
    signedInConnections.set(socket, {proof: proofOf(request), actor});
    return resolve({ctx, actor}, path);
}
