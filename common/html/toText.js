import {decode} from 'html-entities';
import {Parser} from 'htmlparser2';
import {SNIPPET_LENGTH} from '../limits.js';

/** Elements whose content a reader never sees. */
export const UNSEEN_TAGS = new Set(
    'script style title textarea select template svg math xml iframe object noembed noframes xmp'.split(' '),
);
const PARAGRAPHS = new Set('p h1 h2 h3 h4 h5 h6 blockquote pre ul ol hr'.split(' '));
const LINES = new Set('div li tr table dt dd section article header footer center address figure'.split(' '));
const HIDING_STYLE = /display\s*:\s*none/i;
// As in the cleaner: no real mail nests deeper, and the parser slows down with depth.
const MAX_DEPTH = 1000;
const MAX_QUOTE_MARKS = 20;

/** Collects lines of text, marking those inside quotes as mail does. */
class TextWriter {
    lines = [];
    line = '';
    spaced = true;
    gap = false;
    quoteDepth = 0;

    write(text) {
        if (!text) return;
        if (this.gap && this.lines.length > 0 && /[^> ]/.test(this.lines.at(-1))) this.lines.push('');
        this.gap = false;
        this.line += text;
        this.spaced = text.endsWith(' ');
    }

    writeFlowing(text) {
        const collapsed = text.replace(/[ \t\r\n\f]+/g, ' ');
        this.write(this.spaced ? collapsed.replace(/^ /, '') : collapsed);
    }

    writeVerbatim(text) {
        text.split('\n').forEach((line, index) => {
            if (index > 0) this.endLine();
            this.write(line);
        });
    }

    endLine() {
        const marks = '> '.repeat(Math.min(this.quoteDepth, MAX_QUOTE_MARKS));
        this.lines.push((marks + this.line).replaceAll('\u00a0', ' ').trimEnd());
        this.line = '';
        this.spaced = true;
    }

    endBlock(name) {
        if (this.line && (PARAGRAPHS.has(name) || LINES.has(name))) this.endLine();
        if (PARAGRAPHS.has(name)) this.gap = true;
    }
}

/** @param {{links?: boolean}} options `links` writes each link's address after its text */
export function htmlToText(html, {links = true} = {}) {
    const writer = new TextWriter();
    const open = [{}];
    const parser = new Parser({
        onopentag(tag, {style = '', href = '', hidden}) {
            if (open.length > MAX_DEPTH) return parser.pause();
            const parent = open.at(-1);
            // Editors wrap each list item's text in a paragraph, which must stay on the line of its bullet.
            const name = tag === 'p' && parent.name === 'li' && parent.items++ === 0 ? 'span' : tag;
            const unseen = parent.unseen || UNSEEN_TAGS.has(name) || hidden !== undefined || HIDING_STYLE.test(style);
            const verbatim = parent.verbatim || name === 'pre' || /white-space\s*:\s*pre/i.test(style);
            open.push({name, unseen, verbatim, href, items: 0});
            if (unseen) return;

            writer.endBlock(name);
            if (name === 'blockquote') writer.quoteDepth++;
            if (name === 'br') writer.endLine();
            if (name === 'li') writer.write(parent.name === 'ol' ? `${++parent.items}. ` : '- ');
            if (name === 'td' || name === 'th') writer.writeFlowing(' ');
        },
        ontext(text) {
            const {unseen, verbatim} = open.at(-1);
            if (unseen) return;
            if (verbatim) writer.writeVerbatim(text);
            else writer.writeFlowing(text);
        },
        onclosetag() {
            if (open.length === 1) return;
            const {name, unseen, href} = open.pop();
            if (unseen) return;
            if (links && name === 'a' && /^https?:/i.test(href) && !writer.line.endsWith(href)) {
                writer.writeFlowing(` <${href}>`);
            }
            writer.endBlock(name);
            if (name === 'blockquote') writer.quoteDepth--;
        },
    });
    parser.end(html);
    writer.endLine();
    return writer.lines.join('\n').trim();
}

function sectionsToText(sections) {
    const texts = sections.map(({text = '', html, alternatives = []}) => {
        for (const alternative of alternatives) {
            const found = sectionsToText(alternative);
            if (found) return found;
        }
        return html ? htmlToText(html, {links: false}) : text.trim();
    });
    return texts.filter(Boolean).join('\n\n');
}

/** The words that the reader of a message from `readMessage` sees, for search and snippets. */
export const bodyText = (message) => sectionsToText(message.sections);

/** The beginning of what the sender wrote, on one line: quotes, and the line that announces them, are left out. */
export function snippetOf(text) {
    const lines = decode(text.slice(0, 100 * SNIPPET_LENGTH), {scope: 'strict'})
        // Newsletters pad their first line with invisible characters.
        .replace(/[\u00ad\u200b\ufeff]|\u034f|(?<!\p{L})\u200c/gu, '')
        .split('\n')
        .filter((line) => /[^\s>=_*-]/.test(line));
    const isQuote = (line = '') => line.startsWith('>');
    const own = lines.filter((line, index) => !isQuote(line) && !(/:\s?$/.test(line) && isQuote(lines[index + 1])));
    const joined = (own.length > 0 ? own : lines).join(' ').replace(/[\s\p{Cc}]+/gu, ' ');
    return Array.from(joined.trim().slice(0, 2 * SNIPPET_LENGTH))
        .slice(0, SNIPPET_LENGTH)
        .join('');
}
