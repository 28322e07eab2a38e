// OpenPGP amid other content. Whoever wrote that content may have copied the block from someone else's mail, so
// ciphertext is taken out to be shown apart, and a signature says nothing of the message (RFC 9787 §6.2).
import {latin1fromString} from '@exodus/bytes/single-byte.js';
import {MAX_PGP_BLOCKS} from '../limits.js';
import {writeMessage} from '../mime/build.js';
import {joinBytes} from '../mime/bytes.js';
import {partBytes} from '../mime/decode.js';
import {findEncryptedPair, inlineBlocks} from '../mime/layers.js';
import {encryptedPart} from '../mime/pgpMime.js';
import {verifyInline} from './verify.js';

async function fromText(part, publicKeys, found) {
    const {text, blocks} = await inlineBlocks(part);
    if (blocks.length === 0) return part;
    const pieces = [];
    let position = 0;
    for (const {signed, start, end} of blocks) {
        pieces.push(latin1fromString(text.slice(position, start)));
        position = end;
        found.blocks++;
        if (signed) {
            const {bytes, signature} = await verifyInline(text.slice(start, end), publicKeys);
            pieces.push(bytes);
            found.signature ??= signature;
        } else {
            const type = `text/plain; charset=${part.parameters.charset ?? 'utf-8'}`;
            found.apart.push(writeMessage([], {type, body: latin1fromString(text.slice(start, end))}));
        }
    }
    return {...part, encoding: '8bit', body: joinBytes([...pieces, latin1fromString(text.slice(position))])};
}

async function fromPart(part, publicKeys, found) {
    if (found.blocks >= MAX_PGP_BLOCKS) return part;
    if (part.children.length === 0) return fromText(part, publicKeys, found);

    const pair = await findEncryptedPair(part.children);
    if (pair.length > 0) {
        found.blocks++;
        found.apart.push(writeMessage([], encryptedPart(await partBytes(pair[1]))));
    }
    const children = [];
    for (const child of part.children) {
        if (!pair.includes(child)) children.push(await fromPart(child, publicKeys, found));
    }
    return children.length > 0 ? {...part, children} : {...part, children, mime: 'text/plain', body: new Uint8Array()};
}

/** @returns {Promise<{root, apart: Uint8Array[], signature}>} each of `apart` is an encrypted message by itself */
export async function takeOutEmbedded(part, publicKeys = []) {
    const found = {blocks: 0, apart: [], signature: null};
    const root = await fromPart(part, publicKeys, found);
    return {root, apart: found.apart, signature: found.signature};
}
