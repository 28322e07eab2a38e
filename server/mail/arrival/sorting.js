// Decides where an arriving message goes: Spam if it is unwanted, and otherwise as the mailbox's rules say.
import sql from 'sql-template-tag';
import {MAX_RULE_FIELD_LENGTH} from '../../../common/limits.js';
import {foldText} from '../../../common/mail/words.js';
import {headerOf} from '../../../common/mime/parts.js';
import {labelsOf} from '../../labels/labels.js';
import {pickFolder} from '../mailboxes/lookup.js';
import {SEEN} from '../store/flagBits.js';
import {takeTurns} from '../turns.js';

const textsOf = (people) => people.flatMap((person) => [person?.name, person?.address]);

/** The texts that each field of a condition stands for; a condition holds if it holds for one of them. */
function fieldsToMatch(envelope, deliveredTo) {
    // "Gardening <garden.lists.example>" and "<mailto:garden@lists.example>", whole and in their pieces.
    const lists = ['list-id', 'list-post'].map((name) => headerOf(envelope, name) ?? '');
    const fields = {
        sender: textsOf([envelope.from]),
        recipient: [deliveredTo, ...textsOf([...envelope.to, ...envelope.cc])],
        subject: [envelope.subject],
        list: lists.flatMap((list) => [list, ...list.split(/<(?:mailto:)?|[>"]/)]),
    };
    const folded = (texts) => texts.filter(Boolean).map((text) => foldText(text).trim());
    const asLines = (texts) => `\n${folded(texts).join('\n')}\n`.slice(0, MAX_RULE_FIELD_LENGTH);
    return Object.fromEntries(Object.entries(fields).map(([field, texts]) => [field, asLines(texts)]));
}

function matches({match, conditions}, fields) {
    const holds = ({field, test, value}) => fields[field].includes(foldText(test === 'is' ? `\n${value}\n` : value));
    return match === 'all' ? conditions.every(holds) : conditions.some(holds);
}

/** Every rule that matches acts, and the first one that moves decides. Folders and labels that are gone are passed over. */
async function applyRules(ctx, mailbox, folders, rules, fields) {
    const actions = [];
    const letOthersIn = takeTurns();
    for (const rule of rules) {
        if (rule.enabled && matches(rule, fields)) actions.push(rule.actions);
        await letOthersIn();
    }
    const targetOf = ({trash, folderId}) =>
        folders.find(({id, system}) => (trash ? system === 'trash' : id === folderId));
    const wanted = new Set(actions.flatMap(({labelIds}) => labelIds));
    const labels = wanted.size > 0 ? await labelsOf(ctx, mailbox, 'mail') : [];
    return {
        folder: actions.map(targetOf).find(Boolean) ?? pickFolder(folders, 'inbox'),
        flags: actions.some(({markRead}) => markRead) ? SEEN : 0,
        labelIds: labels.map(({id}) => id).filter((id) => wanted.has(id)),
    };
}

/** @returns {Promise<{folder: object, flags?: number, labelIds?: string[], spamReason?: string}>} */
export async function sortArrival(ctx, mailbox, folders, envelope, notes) {
    const author = envelope.from?.address.toLowerCase().toWellFormed() ?? '';
    const {blocked, rules} = await ctx.db.row(sql`
        select exists (select from blocked_senders where mailbox_id = ${mailbox.id} and address = ${author}) as blocked,
            (select json_agg(definition order by position, id) from mail_rules where mailbox_id = ${mailbox.id}) as rules`);
    const spamReason = notes.spamReason ?? (blocked ? 'blocked' : null);
    if (spamReason) return {folder: pickFolder(folders, 'spam'), spamReason};
    if (!rules) return {folder: pickFolder(folders, 'inbox')};
    return applyRules(ctx, mailbox, folders, rules, fieldsToMatch(envelope, notes.deliveredTo));
}
