// LIST and LSUB (RFC 3501 §6.3.8 and §6.3.9), with the options of RFC 5258, RFC 5819 and RFC 6154, and XLIST.
import {takeTurns} from '../../mail/turns.js';
import {bad} from '../failures.js';
import {FolderTree, formatPath} from '../folderTree.js';
import {matchesPattern} from '../syntax/patterns.js';
import {decodeUtf7} from '../syntax/strings.js';
import {readStatusItems, reportStatus} from './status.js';

const SPECIAL_USES = {sent: '\\Sent', drafts: '\\Drafts', archive: '\\Archive', trash: '\\Trash', spam: '\\Junk'};
const XLIST_USES = {...SPECIAL_USES, inbox: '\\Inbox', spam: '\\Spam \\Junk'};

const SELECTORS = {
    SUBSCRIBED: ({folder}) => folder?.subscribed,
    'SPECIAL-USE': ({folder}) => SPECIAL_USES[folder?.system],
};

const hasBelow = (node, test) => node.children.some((child) => test(child) || hasBelow(child, test));

async function readPattern(reader) {
    const pattern = await reader.text();
    return (decodeUtf7(pattern) ?? pattern).normalize();
}

async function readPatterns(reader) {
    const reference = await readPattern(reader.space());
    const patterns = reader.space().sees('(') ? await reader.list(readPattern) : [await readPattern(reader)];
    return patterns.map((pattern) => pattern && reference + pattern);
}

async function readReturnOption(reader) {
    const name = reader.word(['SUBSCRIBED', 'CHILDREN', 'SPECIAL-USE', 'STATUS']);
    return [name, name === 'STATUS' ? await readStatusItems(reader) : true];
}

async function parse(reader) {
    const readOption = () => reader.word([...Object.keys(SELECTORS), 'REMOTE', 'RECURSIVEMATCH']);
    const options = reader.sees(' (') ? await reader.space().list(readOption) : [];
    const patterns = await readPatterns(reader);
    const returns = Object.fromEntries(reader.take(' RETURN ') ? await reader.list(readReturnOption) : []);

    const selectors = Object.keys(SELECTORS).filter((name) => options.includes(name));
    const isRecursive = options.includes('RECURSIVEMATCH');
    if (isRecursive && selectors.length === 0) throw bad('RECURSIVEMATCH needs another option.');
    return {patterns, selectors, isRecursive, returns};
}

// RFC 3501 §5.1: only INBOX is the same in any case.
function isMatch(path, pattern) {
    const spelled = /^INBOX(\/|$)/.test(path) ? pattern.replace(/^[a-z]+/i, (start) => start.toUpperCase()) : pattern;
    return matchesPattern(path.normalize(), spelled);
}

async function findMatches(session, patterns) {
    const letOthersIn = takeTurns();
    const matches = new Set();
    for (const node of (await FolderTree.load(session)).nodes) {
        for (const pattern of patterns) {
            if (isMatch(node.path, pattern)) matches.add(node);
            await letOthersIn();
        }
        if (session.connection.isClosed) break;
    }
    return matches;
}

const formatEntry = ({path}, attributes) => `(${attributes.filter(Boolean).join(' ')}) "/" ${formatPath(path)}`;

const listCommand = (name, uses) => ({
    state: 'signedIn',
    parse,

    async run(session, {patterns, selectors, isRecursive, returns}) {
        if (patterns.join() === '') return session.untagged(`${name} (\\Noselect) "/" ""`);
        const isSelected = (node) => selectors.every((selector) => SELECTORS[selector](node));
        const showsSubscribed = returns.SUBSCRIBED || selectors.includes('SUBSCRIBED');

        for (const node of await findMatches(session, patterns)) {
            const {folder, children} = node;
            const hasSelectedBelow = isRecursive && hasBelow(node, isSelected);
            if (!isSelected(node) && !hasSelectedBelow) continue;

            const entry = formatEntry(node, [
                !folder && '\\Noselect',
                children.length > 0 ? '\\HasChildren' : '\\HasNoChildren',
                showsSubscribed && folder?.subscribed && '\\Subscribed',
                uses[folder?.system],
            ]);
            const childInfo = hasSelectedBelow ? ` ("CHILDINFO" ("${selectors.join('" "')}"))` : '';
            session.untagged(`${name} ${entry}${childInfo}`);
            if (returns.STATUS && folder && isSelected(node)) reportStatus(session, node.path, folder, returns.STATUS);
            await session.connection.flushIfFull();
        }
    },
});

export const list = listCommand('LIST', SPECIAL_USES);
export const xlist = listCommand('XLIST', XLIST_USES);

export const lsub = {
    state: 'signedIn',
    parse: async (reader) => ({patterns: await readPatterns(reader)}),

    async run(session, {patterns}) {
        const matches = await findMatches(session, patterns);
        for (const node of matches) {
            if (SELECTORS.SUBSCRIBED(node)) {
                session.untagged(`LSUB ${formatEntry(node, [SPECIAL_USES[node.folder.system]])}`);
            } else if (hasBelow(node, (below) => SELECTORS.SUBSCRIBED(below) && !matches.has(below))) {
                // RFC 3501 §6.3.9: where `%` stops above a subscribed folder, the level that it reaches is listed.
                if (patterns[0].endsWith('%')) session.untagged(`LSUB ${formatEntry(node, ['\\Noselect'])}`);
            }
            await session.connection.flushIfFull();
        }
    },
};
