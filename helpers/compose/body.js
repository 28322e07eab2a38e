// The HTML of a message is what was typed, the signature and the quote. The last two are marked, so that a draft or
// a cancelled message can be taken apart again.
import {decode} from 'html-entities';
import {cleanHtml} from '@/common/html/clean';
import {escapeHtml} from '@/common/html/escape';
import {withQuotesMarked} from '@/common/html/fromText';
import {withRemoteContent} from '@/common/html/remote';
import {htmlToText} from '@/common/html/toText';

const SIGNATURE = '<div class="letterlock-signature"><br>-- <br>';
const QUOTE = '<div class="letterlock-quote"><br>';
const EMPTY_LINE = '<p></p>';
const END = '</div>';

export const QUOTE_STYLE = 'margin:0 0 0 0.8ex;border-left:2px solid #c7c7cc;padding-left:1ex';

const linesOf = (text) => text.split(/\r\n?|\n/).map(escapeHtml);

/** What the editor holds, as the draft's `html`. Read as HTML again, its indents and runs of spaces would be gone. */
export const typedHtml = (html) =>
    html === EMPTY_LINE ? '' : html.replaceAll('\t', '    ').replace(/(?<=<p>|<br>| ) /g, '\u00a0');

/** Plain text as the editor's paragraphs. */
export const editorHtml = (text) => typedHtml(`<p>${linesOf(text).join('</p><p>')}</p>`);

/** What was typed, and below it the quote's words as paragraphs that the editor can hold. */
export function withQuoteToEdit({html, quote}) {
    const paragraphs = (lines) => editorHtml(lines.join('\n')) || EMPTY_LINE;
    return (html || EMPTY_LINE) + EMPTY_LINE + withQuotesMarked(htmlToText(quote), paragraphs);
}

/** Mail programs put space around paragraphs and drop empty ones, so each line of the editor becomes a `div`. */
export function joinBody({html, signature, quote}) {
    return [
        html
            .replaceAll(EMPTY_LINE, '<p><br></p>')
            .replace(/<p(?=[ >])([^>]*)>/g, '<div$1 dir="auto">')
            .replaceAll('</p>', END)
            .replaceAll('<blockquote>', `<blockquote style="${QUOTE_STYLE}">`),
        signature && SIGNATURE + linesOf(signature.replace(/^-- ?\r?\n/, '')).join('<br>') + END,
        quote && QUOTE + withRemoteContent(quote) + END,
    ].join('');
}

function cutAt(html, mark) {
    // Another program's draft has the marks only where it quotes our mail, and goes on after them.
    const at = html.trimEnd().endsWith(END) ? html.indexOf(mark) : -1;
    return at < 0 ? [html, ''] : [html.slice(0, at), html.slice(at + mark.length, html.lastIndexOf(END))];
}

/** Undoes `joinBody`. Anyone can encrypt to the user's key, so the parts are cleaned like any other mail. */
export function splitBody(body) {
    const [own, quote] = cutAt(body, QUOTE);
    const [html, signature] = cutAt(own, SIGNATURE);
    return {
        html: cleanHtml(html).replace(/<div[^>]*><br ?\/?><\/div>/g, EMPTY_LINE),
        signature: decode(signature.replaceAll('<br>', '\n')),
        quote: cleanHtml(quote),
    };
}
