// Turns a send request into the bytes of its Sent copy.
import {invalid} from '../../../common/errors.js';
import {MAX_ATTACHMENT_BYTES} from '../../../common/limits.js';
import {openFile} from '../../drive/items.js';
import {readFile} from '../../drive/versions.js';
import {readContent} from '../../storage/content.js';
import {offload} from '../parsing/offload.js';
import {requireCiphertext} from './ciphertext.js';
import {attachmentsTooLarge, findUpload} from './uploads.js';

async function findInDrive(ctx, actor, id) {
    const {name, mime, content} = await readFile(ctx, await openFile(ctx, actor, id, 'read'));
    return {name, mime, size: content.size, read: () => readContent(ctx, content)};
}

async function findFile(ctx, actor, id) {
    try {
        return (await findUpload(ctx, actor, id)) ?? (await findInDrive(ctx, actor, id));
    } catch (error) {
        if (error.status !== 404) throw error;
        throw invalid('unknown_attachment', 'An attachment is no longer there. Attach it again.', {id});
    }
}

async function readAttachments(ctx, actor, {attachmentIds, inlineImages}) {
    const attachments = [];
    let size = 0;
    for (const {id, contentId} of [...attachmentIds.map((id) => ({id})), ...inlineImages]) {
        const file = await findFile(ctx, actor, id);
        size += file.size;
        if (size > MAX_ATTACHMENT_BYTES) throw attachmentsTooLarge();
        attachments.push({name: file.name, mime: file.mime, contentId, bytes: await file.read()});
    }
    return {attachments, size};
}

async function composePlain(ctx, actor, request, headers) {
    const {subject, bodyHtml: html} = request;
    const {attachments, size} = await readAttachments(ctx, actor, request);
    return {raw: await offload(ctx, size + html.length, 'buildFromHtml', {...headers, subject, html, attachments})};
}

async function composeEncrypted(ctx, actor, request, headers) {
    if (request.attachmentIds.length + request.inlineImages.length > 0) {
        throw invalid('attachments_outside', 'The attachments of encrypted mail belong inside its ciphertext.');
    }
    const upload = request.ciphertext && (await findFile(ctx, actor, request.ciphertext.id));
    const ciphertext = requireCiphertext(upload ? await upload.read() : Buffer.from(request.bodyHtml));
    return {ciphertext, raw: await offload(ctx, ciphertext.length, 'wrapEncrypted', headers, ciphertext)};
}

/**
 * @param headers the fields of `buildMessage` that stay readable either way
 * @returns {Promise<{raw: Buffer, ciphertext?: Uint8Array}>}
 */
export function composeMessage(ctx, actor, request, headers) {
    if (request.protected && !request.protection) {
        throw invalid('protection_missing', 'Password-protected mail needs `protection`, which the device makes.');
    }
    const isEncrypted = request.ciphertext || request.encrypted || request.protection;
    return (isEncrypted ? composeEncrypted : composePlain)(ctx, actor, request, headers);
}
