// Reduces IMAP answers to what the RFCs fix, leaving out whatever a server may choose: wording, the order of items,
// the form of strings, the case of MIME names, \Recent, and the values of UIDVALIDITY and MODSEQ.

const TOKEN = /\s*(?:([()])|"((?:[^"\\]|\\.)*)"|\{(\d+)\}\r\n|((?:[^\s()[]|\[[^\]]*\])+))/y;

function parse(response) {
    const open = [[]];
    TOKEN.lastIndex = 0;
    for (let token; (token = TOKEN.exec(response));) {
        const [, bracket, quoted, size, atom] = token;
        if (bracket === '(') open.push([]);
        else if (bracket) open.at(-2).push(open.pop());
        else if (size) open.at(-1).push(response.slice(TOKEN.lastIndex, (TOKEN.lastIndex += Number(size))));
        else open.at(-1).push(atom === 'NIL' ? null : (atom ?? quoted.replace(/\\(.)/g, '$1')));
    }
    return open[0];
}

const pairs = (list) => (list ?? []).flatMap((key, at) => (at % 2 ? [] : [[key.toUpperCase(), list[at + 1]]]));
const tidy = (value) => (Array.isArray(value) ? value.map(tidy) : value?.replace(/[ \t]+/g, ' ').trim());

function parameters(list) {
    return Object.fromEntries(
        pairs(list).map(([name, value]) => [name, name === 'CHARSET' ? value.toLowerCase() : value]),
    );
}

function extension([disposition, ...rest]) {
    return [disposition && [disposition[0].toLowerCase(), parameters(disposition[1])], ...tidy(rest)];
}

function structure(part) {
    const count = part.findIndex((field) => !Array.isArray(field));
    if (count > 0) {
        const [subtype, given, ...rest] = part.slice(count);
        return [part.slice(0, count).map(structure), subtype.toLowerCase(), parameters(given), extension(rest)];
    }
    const [type, subtype, given, id, description, encoding, size, ...rest] = part;
    const mime = `${type}/${subtype}`.toLowerCase();
    const inner = mime === 'message/rfc822' && [envelope(rest.shift()), structure(rest.shift())];
    const lines = (inner || mime.startsWith('text/')) && rest.shift();
    const fields = tidy([id, description, encoding.toLowerCase(), size, rest.shift()]);
    return [mime, parameters(given), fields, inner, lines, extension(rest)];
}

// What stands for the missing half of a malformed address is the server's choice.
const envelope = (fields) => JSON.parse(JSON.stringify(tidy(fields)).replace(/MISSING_(DOMAIN|MAILBOX)/g, ''));

const ITEMS = {
    FLAGS: (flags) => flags.filter((flag) => flag !== '\\Recent').sort(),
    MODSEQ: () => 'any',
    ENVELOPE: envelope,
    BODY: structure,
    BODYSTRUCTURE: structure,
};

function numbersIn(set) {
    return set.split(',').flatMap((range) => {
        const [from, to = from] = range.split(':').map(Number);
        return Array.from({length: to - from + 1}, (_, at) => from + at);
    });
}

/** The meaning of all the responses to one command. */
export function meaningOf(responses) {
    const meaning = {succeeded: responses.at(-1).startsWith('OK'), fetched: {}, listed: {}};
    for (const response of responses) {
        const uidSets = /^(?:\* )?OK \[(?:APPEND|COPY)UID \d+ (.*?)\]/.exec(response)?.[1];
        if (uidSets) meaning.uids = uidSets.split(' ').map(numbersIn);
        if (!/^\* (?!OK|NO|BAD)/.test(response)) continue;

        const [, kind, ...rest] = parse(response);
        if (rest[0] === 'FETCH') {
            const items = pairs(rest[1]).map(([name, value]) => [name, ITEMS[name]?.(value) ?? value]);
            meaning.fetched[kind] = {...meaning.fetched[kind], ...Object.fromEntries(items)};
        }
        if (kind === 'SEARCH') meaning.found = rest.map((number) => (Array.isArray(number) ? 'MODSEQ' : number));
        if (kind === 'ESEARCH') meaning.found = Object.fromEntries(pairs(rest.slice(rest[1] === 'UID' ? 2 : 1)));
        if (kind === 'STATUS') meaning.status = Object.fromEntries(pairs(rest[1]));
        if (kind === 'VANISHED') meaning.vanished = numbersIn(rest.at(-1));
        if (kind === 'LIST') meaning.listed[rest[2]] = rest[0].filter((name) => /Children/.test(name));
    }
    return meaning;
}

/** Every section of a message, from the meaning of its BODYSTRUCTURE. */
export function sectionsOf(part, prefix = '') {
    const ofMessage = ['HEADER', 'TEXT', 'HEADER.FIELDS (SUBJECT TO)', 'HEADER.FIELDS.NOT (RECEIVED)'];
    const childrenOf = (node) => (Array.isArray(node[0]) ? node[0] : []);
    function ofPart(node, number) {
        const inner = node[0] === 'message/rfc822' ? sectionsOf(node[3][1], `${number}.`) : [];
        const below = childrenOf(node).flatMap((child, at) => ofPart(child, `${number}.${at + 1}`));
        return [number, `${number}.MIME`, ...inner, ...below];
    }
    const parts = childrenOf(part).flatMap((child, at) => ofPart(child, `${prefix}${at + 1}`));
    return [...ofMessage.map((name) => prefix + name), ...(parts.length > 0 ? parts : [`${prefix}1`])];
}
