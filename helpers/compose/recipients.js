// A recipient is `{name, address}`. Text that is no address stays among them, to be shown as wrong and corrected.
import * as z from 'zod';
import {isEmailAddress, normalizeAddress} from '@/common/addresses';

// A quoted name, a remark, an address in angle brackets, a separator, or a word.
const TOKEN = /"(?:[^"\\\n]|\\.){0,500}"|\([^()\n]*\)|<[^<>\n]*>|[,;\n\t，；、]|[^\s,;，；、<"]+|["<]/g;

const bareAddress = (text) => text.replace(/^[<"'([\s]+|[>"')\].\s]+$/g, '').replace(/^mailto:/i, '');
const spell = (tokens) =>
    tokens
        .join(' ')
        .replace(/\s+,/g, ',')
        .replace(/^[\s,]+|[\s,]+$/g, '')
        .replace(/\s+/g, ' ');
const unquote = (name) => name.replace(/^(["'])(.*)\1$/, '$2').replace(/\\(.)/g, '$1');

/**
 * Reads what people type or paste: a header, Outlook's `Doe, Jo <jo@a.example>; …`, columns of a spreadsheet, or
 * addresses with only spaces between them. A parser of mail headers takes none but the first.
 */
export function parseRecipients(text) {
    const recipients = [];
    let before = [];
    function giveUpBefore() {
        const leftovers = spell(before).split(',').map(bareAddress);
        recipients.push(...leftovers.filter(Boolean).map((address) => ({name: '', address})));
        before = [];
    }

    const tokens =
        text
            .replace(/\p{Cf}/gu, '')
            .replace(/\r/g, '\n')
            .match(TOKEN) ?? [];
    tokens.forEach((token, at) => {
        const bracketed = /^<.*>$/.test(token);
        const isName = /^<.*>$/.test(tokens[at + 1] ?? '');
        if (bracketed || (token.includes('@') && !isName)) {
            // "ana smith@a.example" is a slip of the finger, not a name with its address.
            if (!bracketed && !token.startsWith('(') && before.at(-1) !== '\t') giveUpBefore();
            recipients.push({name: unquote(spell(before)), address: bareAddress(token)});
            before = [];
        } else if (/^[;\n，；、]$/.test(token)) {
            giveUpBefore();
        } else if (token.startsWith('(') && tokens[at - 1]?.includes('@') && recipients.length > 0) {
            recipients.at(-1).name ||= token.slice(1, -1);
        } else {
            before.push(token);
        }
    });
    giveUpBefore();
    return recipients.filter(({address}) => address);
}

export const isDeliverable = ({address}) => isEmailAddress(address);

/** Each address once, and none of `others`. */
export function distinct(recipients, others = []) {
    const seen = new Set(others.map(({address}) => normalizeAddress(address)));
    return recipients.filter(
        ({address}) => !seen.has(normalizeAddress(address)) && seen.add(normalizeAddress(address)),
    );
}

export const describeRecipient = ({name, address}) => (name ? `${name} <${address}>` : address);

/** The value of a recipient field: those who are chips already, and what is being typed after them. */
export const recipientField = (chosen = []) => ({chosen: distinct(chosen), typed: ''});

export const recipientsIn = ({chosen, typed}) => distinct([...chosen, ...parseRecipients(typed)]);

/** The field once its text is `typed`. A separator after an address makes chips, and so does a pasted list. */
export function afterTyping(field, typed) {
    const entered = parseRecipients(typed);
    const isEnded =
        /[\s,;，；]$/.test(typed) && typed.length > field.typed.length && entered.slice(-1).some(isDeliverable);
    const isPasted = typed.length - field.typed.length > 1 && entered.length > 1 && entered.some(isDeliverable);
    if (isEnded || isPasted) return recipientField([...field.chosen, ...entered]);
    return {chosen: field.chosen, typed: typed.replace(/^[\s,;]+/, '')};
}

export const deliverableField = z
    .custom()
    .refine((field) => recipientsIn(field).every(isDeliverable), 'recipient_format');
