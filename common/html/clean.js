import {Parser} from 'htmlparser2';
import sanitizeHtml from 'sanitize-html';
import {cleanStyleAttribute, cleanStyleSheet} from './css.js';
import {pictureSource} from './pictures.js';
import {REMOTE_ATTRIBUTE} from './remote.js';
import {UNSEEN_TAGS} from './toText.js';

const words = (text) => text.trim().split(/\s+/);

const TAGS = words(`
    a abbr address article aside b bdi bdo big blockquote br caption center cite code col colgroup dd del dfn div dl
    dt em figcaption figure font footer h1 h2 h3 h4 h5 h6 header hr i img ins kbd li mark nav ol p pre q rp rt ruby s
    samp section small span strike strong sub sup table tbody td tfoot th thead time tr tt u ul var wbr`);
const LAYOUT_ATTRIBUTES = words(`
    align bgcolor border cellpadding cellspacing class color colspan dir face height hidden hspace id lang nowrap
    rowspan size span start style title type valign vspace width`);

function cleanLink({href = '', ...others}) {
    const address = href.trim();
    if (!/^(https?:\/\/|mailto:|tel:)/i.test(address)) return others;
    return {...others, href: address, target: '_blank', rel: 'noopener noreferrer'};
}

function cleanImage({src, srcset, [REMOTE_ATTRIBUTE]: blocked, ...others}) {
    const source = pictureSource(src ?? blocked ?? srcset?.trim().split(/,?\s/)[0]);
    return source ? {[source.remote ? REMOTE_ATTRIBUTE : 'src']: source.address, ...others} : others;
}

/** The `style` attribute, together with the old attributes that mean a style. */
function styleOf(tagName, {style, background, bgcolor, text}) {
    const picture = background && pictureSource(background);
    const declarations = [
        picture && `background-image:url(${picture.address})`,
        tagName === 'body' && bgcolor && `background-color:${bgcolor}`,
        tagName === 'body' && text && `color:${text}`,
        style,
    ];
    return declarations.filter(Boolean).map(cleanStyleAttribute).filter(Boolean).join(';');
}

function cleanTag(tagName, written) {
    const attribs = {...written, style: styleOf(tagName, written)};
    if (tagName === 'a') return {tagName, attribs: cleanLink(attribs)};
    if (tagName === 'img') return {tagName, attribs: cleanImage(attribs)};
    return {tagName: tagName === 'body' ? 'div' : tagName, attribs};
}

const OPTIONS = {
    allowedTags: TAGS,
    allowedAttributes: {'*': LAYOUT_ATTRIBUTES, a: ['href', 'target', 'rel'], img: ['src', REMOTE_ATTRIBUTE, 'alt']},
    allowedEmptyAttributes: ['alt', 'hidden'],
    allowedSchemes: ['http', 'https', 'mailto', 'tel'],
    allowedSchemesByTag: {img: ['cid', 'data']},
    nonTextTags: [...UNSEEN_TAGS],
    parseStyleAttributes: false,
    transformTags: {'*': cleanTag},
};

function styleSheetsOf(html) {
    if (!/<style/i.test(html)) return [];
    const sheets = [];
    let inStyle = false;
    new Parser({
        onopentagname(name) {
            inStyle = name === 'style';
            if (inStyle) sheets.push('');
        },
        ontext(text) {
            if (inStyle) sheets[sheets.length - 1] += text;
        },
        onclosetag: () => (inStyle = false),
    }).end(html);
    return sheets;
}

/** Mail's HTML with nothing that runs, submits or loads. Remote pictures stay in the inert form of remote.js. */
export function cleanHtml(html) {
    const css = styleSheetsOf(html).map(cleanStyleSheet).join('');
    return (css && `<style>${css}</style>`) + sanitizeHtml(html, OPTIONS).trim();
}
