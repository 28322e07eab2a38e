// PGP/MIME (RFC 3156) with protected headers (RFC 9788). Nothing here needs a key or the OpenPGP library.
import {armorMessage} from '../pgp/armor.js';
import {contentParts, writeMessage} from './build.js';
import {messageHeaders} from './writeHeaders.js';

const HIDDEN_SUBJECT = '[...]';

/** Marks mail that the server encrypted on arrival, for lists. */
export const STORED_HEADER = 'Letterlock-Stored-Encrypted';
/** The same inside the ciphertext. Anyone on the way can add a header, and a reply to stored mail is not encrypted. */
export const STORED_FILE_NAME = 'letterlock-stored.eml';

/** The bytes to encrypt: the content, under the real headers. `fields` are those of `buildMessage`. */
export function buildPayload(fields) {
    const outside = messageHeaders({...fields, subject: HIDDEN_SUBJECT, bcc: [], headers: {}});
    const headers = [...messageHeaders(fields), ...outside.map(([name, value]) => ['HP-Outer', `${name}: ${value}`])];
    // Thunderbird finds the subject only by the older parameter, and only on a multipart.
    const type = 'multipart/mixed; hp="cipher"; protected-headers="v1"';
    return writeMessage(headers, {type, parts: contentParts(fields)});
}

export function encryptedPart(armored) {
    return {
        type: 'multipart/encrypted; protocol="application/pgp-encrypted"',
        parts: [
            {type: 'application/pgp-encrypted', body: 'Version: 1\r\n'},
            {
                type: 'application/octet-stream; name="encrypted.asc"',
                headers: [['Content-Disposition', 'inline; filename="encrypted.asc"']],
                body: armored,
            },
        ],
    };
}

/** The message that carries binary `ciphertext`, under the header `fields` that `buildMessage` takes. */
export function wrapEncrypted(fields, ciphertext) {
    return writeMessage(messageHeaders({...fields, subject: HIDDEN_SUBJECT}), encryptedPart(armorMessage(ciphertext)));
}
