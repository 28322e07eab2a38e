// A draft is the compose form's values, and plain JSON. The bytes of its attachments travel beside it, in a Map
// called `files`, by attachment id.
import * as z from 'zod';
import {htmlToText, snippetOf} from '@/common/html/toText';
import {protectionFault} from '@/common/keys/protection';
import {MAX_ATTACHMENT_BYTES, MAX_ATTACHMENTS, MAX_RECIPIENTS} from '@/common/limits';
import {sendRequest} from '@/common/mail/sendSchemas';
import {deliverableField, distinct, isDeliverable, recipientField, recipientsIn} from './recipients';

/** The draft's `security` that keeps up a message's encryption. */
export const SECURITY = {'end-to-end': 'encrypted', password: 'protected'};

export const newDraft = ({to, cc, bcc, ...fields}) => ({
    id: crypto.randomUUID(),
    to: recipientField(to),
    cc: recipientField(cc),
    bcc: recipientField(bcc),
    subject: '',
    html: '',
    signature: '',
    /** Cleaned HTML. It stays out of the editor, which would flatten it, until the user asks to edit it. */
    quote: '',
    /** `{id, name, mime, size}`, with `contentId` for a picture within the quote. */
    attachments: [],
    attachKey: false,
    /** One of `plain`, `encrypted` and `protected`. */
    security: 'plain',
    password: '',
    hint: '',
    /** The password of earlier protected mail, as `openMessage` gives it, if this message is to have the same. */
    conversation: null,
    /** How the answered or forwarded message was encrypted, if it was. */
    sourceEncryption: null,
    /** Any of `inReplyTo`, `references`, `answersId` and `forwardsId`. */
    thread: {},
    ...fields,
});

/** To, Cc and Bcc, with each address only where it first appears. */
export function recipientsOf(draft) {
    const to = recipientsIn(draft.to).filter(isDeliverable);
    const cc = distinct(recipientsIn(draft.cc), to).filter(isDeliverable);
    return {to, cc, bcc: distinct(recipientsIn(draft.bcc), [...to, ...cc]).filter(isDeliverable)};
}

export const addressesOf = (draft) =>
    Object.values(recipientsOf(draft))
        .flat()
        .map(({address}) => address);

export const totalSize = (attachments) => attachments.reduce((sum, {size}) => sum + size, 0);

/** Why these attachments cannot go in one message, as an error code; null if they can. */
export function attachmentsFault(attachments) {
    if (totalSize(attachments) > MAX_ATTACHMENT_BYTES) return 'attachments_too_large';
    return attachments.length > MAX_ATTACHMENTS ? 'too_many_attachments' : null;
}

/** Keeps the bytes in `files`, and returns the attachment that stands for them. */
export function holdAttachment(files, {name, mime, contentId, bytes}) {
    const id = crypto.randomUUID();
    files.set(id, bytes);
    return {id, name, mime, size: bytes.length, ...(contentId && {contentId})};
}

export const sendableDraft = z
    .looseObject({
        to: deliverableField,
        cc: deliverableField,
        bcc: deliverableField,
        subject: sendRequest.shape.subject,
    })
    .superRefine((draft, context) => {
        const refuse = (field, message) => message && context.addIssue({code: 'custom', path: [field], message});
        const count = addressesOf(draft).length;
        refuse('to', (count === 0 && 'recipient_missing') || (count > MAX_RECIPIENTS && 'too_many_recipients'));
        refuse('attachments', attachmentsFault(draft.attachments));
        const fault = draft.security === 'protected' && !draft.conversation && protectionFault(draft);
        if (fault) refuse(fault.field, fault.code);
    });

/** Whether the device may keep it only under a key that the passphrase unlocks. */
export const isConfidential = ({security, sourceEncryption, conversation}) =>
    security !== 'plain' || Boolean(sourceEncryption || conversation);

/** Whether sending it unencrypted would expose what someone sent encrypted. Mail only stored encrypted came openly. */
export const continuesEncrypted = ({sourceEncryption}) => sourceEncryption in SECURITY;

/** What a list of messages shows of it. */
export function rowOf(draft) {
    const hidden = isConfidential(draft);
    return {
        mailboxId: draft.mailboxId,
        to: addressesOf(draft),
        subject: hidden ? '' : draft.subject,
        snippet: hidden ? '' : snippetOf(htmlToText(draft.html)),
        encrypted: hidden,
        protected: draft.security === 'protected',
        hasAttachments: draft.attachments.some(({contentId}) => !contentId),
        listedAt: new Date().toISOString(),
    };
}
