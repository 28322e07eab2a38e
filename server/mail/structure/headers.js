// Header text is kept as "binary" strings, one character to a byte, so that it goes back out unchanged.

const CR = 13;
const LF = 10;

/** Where the body starts in `raw`: just after the first empty line, or at the end if there is none. */
export function findBody(raw, start = 0) {
    for (let at = start; at < raw.length; at++) {
        if (raw[at] === LF) return at + 1;
        if (raw[at] === CR && raw[at + 1] === LF) return at + 2;
        while (at < raw.length && raw[at] !== LF) at++;
    }
    return raw.length;
}

/** A header's fields in order: the lower-case `name`, empty for a stray line, and the `text` with its line ends. */
export function splitFields(header) {
    const fields = [];
    for (let start = 0, end = 0; start < header.length; start = end) {
        do end = header.indexOf('\n', end) + 1 || header.length;
        while (header[end] === ' ' || header[end] === '\t');

        const text = header.slice(start, end);
        const name = text.slice(0, Math.max(text.indexOf(':'), 0));
        if (text !== '\r\n' && text !== '\n') fields.push({name: name.trimEnd().toLowerCase(), text});
    }
    return fields;
}

/** A field's value, unfolded as in RFC 5322 §2.2.3. */
export function fieldValue({text}) {
    return text
        .slice(text.indexOf(':') + 1)
        .replace(/\r?\n/g, '')
        .replace(/^[ \t]+/, '');
}

function readDelimited(value, start, close) {
    let text = '';
    let at = start + 1;
    for (let depth = 1; at < value.length; at++) {
        if (value[at] === '\\') at++;
        else if (value[at] === close && --depth === 0) break;
        else if (value[at] === '(' && close === ')') depth++;
        text += value[at] ?? '';
    }
    return {text, end: at + 1};
}

/**
 * Splits a structured value as in RFC 5322 §3.2. A token's `kind` is 'word', 'quoted', 'comment' or one of the
 * characters of `specials`; `spaced` says that white space came before it.
 */
export function tokenize(value, specials) {
    const tokens = [];
    const wordEnders = ` \t"(${specials}`;
    for (let at = 0, spaced = false; at < value.length;) {
        const first = value[at];
        let kind = first;
        let text = first;
        let end = at + 1;
        if (first === '"' || first === '(') {
            kind = first === '"' ? 'quoted' : 'comment';
            ({text, end} = readDelimited(value, at, first === '"' ? '"' : ')'));
        } else if (!wordEnders.includes(first)) {
            while (end < value.length && !wordEnders.includes(value[end])) end++;
            kind = 'word';
            text = value.slice(at, end);
        }
        const isSpace = first === ' ' || first === '\t';
        if (!isSpace) tokens.push({kind, text, spaced});
        spaced = isSpace || kind === 'comment';
        at = end;
    }
    return tokens;
}

/** Tokens as running text, with one space wherever there was any. */
export function joinTokens(tokens) {
    return tokens.map(({text, spaced}, index) => (spaced && index > 0 ? ` ${text}` : text)).join('');
}
