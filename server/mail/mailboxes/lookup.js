// Mailboxes and folders as the rest of the mail code needs them.
import sql from 'sql-template-tag';
import {splitAddress} from '../../../common/addresses.js';
import {notFound} from '../../../common/errors.js';
import {announceResource} from '../../workspaces/resources.js';
import {checkRight, hasKeeperSql, rightLevelSql} from '../../workspaces/rights.js';
import {settleFlags} from '../store/locks.js';
import {hasUnwrittenFlagsSql} from '../store/unwrittenFlags.js';

export const MAILBOX_COLUMNS = sql`
    m.id, r.owner_user_id, r.workspace_id, coalesce(owner.display_name, r.name) as name, m.address, m.encrypt_incoming,
    array(select address from addresses where mailbox_id = m.id and address <> m.address order by address) as aliases`;

const mailboxSql = (mailboxId, moreColumns) => sql`
    select ${MAILBOX_COLUMNS}, m.vacation, ${moreColumns}
    from mailboxes m join resources r using (id) left join users owner on owner.id = r.owner_user_id
    where m.id = ${mailboxId}`;

// A suspended account's mailbox is not active, but still open for mail.
const STATE_COLUMNS = sql`
    ${hasKeeperSql(sql`m.id`, sql`keeper.active`)} as active,
    ${hasKeeperSql(sql`m.id`, sql`keeper.deletion_requested_at is null`)} as open`;

const mailboxIdOfSql = (address) => sql`(select mailbox_id from addresses where address = ${address})`;

/** Checks no right: for work that the server does by itself. */
export const findMailbox = (ctx, mailboxId) => ctx.db.row(mailboxSql(mailboxId, STATE_COLUMNS));

/** An address as we gave it out: without capitals, and without the tag after a plus sign. */
export function baseAddress(address) {
    const {local, domain} = splitAddress(address.toLowerCase());
    return `${local.split('+')[0]}@${domain}`;
}

export const isOurAddress = (ctx, address) =>
    ctx.settings.mailDomains.includes(splitAddress(address).domain.toLowerCase());

/** The mailbox that takes mail for an address or alias, if any does. */
export async function findOpenMailboxAt(ctx, address) {
    const mailbox = await findMailbox(ctx, mailboxIdOfSql(baseAddress(address)));
    return mailbox?.open ? mailbox : undefined;
}

export const isAddressOf = (mailbox, address) => [mailbox.address, ...mailbox.aliases].includes(baseAddress(address));

/** Without `mailboxId` it is the actor's own. */
export async function requireMailbox(ctx, actor, mailboxId, needed) {
    const wanted = mailboxId ?? mailboxIdOfSql(actor.address);
    const mailbox = await ctx.db.row(mailboxSql(wanted, sql`${rightLevelSql(actor, sql`m.id`)} as level`));
    checkRight(mailbox?.level, needed);
    return mailbox;
}

/** All the folders of a mailbox that the actor may read, oldest first. Their messages' rows can then be read. */
export async function readFolders(ctx, actor, mailboxId) {
    const folders = await ctx.db.rows(sql`
        select f.*, (select change from collections where id = f.id), (select ${rightLevelSql(actor, mailboxId)}) as level,
            ${hasUnwrittenFlagsSql(sql`f.id`)} as is_behind
        from mail_folders f where mailbox_id = ${mailboxId} order by uid_validity`);
    checkRight(folders[0]?.level, 'read');
    const behind = folders.filter(({isBehind}) => isBehind).map(({id}) => id);
    await settleFlags(ctx, behind);
    return folders;
}

/** @param {string} wanted an id, or a system folder's name such as `inbox` */
export function pickFolder(folders, wanted) {
    const folder = folders.find(({id, system}) => id === wanted || system === wanted);
    if (!folder) throw notFound('This folder does not exist in this mailbox.');
    return folder;
}

export const announceMailbox = (ctx, id) => announceResource(ctx, {id, kind: 'mailbox'});
