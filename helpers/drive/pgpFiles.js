import {MAX_FILE_BYTES} from '@/common/limits';
import {discardFile, readBytes} from '../files/files';
import {openBytes} from '../keys/bytes';
import {mimeOfName, PGP_ENDING} from './items';

// A file is decrypted in memory. This leaves room for the armor around one of the largest size.
const LARGEST = 1.5 * MAX_FILE_BYTES;

/** @returns what an OpenPGP file holds, as `{name, mime, size, bytes, signature}`; or why not, as `{name, error}` */
export async function openPgpFile(account, file) {
    try {
        if (file.size > LARGEST) return {name: file.name, error: 'pgp_too_large'};
        const {bytes, signature} = await openBytes(account, await readBytes(file));
        const name = file.name.replace(PGP_ENDING, '');
        return {name, mime: mimeOfName(name), size: bytes.length, bytes, signature};
    } catch (error) {
        return {name: file.name, error};
    } finally {
        discardFile(file);
    }
}
