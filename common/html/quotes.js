import {escapeHtml, MARKUP} from './escape.js';

const REPLY_QUOTE = /type="cite"|class="[^"]*(gmail|protonmail)_quote/;
// Outlook and Yahoo mark only where the earlier mail begins; it runs to the end.
const EARLIER_MAIL = /<div [^>]*(id="(x_)?(divRplyFwdMsg|appendonsend)"|class="[^">]*yahoo_quoted)/;
const SIGNATURE_START = /^(--|__)/;

const textOf = (html) => html.replace(MARKUP, '').trim();

function firstQuote(html) {
    let depth = 0;
    let start;
    for (const {0: tag, 1: closes, index} of html.matchAll(/<(\/?)blockquote[^>]*>/g)) {
        if (depth === 0 && !REPLY_QUOTE.test(tag)) continue;
        start ??= index;
        depth += closes ? -1 : 1;
        if (depth === 0) return {start, end: index + tag.length};
    }
    return null;
}

function earlierMail(html) {
    const quote = firstQuote(html);
    const start = html.search(EARLIER_MAIL);
    return start >= 0 && !(quote?.start < start) ? {start, end: html.length} : quote;
}

/**
 * Folds the earlier mail that a reply carries below it. Quotes with answers after them stay open, since the
 * answers need them.
 * @param {string} html cleaned, so its tags are balanced and `<` stands only in them
 */
export function foldQuotes(html, label) {
    const quote = earlierMail(html);
    if (!quote) return html;
    const [before, after] = [html.slice(0, quote.start), html.slice(quote.end)];
    if (!textOf(before) || (textOf(after) && !SIGNATURE_START.test(textOf(after)))) return html;

    const summary = `<summary aria-label="${escapeHtml(label)}" title="${escapeHtml(label)}"></summary>`;
    return `${before}<details>${summary}${html.slice(quote.start, quote.end)}</details>${after}`;
}
