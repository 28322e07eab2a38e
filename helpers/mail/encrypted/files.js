import {fileFromBytes, readBytes} from '@/helpers/files/files';
import {decryptBytes} from '@/helpers/keys/bytes';
import {requestUnlock} from '@/helpers/keys/lock';

// A bare ".asc" is mostly a key or a signature.
const ENCRYPTED_NAME = /\.(pgp|gpg)$|(?<=\.\w{2,4})\.asc$/i;

export const isEncryptedFile = ({name, mime}) => ENCRYPTED_NAME.test(name) && !/pgp-(keys|signature)$/.test(mime);

/** The file inside an attachment that was encrypted by itself; null if the user leaves the keys locked. */
export async function decryptedFile(account, {mailboxId}, file) {
    if (!(await requestUnlock(account))) return null;
    const bytes = await decryptBytes(account, await readBytes(file), {resourceId: mailboxId});
    const name = file.name.replace(ENCRYPTED_NAME, '');
    const {default: types} = await import('mime/lite');
    return fileFromBytes({name, mime: types.getType(name), bytes});
}
