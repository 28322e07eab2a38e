import {contentIdsIn} from '../html/remote.js';
import {MAX_INLINE_IMAGE_BYTES, MAX_SHOWN_TEXT_BYTES} from '../limits.js';
import {partBytes, partText} from './decode.js';
import {oneLine, readEnvelope} from './envelope.js';
import {splitMessage} from './parts.js';

export {readEnvelope};

const SHOWN_IMAGE = /^image\/(png|p?jpe?g|gif|webp|bmp|avif)$/;
const DEFAULT_NAMES = {
    'application/pgp-keys': 'key.asc',
    'application/pgp-signature': 'signature.asc',
    'message/delivery-status': 'delivery-status.txt',
    'message/rfc822': 'message.eml',
    'text/calendar': 'invitation.ics',
    'text/html': 'message.html',
    'text/plain': 'message.txt',
    'text/rfc822-headers': 'headers.txt',
};

/** Without folders, and without the direction marks that make "gpj.exe" read as "exe.jpg". */
function fileName({name, mime}) {
    const safe = oneLine(name ?? '')
        .replace(/[\u202a-\u202e\u2066-\u2069]/g, '')
        .replace(/[/\\]/g, '_');
    if (/[^.]/.test(safe)) return safe;
    const extension = /\/([a-z\d]{2,4})$/.exec(mime)?.[1];
    return DEFAULT_NAMES[mime] ?? (extension ? `attachment.${extension}` : 'attachment');
}

const isText = (part) => (part.mime === 'text/plain' || part.mime === 'text/html') && part.disposition !== 'attachment';
const contentIdOf = (part) => part.contentId ?? (SHOWN_IMAGE.test(part.mime) ? `part-${part.id}` : null);

async function readText(part, found) {
    const body = part.body.subarray(0, found.textBudget);
    found.textBudget -= body.length;
    if (body.length < part.body.length) found.files.add(part);

    const text = await partText({...part, body});
    if (part.mime === 'text/plain') return {text};
    for (const contentId of contentIdsIn(text)) found.referenced.add(contentId);
    return {html: text};
}

/** What `part` adds to the body. Its files go to `found`. */
async function readSections(part, found) {
    if (part.children.length === 0) {
        if (isText(part) && !part.name) return [await readText(part, found)];
        found.files.add(part);
        const isPicture = SHOWN_IMAGE.test(part.mime) && part.disposition !== 'attachment';
        return isPicture && part.body.length <= MAX_INLINE_IMAGE_BYTES ? [{image: contentIdOf(part)}] : [];
    }
    const children = [];
    for (const child of part.children) children.push(await readSections(child, found));
    // RFC 2046 §5.1.4: the last alternative is the richest.
    return part.mime === 'multipart/alternative' ? [{alternatives: children.reverse()}] : children.flat();
}

/** A picture that the HTML places itself is not shown a second time. */
function withoutPlacedImages(sections, referenced) {
    return sections
        .filter((section) => !referenced.has(section.image))
        .map(({alternatives, ...section}) =>
            alternatives ? {alternatives: alternatives.map((each) => withoutPlacedImages(each, referenced))} : section,
        );
}

async function readAttachment(part, referenced) {
    const {id, mime, parameters} = part;
    const bytes = await partBytes(part);
    const canShow = /^image\/|octet-stream$/.test(mime) && bytes.length <= MAX_INLINE_IMAGE_BYTES;
    const inline = canShow && referenced.has(part.contentId);
    return {
        id,
        name: fileName(part),
        mime,
        size: bytes.length,
        contentId: contentIdOf(part),
        inline,
        parameters,
        bytes,
    };
}

/**
 * Reads a part from `splitMessage` as a message: its envelope, its `attachments` and the `sections` of its body,
 * each one of `{text}`, `{html}` (not yet cleaned), `{image}` (a content id) and `{alternatives}` (best first).
 */
export async function readPart(root) {
    const found = {files: new Set(), referenced: new Set(), textBudget: MAX_SHOWN_TEXT_BYTES};
    const sections = await readSections(root, found);
    // Some programs give the body itself a file name.
    const namedBody = sections.length === 0 && [...found.files].find(isText);
    if (namedBody) sections.push(await readText(namedBody, found));

    const attachments = [];
    for (const part of found.files) attachments.push(await readAttachment(part, found.referenced));
    return {
        ...readEnvelope(root),
        root,
        headers: root.headers,
        sections: withoutPlacedImages(sections, found.referenced),
        attachments,
    };
}

export async function readMessage(bytes) {
    return readPart(await splitMessage(bytes));
}
