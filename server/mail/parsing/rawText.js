// Work on a message's bytes that leaves everything else in them as it is.
import {createHash} from 'node:crypto';
import {tooLarge} from '../../../common/errors.js';
import {MAX_HEADER_BYTES} from '../../../common/limits.js';
import {findBody, splitFields} from '../structure/headers.js';

const CR = 13;
const LF = 10;

// What servers add on the way, and what mail programs add to their own files.
const TRACE_FIELD =
    /^(received(-spf)?|return-path|delivered-to|x-original-to|authentication-results|dkim-signature|arc-.*|x-(spam|rspamd|virus).*|(x-)?status|x-keywords|x-uidl?|x-mozilla-.*|x-gm-thrid|x-gmail-labels|content-length)$/;

/** Threads and libraries hand back plain byte arrays. */
export const asBuffer = (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

/** Everything up to and including the first empty line. */
export function headOf(raw) {
    const end = findBody(raw.subarray(0, MAX_HEADER_BYTES + 1));
    if (end > MAX_HEADER_BYTES) throw tooLarge('headers_too_large', 'The headers of this message are too large.');
    return raw.subarray(0, end);
}

export const fieldsOf = (raw) => splitFields(headOf(raw).toString('latin1'));

/** @param {(name: string) => boolean} isUnwanted gets each header's name in lower case */
export function withoutFields(raw, isUnwanted) {
    const fields = fieldsOf(raw);
    const kept = fields.filter(({name}) => !isUnwanted(name));
    if (kept.length === fields.length) return raw;
    const header = Buffer.from(`${kept.map(({text}) => text).join('')}\r\n`, 'latin1');
    return Buffer.concat([header, raw.subarray(findBody(raw))]);
}

function* bareLineFeeds(raw) {
    for (let at = raw.indexOf(LF); at >= 0; at = raw.indexOf(LF, at + 1)) {
        if (raw[at - 1] !== CR) yield at;
    }
}

/** With the line ends that the mail protocols require, and without the byte-order mark or "From " line of a file. */
export function inWireForm(file) {
    const [preamble] = /^(\xef\xbb\xbf)?(From (?![ \t]*:).*\r?\n)?/.exec(file.toString('latin1', 0, 1000));
    const raw = file.subarray(preamble.length);
    let missing = 0;
    for (const lineFeeds = bareLineFeeds(raw); !lineFeeds.next().done;) missing++;
    if (missing === 0) return raw;

    const mended = Buffer.allocUnsafe(raw.length + missing);
    let read = 0;
    let written = 0;
    for (const at of bareLineFeeds(raw)) {
        written += raw.copy(mended, written, read, at);
        mended[written++] = CR;
        read = at;
    }
    raw.copy(mended, written, read);
    return mended;
}

/** RFC 5321 §2.3.8 also forbids a lone CR. Mended later, it would make lines that were neither checked nor signed. */
export function inSmtpForm(bytes) {
    return Buffer.from(
        inWireForm(bytes)
            .toString('latin1')
            .replace(/\r(?!\n)/g, '\r\n'),
        'latin1',
    );
}

/** The same for two messages that differ only in trace headers, line ends, and blank lines at the end. */
export function hashContent(bytes) {
    const raw = inWireForm(bytes);
    let end = raw.length;
    while (raw[end - 1] === LF || raw[end - 1] === CR) end--;
    const hash = createHash('sha256');
    for (const {name, text} of fieldsOf(raw)) {
        if (!TRACE_FIELD.test(name)) hash.update(`${text.trimEnd()}\n`, 'latin1');
    }
    return hash
        .update('\n')
        .update(raw.subarray(findBody(raw), end))
        .digest('base64');
}
