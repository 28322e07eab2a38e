import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {Parser} from 'htmlparser2';
import {cleanHtml} from '../../../common/html/clean.js';
import {forDarkSurface} from '../../../common/html/dark.js';
import {frameDocument, framePage} from '../../../common/html/frame.js';
import {dataAddress} from '../../../common/html/pictures.js';
import {textToHtml} from '../../../common/html/fromText.js';
import {foldQuotes} from '../../../common/html/quotes.js';
import {hasRemoteContent, withInlineImages, withRemoteContent} from '../../../common/html/remote.js';
import {htmlToText, snippetOf} from '../../../common/html/toText.js';
import {MAX_FRAME_IMAGE_BYTES} from '../../../common/limits.js';
import {MB} from '../../../common/units.js';
import {remoteContent} from '../../support/remoteContent.js';

const SEEDED = {seed: 21, numRuns: 400};
const DARK = {
    recolor: forDarkSurface,
    colors: {surface: '#1C1C1E', text: '#FFF', link: '#4AF', muted: '#999', border: '#333'},
};
const REMOTE = remoteContent('https://example.org');

function assertInertCss(css) {
    const outsideStrings = css.replace(/"[^"\n]*"|'[^'\n]*'/g, '');
    assert.doesNotMatch(outsideStrings, /url\((?!data:|cid:)|\\|@import|@font-face|image-set\(/i);
}

function assertInert(html) {
    const parser = new Parser({
        onopentag(name, attributes) {
            assert.doesNotMatch(
                name,
                /^(script|link|meta|base|i?frame|object|embed|svg|video|audio|source|form|input)$/,
            );
            for (const key of Object.keys(attributes))
                assert.doesNotMatch(key, /^(on.*|srcset|background|poster|ping)$/);
            assert.match(attributes.src ?? 'cid:', /^(cid:|data:image\/)/i);
            assert.match(attributes.href ?? 'tel:', /^(https?:\/\/|mailto:|tel:)/i);
            assertInertCss(attributes.style ?? '');
        },
    });
    parser.end(html);
    assertInertCss(/<style>([^<]*)/.exec(html)?.[1] ?? '');
}

test('cleaned HTML neither runs nor loads anything, however its pieces are cut and mixed', () => {
    REMOTE.map(cleanHtml).forEach(assertInert);
    const piece = fc
        .tuple(fc.constantFrom(...REMOTE), fc.nat(40), fc.nat(140), fc.boolean())
        .map(([html, from, to, whole]) => (whole ? html.slice(0, to) : html.slice(from)));
    fc.assert(
        fc.property(fc.array(piece), (pieces) => assertInert(cleanHtml(pieces.join('')))),
        SEEDED,
    );
});

test('remote pictures are kept for "Load images", also through a second cleaning', () => {
    const cleaned = cleanHtml(
        '<body background="//example.org/a b.png"><img alt="Logo" src="https://example.org/l.png?a=1&amp;b=(2)"></body>',
    );
    assert.equal(cleanHtml(cleaned), cleaned);
    assert.ok(hasRemoteContent(cleaned));
    assert.equal(
        withRemoteContent(cleaned),
        '<div style="background-image:url(https://example.org/a%20b.png)">' +
            '<img src="https://example.org/l.png?a=1&amp;b=%282%29" alt="Logo" /></div>',
    );
    assert.ok(!hasRemoteContent(cleanHtml('<a href="https://example.org">Link</a><img src="cid:a">')));
});

test('valid styles stay and invalid style tags are stripped', () => {
    const valid =
        '<style><!-- td > p {color: red} @media (max-width: 480px) {.wide {width: 100% !important}} --></style>';
    assert.equal(
        cleanHtml(`<html><head><title>T</title>${valid}<style>p {color: {</style></head><p style="COLOR: blue">Hi</p>`),
        '<style>td > p{color:red}@media (max-width: 480px){.wide{width:100% !important}}</style>' +
            '<p style="color:blue">Hi</p>',
    );
});

test('plain text stays text', () => {
    const property = fc.property(fc.array(fc.constantFrom(...REMOTE, ' ', '&amp;', 'é', '\na')), (pieces) => {
        const text = `a${pieces.join('')}z`;
        assertInert(textToHtml(text));
        assert.equal(htmlToText(textToHtml(text), {links: false}), text.replace(/ +$/gm, ''));
    });
    fc.assert(property, SEEDED);
});

test('links in plain text work, without the punctuation around them', () => {
    const html = textToHtml(
        'See (https://example.org/a_(b)?c=1&d=2), <www.example.org>, ana@example.org. Not notes.md',
    );
    assert.deepEqual(
        Array.from(html.matchAll(/href="([^"]*)"/g), ([, address]) => address),
        ['https://example.org/a_(b)?c=1&amp;d=2', 'https://www.example.org', 'mailto:ana@example.org'],
    );
});

test('very long text is shown whole, and its markup does not multiply its size', () => {
    const html = textToHtml(`${'>>>>>>>>>>>>>>>>>>>>a\nb\n'.repeat(MB / 8)}The end`);
    assert.equal(html.match(/a\n/g).length, MB / 8);
    assert.ok(html.endsWith('The end\n</div>') && html.length < 24 * MB);
});

test('HTML becomes text with its lists, quotes and link addresses', () => {
    const html =
        '<p>Hi  <b>Ana</b>,</p><ol><li><p>One</p></li><li><a href="https://example.org/2">Two</a></li></ol>' +
        '<blockquote><div>Old<br>words</div></blockquote>';
    assert.equal(htmlToText(html), 'Hi Ana,\n\n1. One\n2. Two <https://example.org/2>\n\n> Old\n> words');
});

test('a snippet is what the sender wrote', () => {
    assert.equal(snippetOf('On Monday, Ana wrote:\n\n> Lunch?\n\nYes,\u200b\n----\nat Tom&#39;s.'), "Yes, at Tom's.");
    assert.equal(snippetOf('😀'.repeat(500)), '😀'.repeat(200));
});

test('earlier mail below a reply is folded; quotes between answers are not', () => {
    const fold = (html) => foldQuotes(html, 'More');
    assert.match(
        fold(textToHtml('Yes.\n> Lunch?\n>> Hello\n> Bye\n-- \nAna')),
        /Yes.*<details>.*Bye.*<\/details>.*Ana/s,
    );
    assert.match(
        fold(cleanHtml('<p>Yes</p><div id="divRplyFwdMsg">From</div><p>Old</p>')),
        /<details>.*Old<\/p><\/details>/,
    );
    assert.doesNotMatch(fold(textToHtml('Ana wrote:\n> Lunch?\nYes.')), /<details>/);
    assert.doesNotMatch(fold(textToHtml('> Only a quote')), /<details>/);
});

test('in the dark, a letter is recoloured and a designed newsletter keeps its paper', () => {
    const letter = frameDocument(
        framePage(cleanHtml('<p style="color:#000;background:white">x;color:black</p>'), DARK),
    );
    assert.match(letter, /html \{ background: #1C1C1E.*<p style="color:#ffffff;background:initial">x;color:black/s);
    const newsletter = frameDocument(
        framePage(cleanHtml('<table bgcolor="#ffeecc"><tr><td style="color:#333">x'), DARK),
    );
    assert.match(newsletter, /html \{ background: #FFFFFF.*color:#333/s);
});

test('inline pictures are embedded, but one picture cannot be repeated until memory ends', () => {
    assert.equal(
        withInlineImages('<img src="cid:a%40b" /> src=cid:a@b', {'a@b': 'data:x'}),
        '<img src="data:x" /> src=cid:a@b',
    );
    const repeated = withInlineImages('<img src="cid:a" />'.repeat(1000), {a: 'x'.repeat(MB)});
    assert.ok(repeated.length < MAX_FRAME_IMAGE_BYTES + MB);
});

test('a broken declaration in a style attribute costs only itself', () => {
    const styles = {
        'display:none; Arial; color:red ! important': 'display:none;color:red !important',
        "background:#000;font-family:'Open Sans": 'background:#000',
        'color:red;};/* a;b */width:1px': 'color:red;width:1px',
        'background:url(data:image/gif;base64,R0lG);:;top': 'background:url(data:image/gif;base64,R0lG)',
    };
    for (const [written, kept] of Object.entries(styles)) {
        assert.equal(cleanHtml(`<p style="${written}">Hi</p>`), `<p style="${kept}">Hi</p>`);
    }
});

test('the type of an inline picture cannot add markup to the page', () => {
    const images = {logo: dataAddress('image/png"><h1>', Uint8Array.of(1))};
    assert.equal(
        framePage('<img src="cid:logo" />', {images}).body,
        '<img src="data:image/png%22%3E%3Ch1%3E;base64,AQ==" />',
    );
});
