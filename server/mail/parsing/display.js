import {bodyHtml} from '../../../common/html/body.js';
import {escapeHtml} from '../../../common/html/escape.js';
import {partText} from '../../../common/mime/decode.js';
import {usesOpenPgp} from '../../../common/mime/layers.js';
import {leavesOf, splitMessage} from '../../../common/mime/parts.js';
import {readPart} from '../../../common/mime/read.js';
import {KB} from '../../../common/units.js';
import {findBody} from '../structure/headers.js';
import {recipientsOf, withShortLists} from './summary.js';

// The app decrypts the raw bytes, so more than this would only be downloaded twice.
const MAX_SHOWN_CIPHERTEXT = 128 * KB;

async function ciphertextIn(parts) {
    const texts = await Promise.all(parts.map(partText));
    return escapeHtml(texts.find((text) => text.includes('-----END PGP MESSAGE-----')) ?? '');
}

/** What an open message shows beyond its summary. The HTML is cleaned now, so that old mail gets today's cleaner. */
export async function displayMessage(raw, encrypted) {
    const root = await splitMessage(raw);
    const parts = leavesOf(root);
    // The attachments were measured on arrival, and need no decoding.
    for (const part of parts) if (!part.mime.startsWith('text/')) part.encoding = 'binary';
    const message = withShortLists(await readPart(root));
    return {
        ...recipientsOf(message),
        replyTo: message.replyTo.map(({address}) => address),
        inReplyTo: message.inReplyTo,
        references: message.references,
        headers: raw.toString('utf8', 0, findBody(raw)).trimEnd(),
        usesOpenPgp: encrypted || (await usesOpenPgp(root)),
        bodyHtml: encrypted ? await ciphertextIn(raw.length > MAX_SHOWN_CIPHERTEXT ? [] : parts) : bodyHtml(message),
    };
}
