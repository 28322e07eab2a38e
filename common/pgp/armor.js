// ASCII armor for message bodies. The OpenPGP library's own takes three times as long as the encryption.
import {toBase64} from '@exodus/bytes/base64.js';
import {utf8Text} from '../mime/bytes.js';
import {base64Lines, decodeBase64Lines} from '../mime/transferEncodings.js';
import {KB} from '../units.js';

// RFC 9580 §4.2: the first byte of a one-pass signature or of compressed data, in the old and the new format.
const SIGNED_TAGS = [0x90, 0xa0, 0xa1, 0xa2, 0xa3, 0xc4, 0xc8];

const CRC_TABLE = Int32Array.from({length: 256}, (_, byte) => {
    let crc = byte << 16;
    for (let bit = 0; bit < 8; bit++) crc = (crc << 1) ^ (crc & 0x800000 ? 0x1864cfb : 0);
    return crc;
});

// RFC 9580 §6.1 makes the checksum optional, but GnuPG 2.2 misreads some messages that lack it.
function checksum(bytes) {
    let crc = 0xb704ce;
    for (let index = 0; index < bytes.length; index++) crc = (crc << 8) ^ CRC_TABLE[((crc >> 16) ^ bytes[index]) & 255];
    return toBase64(Uint8Array.of(crc >> 16, crc >> 8, crc));
}

/** @returns the pieces of the armored message, as `joinBytes` takes them */
export function armorMessage(bytes) {
    return [
        '-----BEGIN PGP MESSAGE-----\r\n\r\n',
        base64Lines(bytes),
        `=${checksum(bytes)}\r\n-----END PGP MESSAGE-----\r\n`,
    ];
}

function startOfData(armored) {
    // Mail programs turn the blank line into a no-break space, in any charset, or drop it.
    const head = /-----BEGIN PGP [A-Z ]+-----(?:\s*[\r\n][\t ]*[\w-]+:.*)*[^\w+/]*/.exec(armored);
    return head.index + head[0].length;
}

/** Whether an armored message is merely signed, as by `gpg --sign`. Its armor looks just like that of ciphertext. */
export function isMerelySigned(armored) {
    const start = startOfData(armored.slice(0, 4 * KB));
    const digits = armored.slice(start, start + 4);
    return /^[A-Za-z\d+/]{4}$/.test(digits) && SIGNED_TAGS.includes(decodeBase64Lines(digits)[0]);
}

/** The packets in OpenPGP data, whether armored or not. Throws if it is neither. */
export function packetsIn(bytes) {
    const startsWithByteOrderMark = bytes[0] === 0xef;
    if (bytes[0] & 0x80 && !startsWithByteOrderMark) return bytes;

    const text = utf8Text(bytes);
    const start = startOfData(text);
    const data = text.slice(start, text.indexOf('-----END PGP ', start)).trimEnd();
    return decodeBase64Lines(data.at(-5) === '=' ? data.slice(0, -5) : data);
}
