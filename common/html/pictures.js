import {toBase64} from '@exodus/bytes/base64.js';
import {REMOTE_CSS_PREFIX} from './remote.js';

const percentEscape = (sign) => `%${sign.charCodeAt(0).toString(16).padStart(2, '0')}`;

/**
 * Judges the address of a picture. What is returned can stand unquoted in a CSS `url()`.
 * @returns {{address: string, remote: boolean} | null} null for an address that is never loaded
 */
export function pictureSource(written = '') {
    const address = written
        .trim()
        .replace(/[\t\r\n]/g, '')
        .replace(REMOTE_CSS_PREFIX, '')
        .replace(/^\/\//, 'https://')
        .replace(/[\p{Cc} "'()<>\\]/gu, percentEscape);
    if (/^https?:\/\//i.test(address)) return {address, remote: true};
    return /^(cid:|data:image\/)/i.test(address) ? {address, remote: false} : null;
}

/** An inline picture's address. Its type is the sender's word, and must not be able to end an attribute. */
export const dataAddress = (mime, bytes) => `data:${encodeURI(mime)};base64,${toBase64(bytes)}`;
