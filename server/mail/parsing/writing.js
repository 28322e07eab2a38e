import {htmlToText} from '../../../common/html/toText.js';
import {buildMessage} from '../../../common/mime/build.js';
import {joinBytes} from '../../../common/mime/bytes.js';
import {armorMessage, packetsIn} from '../../../common/pgp/armor.js';
import {findBody} from '../structure/headers.js';

const ARMOR_START = '-----BEGIN PGP MESSAGE-----';
const ARMOR_END = '-----END PGP MESSAGE-----\r\n';

export const buildFromHtml = (fields) => buildMessage({...fields, text: htmlToText(fields.html)});

/** A Bcc recipient's copy of an encrypted message that we wrote: their key packet, then the same ciphertext. */
export function addKeyPacket(raw, keyPacket) {
    const start = raw.indexOf(ARMOR_START, findBody(raw));
    const end = raw.lastIndexOf(ARMOR_END) + ARMOR_END.length;
    const ciphertext = joinBytes([keyPacket, packetsIn(raw.subarray(start, end))]);
    return joinBytes([raw.subarray(0, start), ...armorMessage(ciphertext), raw.subarray(end)]);
}
