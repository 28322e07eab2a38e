import {decodeWords} from 'postal-mime';

const PARAMETER = /;\s*([^\s;=*"]+)(?:\*(\d+))?(\*)?\s*=\s*(?:"((?:[^"\\]|\\.)*)"?|([^;]*))/g;

/** Joins the pieces of an RFC 2231 value before decoding, since a character may be split between two. */
function joinPieces(pieces) {
    pieces.sort((a, b) => a.index - b.index);
    if (!pieces.some((piece) => piece.encoded)) return pieces.map((piece) => piece.text).join('');

    const joined = pieces.map(({text, encoded}) => (encoded ? text : text.replaceAll('%', '%25'))).join('');
    const [, charset, text] = /^(?:([\w.:-]*)'[\w-]*')?(.*)$/s.exec(joined);
    const asQ = text
        .replace(/[=?_ ]/g, (sign) => `%${sign.charCodeAt(0).toString(16)}`)
        .replace(/%(?=[\da-f]{2})/gi, '=');
    return asQ && decodeWords(`=?${charset || 'utf-8'}?Q?${asQ}?=`);
}

const withoutComment = (text) => text.replace(/\s\([^()]*\)\s*$/, '').trim();

/**
 * Reads a Content-Type or Content-Disposition value.
 * @returns {{value: string, parameters: Record<string, string>}} the value and the parameters' names in lower case
 */
export function parseParameters(header = '') {
    const plain = new Map();
    const extended = new Map();
    for (const [, typedName, index, encoded, quoted, bare] of header.matchAll(PARAMETER)) {
        const name = typedName.toLowerCase();
        const text = quoted?.replace(/\\(["\\])/g, '$1') ?? withoutComment(bare);
        if (index || encoded) {
            if (!extended.has(name)) extended.set(name, []);
            extended.get(name).push({index: Number(index ?? 0), encoded, text});
        } else if (!plain.has(name)) {
            plain.set(name, text);
        }
    }
    for (const [name, pieces] of extended) plain.set(name, joinPieces(pieces));
    return {value: /[^\s;(]*/.exec(header)[0].toLowerCase(), parameters: Object.fromEntries(plain)};
}
