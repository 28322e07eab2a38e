// The ways into compose. Each gives `{draft, files}`.
import {conflict} from '@/common/errors';
import {mailingListsQuery} from '@/helpers/contacts/queries';
import {discardFile, readBytes} from '@/helpers/files/files';
import {decryptBytes} from '@/helpers/keys/bytes';
import {openMessage} from '@/helpers/keys/messages';
import {attachmentFile, loadContent} from '@/helpers/mail/content';
import {messageQuery} from '@/helpers/mail/queries';
import {showError} from '@/helpers/notices';
import {answerDraft} from './answers';
import {editorHtml} from './body';
import {holdAttachment, newDraft} from './draft';
import {draftFromMessage} from './draftMessage';
import {dropIfOutdated, findRecord, unlessGone} from './drafts';
import {noteDraft, readCopy, restorePlace} from './localDrafts';
import {readMailto} from './mailto';
import {findWaiting} from './outbox';
import {parseRecipients} from './recipients';
import {findSender, loadMailboxes} from './senders';
import {takeShared, takeUnsaved} from './shared';
import {whenUnlocked} from './unlocking';

async function loadSource(account, messageId) {
    const message = await account.queryClient.ensureQueryData(messageQuery(account, messageId));
    return {message, content: await loadContent(account, message)};
}

async function beginAnswer(account, kind, messageId) {
    const {message, content} = await loadSource(account, messageId);
    const draft = answerDraft(kind, {message, content, mailboxes: await loadMailboxes(account)});

    const files = new Map();
    async function carry(part, contentId) {
        const file = await attachmentFile(account, message, part);
        const bytes = await readBytes(file).finally(() => discardFile(file));
        return holdAttachment(files, {...part, contentId, bytes});
    }
    const pictures = content.pictures.map((picture) => carry(picture, picture.contentId));
    const others = content.files.filter((file) => !content.pictures.includes(file));
    // Offline, a reply does without the pictures of its quote; a forward would lack its point.
    const carried =
        kind === 'forward'
            ? [...pictures, ...others.map((file) => carry(file))]
            : pictures.map((picture) => picture.catch(() => []));
    return {draft: {...draft, attachments: (await Promise.all(carried)).flat()}, files};
}

/** One that never arrived, as when the storage was full, does not keep the text from opening. */
async function fetchUpload(account, mailboxId, {id, name}, files) {
    const ciphertext = await account.api.getBytes(`/attachments/${encodeURIComponent(id)}`).catch(unlessGone);
    if (ciphertext) files.set(id, await decryptBytes(account, ciphertext, {resourceId: mailboxId}));
    else showError({code: 'draft_attachment_lost', details: {name}});
}

/** A draft on the server holds nothing of the password, so a reply finds it again in the message that it answers. */
async function conversationOf(account, {conversation, sourceEncryption, hint, thread: {answersId}}) {
    if (conversation || hint || sourceEncryption !== 'password' || !answersId) return conversation;
    const source = await loadSource(account, answersId).catch(unlessGone);
    return source?.content.opened?.conversation ?? null;
}

async function fetchDraft(account, id) {
    const stored = await account.api.get(`/messages/${id}`);
    if (stored.status !== 'draft') throw conflict('already_sent');
    const {mailboxId, folderId, draftVersion} = stored;
    const raw = await account.api.getBytes(`/messages/${id}/raw`);
    const opened = await openMessage(account, raw, {mailboxId, verify: false});

    const {signature: _signature, ...sender} = await findSender(account, mailboxId, [opened.message.from?.address]);
    // A message whose sending was cancelled does not name them itself.
    const blind = stored.bcc.map((address) => ({name: stored.names[address] ?? '', address}));
    const bcc = [...opened.message.bcc, ...blind];
    const {draft, files, uploads: listed} = draftFromMessage(opened, {...sender, bcc});
    const conversation = await conversationOf(account, draft);
    for (const upload of listed) await fetchUpload(account, mailboxId, upload, files);
    const uploads = listed.filter((upload) => files.has(upload.id));
    return {
        draft: {...draft, conversation, attachments: [...draft.attachments, ...uploads]},
        files,
        record: {
            place: {id, mailboxId, folderId, version: draftVersion ?? 0},
            uploads: Object.fromEntries(uploads.map((upload) => [upload.id, upload.id])),
        },
    };
}

async function resumeDraft(account, id) {
    // Back in a browser leads here too. The server's copy is older than what waits, and would replace it if sent.
    if (findWaiting(account, id)) throw conflict('already_sent');
    if (findRecord(account, id)) await dropIfOutdated(account, findRecord(account, id));
    const known = findRecord(account, id);
    if (known?.row) return readCopy(account, known);

    const {draft, files, record} = await fetchDraft(account, id);
    const draftId = known?.id ?? draft.id;
    await noteDraft(account, draftId, record);
    return {draft: {...draft, id: draftId}, files};
}

async function membersOf(account, listId) {
    const lists = listId ? await account.queryClient.ensureQueryData(mailingListsQuery(account)) : [];
    return lists.find(({id}) => id === listId)?.memberEmails ?? [];
}

async function beginNew(account, {mailbox, mailto = '', to = '', list, shared}) {
    const sender = await findSender(account, mailbox);
    const held = takeShared(shared) ?? {};
    const linked = readMailto(held.mailto ?? mailto);
    const {text = linked.text, subject = linked.subject, offered} = held;
    const draft = newDraft({
        ...sender,
        to: [...linked.to, ...parseRecipients([to, ...(await membersOf(account, list))].join(';'))],
        cc: linked.cc,
        bcc: linked.bcc,
        subject,
        html: editorHtml(text),
    });
    return {draft, files: new Map(), offered};
}

/**
 * @param params the route's: one of `draft`, `reply`, `replyAll` and `forward` with a message's id, or for a new
 *   message any of `mailbox`, `to`, `list`, `mailto` and `shared`; a draft that is held as `unsaved` comes first
 * @returns `{draft, files}`, and as `offered` the files that another app shared
 */
export async function beginDraft(account, params) {
    const unsaved = takeUnsaved(account, params.unsaved);
    if (unsaved) {
        await restorePlace(account, unsaved.draft.id, unsaved.place);
        return {...unsaved, isUnsaved: true};
    }

    const kind = ['reply', 'replyAll', 'forward'].find((name) => params[name]);
    return whenUnlocked(account, () => {
        if (params.draft) return resumeDraft(account, params.draft);
        return kind ? beginAnswer(account, kind, params[kind]) : beginNew(account, params);
    });
}
