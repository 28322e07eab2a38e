import {fromBase64} from '@exodus/bytes/base64.js';
import PostalMime from 'postal-mime';
import {MB} from '../units.js';

const BASE64_SLICE = 1 * MB;
const BUSY_MILLISECONDS = 16;
const LF = 10;
const utf8 = new TextDecoder();

const letOthersRun = () => new Promise((resolve) => setTimeout(resolve));

/** Decodes digits that lack their padding. Filling with zeros, not "=", also accepts stray bits in the last one. */
function decodeDigits(digits) {
    const filled = digits.padEnd(Math.ceil(digits.length / 4) * 4, 'A');
    return fromBase64(filled).subarray(0, Math.floor((digits.length * 3) / 4));
}

/** Whole groups of digits and nothing but white space beside them, by the platform's own decoder; otherwise null. */
function decodeRegular(text) {
    // A phone's decoder would take these two for digits.
    if (!Uint8Array.fromBase64 || text.includes('-') || text.includes('_')) return null;
    try {
        const bytes = Uint8Array.fromBase64(text);
        return bytes.length % 3 === 0 ? bytes : null;
    } catch {
        return null;
    }
}

/** RFC 2045 §6.8: foreign characters are skipped. Some programs pad every line, so padding ends only a run. */
async function decodeBase64(body) {
    const decoded = new Uint8Array(Math.ceil((body.length * 3) / 4));
    let length = 0;
    const append = (bytes) => {
        decoded.set(bytes, length);
        length += bytes.length;
    };

    let carried = '';
    function decodeSlice(text) {
        const regular = !carried && decodeRegular(text);
        if (regular) return append(regular);
        const runs = (carried + text.replace(/[^A-Za-z0-9+/=]+/g, '')).split('=');
        const open = runs.pop();
        const whole = open.length - (open.length % 4);
        for (const digits of [...runs, open.slice(0, whole)]) if (digits) append(decodeDigits(digits));
        carried = open.slice(whole);
    }

    for (let at = 0, busySince = Date.now(); at < body.length;) {
        if (Date.now() - busySince > BUSY_MILLISECONDS) busySince = await letOthersRun().then(Date.now);
        const slice = body.subarray(at, at + BASE64_SLICE);
        const lines = slice.subarray(0, slice.lastIndexOf(LF) + 1 || slice.length);
        decodeSlice(utf8.decode(lines));
        at += lines.length;
    }
    append(decodeDigits(carried));
    return decoded.slice(0, length);
}

function parseAlone(contentType, encoding, body) {
    const head = new TextEncoder().encode(`Content-Type: ${contentType}\nContent-Transfer-Encoding: ${encoding}\n\n`);
    const message = new Uint8Array(head.length + body.length + 1);
    message.set(head);
    message.set(body, head.length);
    // postal-mime ends every body with a line break. Adding one ourselves makes it certain which to take off.
    message[message.length - 1] = LF;
    return PostalMime.parse(message);
}

/** A part's content, with its transfer encoding undone. */
export async function partBytes({encoding, body}) {
    if (encoding === 'base64') return decodeBase64(body);
    if (encoding !== 'quoted-printable') return body;

    const {attachments} = await parseAlone('application/octet-stream', encoding, body);
    const endsSoftly = /=[ \t]*$/.test(utf8.decode(body.subarray(-80)));
    return new Uint8Array(attachments[0].content).slice(0, endsSoftly ? undefined : -1);
}

/** Text in the charset that mail names, with `\n` line ends. `format` and `delsp` are those of RFC 3676. */
export async function decodeText(bytes, charset, {mime = 'text/plain', format, delsp} = {}) {
    const parameters = Object.entries({charset, format, delsp})
        // Mail that claims ASCII and is not is mostly UTF-8, which is the first guess for unlabelled text.
        .filter(([, value]) => /^[\w.:-]+$/.test(value ?? '') && !/^(us-)?ascii$/i.test(value))
        .map(([name, value]) => `; ${name}=${value}`);
    const isHtml = mime === 'text/html';
    const parsed = await parseAlone((isHtml ? mime : 'text/plain') + parameters.join(''), '8bit', bytes);
    return ((isHtml ? parsed.html : parsed.text) ?? '').replace(/[\n\ufffd]$/, '').replaceAll('\0', '');
}

export async function partText(part) {
    const {charset, format, delsp} = part.parameters;
    return decodeText(await partBytes(part), charset, {mime: part.mime, format, delsp});
}
