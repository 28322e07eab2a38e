// A draft as a MIME message, and back. What has no place in the standard's fields travels in one header, inside the
// encryption. The password is never part of it.
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {contentIdsIn} from '@/common/html/remote';
import {bodyText, htmlToText} from '@/common/html/toText';
import {messageIdOf} from '@/common/mail/sendSchemas';
import {isForward} from '@/helpers/mail/subjects';
import {decodeJson, encodeJson} from '@/helpers/storage/json';
import {editorHtml, joinBody, splitBody} from './body';
import {holdAttachment, newDraft, recipientsOf, SECURITY} from './draft';

const STATE_HEADER = 'X-Letterlock-Draft';
const STATE_FIELDS = ['to', 'cc', 'bcc', 'attachKey', 'security', 'hint', 'sourceEncryption', 'thread'];
const FORMAT = 1;

const stateOf = (draft) => Object.fromEntries(STATE_FIELDS.map((field) => [field, draft[field]]));

/** The fields that `buildMessage` takes, without attachments. `id` is the message's id on the server. */
export function messageFields(draft, id, date = new Date()) {
    const html = joinBody(draft);
    return {
        from: draft.from,
        ...recipientsOf(draft),
        subject: draft.subject,
        date,
        messageId: messageIdOf(id, draft.from.address),
        inReplyTo: draft.thread.inReplyTo,
        references: draft.thread.references,
        text: htmlToText(html),
        html,
    };
}

/** Its attachments are uploads of their own, so that saving again does not send them again. */
export function draftFields(draft, id, uploads) {
    const state = toBase64(encodeJson({format: FORMAT, ...stateOf(draft), uploads}));
    return {...messageFields(draft, id), headers: {[STATE_HEADER]: state.replace(/.{72}/g, '$& ')}};
}

const htmlParts = (sections) =>
    sections.flatMap(({html, alternatives}) => html ?? (alternatives ? htmlParts(alternatives[0]) : []));

/**
 * Reads one of our drafts, another mail program's, or a message whose sending was cancelled.
 * @param opened as `openMessage` gives it
 * @returns {{draft, files, uploads}} `uploads` are further attachments, still to be fetched
 */
export function draftFromMessage({message, encryption, conversation}, fields) {
    const header = message.headers.find(({key}) => key === STATE_HEADER.toLowerCase());
    const state = header && decodeJson(fromBase64(header.value.replace(/\s/g, '')));
    const html = htmlParts(message.sections).join('');
    const body = html ? splitBody(html) : {html: editorHtml(bodyText(message)), quote: ''};

    const files = new Map();
    const quoted = contentIdsIn(body.quote);
    const attachments = message.attachments.map(({contentId, ...part}) =>
        holdAttachment(files, {...part, contentId: quoted.has(contentId) && contentId}),
    );
    const {to, cc, bcc, subject, inReplyTo, references} = message;
    const draft = newDraft({
        ...{to, cc, bcc, subject, ...body, attachments, conversation},
        thread: {inReplyTo, references},
        security: SECURITY[encryption] ?? 'plain',
        // The message does not say how the one that it answers or forwards was encrypted.
        sourceEncryption: inReplyTo || body.quote || isForward(subject) ? encryption : null,
        ...fields,
    });
    return {draft: {...draft, ...(state && stateOf(state))}, files, uploads: state?.uploads ?? []};
}
