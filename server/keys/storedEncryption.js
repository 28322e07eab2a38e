import {headerOf, splitMessage} from '../../common/mime/parts.js';
import {STORED_FILE_NAME, STORED_HEADER, wrapEncrypted} from '../../common/mime/pgpMime.js';
import {encryptToHolders} from '../../common/pgp/encrypt.js';

// What mail clients need to list and thread a message. Any other header may repeat the subject or the text.
const KEPT_OUTSIDE = ['Date', 'From', 'To', 'Cc', 'Bcc', 'Reply-To', 'Message-ID', 'In-Reply-To', 'References'];

/** PGP/MIME whose plaintext is the whole of `raw`, byte for byte. */
export async function encryptForStorage(raw, publicKey) {
    const root = await splitMessage(raw);
    const kept = KEPT_OUTSIDE.map((name) => [name, headerOf(root, name.toLowerCase())]);
    const headers = {...Object.fromEntries(kept), [STORED_HEADER]: '1'};
    return Buffer.from(wrapEncrypted({headers}, await encryptToHolders(raw, [publicKey], STORED_FILE_NAME)).buffer);
}
