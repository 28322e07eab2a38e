// The one MIME writer, for device and server. A part is `{type, headers?, body}` or `{type, parts}`.
import {joinBytes} from './bytes.js';
import {base64Lines, encodeQuotedPrintable} from './transferEncodings.js';
import {fileNameParameters, headerBlock, messageHeaders} from './writeHeaders.js';

// RFC 2045 §6.4 forbids base64 for the two composite types, and only base64 keeps a file byte for byte.
const FILE_TYPE = /^(?!message\/|multipart\/)[\w.+-]{1,100}\/[\w.+-]{1,100}$/i;

const textPart = (type, text) => ({
    type: `${type}; charset=utf-8`,
    headers: [['Content-Transfer-Encoding', 'quoted-printable']],
    body: encodeQuotedPrintable(text),
});

function filePart({name, mime, bytes, contentId}) {
    const parameters = fileNameParameters(name || 'attachment');
    return {
        type: `${FILE_TYPE.test(mime) ? mime : 'application/octet-stream'}; ${parameters.type}`,
        headers: [
            ['Content-Disposition', `${contentId ? 'inline' : 'attachment'}; ${parameters.disposition}`],
            ...(contentId ? [['Content-ID', `<${contentId.replace(/[<>]/g, '')}>`]] : []),
            ['Content-Transfer-Encoding', 'base64'],
        ],
        body: base64Lines(bytes),
    };
}

const group = (type, parts) => (parts.length === 1 ? parts[0] : {type, parts});

/** The text with its alternatives and images, followed by the attachments. */
export function contentParts({text, html, calendar, attachments = []}) {
    const alternatives = [
        (text || !html) && textPart('text/plain', text ?? ''),
        html && textPart('text/html', html),
        calendar && textPart(`text/calendar; method=${calendar.method}`, calendar.text),
    ];
    const body = group('multipart/alternative', alternatives.filter(Boolean));
    const images = attachments.filter(({contentId}) => contentId).map(filePart);
    const files = attachments.filter(({contentId}) => !contentId).map(filePart);
    return [group(`multipart/related; type="${body.type.split(';')[0]}"`, [body, ...images]), ...files];
}

function writePart({type, headers = [], body, parts}, stem, depth) {
    if (!parts) return [headerBlock([...headers, ['Content-Type', type]]), body].flat();
    // "=_" cannot occur in base64, quoted-printable or armor, so the boundary needs no randomness.
    const boundary = `=_${depth}_${stem}`;
    return [
        headerBlock([...headers, ['Content-Type', `${type}; boundary="${boundary}"`]]),
        ...parts.flatMap((part) => [`--${boundary}\r\n`, ...writePart(part, stem, depth + 1), '\r\n']),
        `--${boundary}--\r\n`,
    ];
}

export function writeMessage(headers, root) {
    const messageId = headers.find(([name]) => name === 'Message-ID')?.[1] ?? 'part';
    const stem = messageId.replace(/\W/g, '').slice(0, 24);
    const allHeaders = [...headers, ['MIME-Version', '1.0'], ...(root.headers ?? [])];
    return joinBytes(writePart({...root, headers: allHeaders}, stem, 0));
}

/**
 * Writes an RFC 5322 message. The same fields always give the same bytes.
 * @param {object} fields `from`, `to`, `cc`, `bcc` and `replyTo` (addresses or `{name, address}`), `subject`, `date`,
 *   `messageId`, `inReplyTo`, `references`, `text`, `html`, `calendar: {method, text}`,
 *   `attachments: [{name, mime, bytes, contentId}]`, and further ASCII `headers` by name
 * @returns {Uint8Array}
 */
export function buildMessage(fields) {
    const root = group('multipart/mixed', contentParts(fields));
    // SMTP ends a message with a line break; a soft one adds nothing to the text.
    const needsEnd = root.body && !root.body.endsWith('\r\n');
    return writeMessage(messageHeaders(fields), needsEnd ? {...root, body: `${root.body}=\r\n`} : root);
}
