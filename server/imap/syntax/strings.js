const QUOTABLE = /^[\t -~]{0,1000}$/;

/** A binary string in quotes or as a literal, and NIL for none. No IMAP string can hold a NUL (RFC 3501 §9). */
export function formatString(text) {
    if (text == null) return 'NIL';
    if (QUOTABLE.test(text)) return `"${text.replace(/["\\]/g, '\\$&')}"`;
    return `{${text.length}}\r\n${text.replaceAll('\0', ' ')}`;
}

/** As `formatString`, where an atom will do. */
export const formatAstring = (text) => (/^(?!nil$)[\w.-]+$/i.test(text) ? text : formatString(text));

/** Modified UTF-7, as in RFC 3501 §5.1.3. */
export function encodeUtf7(text) {
    return text.replace(/&|[^ -~]+/g, (run) => {
        const base64 = run === '&' ? '' : Buffer.from(run, 'utf16le').swap16().toString('base64');
        return `&${base64.replaceAll('/', ',').replaceAll('=', '')}-`;
    });
}

/** @returns {string | null} null unless it is the one way to write its text in modified UTF-7 */
export function decodeUtf7(encoded) {
    const text = encoded.replace(/&([A-Za-z\d+,]*)-/g, (_, base64) => {
        const bytes = Buffer.from(base64.replaceAll(',', '/'), 'base64');
        return base64 && bytes.length % 2 === 0 ? bytes.swap16().toString('utf16le') : '&';
    });
    return text.isWellFormed() && encodeUtf7(text) === encoded ? text : null;
}
