// Finds the OpenPGP layers of a message, without opening them. RFC 9787 §4 names the parts.
import {latin1toString} from '@exodus/bytes/single-byte.js';
import {MAX_INLINE_PGP_BYTES, MAX_PGP_DEPTH, MAX_PGP_PARTS} from '../limits.js';
import {decodedBody, headerValues, partsOf} from './entity.js';

const BLOCK_ENDS = {MESSAGE: '-----END PGP MESSAGE-----', 'SIGNED MESSAGE': '-----END PGP SIGNATURE-----'};

const isAttached = (entity) => /^attachment/i.test(headerValues(entity, 'content-disposition')[0]);
const isText = (entity) => entity.type.startsWith('text/') && !isAttached(entity);
const isBlank = (text) => !/[^\s\xc2]/.test(text);

/** The body with one character for each byte, since a signature covers bytes in the sender's charset. */
const textOf = (entity) => (entity.body.length > MAX_INLINE_PGP_BYTES ? null : latin1toString(decodedBody(entity)));

/** @returns {{text, blocks: {signed: boolean, start, end}[]}} the armored blocks in a plain text part */
export function inlineBlocks(entity) {
    const text = (entity.type === 'text/plain' && isText(entity) && textOf(entity)) || '';
    const beginning = /^-----BEGIN PGP (MESSAGE|SIGNED MESSAGE)-----/gm;
    const blocks = [];
    for (let found; blocks.length < MAX_PGP_PARTS && (found = beginning.exec(text));) {
        const ending = `\n${BLOCK_ENDS[found[1]]}`;
        const end = text.indexOf(ending, found.index);
        if (end < 0) break;
        beginning.lastIndex = end + ending.length;
        blocks.push({signed: found[1] !== 'MESSAGE', start: found.index, end: beginning.lastIndex});
    }
    return {text, blocks};
}

/** Where PGP/MIME's version part stands among `parts`, with the ciphertext after it; -1 if nowhere. */
export function versionPartIndex(parts) {
    const isVersion = (part) => part.type === 'application/pgp-encrypted' && /^\s*(Version:|$)/i.test(textOf(part));
    return parts.slice(0, -1).findIndex(isVersion);
}

function inlineLayer(part) {
    const {text, blocks} = inlineBlocks(part);
    if (blocks.length !== 1) return null;
    const [{signed, start, end}] = blocks;
    if (!isBlank(text.slice(0, start) + text.slice(end))) return null;
    return {kind: signed ? 'inline-signed' : 'inline-encrypted', part, block: text.slice(start, end)};
}

/** The OpenPGP layer that covers everything in `entity`, or null. */
export function outerLayer(entity, depth = 0) {
    if (entity.type === 'text/plain') return inlineLayer(entity);
    const parts = partsOf(entity, MAX_PGP_PARTS);
    if (parts.length === 0 || parts.length === MAX_PGP_PARTS || depth > MAX_PGP_DEPTH) return null;

    if (entity.type === 'multipart/signed') {
        const isSigned = parts.length === 2 && parts[1].type === 'application/pgp-signature';
        return isSigned ? {kind: 'signed', part: parts[0], signature: parts[1]} : null;
    }
    // The HTML twin of inline PGP is never shown, so it cannot borrow the text's protection.
    if (entity.type === 'multipart/alternative') return inlineLayer(parts[0]);

    // Exchange and Google rewrite PGP/MIME as multipart/mixed, and add an empty text part.
    if (!parts.some(({type}) => type.endsWith('encrypted'))) return null;
    const filled = parts.filter((part) => !isText(part) || !isBlank(textOf(part) ?? 'long'));
    if (filled.length === 2 && versionPartIndex(filled) === 0) return {kind: 'encrypted', part: filled[1]};
    return filled.length === 1 ? outerLayer(filled[0], depth + 1) : null;
}

/** The entity and what it holds, parents first, each as `{entity, parts}`. Attached messages stay closed. */
export function outline(root) {
    const found = [];
    function visit(entity, depth) {
        if (found.length === MAX_PGP_PARTS) return;
        const parts = depth < MAX_PGP_DEPTH ? partsOf(entity, MAX_PGP_PARTS) : [];
        found.push({entity, parts});
        for (const part of parts) visit(part, depth + 1);
    }
    visit(root, 0);
    return found;
}
