import {randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import {conflict, invalid} from '../../../common/errors.js';
import {MAX_MAIL_FOLDER_DEPTH, MAX_MAIL_FOLDERS} from '../../../common/limits.js';
import {SYSTEM_FOLDERS} from '../../../common/mail/places.js';
import {SECOND} from '../../../common/units.js';
import {announceChange, raiseChange} from '../../storage/changes.js';
import {transact} from '../../storage/database.js';
import {checkRight, rightLevelSql} from '../../workspaces/rights.js';
import {lockMailbox} from '../store/locks.js';
import {relocate} from '../store/transfer.js';
import {pickFolder, readFolders, requireMailbox} from './lookup.js';
import {forgetRuleTarget} from './rules.js';

const UID_VALIDITY_EPOCH = Date.UTC(2025, 0);

const collator = new Intl.Collator('en', {numeric: true});
const rankOf = ({system}) => [...SYSTEM_FOLDERS, 'none'].indexOf(system);

function present({id, mailboxId, parentId, name, system, total, unread}) {
    return {id, mailboxId, parentId, name, system, total, unread};
}

function refuseTakenName(error) {
    if (error.constraint !== 'mail_folder_names') throw error;
    throw conflict('folder_exists', 'A folder with this name already exists here.');
}

/** The folder and those above it, from the top down. */
export function lineOf(folders, folder) {
    return folder.parentId ? [...lineOf(folders, pickFolder(folders, folder.parentId)), folder] : [folder];
}

function heightOf(folders, folder) {
    const children = folders.filter(({parentId}) => parentId === folder.id);
    return 1 + Math.max(0, ...children.map((child) => heightOf(folders, child)));
}

function checkPlace(folders, parentId, moved) {
    const above = parentId ? lineOf(folders, pickFolder(folders, parentId)) : [];
    if (above.includes(moved)) throw invalid('folder_inside_itself', 'A folder cannot be moved into itself.');
    if (above.length + (moved ? heightOf(folders, moved) : 1) > MAX_MAIL_FOLDER_DEPTH) {
        throw invalid('folder_too_deep', `Folders can be nested at most ${MAX_MAIL_FOLDER_DEPTH} deep.`);
    }
}

async function insertFolder(ctx, mailboxId, {name, parentId = null, system = 'none'}) {
    const folder = await ctx.db
        .row(
            sql`
            with collection as (insert into collections (id, resource_id) values (${randomUUID()}, ${mailboxId}) returning id)
            insert into mail_folders (id, mailbox_id, parent_id, name, system)
            select id, ${mailboxId}, ${parentId}, ${name}, ${system} from collection returning *`,
        )
        .catch(refuseTakenName);
    return present(folder);
}

export async function createSystemFolders(ctx, mailboxId) {
    for (const system of SYSTEM_FOLDERS) {
        await insertFolder(ctx, mailboxId, {system, name: system[0].toUpperCase() + system.slice(1)});
    }
}

async function requireMailboxOf(ctx, actor, folderId, needed) {
    const found = await ctx.db.row(sql`
        select mailbox_id, ${rightLevelSql(actor, sql`mailbox_id`)} as level from mail_folders where id = ${folderId}`);
    return {right: checkRight(found?.level, needed), mailboxId: found.mailboxId};
}

/** Runs `work` on a folder that the user made, with the whole tree locked. */
function changeOwnFolder(ctx, actor, folderId, work) {
    return transact(ctx, async (ctx) => {
        const {mailboxId} = await requireMailboxOf(ctx, actor, folderId, 'write');
        const folders = await lockMailbox(ctx, mailboxId);
        const folder = pickFolder(folders, folderId);
        if (folder.system !== 'none') throw conflict('system_folder', `${folder.name} cannot be changed or deleted.`);
        return work(ctx, folder, folders);
    });
}

export async function listFolders(ctx, actor, mailboxId) {
    const folders = await readFolders(ctx, actor, mailboxId);
    return folders.sort((a, b) => rankOf(a) - rankOf(b) || collator.compare(a.name, b.name)).map(present);
}

export function createFolder(ctx, actor, mailboxId, {name, parentId}) {
    return transact(ctx, async (ctx) => {
        await requireMailbox(ctx, actor, mailboxId, 'write');
        const folders = await lockMailbox(ctx, mailboxId);
        if (folders.length >= MAX_MAIL_FOLDERS) {
            throw invalid('too_many_folders', `A mailbox can have at most ${MAX_MAIL_FOLDERS} folders.`);
        }
        checkPlace(folders, parentId);
        const folder = await insertFolder(ctx, mailboxId, {name, parentId});
        await raiseChange(ctx, folder.id);
        return folder;
    });
}

/** Renames a folder, or moves it below `parentId`; null is the top. */
export function updateFolder(ctx, actor, folderId, changes) {
    return changeOwnFolder(ctx, actor, folderId, async (ctx, folder, folders) => {
        const {name = folder.name, parentId = folder.parentId} = changes;
        checkPlace(folders, parentId, folder);
        await raiseChange(ctx, folder.id);
        const update = sql`update mail_folders set name = ${name}, parent_id = ${parentId} where id = ${folderId} returning *`;
        return present(await ctx.db.row(update).catch(refuseTakenName));
    });
}

/** A folder must be empty first. Mail clients expect its messages to go with it, and get `trashMessages`. */
export function deleteFolder(ctx, actor, folderId, {trashMessages = false} = {}) {
    return changeOwnFolder(ctx, actor, folderId, async (ctx, folder, folders) => {
        if (trashMessages) await relocate(ctx, folder, sql`true`, pickFolder(folders, 'trash'));
        const total = await ctx.db.value(sql`select total from mail_folders where id = ${folderId}`);
        if (total > 0 || folders.some(({parentId}) => parentId === folder.id)) {
            throw conflict('folder_not_empty', 'Move or delete the messages and folders in it first.');
        }
        await ctx.db.run(sql`delete from collections where id = ${folderId}`);
        await forgetRuleTarget(ctx, folder.mailboxId, folder.id);
        announceChange(ctx, {collectionId: folder.id, resourceId: folder.mailboxId, change: Number.MAX_SAFE_INTEGER});
    });
}

/** A shared mailbox's subscriptions are the team's, so a reader's wish is heard without changing them. */
export async function subscribeFolder(ctx, actor, folderId, subscribed) {
    const {right} = await requireMailboxOf(ctx, actor, folderId, 'read');
    if (right !== 'read')
        await ctx.db.run(sql`update mail_folders set subscribed = ${subscribed} where id = ${folderId}`);
}

/**
 * After a restore, clients may know UIDs that will be given out again. Counting on from the clock also passes the
 * numbers of folders that were made after the backup.
 */
export async function renewUidValidities(ctx) {
    const seconds = Math.floor((ctx.clock.now() - UID_VALIDITY_EPOCH) / SECOND);
    const sequence = sql`pg_get_serial_sequence('mail_folders', 'uid_validity')`;
    await ctx.db.run(sql`select setval(${sequence}, greatest(nextval(${sequence}), ${seconds}))`);
    await ctx.db.run(sql`update mail_folders set uid_validity = default`);
}
