// Reads a file of vCards as phones and mail programs write them. Each line may have a charset of its own, so the
// file is split as Latin-1, which keeps every byte, and decoded line by line.
import {isUtf8} from 'node:buffer';
import {setImmediate as breathe} from 'node:timers/promises';
import {normalizeEncoding, TextDecoder} from '@exodus/bytes/encoding.js';
import {
    escapeLineBreaks,
    escapeText,
    firstNamed,
    makeProperty,
    parameterName,
    parameterValues,
    parseProperty,
    splitValue,
    textOf,
    withoutControls,
} from '../../../common/contacts/vcard/syntax.js';
import {MAX_CARD_BYTES, MAX_CARD_PROPERTIES} from '../../../common/limits.js';

export const CARD_START = /^(?:\xef\xbb\xbf)?[ \t]*BEGIN:[ \t]*VCARD[ \t]*$/im;
const CARD_END = /^END:[ \t]*VCARD[ \t]*$/i;
const QUOTED_PRINTABLE = /^[^:]*QUOTED-PRINTABLE/i;
const PROPERTY_START = /^[A-Z][A-Z\d.-]*[;:]/;

// Other requests are served in between.
const LINES_AT_ONCE = 2000;

const STRUCTURED = ['N', 'ADR', 'ORG'];
const TEXT = ['FN', 'NOTE', 'TITLE', 'ROLE', 'LABEL'];

/** Adds a line to a card's properties, or to the last of them if it continues that. */
function addLine(card, line, afterBlank) {
    const last = card.sources.length - 1;
    // Android ends a value with a soft line break and an empty line.
    if (card.softBreak && !(afterBlank && PROPERTY_START.test(line))) {
        card.sources[last] += `\n${line}`;
    } else if (last > 0 && (/^[ \t]/.test(line) || !(line.includes(':') || PROPERTY_START.test(line)))) {
        card.sources[last] += /^[ \t]/.test(line) ? `\r\n${line}` : `\r\n ${card.base64 ? '' : '\\n'}${line}`;
    } else {
        card.sources.push(line.trimStart());
        card.quoted = QUOTED_PRINTABLE.test(line);
        card.base64 = /^[^:]*(BASE64|ENCODING=B)/i.test(line);
    }
    card.softBreak = card.quoted && line.trimEnd().endsWith('=');
}

/** Yields each card as `{sources, line, fault}`, with one source for each property. */
async function* splitCards(text) {
    let card = null;
    let [number, depth, afterBlank] = [0, 0, false];
    // Files that were joined can have the end of one card and the start of the next on one line.
    for (const [, written] of text.replace(/^END:VCARD(?=\S)/gim, '$&\n').matchAll(/([^\r\n]*)(?:\r{0,2}\n|\r|$)/g)) {
        if (++number % LINES_AT_ONCE === 0) await breathe();
        // A card that was copied from a message or a page may be indented as a whole.
        const line = card && written.startsWith(card.indent) ? written.slice(card.indent.length) : written;
        if (CARD_START.test(line)) {
            // Version 2.1 gives an assistant as a card within the card; it becomes a line of text there.
            if (card && /^AGENT\b[^:]*:\s*$/i.test(card.sources.at(-1))) {
                depth++;
            } else {
                if (card) yield {...card, fault: 'card_unfinished'};
                card = {sources: ['BEGIN:VCARD'], line: number, bytes: 0, indent: /^[ \t]*/.exec(written)[0]};
                depth = 0;
                continue;
            }
        }
        if (card && line.trim()) {
            if (line === written) card.indent = '';
            card.bytes += line.length;
            if (card.bytes > MAX_CARD_BYTES || card.sources.length > MAX_CARD_PROPERTIES) card.fault = 'card_too_large';
            if (depth > 0) {
                if (!card.fault) card.sources[card.sources.length - 1] += escapeText(`${line}\n`);
                if (CARD_END.test(line)) depth--;
            } else if (CARD_END.test(line)) {
                yield {...card, sources: [...card.sources, 'END:VCARD']};
                card = null;
            } else if (!card.fault) {
                addLine(card, line, afterBlank);
            }
        }
        afterBlank = !line.trim();
    }
    if (card) yield {...card, fault: 'card_unfinished'};
}

const charsetIn = (source) => normalizeEncoding(/^[^:]*;CHARSET="?([\w-]+)/i.exec(source)?.[1] ?? '');

function decode(latin1, charset, fallback) {
    if (!charset && !/[\x80-\xff]/.test(latin1)) return latin1;
    const bytes = Buffer.from(latin1, 'latin1');
    // A file saved again as UTF-8 still names its old charset, and text in that is almost never valid UTF-8.
    const wasUtf8 = /[\x80-\xff]/.test(latin1) && isUtf8(bytes);
    return new TextDecoder(wasUtf8 ? 'utf-8' : (charset ?? fallback)).decode(bytes);
}

const unquote = (value) =>
    value.replace(/=([\da-f]{2})|=[ \t]*(?:\n|$)/gi, (_, hex) => (hex ? String.fromCharCode(parseInt(hex, 16)) : ''));

/** Version 2.1 escapes nothing but a semicolon within a structured value. */
function escapeOldValue(name, value) {
    const plain = (text) => escapeText(text.replace(/\\([;,])/g, '$1'));
    if (STRUCTURED.includes(name)) return splitValue(value, ';').map(plain).join(';');
    return TEXT.includes(name) ? plain(value) : escapeLineBreaks(value);
}

function modernParameter(parameter) {
    if (parameterName(parameter) === 'CHARSET' || /^(ENCODING=)?(QUOTED-PRINTABLE|[78]BIT)$/i.test(parameter))
        return [];
    if (/^(ENCODING=)?BASE64$/i.test(parameter)) return 'ENCODING=b';
    return parameter.includes('=') ? parameter : `TYPE=${parameter}`;
}

/** A property in UTF-8 and in the syntax of version 3.0 or later, as CardDAV clients need it. */
function modernize(source, isOld, fallback) {
    const charset = charsetIn(source);
    const quoted = QUOTED_PRINTABLE.test(source);
    const property = parseProperty(withoutControls(decode(source, quoted ? null : charset, fallback)));
    if (!property.name || !(isOld || quoted || (charset && charset !== 'utf-8'))) return property;
    if (property.name === 'VERSION') return makeProperty({name: 'VERSION', value: '3.0'});

    const parameters = property.parameters.flatMap(modernParameter);
    const encoded = source.slice(source.indexOf(':') + 1).replace(/\r\n[ \t]/g, '');
    const text = quoted ? decode(unquote(encoded), charset, fallback) : property.value;
    if (parameterValues({parameters}, 'ENCODING').includes('b')) {
        return makeProperty({...property, parameters, value: text.replace(/\s/g, '')});
    }
    const value = isOld ? escapeOldValue(property.name, text) : escapeLineBreaks(text);
    return makeProperty({...property, parameters, value});
}

/** Yields `{card, line, fault}` for each card in the file. With a `fault`, `card` is what could be read of it. */
export async function* readVcardFile(latin1) {
    for await (const {sources, line, fault} of splitCards(latin1)) {
        const isOld = sources.some((source) => /^VERSION:\s*2\.1/i.test(source));
        // Programs name the charset on some lines only, and Outlook in the West on none.
        const fallback = sources.map(charsetIn).find((charset) => charset && charset !== 'utf-8') ?? 'windows-1252';
        const card = sources.map((source) => modernize(source, isOld, fallback));
        if (!textOf(firstNamed(card, 'VERSION'))) card.splice(1, 0, makeProperty({name: 'VERSION', value: '3.0'}));
        yield {card, line, fault};
    }
}
