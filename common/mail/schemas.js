// What the mail routes take and answer. Sending is in sendSchemas.js, and a mailbox's filters in ruleSchemas.js.
import * as z from 'zod';
import {newAddress} from '../accounts/schemas.js';
import {MAX_BULK_MESSAGES, MAX_LABELS, MAX_MESSAGE_PAGE, MAX_SIGNATURE_LENGTH} from '../limits.js';
import {id, name, right} from '../schemas.js';
import {SYSTEM_FOLDERS, VIEWS} from './places.js';

export const instant = z.iso.datetime({offset: true});

/** A folder's id, or one of `names`. */
const folderAmong = (names) =>
    z
        .string()
        .toLowerCase()
        .pipe(z.union([z.enum(names), id], 'unknown_folder'));

export const mailbox = z.object({
    id,
    ownerUserId: id.nullable(),
    workspaceId: id.nullable(),
    name: z.string().describe('The name that its mail is sent under'),
    address: z.string(),
    aliases: z.array(z.string()),
    right,
    notify: z.boolean(),
    signature: z.string(),
    encryptIncoming: z.boolean(),
    unread: z.int().describe('Unread messages in its Inbox'),
});
export const newSharedMailbox = newAddress.extend({workspaceId: id, name: name.optional()});
export const mailboxChanges = z
    .object({
        name,
        notify: z.boolean(),
        signature: z.string().max(MAX_SIGNATURE_LENGTH, 'signature_too_long'),
        encryptIncoming: z.boolean(),
    })
    .partial();

export const folder = z.object({
    id,
    mailboxId: id,
    parentId: id.nullable(),
    name: z.string(),
    system: z.enum([...SYSTEM_FOLDERS, 'none']),
    total: z.int(),
    unread: z.int(),
});
// Mail clients take a slash for a step down the tree.
export const folderName = name.refine((text) => !text.includes('/'), 'folder_name_slash');
export const newFolder = z.object({name: folderName, parentId: id.nullish()});

const attachment = z.object({
    id: z.string(),
    name: z.string(),
    mime: z.string(),
    size: z.int(),
    contentId: z.string().nullable(),
    inline: z.boolean().describe('The body shows it'),
});

export const messageSummary = z.object({
    id,
    mailboxId: id,
    folderId: id,
    threadId: id,
    messageIdHeader: z.string(),
    from: z.string(),
    fromName: z.string(),
    to: z.array(z.string()),
    cc: z.array(z.string()),
    bcc: z.array(z.string()),
    names: z.record(z.string(), z.string()).describe('The names that came with these addresses'),
    deliveredTo: z.string().nullable().describe('The address or alias that it arrived for'),
    subject: z.string(),
    snippet: z.string(),
    size: z.int(),
    attachmentIds: z.array(z.string()),
    hasAttachments: z.boolean().describe('Besides the pictures that the body shows'),
    encrypted: z.boolean(),
    storedEncrypted: z.boolean().describe('Encrypted by this server, so not end to end'),
    protected: z.boolean(),
    protectedHint: z.string().nullable(),
    protectedExpiresAt: z.string().nullable(),
    spamReason: z.enum(['policy', 'filter', 'forged', 'blocked']).nullable(),
    read: z.boolean(),
    starred: z.boolean(),
    answered: z.boolean(),
    forwarded: z.boolean(),
    labelIds: z.array(id),
    sentAt: z.date(),
    receivedAt: z.date(),
    listedAt: z.date().describe('What lists are sorted by'),
    snoozedUntil: z.date().nullable(),
    status: z.enum(['draft', 'queued', 'sent', 'failed', 'received']),
    sendAt: z.date().nullable().describe('While it waits for its time to leave, and can be cancelled'),
    draftVersion: z.int().nullable(),
    thread: z
        .object({
            count: z.int(),
            unread: z.int().describe('Among `messageIds`'),
            senders: z.array(z.object({address: z.string(), name: z.string()})),
            messageIds: z.array(id).describe('Its messages in the listed folder'),
        })
        .optional(),
});

export const message = messageSummary.extend({
    bodyHtml: z.string().describe('Cleaned HTML, or the armored ciphertext of encrypted mail up to 128 KB'),
    attachments: z.array(attachment),
    headers: z.string(),
    usesOpenPgp: z.boolean().describe('It may hold something to decrypt, verify or import'),
    replyTo: z.array(z.string()),
    inReplyTo: z.string().nullable(),
    references: z.array(z.string()),
    recipients: z.array(
        z.object({address: z.string(), status: z.enum(['queued', 'sent', 'failed']), reason: z.string().nullable()}),
    ),
    uploadIds: z.array(id).describe('The uploads that a draft holds'),
});

export const messageQuery = z.object({
    folder: folderAmong(['', ...SYSTEM_FOLDERS, ...VIEWS]).optional(),
    q: z.string().max(1000, 'search_too_long').default(''),
    labelId: id.optional(),
    encrypted: z.stringbool().default(false).describe('Only encrypted mail; across folders, in Trash and Spam too'),
    threads: z.stringbool().default(false).describe("Only each conversation's newest message in the folder"),
    utcOffset: z.coerce.number().int().min(-1440).max(1440).default(0).describe('Minutes, for before: and after:'),
    cursor: z.string().optional(),
    limit: z.coerce.number().int().min(1).max(MAX_MESSAGE_PAGE).default(50),
});

const labelIds = z.array(id).max(MAX_LABELS);
export const messageChanges = z
    .object({
        read: z.boolean(),
        starred: z.boolean(),
        labelIds,
        addLabelIds: labelIds,
        removeLabelIds: labelIds,
        folderId: folderAmong(SYSTEM_FOLDERS),
        snoozedUntil: instant.nullable(),
    })
    .partial();
export const messageIds = z.object({ids: z.array(id).min(1).max(MAX_BULK_MESSAGES, 'too_many_messages')});

export const mailChanges = z.object({
    state: z.string().describe('Pass it as `since` next time'),
    reset: z.boolean().describe('The gap cannot be told in full: load the lists afresh'),
    changed: z.array(messageSummary),
    removedIds: z.array(id),
    arrivedIds: z.array(id).describe('Those of `changed` that are new mail worth a notification'),
});

export const correspondent = z.object({address: z.string(), name: z.string()});

export const mailImportFields = z.object({folder: folderAmong(SYSTEM_FOLDERS).default('inbox')});
export const mailImportReport = z.object({
    imported: z.int(),
    skipped: z.int().describe('Messages that the mailbox had already, or that the file marks as deleted'),
    failed: z.int(),
    problems: z.array(z.object({name: z.string(), code: z.string(), reason: z.string()})).describe('The first 100'),
});
