import {signedOut} from '../../common/errors.js';
import {authenticateClient} from '../accounts/passwords.js';
import {hashToken} from '../storage/secrets.js';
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

/**
 * Signs the request in, and finds its node. A connection that repeats its password keeps its actor, as an IMAP
 * connection does. That holds only for a node with a `right`: the statement that gave it has seen the credential stand.
 */
export async function signInAndResolve(ctx, request, path) {
    const {socket} = request.raw;
    const proof = hashToken(`${request.ip} ${request.headers.authorization}`);
    const known = signedInConnections.get(socket);
    if (known?.proof.equals(proof)) {
        const node = await resolve({ctx, actor: known.actor}, path).catch(() => null);
        if (node?.right) return node;
    }

    signedInConnections.delete(socket);
    const actor = await authenticateClient(ctx, credentialsOf(request));
    signedInConnections.set(socket, {proof, actor});
    return resolve({ctx, actor}, path);
}
