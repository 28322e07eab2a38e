import {randomUUID} from 'node:crypto';
import {PROTECTED_ANSWERS} from '../../common/limits.js';
import {messageIdOf} from '../../common/mail/sendSchemas.js';
import {wrapEncrypted} from '../../common/mime/pgpMime.js';
import {limitAttempts} from '../accounts/attempts.js';
import {deliverToInbox} from '../mail/arrival/deliver.js';
import {requireProof} from './opening.js';

/**
 * Puts an answer, which the page encrypted to the sender's key, into the sender's mailbox. It does not go through
 * the relay: mail from our servers under an outside address would fail that domain's policy.
 * @param {() => Promise<Uint8Array>} readCiphertext called only once the proof is accepted
 */
export async function acceptAnswer(ctx, token, proof, readCiphertext) {
    const {id, messageId, mailboxId, address, sender} = await requireProof(ctx, token, proof);
    await limitAttempts(ctx, ['protected answer', id], PROTECTED_ANSWERS);
    const original = messageIdOf(messageId, sender.address);
    const fields = {
        from: address,
        to: sender,
        date: ctx.clock.now(),
        messageId: messageIdOf(randomUUID(), sender.address),
        inReplyTo: original,
        references: [original],
    };
    const raw = Buffer.from(wrapEncrypted(fields, await readCiphertext()).buffer);
    await deliverToInbox(ctx, mailboxId, raw, {protected: true});
}
