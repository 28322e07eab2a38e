import {parse} from 'postcss';
import parseValue from 'postcss-value-parser';
import {pictureSource} from './pictures.js';
import {REMOTE_CSS_PREFIX} from './remote.js';

// None of these can name a resource, as image-set() and src() do with a plain string.
const HARMLESS_FUNCTION =
    /^(|rgba?|hsla?|(ok)?l(ab|ch)|calc|min|max|clamp|var|rect|minmax|repeat|(translate|scale)[xy]?|rotate|(-\w+-)?(repeating-)?(linear|radial)-gradient)$/i;
const ACTIVE_PROPERTY = /behavior|binding|animation|transition|cursor|color-scheme|^mso-/i;
// The frame is as tall as its content, so a length that follows its height would grow without end.
const VIEWPORT_HEIGHT = /\d[dsl]?v(h|b|min|max)$/i;
const MAX_NESTING = 8;
const COMMENT = /\/\*.*?(\*\/|$)/gs;
const UP_TO_SEMICOLON = /(?:[^;"'(]+|"[^"]*"|'[^']*'|\([^()]*\)|[^;])+/g;
const IMPORTANT = /!\s*important\s*$/i;

function cleanNodes(nodes, depth) {
    return nodes.every((node) => {
        if (node.unclosed || node.type === 'comment') return false;
        if (node.type === 'word') return !VIEWPORT_HEIGHT.test(node.value) && !/[{};@]/.test(node.value);
        if (node.type !== 'function') return true;
        if (node.value.toLowerCase() !== 'url') {
            return HARMLESS_FUNCTION.test(node.value) && depth < MAX_NESTING && cleanNodes(node.nodes, depth + 1);
        }
        const source = pictureSource(node.nodes[0]?.value);
        if (!source) return false;
        const address = source.remote ? REMOTE_CSS_PREFIX + source.address : source.address;
        Object.assign(node, {type: 'word', value: `url(${address})`});
        return true;
    });
}

function cleanDeclaration({prop, value, important}) {
    // An escape can spell any function's name, and a browser ends a string at a line break where parsers go on.
    if (!/^[a-z-][\w-]*$/i.test(prop) || ACTIVE_PROPERTY.test(prop) || /[\\<]/.test(value)) return [];
    const parsed = parseValue(value.replace(/\s+/g, ' ').trim());
    if (parsed.nodes.length === 0 || !cleanNodes(parsed.nodes, 0)) return [];
    return [`${prop.startsWith('--') ? prop : prop.toLowerCase()}:${parsed}${important ? ' !important' : ''}`];
}

const cleanDeclarations = (nodes) =>
    nodes
        .filter((node) => node.type === 'decl')
        .flatMap(cleanDeclaration)
        .join(';');

const isPlainPrelude = (text) => !/[\\<{};@/"']/.test(text.replace(/(["'])[\w\s#.:=-]*\1/g, ''));

function cleanRule(node, depth) {
    if (node.type === 'rule') {
        const selector = node.selector.replace(/\s+/g, ' ');
        const declarations = isPlainPrelude(selector) && cleanDeclarations(node.nodes);
        return declarations ? `${selector}{${declarations}}` : '';
    }
    // The frame decides how mail looks in the dark; a sender's own dark rules would mix with that.
    const isLayoutQuery =
        node.type === 'atrule' && node.name.toLowerCase() === 'media' && !/prefers-color-scheme/i.test(node.params);
    if (!isLayoutQuery || !node.nodes || depth >= MAX_NESTING || !isPlainPrelude(node.params)) return '';
    const rules = node.nodes.map((child) => cleanRule(child, depth + 1)).join('');
    return rules && `@media ${node.params}{${rules}}`;
}

/** The top-level nodes of `css`; none if it is invalid. */
function parseCss(css) {
    try {
        return parse(css, {map: false}).nodes;
    } catch {
        return [];
    }
}

/** The rules of a `<style>` that only describe looks. An invalid sheet gives nothing. */
export const cleanStyleSheet = (css) =>
    parseCss(css.replace(/<!--|-->/g, ''))
        .map((node) => cleanRule(node, 0))
        .join('');

/** As in a browser, a broken declaration costs only itself. */
export function cleanStyleAttribute(css) {
    const declarations = css.replace(COMMENT, '').match(UP_TO_SEMICOLON) ?? [];
    return declarations
        .flatMap((text) => {
            const [, prop = '', value = ''] = /^([^:]*):(.*)$/s.exec(text) ?? [];
            return cleanDeclaration({
                prop: prop.trim(),
                value: value.replace(IMPORTANT, ''),
                important: IMPORTANT.test(value),
            });
        })
        .join(';');
}
