// PGP/MIME (RFC 3156) with protected headers (RFC 9788). Nothing here needs a key or the OpenPGP library.
import {armorMessage} from '../pgp/armor.js';
import {contentParts, writeMessage} from './build.js';
import {headerValues, parseEntity} from './entity.js';
import {inlineBlocks, outerLayer, outline} from './layers.js';
import {messageHeaders} from './writeHeaders.js';

export const HIDDEN_SUBJECT = '[...]';

/** Marks mail that the server encrypted on arrival. A sender who forges it only lowers their mail's standing. */
export const STORED_HEADER = 'Letterlock-Stored-Encrypted';

/** The bytes to encrypt: the content, under the real headers. `fields` are those of `buildMessage`. */
export function buildPayload(fields) {
    const outside = messageHeaders({...fields, subject: HIDDEN_SUBJECT, bcc: [], headers: {}});
    const headers = [...messageHeaders(fields), ...outside.map(([name, value]) => ['HP-Outer', `${name}: ${value}`])];
    // Thunderbird finds the subject only by the older parameter, and only on a multipart.
    const type = 'multipart/mixed; hp="cipher"; protected-headers="v1"';
    return writeMessage(headers, {type, parts: contentParts(fields)});
}

/** The message that carries binary `ciphertext`, under the header `fields` that `buildMessage` takes. */
export function wrapEncrypted(fields, ciphertext) {
    return writeMessage(messageHeaders({...fields, subject: HIDDEN_SUBJECT}), {
        type: 'multipart/encrypted; protocol="application/pgp-encrypted"',
        parts: [
            {type: 'application/pgp-encrypted', body: 'Version: 1\r\n'},
            {
                type: 'application/octet-stream; name="encrypted.asc"',
                headers: [['Content-Disposition', 'inline; filename="encrypted.asc"']],
                body: armorMessage(ciphertext),
            },
        ],
    });
}

export const isMarkedStored = (entity) => headerValues(entity, STORED_HEADER.toLowerCase()).length > 0;

/** @returns {'end-to-end' | 'stored' | null} by the outermost layer alone */
export function encryptionOf(raw) {
    const entity = parseEntity(raw);
    if (!outerLayer(entity)?.kind.endsWith('encrypted')) return null;
    return isMarkedStored(entity) ? 'stored' : 'end-to-end';
}

function showsOpenPgp({entity}) {
    const namesKeyFile = ({name, line}) => name.startsWith('content-') && /\.(asc|gpg|pgp|key|pub)\b/i.test(line);
    return (
        entity.type.startsWith('application/pgp') ||
        entity.fields.some((field) => field.name === 'autocrypt' || namesKeyFile(field)) ||
        inlineBlocks(entity).blocks.length > 0
    );
}

/** Whether the message may hold anything to decrypt, verify or import. */
export const usesOpenPgp = (raw) => outline(parseEntity(raw)).some(showsOpenPgp);
