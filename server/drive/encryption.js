// The server cannot read what is in an encrypted folder. It only keeps plain files from getting in by mistake.
import {ENCRYPTED_SUFFIX} from '../../common/drive/names.js';
import {forbidden} from '../../common/errors.js';
import {readContent} from '../storage/content.js';

const ARMOR = /^\ufeff?\s*-----BEGIN PGP MESSAGE-----/;
const KEY_PACKET_VERSIONS = [3, 6];

const plainUpload = () =>
    forbidden(
        'encrypted_folder',
        'This folder is end-to-end encrypted, and takes only .pgp files that are encrypted to its key. ' +
            'Upload with the Letterlock app, or encrypt the file with gpg first.',
    );

// RFC 9580 §4.2 and §5.1: a message to a key starts with a session key packet, in either of two header formats.
function startsWithKeyPacket([header, ...rest]) {
    const lengthBytes = {0x84: 1, 0x85: 2, 0xc1: rest[0] < 192 ? 1 : 2}[header];
    return KEY_PACKET_VERSIONS.includes(rest[lengthBytes]);
}

export function checkEncryptedName(folder, name) {
    if (folder.keyFolderId && !name.endsWith(ENCRYPTED_SUFFIX)) throw plainUpload();
}

/** An empty file passes, because Finder and Explorer start every upload with one. */
export async function requireCiphertext(ctx, folder, content) {
    if (!folder.keyFolderId || content.size === 0) return;
    const start = await readContent(ctx, content, {start: 0, end: 63});
    if (!startsWithKeyPacket(start) && !ARMOR.test(start.toString())) throw plainUpload();
}

export const ownsKey = (item) => item.keyFolderId === item.id;

/** Refuses to put an item where another key holds, or none: only a device can encrypt it anew. */
export function checkSameKey(item, folder) {
    if (item.keyFolderId === folder.keyFolderId) return;
    throw forbidden(
        'encryption_differs',
        'Only the Letterlock app can move things into or out of an encrypted folder, because it alone has the key.',
    );
}
