import {foldQuotes} from './quotes.js';
import {withInlineImages, withRemoteContent} from './remote.js';

const PAPER = {surface: '#FFFFFF', text: '#000000', link: '#0062CC', muted: '#6C6C70', border: '#C7C7CC'};

export const FRAME_FONTS = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif';

/** Content up to this width is shrunk to fit. Wider content would get too small, so `main` gets the class `reflowed`. */
export const WIDEST_DESIGN = 800;

/** A second guard behind the cleaner: whatever it missed can neither run nor load. */
const policy = (allowRemote) =>
    `default-src 'none'; style-src 'unsafe-inline'; img-src data:${allowRemote ? ' https: http:' : ''}; ` +
    `base-uri 'none'; form-action 'none'`;

const styleSheet = (colors, {fontSize = 16, fitted = false}) => `
html { background: ${colors.surface}; overflow: ${fitted ? 'hidden' : 'auto'};
    -webkit-text-size-adjust: none; text-size-adjust: none; }
html, body { height: auto !important; min-height: 0 !important; min-width: 0 !important; margin: 0 !important; }
body { padding: 0 !important; color: ${colors.text}; overflow-wrap: break-word;
    font: ${fontSize}px/1.45 ${FRAME_FONTS}; }
main { display: flow-root; box-sizing: border-box; padding: 12px 16px; transform-origin: 0 0; }
main > :first-child, main > div > p:first-child { margin-top: 0; }
a { color: ${colors.link}; overflow-wrap: anywhere; }
a:not([href]) { color: inherit; }
img { max-width: 100%; object-fit: contain; }
img[src][width] { height: auto; }
pre { white-space: pre-wrap !important; overflow-wrap: anywhere; }
.reflowed * { min-width: 0 !important; max-width: 100% !important; overflow-wrap: anywhere !important;
    text-wrap: wrap !important; }
.reflowed :is(table, td, th) { width: auto !important; }
li > p { margin: 0; }
blockquote { margin: 8px 0; padding-inline-start: 12px; border-inline-start: 2px solid ${colors.border}; }
blockquote[type=cite] { color: ${colors.muted}; }
summary { display: flex; align-items: center; width: 44px; height: 44px; cursor: pointer; list-style: none; }
summary::-webkit-details-marker { display: none; }
summary::before { content: "•••"; padding: 0 9px; border-radius: 9px; background: #8E8E9333; color: ${colors.muted};
    font: 12px/18px sans-serif; letter-spacing: 1px; }`;

/**
 * The parts of the page that shows a body.
 * @param {string} html from `cleanHtml` or `bodyHtml`
 * @param {object} options
 * @param {Record<string, string>} [options.images] `data:` addresses of inline pictures, by Content-ID
 * @param {Function} [options.recolor] `forDarkSurface`, when `colors` are dark
 * @param {boolean} [options.fitted] whether the frame is sized to its content, and so never scrolls
 * @param {string} [options.quoteLabel] names the control that unfolds earlier mail; without it nothing is folded
 */
export function framePage(html, options = {}) {
    const {images = {}, allowRemote = false, colors = PAPER, recolor, quoteLabel} = options;
    const themed = recolor ? recolor(html, colors.surface) : html;
    let body = themed ?? html;
    if (quoteLabel) body = foldQuotes(body, quoteLabel);
    if (allowRemote) body = withRemoteContent(body);
    return {
        allowRemote,
        css: styleSheet(themed === null ? PAPER : colors, options),
        body: withInlineImages(body, images),
    };
}

/** The HTML of what `framePage` gave, for a sandboxed frame or a web view. */
export const frameDocument = ({allowRemote, css = '', body = ''}) => `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy(allowRemote)}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${css}</style>
</head><body><main dir="auto">${body}</main></body></html>`;
