import {tokenize} from 'linkifyjs';
import {MAX_TEXT_MARKUP_LENGTH} from '../limits.js';
import {escapeHtml} from './escape.js';

// Without these signs, a file name such as "notes.md" would count as a web address.
const LINK_SIGN = /:\/\/|www\.|@/i;
const MAX_LINK_LENGTH = 4096;
const QUOTE_MARKS = /^(?:> ?){1,20}/;

function linkWord(word) {
    if (word.length > MAX_LINK_LENGTH || !LINK_SIGN.test(word)) return escapeHtml(word);
    const pieces = tokenize(word).map((token) => {
        const text = escapeHtml(token.toString());
        const address = token.isLink && LINK_SIGN.test(text) ? token.toHref('https') : '';
        if (!/^(https?:\/\/|mailto:)/i.test(address)) return text;
        return `<a href="${escapeHtml(address)}" target="_blank" rel="noopener noreferrer">${text}</a>`;
    });
    return pieces.join('');
}

const linkLine = (line) => (LINK_SIGN.test(line) ? line.replace(/\S+/g, linkWord) : escapeHtml(line));
const spacedAsTyped = (html) => `<div style="white-space:pre-wrap;unicode-bidi:plaintext">${html}\n</div>`;

/** Runs of lines that are quoted equally deep. */
function passagesOf(text) {
    const passages = [];
    for (const line of text.split(/\r?\n/)) {
        const marks = QUOTE_MARKS.exec(line)?.[0] ?? '';
        const depth = marks.replaceAll(' ', '').length;
        if (passages.at(-1)?.depth !== depth) passages.push({depth, lines: []});
        passages.at(-1).lines.push(line.slice(marks.length));
    }
    return passages;
}

/** Text as HTML in which each level of `>` is a `blockquote`. `toHtml` is given each passage's lines. */
export function withQuotesMarked(text, toHtml) {
    let html = '';
    let open = 0;
    for (const {depth, lines} of passagesOf(text)) {
        html += depth > open ? '<blockquote type="cite">'.repeat(depth - open) : '</blockquote>'.repeat(open - depth);
        html += toHtml(lines);
        open = depth;
    }
    return html + '</blockquote>'.repeat(open);
}

/** Plain text as HTML that needs no cleaning, with its spacing kept, its links live and its quotes marked. */
export function textToHtml(text) {
    const trimmed = text.replace(/^[\r\n]+/, '').trimEnd();
    const end =
        trimmed.length > MAX_TEXT_MARKUP_LENGTH ? trimmed.lastIndexOf('\n', MAX_TEXT_MARKUP_LENGTH) + 1 : undefined;
    const rest = end === undefined ? '' : spacedAsTyped(escapeHtml(trimmed.slice(end)));
    const linked = (lines) => spacedAsTyped(lines.map(linkLine).join('\n'));
    return withQuotesMarked(trimmed.slice(0, end).trimEnd(), linked) + rest;
}
