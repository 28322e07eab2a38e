import * as z from 'zod';
import {splitAddress} from '../addresses.js';
import {protection} from '../keys/schemas.js';
import {MAX_ATTACHMENTS, MAX_RECIPIENTS, MAX_SUBJECT_LENGTH, MAX_UNDO_TIME} from '../limits.js';
import {addressAsTyped, id} from '../schemas.js';
import {SECOND} from '../units.js';
import {instant} from './schemas.js';

/** The Message-ID of the message with this id. The device needs it too, for the headers inside the encryption. */
export const messageIdOf = (messageId, from) => `<${messageId}@${splitAddress(from).domain}>`;

const recipients = z
    .array(
        z.union([
            z.string().max(1000),
            z.object({address: z.string().max(1000), name: z.string().max(1000).optional()}),
        ]),
    )
    .max(MAX_RECIPIENTS, 'too_many_recipients')
    .default([])
    .describe('Each is "ana@example.org", "Ana <ana@example.org>" or {name, address}');
const uploadIds = z.array(id).max(MAX_ATTACHMENTS, 'too_many_attachments').default([]);
const messageIdHeader = z.string().max(998);

export const sendRequest = z.object({
    id: id.optional().describe("The draft's id. A repeated request with one id makes one message"),
    // Passing over it would send what was meant to be kept.
    status: z
        .string()
        .refine((status) => status !== 'draft', 'this route sends, and PUT /drafts/:id saves a draft')
        .optional(),
    mailboxId: id.optional(),
    from: z.string().max(1000).optional().describe("The mailbox's address or one of its aliases"),
    to: recipients,
    cc: recipients,
    bcc: recipients,
    inReplyTo: messageIdHeader.nullish(),
    references: z.array(messageIdHeader).max(1000).default([]),
    answersId: id.optional().describe('The message to mark as answered'),
    forwardsId: id.optional().describe('The message to mark as forwarded'),
    sendAt: instant.optional(),
    delaySeconds: z
        .int()
        .min(0)
        .max(MAX_UNDO_TIME / SECOND)
        .optional()
        .describe('Time in which the send can be cancelled'),

    subject: z.string().max(MAX_SUBJECT_LENGTH, 'subject_too_long').default(''),
    bodyHtml: z.string().default(''),
    attachmentIds: uploadIds.describe('Uploads, or files of the drive'),
    inlineImages: z
        .array(z.object({id, contentId: z.string().regex(/^[!-;=?-~]{1,250}$/)}))
        .max(MAX_ATTACHMENTS, 'too_many_attachments')
        .default([])
        .describe('Uploads that `bodyHtml` shows by `cid:`'),

    encrypted: z.boolean().optional().describe('Without `ciphertext`: `bodyHtml` is an armored OpenPGP message'),
    protected: z.boolean().optional(),
    protection: protection.optional().describe('With `ciphertext`: each recipient gets a link in place of the message'),
    ciphertext: z
        .object({
            id: id.describe('The upload of a binary OpenPGP message to To, Cc and the sender'),
            bcc: z
                .array(z.object({address: addressAsTyped(), keyPacket: z.base64().min(1).max(8192)}))
                .max(MAX_RECIPIENTS, 'too_many_recipients')
                .default([])
                .describe('For each Bcc recipient, the session key encrypted to them alone'),
        })
        .optional()
        .describe('In place of subject, body and attachments'),
});

export const draftRequest = z.object({
    mailboxId: id.optional(),
    baseVersion: z.int().min(0).default(0).describe('The `draftVersion` that was edited; 0 for a new draft'),
    ciphertext: z.base64().min(1).describe("A binary OpenPGP message to the mailbox's key"),
    uploadIds: uploadIds.describe('Uploads to keep for as long as the draft'),
    inReplyTo: messageIdHeader.nullish().describe('Shows the draft in its conversation'),
});

export const uploadFields = z.object({id: id.optional(), mailboxId: id.optional()});
export const upload = z.object({id, mailboxId: id, name: z.string(), mime: z.string(), size: z.int()});
