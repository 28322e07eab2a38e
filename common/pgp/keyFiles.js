import * as openpgp from 'openpgp';
import {isEmailAddress, normalizeAddress} from '../addresses.js';
import {MAX_ARMORED_KEY_LENGTH, MAX_KEY_RECORD_BYTES, MAX_OFFERED_KEYS} from '../limits.js';
import {utf8Bytes, utf8Text} from '../mime/bytes.js';
import {mayHoldKey} from '../mime/layers.js';
import {decodeBase64Lines} from '../mime/transferEncodings.js';
import {packetsIn} from './armor.js';
import {describeKey} from './keys.js';
import {READING} from './policy.js';

const BEFORE_BLOCK = /(?=-----BEGIN PGP (?:PUBLIC|PRIVATE) KEY BLOCK-----)/;

async function keysInPackets(readPackets, most) {
    try {
        const keys = await openpgp.readKeys({binaryKeys: readPackets(), config: READING});
        return await Promise.all(
            keys.slice(0, most).map(async (key) => {
                // Photos and others' certifications can make a key megabytes long, and we use neither.
                key.users = key.users.filter(({userID}) => userID);
                for (const user of key.users) user.otherCertifications = [];
                const publicKey = key.toPublic().armor();
                return {...(await describeKey(publicKey)), publicKey, privateKey: key.isPrivate() ? key.armor() : null};
            }),
        );
    } catch {
        return [];
    }
}

/** Every key in a file or a pasted text, as `describeKey` gives it, with its `publicKey` and any `privateKey`. */
export async function keysInFile(bytes, most = Infinity) {
    if (bytes.length > MAX_KEY_RECORD_BYTES) return [];
    // Armor is ASCII, so dropping NULs also reads the UTF-16 that PowerShell makes of "gpg --export >".
    const pieces = utf8Text(bytes).replaceAll('\0', '').split(BEFORE_BLOCK);
    const blocks = pieces
        .filter((piece) => BEFORE_BLOCK.test(piece))
        .slice(0, most)
        .map(utf8Bytes);
    const sources = blocks.length > 0 ? blocks : [bytes];
    return (await Promise.all(sources.map((source) => keysInPackets(() => packetsIn(source), most)))).flat();
}

/** Autocrypt Level 1 §2.1: exactly one header, for the sender's address. */
async function autocryptKeys(headers, sender) {
    const attribute = (value, name) => new RegExp(`(?:^|;)\\s*${name}=([^;]*)`).exec(value)?.[1] ?? '';
    const own = headers.filter(
        ({key, value}) => key === 'autocrypt' && normalizeAddress(attribute(value, 'addr')) === sender,
    );
    return own.length === 1 ? keysInPackets(() => decodeBase64Lines(attribute(own[0].value, 'keydata')), 1) : [];
}

/** The public keys that a message from `readMessage` brings, each with the `address` it is offered for. */
export async function keysOfferedBy({from, headers, attachments}) {
    const sender = normalizeAddress(from?.address ?? '');
    const files = attachments.filter((file) => mayHoldKey(file) && file.size <= MAX_ARMORED_KEY_LENGTH);
    const attached = await Promise.all(
        files.slice(0, MAX_OFFERED_KEYS).map(({bytes}) => keysInFile(bytes, MAX_OFFERED_KEYS)),
    );
    const offers = [
        ...(await autocryptKeys(headers, sender)).map((key) => ({...key, address: sender})),
        ...attached
            .flat()
            .map((key) => ({...key, address: key.addresses.includes(sender) ? sender : key.addresses[0]})),
    ].filter(({address, privateKey}) => isEmailAddress(address ?? '') && !privateKey);
    return [...new Map(offers.map((offer) => [`${offer.address} ${offer.fingerprint}`, offer])).values()];
}
