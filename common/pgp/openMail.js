import {splitMessage} from '../mime/parts.js';
import {readPart} from '../mime/read.js';
import {takeOutEmbedded} from './embedded.js';
import {keysOfferedBy} from './keyFiles.js';
import {senderOf, unwrap} from './unwrap.js';

export const senderIn = async (raw) => senderOf(await splitMessage(raw));

/**
 * Reads any mail, decrypting and verifying what OpenPGP it has.
 * @param {{privateKeys?: string[], publicKeys?: string[]}} keys the reader's, and those known for the sender
 * @returns `message` as `readMessage` gives it; `signature` has `whole`, true if it covers all of the message
 */
export async function openMail(raw, keys) {
    const outer = await unwrap(await splitMessage(raw), keys);
    const embedded = await takeOutEmbedded(outer.root, keys.publicKeys);
    const {root, ...message} = await readPart(embedded.root);
    const signature = outer.signature ?? embedded.signature;
    return {
        message,
        encryption: outer.encryption,
        signature: signature && {...signature, whole: Boolean(outer.signature)},
        apart: embedded.apart,
        offeredKeys: await keysOfferedBy(message),
    };
}
