// A flag is a bit of the message's row. Any other keyword is a label.
import {MAX_NAME_LENGTH} from '../../common/limits.js';
import {ensureLabels, labelsOf} from '../labels/labels.js';
import {ANSWERED, DELETED, DRAFT, FLAGGED, FORWARDED, SEEN} from '../mail/store/flagBits.js';
import {requireRight} from '../workspaces/rights.js';
import {bad, no} from './failures.js';
import {encodeUtf7} from './syntax/strings.js';

// Clients set these for themselves, and nobody would want them as labels. The bits are stored: add only at the end.
const CLIENT_KEYWORDS = `$MDNSent $Junk $NotJunk $Phishing Junk NonJunk NotJunk JunkRecorded
    $MailFlagBit0 $MailFlagBit1 $MailFlagBit2`.split(/\s+/);

const FLAGS = [
    ['\\Answered', ANSWERED],
    ['\\Flagged', FLAGGED],
    ['\\Deleted', DELETED],
    ['\\Seen', SEEN],
    ['\\Draft', DRAFT],
    ['$Forwarded', FORWARDED],
    ...CLIENT_KEYWORDS.map((name, position) => [name, (2 * FORWARDED) << position]),
];
// No message is ever \Recent, as in RFC 9051. Tools that copy mail between servers send it all the same.
const BITS = new Map([['\\recent', 0], ...FLAGS.map(([name, bit]) => [name.toLowerCase(), bit])]);

export const EVERY_FLAG = FLAGS.reduce((mask, [, bit]) => mask | bit, 0);

export const bitOf = (flag) => BITS.get(flag.toLowerCase());

/** A label's name as an atom: "Réunion Q3" is `R&AOk-union_Q3`. */
function keywordOf(labelName) {
    const ascii = /[^ -~]/.test(labelName) ? encodeUtf7(labelName) : labelName;
    const keyword = ascii.replace(/[ (){%*"\\\]]/g, '_');
    return bitOf(keyword) === undefined ? keyword : `${keyword}_`;
}

export const isKeywordOf = (keyword, labelName) => keywordOf(labelName).toLowerCase() === keyword.toLowerCase();

const namesByMask = new Map();

function flagNames(mask) {
    if (!namesByMask.has(mask))
        namesByMask.set(mask, FLAGS.flatMap(([name, bit]) => (mask & bit ? name : [])).join(' '));
    return namesByMask.get(mask);
}

// Messages with the same labels mostly share one list.
const keywordsByList = new WeakMap();

/** @param {string[]} [labelNames] */
export function formatFlags(mask, labelNames) {
    if (!labelNames) return flagNames(mask);
    if (!keywordsByList.has(labelNames))
        keywordsByList.set(labelNames, [...new Set(labelNames.map(keywordOf))].join(' '));
    return `${flagNames(mask)} ${keywordsByList.get(labelNames)}`.trim();
}

function readFlag(reader) {
    if (!reader.take('\\')) return reader.atom();
    const flag = `\\${reader.atom()}`;
    if (bitOf(flag) === undefined) throw bad('There is no such system flag.');
    return flag;
}

/** Reads flags, with or without parentheses, into a `mask` and the `keywords` that name labels. */
export async function readFlags(reader) {
    const flags = await (reader.sees('(') ? reader.list(readFlag) : reader.rest(readFlag));
    return {
        mask: flags.reduce((mask, flag) => mask | bitOf(flag), 0),
        keywords: flags.filter((flag) => bitOf(flag) === undefined),
    };
}

async function createLabels(ctx, actor, folder, keywords) {
    if (keywords.some((keyword) => keyword.length > MAX_NAME_LENGTH)) {
        throw no('LIMIT', `A keyword can have ${MAX_NAME_LENGTH} characters.`);
    }
    return ensureLabels(ctx, await requireRight(ctx, actor, folder.mailboxId, 'write'), 'mail', keywords);
}

/**
 * Finds the labels that keywords stand for in a folder's mailbox. With `create`, an unknown one becomes a label.
 * @returns {Promise<(keywords: string[]) => string[]>} gives the label ids for any of those keywords
 */
export async function findLabels(ctx, actor, folder, keywords, {create}) {
    const idsByKeyword = new Map();
    const idsOf = (keyword) => idsByKeyword.get(keyword.toLowerCase()) ?? [];
    // A list, since "To do" and "To_do" have the same keyword.
    const add = (keyword, id) => idsByKeyword.set(keyword.toLowerCase(), [...idsOf(keyword), id]);

    if (keywords.length > 0) for (const {id, name} of await labelsOf(ctx, folder, 'mail')) add(keywordOf(name), id);
    const unknown = create ? keywords.filter((keyword) => idsOf(keyword).length === 0) : [];
    if (unknown.length > 0) for (const made of await createLabels(ctx, actor, folder, unknown)) add(...made);
    return (some) => [...new Set(some.flatMap(idsOf))].sort();
}
