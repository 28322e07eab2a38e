import {invalid} from '../../../common/errors.js';
import {packetsIn} from '../../../common/pgp/armor.js';

// RFC 9580 §4.2: the first byte of a session key packet, for a public key or a password, in the new and old formats.
const SESSION_KEY_TAGS = [0xc1, 0xc3, 0x84, 0x85, 0x8c];

const notCiphertext = () =>
    invalid('not_ciphertext', 'Encrypted mail must be encrypted on the device, and sent as an OpenPGP message.');

/** The packets of an encrypted OpenPGP message, armored or not. Anything else must not go out with a lock on it. */
export function requireCiphertext(bytes) {
    let packets;
    try {
        packets = packetsIn(bytes);
    } catch {
        throw notCiphertext();
    }
    if (!SESSION_KEY_TAGS.includes(packets[0])) throw notCiphertext();
    return packets;
}
