import {cleanHtml} from './clean.js';
import {escapeHtml} from './escape.js';
import {textToHtml} from './fromText.js';
import {hasRemoteContent} from './remote.js';
import {htmlToText} from './toText.js';

const hasWords = (html) => htmlToText(html, {links: false}) !== '';

/** The best alternative that shows something. One made only of remote pictures is kept, below the next one's text. */
function bestOf(alternatives) {
    let pictures = '';
    for (const sections of alternatives) {
        const html = sectionsToHtml(sections);
        if (html.includes('<img src="') || hasWords(html)) return html + pictures;
        if (hasRemoteContent(html)) pictures ||= html;
    }
    return pictures;
}

function sectionToHtml({text, html, image, alternatives}) {
    if (alternatives) return bestOf(alternatives);
    if (image) return `<p><img src="cid:${escapeHtml(image.replaceAll('%', '%25'))}" alt="" /></p>`;
    if (html !== undefined) return cleanHtml(html);
    return text.trim() && textToHtml(text);
}

function sectionsToHtml(sections) {
    const pieces = sections.map(sectionToHtml).filter(Boolean);
    return pieces.length === 1 ? pieces[0] : pieces.map((piece) => `<div>${piece}</div>`).join('\n');
}

/**
 * The cleaned body of a message from `readMessage`. Each part is cleaned by itself, so that a tag left open in one
 * cannot swallow the next.
 */
export const bodyHtml = (message) => sectionsToHtml(message.sections);
