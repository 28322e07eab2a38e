import {writeMessage} from '../../common/mime/build.js';
import {encryptedPart} from '../../common/mime/pgpMime.js';
import {messageHeaders} from '../../common/mime/writeHeaders.js';
import {generateKey, publicKeyOf} from '../../common/pgp/keys.js';

export async function newPerson(address) {
    const privateKey = await generateKey({address});
    return {address, privateKey, publicKey: await publicKeyOf(privateKey)};
}

/** PGP/MIME around what another program armored. */
export const pgpMimeMail = (fields, armored) =>
    Buffer.from(writeMessage(messageHeaders({subject: '...', ...fields}), encryptedPart(armored)));
