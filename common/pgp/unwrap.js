// Takes the OpenPGP layers off a message, and leaves a tree of parts that reads like any other mail.
import {latin1fromString} from '@exodus/bytes/single-byte.js';
import {normalizeAddress} from '../addresses.js';
import {MAX_PGP_LAYERS} from '../limits.js';
import {partBytes} from '../mime/decode.js';
import {readEnvelope} from '../mime/envelope.js';
import {outerLayer} from '../mime/layers.js';
import {headerOf, splitMessage} from '../mime/parts.js';
import {STORED_FILE_NAME} from '../mime/pgpMime.js';
import {decrypt} from './decrypt.js';
import {verifyInline, verifyPart} from './verify.js';

export const senderOf = (part) => normalizeAddress(readEnvelope(part).from?.address ?? '');

/**
 * Signatures are checked against the outer sender, so nobody else's name may come out of the envelope. But whoever
 * sent on another's ciphertext must not get its text quoted back: a reply goes to the one who wrote it.
 */
function senderAsReplyTo({headers}) {
    if (headerOf({headers}, 'reply-to')) return headers.filter(({key}) => key !== 'from');
    return headers.map((header) => (header.key === 'from' ? {...header, key: 'reply-to'} : header));
}

/** RFC 9788 §4: headers inside the protection take the place of those outside. */
function withOuterHeaders(inner, outer) {
    const own = senderOf(inner) === senderOf(outer) ? inner.headers : senderAsReplyTo(inner);
    // Where the sender protected the headers, a reply must not follow any that were added on the way.
    const replaced = new Set([...own.map(({key}) => key), ...(senderOf(inner) ? ['cc', 'reply-to'] : [])]);
    const kept = outer.headers.filter(({key}) => !replaced.has(key) && !key.startsWith('content-'));
    // Older programs repeat the headers in a first part, for readers that do not know the scheme.
    const [first, ...rest] = inner.children;
    const repeatsHeaders = rest.length === 1 && first.mime.startsWith('text/') && first.parameters['protected-headers'];
    return {...inner, headers: [...kept, ...own], children: repeatsHeaders ? rest : inner.children};
}

async function openInline({encrypted, part, block}, keys) {
    const {bytes, signature} = encrypted
        ? await decrypt(latin1fromString(block), keys)
        : await verifyInline(block, keys.publicKeys);
    const charset = (encrypted && /^Charset: *([\w-]+)/im.exec(block)?.[1]) || part.parameters.charset;
    return {signature, inner: {...part, headers: [], parameters: {charset}, encoding: '8bit', body: bytes}};
}

async function openMime({encrypted, part, signature}, keys) {
    if (!encrypted) {
        return {inner: part, signature: await verifyPart(part.bytes, await partBytes(signature), keys.publicKeys)};
    }
    const {bytes, ...opened} = await decrypt(await partBytes(part), keys);
    return {...opened, inner: await splitMessage(bytes)};
}

/**
 * Opens the layers that cover the whole message; only these earn a lock or a verified signature.
 * @param keys as `decrypt` takes them
 * @returns {Promise<{root, encryption: 'end-to-end' | 'stored' | null, signature}>}
 */
export async function unwrap(outermost, keys) {
    let found = {root: outermost, encryption: null, signature: null};
    for (let depth = 0; depth < MAX_PGP_LAYERS; depth++) {
        const layer = await outerLayer(found.root);
        if (!layer) break;
        const {inner, signature, filename} = await (layer.block ? openInline : openMime)(layer, keys);
        const root = withOuterHeaders(inner, found.root);
        // Anyone can sign ciphertext that they cannot read, so a signature around encryption counts for nothing.
        found = layer.encrypted
            ? {root, signature, encryption: filename === STORED_FILE_NAME ? 'stored' : 'end-to-end'}
            : {...found, root, signature: found.signature ?? signature};
        // Signed text that quotes a block of ciphertext is no encrypted message.
        if (layer.block && !layer.encrypted) break;
    }
    return found;
}
