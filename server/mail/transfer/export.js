// Moving out: one mbox for each folder, with what our import needs to put every message back as it was.
import {Readable} from 'node:stream';
import sql from 'sql-template-tag';
import {KB} from '../../../common/units.js';
import {labelsOf} from '../../labels/labels.js';
import {readContent} from '../../storage/content.js';
import {lineOf} from '../mailboxes/folders.js';
import {readFolders, requireMailbox} from '../mailboxes/lookup.js';
import {listDraftUploads} from '../sending/uploads.js';
import {filingHeaders} from './filing.js';
import {writeMboxEntry} from './mbox.js';

const BATCH = 100;
const PIECE_BYTES = 256 * KB;

// Whatever a file system or a zip would refuse in a name, or read as a step up.
const escapeName = (name) =>
    name.replace(/[%\\:*?"<>|]|^\.|\.$/g, (sign) => `%${sign.charCodeAt(0).toString(16).toUpperCase()}`);

function readBatch(ctx, folderId, afterUid) {
    return ctx.db.rows(sql`
        select m.uid, m.flags, m.label_ids, m.received_at, b.inline_bytes, b.object_key, (
            select count(*) from messages where content_id = any(array(
                select id from mail_contents where digest = (select digest from mail_contents where id = m.content_id)))
        ) as copies
        from (select * from messages where folder_id = ${folderId} and uid > ${afterUid} order by uid limit ${BATCH}) m
        cross join lateral (select * from mail_bytes where content_id = m.content_id offset 0) b
        order by m.uid`);
}

async function* writeFolder(ctx, folderId, path, labels) {
    for (
        let rows = await readBatch(ctx, folderId, 0);
        rows.length > 0;
        rows = await readBatch(ctx, folderId, rows.at(-1).uid)
    ) {
        for (const {flags, labelIds, receivedAt, copies, ...content} of rows) {
            const filing = {path, flags, labels: labelIds.flatMap((id) => labels.get(id) ?? []), receivedAt, copies};
            yield Buffer.concat([
                ...writeMboxEntry(await readContent(ctx, content), receivedAt, filingHeaders(filing)),
            ]);
        }
    }
}

/** Each piece costs a trip to the compressor's thread, so small messages travel together. */
async function* gathered(pieces) {
    const held = [];
    let size = 0;
    for await (const piece of pieces) {
        held.push(piece);
        size += piece.length;
        if (size < PIECE_BYTES) continue;
        yield Buffer.concat(held.splice(0));
        size = 0;
    }
    yield Buffer.concat(held);
}

export async function* exportMail(ctx, actor) {
    const mailbox = await requireMailbox(ctx, actor, null, 'read');
    const folders = await readFolders(ctx, actor, mailbox.id);
    const labels = new Map((await labelsOf(ctx, mailbox, 'mail')).map(({id, name, color}) => [id, {name, color}]));
    for (const folder of folders) {
        const path = lineOf(folders, folder).map(({name}) => name);
        yield {
            path: `mail/${path.map(escapeName).join('/')}.mbox`,
            modifiedAt: ctx.clock.now(),
            open: () => Readable.from(gathered(writeFolder(ctx, folder.id, path, labels)), {objectMode: false}),
        };
    }
    for await (const {id, read} of listDraftUploads(ctx, actor, mailbox.id)) {
        // Readable.from waits for a promise among its items.
        yield {path: `mail/Draft attachments/${id}.pgp`, open: () => Readable.from([read()], {objectMode: false})};
    }
}
