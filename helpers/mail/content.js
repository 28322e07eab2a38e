import {bodyHtml} from '@/common/html/body';
import {dataAddress} from '@/common/html/pictures';
import {contentIdsIn} from '@/common/html/remote';
import {MAX_INLINE_IMAGE_BYTES} from '@/common/limits';
import {MB} from '@/common/units';
import {IN_MEMORY} from '@/helpers/accounts/queryClient';
import {fileFromBytes} from '@/helpers/files/files';
import {openMessage} from '@/helpers/keys/messages';
import {isSealed, revisionOf} from './rows';

// Larger mail is neither fetched ahead nor downloaded whole only to look at its Autocrypt header.
export const SMALL_MESSAGE = 1 * MB;
const NEVER_STALE = {staleTime: Infinity, structuralSharing: false};
const DECRYPTED = {...IN_MEMORY, ...NEVER_STALE};

const contentKey = (message, name) => ['mailContent', message.id, revisionOf(message), name];
const attachmentPath = (message, {id}) => `/messages/${message.id}/attachments/${id}`;
const bytesOf = ({api}, message, part) => part.bytes ?? api.getBytes(attachmentPath(message, part));

const hasOpenPgpParts = ({headers, attachments, bodyHtml: html}) =>
    /multipart\/signed/i.test(headers) ||
    attachments.some(({mime, name}) => mime.includes('pgp') || name.endsWith('.asc')) ||
    html.includes('-----BEGIN PGP');

/** Whether the device must read the message's bytes itself, to decrypt them or to judge a signature or a key. */
export const needsOpening = (message) =>
    isSealed(message) || (message.usesOpenPgp && (message.size <= SMALL_MESSAGE || hasOpenPgpParts(message)));

export const rawQuery = ({api}, message, onProgress) => ({
    queryKey: contentKey(message, 'raw'),
    queryFn: () => api.getBytes(`/messages/${message.id}/raw`, {onProgress}),
    ...NEVER_STALE,
});

/** `files` are listed below the body and `pictures` shown in it. A photo between two texts is both. */
function sortParts(parts, html) {
    const shown = contentIdsIn(html);
    return {
        files: parts.filter(({inline}) => !inline),
        pictures: parts.filter((part) => shown.has(part.contentId) && part.size <= MAX_INLINE_IMAGE_BYTES),
    };
}

/** A message's content as the server read it. */
export function servedContent(message) {
    const {subject, bodyHtml: html, attachments, names} = message;
    const people = (addresses) => addresses.map((address) => ({address, name: names[address] ?? ''}));
    const [to, cc, bcc, replyTo] = [message.to, message.cc, message.bcc, message.replyTo].map(people);
    return {
        subject,
        html,
        to,
        cc,
        bcc,
        replyTo,
        ...sortParts(attachments, html),
        opened: null,
    };
}

/** The subject, body and files of what `readMessage` gave. */
export function readContent(read) {
    const {subject, attachments} = read;
    const html = bodyHtml(read);
    return {
        subject,
        html,
        ...sortParts(attachments, html),
    };
}

/** A message's content as the device reads it. What is shown is then exactly what a signature was checked against. */
export const openedContentQuery = (account, message, {onProgress, maxBytes} = {}) => ({
    queryKey: ['decrypted', ...contentKey(message, 'opened')],
    async queryFn() {
        const raw = account.queryClient.fetchQuery(rawQuery(account, message, onProgress));
        const opened = await openMessage(account, raw, {mailboxId: message.mailboxId, from: message.from, maxBytes});
        const [inner, outer] = [opened.message, servedContent(message)];
        if (!isSealed(message) && !opened.signature && opened.apart.length === 0) return {...outer, opened};

        const {to, cc, replyTo} = inner;
        return {to, cc, replyTo, bcc: outer.bcc, ...readContent(inner), opened};
    },
    ...DECRYPTED,
});

/** @throws `keys_locked` for encrypted mail while the keys are locked */
export async function loadContent(account, message) {
    return needsOpening(message)
        ? account.queryClient.fetchQuery(openedContentQuery(account, message))
        : servedContent(message);
}

/** One of a content's `files` or `pictures`, as a file on the device. */
export async function attachmentFile(account, message, part, {onProgress} = {}) {
    const {name, mime, bytes} = part;
    return bytes
        ? fileFromBytes({name, mime, bytes})
        : account.api.download(attachmentPath(message, part), {name, mime, onProgress});
}

/** What `readMessage` makes of a message that is attached to another. */
export const attachedMessageQuery = (account, message, part, {unlocked}) => ({
    queryKey: ['decrypted', ...contentKey(message, 'attached'), part.id, part.size, unlocked],
    async queryFn() {
        const raw = await bytesOf(account, message, part);
        return (await openMessage(account, raw, {mailboxId: message.mailboxId, verify: false})).message;
    },
    ...DECRYPTED,
});

/** The `data:` addresses of a content's pictures, by Content-ID. */
export function picturesQuery(account, message, {pictures}) {
    const decrypted = pictures.some(({bytes}) => bytes);
    const embed = async (picture) => [
        picture.contentId,
        dataAddress(picture.mime, await bytesOf(account, message, picture)),
    ];
    return {
        queryKey: [
            ...(decrypted ? ['decrypted'] : []),
            ...contentKey(message, 'pictures'),
            pictures.map(({contentId, size}) => [contentId, size]),
        ],
        queryFn: async () => Object.fromEntries(await Promise.all(pictures.map(embed))),
        enabled: pictures.length > 0,
        ...(decrypted ? DECRYPTED : NEVER_STALE),
    };
}

/** Removes from the device what it kept of messages that no longer exist. */
export function forgetMessages({queryClient}, ids) {
    const gone = new Set(ids);
    queryClient.removeQueries({type: 'inactive', predicate: ({queryKey}) => queryKey.some((part) => gone.has(part))});
}

/** The same for every mailbox that is not among `mailboxes` any more. */
export function forgetOtherMailboxes(account, mailboxes) {
    const lostIds = account.queryClient.getQueriesData({queryKey: ['mail']}).flatMap(([[, kind, id], data]) => {
        const mailboxId = kind === 'message' ? data?.mailboxId : id;
        return mailboxId && !mailboxes.some((mailbox) => mailbox.id === mailboxId) ? id : [];
    });
    forgetMessages(account, lostIds);
}
