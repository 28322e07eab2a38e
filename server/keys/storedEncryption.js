import {joinEntity, parseEntity} from '../../common/mime/entity.js';
import {STORED_HEADER, wrapEncrypted} from '../../common/mime/pgpMime.js';
import {encryptToHolders} from '../../common/pgp/encrypt.js';

// What mail clients need to list and thread a message. Any other header may repeat the subject or the text.
const KEPT_OUTSIDE = new Set('date from sender to cc bcc reply-to message-id in-reply-to references'.split(' '));

/** PGP/MIME whose plaintext is the whole of `raw`, byte for byte. */
export async function encryptForStorage(raw, publicKey) {
    const ciphertext = await encryptToHolders(raw, [publicKey]);
    const wrapper = parseEntity(wrapEncrypted({headers: {[STORED_HEADER]: '1'}}, ciphertext));
    const kept = parseEntity(raw).fields.filter(({name}) => KEPT_OUTSIDE.has(name));
    return Buffer.from(joinEntity([...kept, ...wrapper.fields], wrapper.body).buffer);
}
