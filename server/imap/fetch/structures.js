// ENVELOPE, BODY and BODYSTRUCTURE, as in RFC 3501 §7.4.2.
import {parameterOf} from '../../mail/structure/parameters.js';
import {formatString} from '../syntax/strings.js';

// Joined, not concatenated: the result is cached, and a joined string does not keep its pieces alive.
const list = (items, separator = ' ') => ['(', items.join(separator), ')'].join('');
const strings = (texts) => (texts?.length > 0 ? list(texts.map(formatString)) : 'NIL');
const addresses = (entries) => (entries.length > 0 ? list(entries.map(strings), '') : 'NIL');

export function formatEnvelope({date, subject, from, sender, replyTo, to, cc, bcc, inReplyTo, messageId}) {
    const orFrom = (entries) => (entries.length > 0 ? entries : from);
    return list([
        ...[date, subject].map(formatString),
        ...[from, orFrom(sender), orFrom(replyTo), to, cc, bcc].map(addresses),
        ...[inReplyTo, messageId].map(formatString),
    ]);
}

function extensionFields({disposition, languages, location}) {
    return [
        disposition ? list([formatString(disposition.value), strings(disposition.parameters.flat())]) : 'NIL',
        strings(languages),
        formatString(location),
    ];
}

/** @param {boolean} extended BODYSTRUCTURE has the extension fields, and BODY does not */
export function formatBody(part, extended) {
    const {type, subtype, parameters, parts, message, lines} = part;
    if (parts) {
        const children = parts.map((child) => formatBody(child, extended)).join('');
        const extension = extended ? [strings(parameters.flat()), ...extensionFields(part)] : [];
        return list([children, formatString(subtype), ...extension]);
    }
    const defaultCharset = type === 'text' && !parameterOf(part, 'charset') ? ['charset', 'us-ascii'] : [];
    return list([
        ...[type, subtype].map(formatString),
        strings([...parameters.flat(), ...defaultCharset]),
        ...[part.id, part.description, part.encoding].map(formatString),
        part.end - part.body,
        ...(message ? [formatEnvelope(message.envelope), formatBody(message, extended)] : []),
        ...(message || type === 'text' ? [lines] : []),
        ...(extended ? [formatString(part.md5), ...extensionFields(part)] : []),
    ]);
}
