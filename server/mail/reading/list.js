// Lists and searches, newest first, in pages that cost the same at any depth.
import sql, {join} from 'sql-template-tag';
import * as z from 'zod';
import {invalid} from '../../../common/errors.js';
import {VIEWS} from '../../../common/mail/places.js';
import {parseSearch} from '../../../common/mail/search.js';
import {pickFolder, readFolders} from '../mailboxes/lookup.js';
import {FLAGGED, SEEN} from '../store/flagBits.js';
import {queriesFor} from '../store/searchTerms.js';
import {presentSummary, SUMMARY_COLUMNS, WITH_CONTENT} from './summaries.js';
import {findConversations} from './threads.js';

// A common word fills a page from the newest messages, and how often it occurs there tells whether a longer look
// would. A rarer word is quicker through the index.
const FIRST_LOOK = 1000;
const LONGEST_LOOK = 6000;
const MARGIN = 2;
// These begin no word, so they find nothing. A quotation mark is only the start of a search.
const ONLY_SIGNS = /^[\p{P}\p{Sc}\p{Sm}\p{Sk}]+$/u;

const cursorParts = z.tuple([z.iso.datetime(), z.guid()]);
const writeCursor = ({listedAt, id}) => Buffer.from(`${listedAt.toISOString()} ${id}`).toString('base64url');

function readCursor(cursor) {
    const {success, data} = cursorParts.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
    if (!success) throw invalid('bad_cursor', 'The cursor must be the `nextCursor` of an earlier page.');
    return {listedAt: new Date(data[0]), id: data[1]};
}

function readSearch({q, utcOffset, encrypted}) {
    const search = parseSearch(q, utcOffset);
    if (search.badDate) {
        throw invalid('search_date', `Write the date "${search.badDate}" with the year first, like 2026-01-31.`);
    }
    return {...search, encrypted};
}

function foldersToList(folders, {folder, encrypted}) {
    if (folder && !VIEWS.includes(folder)) return [pickFolder(folders, folder)];
    return folders.filter(({system}) => encrypted || (system !== 'trash' && system !== 'spam'));
}

/** What can be told from a message's narrow row. */
function placeConditions({folder, labelId}, {read, starred, before, after}) {
    return [
        read !== undefined && sql`(flags & ${SEEN} <> 0) = ${read}`,
        (starred || folder === 'starred') && sql`flags & ${FLAGGED} <> 0`,
        folder === 'snoozed' && sql`snoozed_until is not null`,
        labelId && sql`${labelId} = any(label_ids)`,
        before && sql`sent_at < ${before}`,
        after && sql`sent_at >= ${after}`,
    ].filter(Boolean);
}

const NEWEST_FIRST = sql`order by m.listed_at desc, m.id desc`;

const newestSql = ({folderIds, condition}, count) => sql`
    select m.* from unnest(${folderIds}::uuid[]) folder, lateral (
        select * from messages m where folder_id = folder and ${condition} ${NEWEST_FIRST} limit ${count}) m
    ${NEWEST_FIRST} limit ${count}`;

const fromContentsSql = ({folderIds, condition}, contentCondition, count) => sql`
    select * from (
        select * from messages where content_id = any(array(select id from mail_contents where ${contentCondition}))
        offset 0) m
    where folder_id = any(${folderIds}) and ${condition} ${NEWEST_FIRST} limit ${count}`;

const summariesOf = (ctx, messages) =>
    ctx.db.rows(sql`select ${SUMMARY_COLUMNS} from (${messages}) m ${WITH_CONTENT} ${NEWEST_FIRST}`);

// The function, unlike the operator @@, is never answered from the index.
const matchesSql = (terms) => (terms ? sql`ts_match_vq(terms, ${terms.exact})` : sql`true`);

async function findByTerms(ctx, scope, terms, count) {
    const matches = matchesSql(terms);
    for (let newest = FIRST_LOOK; newest <= LONGEST_LOOK;) {
        const found = await summariesOf(
            ctx,
            sql`
                select m.* from (${newestSql(scope, newest)}) m ${WITH_CONTENT}
                where ${matches} ${NEWEST_FIRST} limit ${count}`,
        );
        if (found.length === count || scope.total <= newest) return found;
        newest = Math.ceil((MARGIN * newest * count) / found.length);
    }
    const indexed = sql`terms @@ ${terms.indexed}::tsquery`;
    const exact = terms.indexed === terms.exact ? indexed : sql`${indexed} and ${matches}`;
    return summariesOf(ctx, fromContentsSql(scope, exact, count));
}

/** @param query as `messageQuery` gives it */
export async function listMessages(ctx, actor, mailboxId, query) {
    const allFolders = await readFolders(ctx, actor, mailboxId);
    const search = readSearch(query);
    const terms = queriesFor(mailboxId, search);
    if (ONLY_SIGNS.test(query.q.replace(/[\s"]/g, ''))) return {items: [], nextCursor: null};
    const conditions = placeConditions(query, search);
    const folders = foldersToList(allFolders, query).filter(({total, unread}) =>
        search.read === false ? unread : total,
    );
    const folderIds = folders.map(({id}) => id);
    const total = folders.reduce((sum, folder) => sum + folder.total, 0);

    function findAfter(last, count) {
        const below = last ? sql`(m.listed_at, m.id) < (${last.listedAt}, ${last.id})` : sql`true`;
        const scope = {folderIds, total, condition: join([below, ...conditions], ' and ')};
        if (query.folder === 'scheduled') {
            const waiting = sql`
                status = 'queued' and send_attempts = 0 and send_at > ${ctx.clock.now()} and mailbox_id = ${mailboxId}
                and ${matchesSql(terms)}`;
            return summariesOf(ctx, fromContentsSql(scope, waiting, count));
        }
        return terms ? findByTerms(ctx, scope, terms, count) : summariesOf(ctx, newestSql(scope, count));
    }

    const start = query.cursor && readCursor(query.cursor);
    const isFiltered = terms || conditions.length > 0 || query.folder === 'scheduled';
    const rows = await (query.threads && !isFiltered
        ? findConversations(ctx, {allFolders, folderIds, findAfter}, start, query.limit + 1)
        : findAfter(start, query.limit + 1));
    const items = rows.slice(0, query.limit).map((row) => presentSummary(ctx, row));
    return {items, nextCursor: rows.length > query.limit ? writeCursor(items.at(-1)) : null};
}
