import {cleanHtml} from '@/common/html/clean';
import {escapeHtml, MARKUP} from '@/common/html/escape';
import {frameDocument, framePage} from '@/common/html/frame';
import {dataAddress} from '@/common/html/pictures';
import {hasRemoteContent} from '@/common/html/remote';
import {headerOf} from '@/common/mime/parts';
import {buildPayload} from '@/common/mime/pgpMime';
import {readMessage} from '@/common/mime/read';
import {decrypt} from '@/common/pgp/decrypt';
import {encryptToHolders} from '@/common/pgp/encrypt';
import {keysOfferedBy} from '@/common/pgp/keyFiles';
import {ANSWER_HEADER, TICKET_HEADER, unwrapSessionKey} from '@/helpers/crypto/protection';

/** Our own mail has one text, so the reader of everyone else's, with its weight, can stay out of this page. */
function bodyOf({sections: [section]}) {
    const {html, text} = section.alternatives?.[0][0] ?? section;
    return cleanHtml(html ?? `<div style="white-space: pre-wrap">${escapeHtml(text)}</div>`);
}

/** Decrypts the message into all that the page shows, and the `thread` that an answer needs. */
export async function openMessage(ciphertext, {contentKey, wrappedKey}) {
    const {bytes} = await decrypt(ciphertext, {sessionKey: await unwrapSessionKey(contentKey, wrappedKey)});
    const message = await readMessage(bytes);
    const {subject, date, to, cc, attachments} = message;
    const html = bodyOf(message);
    const pictures = attachments.filter(({inline}) => inline);
    const images = pictures.map(({contentId, mime, bytes}) => [contentId, dataAddress(mime, bytes)]);
    // Only someone with the password can have put this key there.
    const [{publicKey}] = await keysOfferedBy({...message, attachments: []});
    return {
        bytes,
        subject,
        date,
        recipients: [...to, ...cc].map(({address}) => address),
        files: attachments.filter(({inline}) => !inline),
        page: frameDocument(framePage(html, {images: Object.fromEntries(images)})),
        hasOwnColors: (html.match(MARKUP) ?? []).some((markup) => /color|background/.test(markup)),
        hasRemoteContent: hasRemoteContent(html),
        thread: {subject, publicKey, ticket: headerOf(message, TICKET_HEADER.toLowerCase())},
    };
}

const readFile = async (file) => ({name: file.name, mime: file.type, bytes: new Uint8Array(await file.arrayBuffer())});

export async function sealAnswer({subject, publicKey, ticket}, {from, to, text, files}) {
    const payload = buildPayload({
        from,
        to,
        date: new Date(),
        subject: `Re: ${subject.replace(/^re:\s*/i, '')}`,
        text,
        attachments: await Promise.all(files.map(readFile)),
        headers: {[ANSWER_HEADER]: ticket},
    });
    return encryptToHolders(payload, [publicKey]);
}
