// The mbox format (RFC 4155) with mboxrd's quoting, read and written as a stream of bytes.
import {MAX_MESSAGE_BYTES} from '../../../common/limits.js';

const LF = 10;
const CR = 13;
const QUOTE = '>'.charCodeAt(0);
// A separator line and the start of the line after it.
const LOOKAHEAD = 1200;

// "From SENDER DATE", or Thunderbird's "From " and "From -". Some programs leave "From " in a body unquoted, so a
// line counts only if it has one of these forms and a header follows it. Mailman and procmail quote an earlier
// separator right below their own.
const SEPARATOR =
    /^From (?:.*? (\w{3},? +\w{1,3} +\w{1,3} .{0,12}\d:\d\d.{0,80})|-|MAILER-DAEMON|[^\s@]+@\S+)?[ \t]*\r?\n(?:>From .*\r?\n)*(?=[!-9;-~]+[ \t]*:)/;

const separatorAt = (bytes, at) => SEPARATOR.exec(bytes.toString('latin1', at, at + LOOKAHEAD));

export const startsAsMbox = (bytes) => separatorAt(bytes, 0) !== null;

function dateOf([, text = '']) {
    const date = new Date(/[+-]\d{4}|[A-Z]{3}/.test(text) ? text : `${text} UTC`);
    return date > 0 ? date : null;
}

/** Where each line starts that is "From " behind at least `quotes` quote marks. */
function* fromLines(bytes, quotes) {
    for (let at = bytes.indexOf('From '); at >= 0; at = bytes.indexOf('From ', at + 1)) {
        let start = at;
        while (bytes[start - 1] === QUOTE) start--;
        if (at - start >= quotes && (start === 0 || bytes[start - 1] === LF)) yield start;
    }
}

/** Works in place, and leaves out the blank line before the next separator. */
function unquote(bytes) {
    let read = 0;
    let length = 0;
    for (const start of [...fromLines(bytes, 1), bytes.length]) {
        length += bytes.copy(bytes, length, read, start);
        read = start + 1;
    }
    const blank = bytes[length - 2] === CR ? 2 : 1;
    const endsBlank = bytes[length - 1] === LF && bytes[length - 1 - blank] === LF;
    return bytes.subarray(0, endsBlank ? length - blank : length);
}

async function* withEnd(chunks) {
    yield* chunks;
    yield null;
}

/**
 * Holds one message at a time, however large the file.
 * @param {AsyncIterable<Buffer>} chunks of a file that begins with a separator
 * @returns {AsyncGenerator<{raw: Buffer | null, date: Date | null}>} `raw` is null for a message past the size limit
 */
export async function* readMbox(chunks) {
    let message = null;
    let unread = Buffer.from('\n');
    function keep(bytes) {
        if (!message) return;
        message.size += bytes.length;
        if (message.size > MAX_MESSAGE_BYTES) message.pieces = null;
        message.pieces?.push(bytes);
    }
    const finished = () => ({raw: message.pieces && unquote(Buffer.concat(message.pieces)), date: message.date});

    for await (const chunk of withEnd(chunks)) {
        const bytes = chunk ? Buffer.concat([unread, chunk]) : unread;
        const certain = chunk ? bytes.length - LOOKAHEAD : bytes.length;
        let kept = 0;
        for (let at = bytes.indexOf('\nFrom '); at >= 0 && at < certain; at = bytes.indexOf('\nFrom ', at + 1)) {
            const separator = separatorAt(bytes, at + 1);
            if (!separator) continue;
            keep(bytes.subarray(kept, at + 1));
            if (message) yield finished();
            message = {pieces: [], size: 0, date: dateOf(separator)};
            kept = at + 1 + separator[0].length;
        }
        const end = Math.max(kept, certain);
        keep(bytes.subarray(kept, end));
        unread = bytes.subarray(end);
    }
    if (message) yield finished();
}

/** The pieces of one message's entry. `added` is header lines to put before its own. */
export function* writeMboxEntry(raw, date, added) {
    const [weekday, day, month, year, time] = date.toUTCString().split(/,? /);
    yield Buffer.from(`From MAILER-DAEMON ${weekday} ${month} ${day} ${time} ${year}\n${added}`);
    let written = 0;
    for (const start of fromLines(raw, 0)) {
        yield Buffer.concat([raw.subarray(written, start), Buffer.of(QUOTE)]);
        written = start;
    }
    yield raw.subarray(written);
    yield Buffer.from(raw.at(-1) === LF ? '\n' : '\r\n\n');
}
