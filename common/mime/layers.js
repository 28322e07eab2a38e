// Finds the OpenPGP layers in a part from `splitMessage`, without opening them. RFC 9787 §4 has the terms.
import {latin1toString} from '@exodus/bytes/single-byte.js';
import {MAX_INLINE_PGP_BYTES, MAX_PGP_BLOCKS} from '../limits.js';
import {isMerelySigned} from '../pgp/armor.js';
import {partBytes} from './decode.js';
import {headerOf, leavesOf} from './parts.js';
import {STORED_HEADER} from './pgpMime.js';

const BLOCK_ENDS = {MESSAGE: '\n-----END PGP MESSAGE-----', 'SIGNED MESSAGE': '\n-----END PGP SIGNATURE-----'};

const isShortText = ({mime, disposition, body}) =>
    mime.startsWith('text/') && disposition !== 'attachment' && body.length <= MAX_INLINE_PGP_BYTES;
// 0xC2 is the first byte of a no-break space in UTF-8.
const isBlank = (text) => !/[^\s\xc2]/.test(text);

/** One character for each byte, since a signature covers the bytes of the sender's charset. */
const rawText = async (part) => latin1toString(await partBytes(part));

/** @returns {Promise<{text, blocks: {signed: boolean, start, end}[]}>} the armored blocks of a plain text part */
export async function inlineBlocks(part) {
    const isPlain = part.mime === 'text/plain' && isShortText(part);
    const mayHaveArmor = isPlain && (part.encoding === 'base64' || latin1toString(part.body).includes('BEGIN PGP'));
    const text = mayHaveArmor ? await rawText(part) : '';
    const beginning = /^-----BEGIN PGP (MESSAGE|SIGNED MESSAGE)-----/gm;
    const blocks = [];
    for (let found; blocks.length < MAX_PGP_BLOCKS && (found = beginning.exec(text));) {
        const end = text.indexOf(BLOCK_ENDS[found[1]], found.index);
        if (end < 0) break;
        beginning.lastIndex = end + BLOCK_ENDS[found[1]].length;
        const signed = found[1] !== 'MESSAGE' || isMerelySigned(text.slice(found.index, end));
        blocks.push({signed, start: found.index, end: beginning.lastIndex});
    }
    return {text, blocks};
}

/** PGP/MIME's two parts among `parts`, as `[version, ciphertext]`; empty if they are not there. */
export async function findEncryptedPair(parts) {
    const index = parts.slice(0, -1).findIndex(({mime}) => mime === 'application/pgp-encrypted');
    // Some programs give an attached .pgp file this type too.
    const start = index >= 0 && (await rawText({...parts[index], body: parts[index].body.subarray(0, 80)}));
    return index >= 0 && /^\s*(Version:|$)/i.test(start) ? parts.slice(index, index + 2) : [];
}

async function inlineLayer(part) {
    const {text, blocks} = await inlineBlocks(part);
    if (blocks.length !== 1) return null;
    const [{signed, start, end}] = blocks;
    if (!isBlank(text.slice(0, start) + text.slice(end))) return null;
    return {encrypted: !signed, part, block: text.slice(start, end)};
}

/** Exchange and Google rewrite PGP/MIME as multipart/mixed, and put an empty text part first. */
async function withoutFiller([first, ...rest]) {
    const isFiller = isShortText(first) && isBlank(await rawText(first));
    return isFiller ? rest : [first, ...rest];
}

/**
 * The OpenPGP layer that covers everything in `part`, or null.
 * @returns {Promise<{encrypted: boolean, part, signature?, block?: string} | null>} `block` is inline PGP's armor
 */
export async function outerLayer(part) {
    const {mime, children} = part;
    if (children.length === 0) return inlineLayer(part);
    if (mime === 'multipart/signed') {
        const isOpenPgp = children.length === 2 && children[1].mime === 'application/pgp-signature';
        return isOpenPgp ? {encrypted: false, part: children[0], signature: children[1]} : null;
    }
    // The HTML twin of inline PGP is never shown, so it cannot borrow the text's protection.
    if (mime === 'multipart/alternative') return inlineLayer(children[0]);
    if (children.length === 1) return outerLayer(children[0]);
    if (!children.some((child) => child.mime.endsWith('encrypted'))) return null;

    const parts = await withoutFiller(children);
    if (parts.length === 1) return outerLayer(parts[0]);
    const [, ciphertext] = await findEncryptedPair(parts);
    return ciphertext && parts.length === 2 ? {encrypted: true, part: ciphertext} : null;
}

/** @returns {Promise<'end-to-end' | 'stored' | null>} by the layers that cover all of the message */
export async function encryptionOf(root) {
    const layer = await outerLayer(root);
    if (layer?.signature) return encryptionOf(layer.part);
    if (!layer?.encrypted) return null;
    return headerOf(root, STORED_HEADER.toLowerCase()) ? 'stored' : 'end-to-end';
}

export const mayHoldKey = ({mime, name}) => mime === 'application/pgp-keys' || /\.(asc|gpg|pgp|key|pub)$/i.test(name);

/** Whether the message may hold anything to decrypt, verify or import. */
export async function usesOpenPgp(root) {
    for (const part of leavesOf(root)) {
        if (part.mime.startsWith('application/pgp') || mayHoldKey(part)) return true;
        if ((await inlineBlocks(part)).blocks.length > 0) return true;
    }
    return headerOf(root, 'autocrypt') !== undefined;
}
