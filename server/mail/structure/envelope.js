import {fieldValue, joinTokens, tokenize} from './headers.js';

const GROUP_END = [null, null, null, null];

const tight = (tokens) => tokens.map(({text}) => text).join('');

function readMailbox(tokens) {
    const words = tokens.filter(({kind}) => kind !== 'comment');
    const position = (wanted) => words.findIndex(({kind}) => kind === wanted);
    const open = position('<');
    const close = position('>') > open ? position('>') : words.length;
    const inside = words.slice(open + 1, close);
    const routeEnd = inside[0]?.kind === '@' ? inside.findIndex(({kind}) => kind === ':') : -1;
    const address = inside.slice(routeEnd + 1);
    const at = address.findLastIndex(({kind}) => kind === '@');

    // Old mail gives the name in a comment: `ada@example.org (Ada)`.
    const name = open < 0 ? tokens.findLast(({kind}) => kind === 'comment')?.text : joinTokens(words.slice(0, open));
    return [
        name || null,
        routeEnd > 0 ? tight(inside.slice(0, routeEnd)) : null,
        at < 0 ? joinTokens(address) : tight(address.slice(0, at)),
        // Never null, which would mark a group.
        at < 0 ? '' : tight(address.slice(at + 1)),
    ];
}

/** An address field as `[name, route, local part, domain]` entries, with groups marked as in RFC 3501 §7.4.2. */
function readAddresses(value) {
    const addresses = [];
    let pending = [];
    let inGroup = false;
    let inBrackets = false;

    function finishMailbox() {
        if (pending.some(({kind}) => kind !== 'comment')) addresses.push(readMailbox(pending));
        pending = [];
    }

    for (const token of tokenize(value, '<>@,:;')) {
        if (token.kind === '<' || token.kind === '>') inBrackets = token.kind === '<';
        const separator = inBrackets ? null : token.kind;
        if (separator === ':' && !inGroup) {
            addresses.push([null, null, joinTokens(pending.filter(({kind}) => kind !== 'comment')), null]);
            pending = [];
            inGroup = true;
        } else if (separator === ',' || separator === ';') {
            finishMailbox();
            if (separator === ';' && inGroup) addresses.push(GROUP_END);
            inGroup &&= separator === ',';
        } else {
            pending.push(token);
        }
    }
    finishMailbox();
    if (inGroup) addresses.push(GROUP_END);
    return addresses;
}

/** The fields that clients list a message by, as written: encoded words stay encoded. */
export function readEnvelope(fields, allowance) {
    const values = (name) => fields.filter((field) => field.name === name).map(fieldValue);
    const addresses = (name) => values(name).flatMap((value) => allowance.take(() => readAddresses(value)));
    return {
        date: values('date')[0],
        subject: values('subject')[0],
        from: addresses('from'),
        sender: addresses('sender'),
        replyTo: addresses('reply-to'),
        to: addresses('to'),
        cc: addresses('cc'),
        bcc: addresses('bcc'),
        inReplyTo: values('in-reply-to')[0],
        messageId: values('message-id')[0],
    };
}
