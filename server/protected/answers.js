import {randomUUID} from 'node:crypto';
import {tooLarge} from '../../common/errors.js';
import {MAX_PROTECTED_ANSWER_BYTES, PROTECTED_ANSWERS} from '../../common/limits.js';
import {messageIdOf} from '../../common/mail/sendSchemas.js';
import {limitAttempts} from '../accounts/attempts.js';
import {deliverToInbox} from '../mail/arrival/deliver.js';
import {holdInMemory} from '../mail/arrival/holding.js';
import {offload} from '../mail/parsing/offload.js';
import {requireProof} from './opening.js';

/**
 * Puts an answer, which the page encrypted to the sender's key, into the sender's mailbox. It does not go through
 * the relay: mail from our servers under an outside address would fail that domain's policy.
 */
export async function acceptAnswer(ctx, token, proof, chunks) {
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
    const limit = {maxBytes: MAX_PROTECTED_ANSWER_BYTES, refusal: tooLarge('too_large', 'This answer is too large.')};
    await holdInMemory(ctx, chunks, limit, async (ciphertext) => {
        const raw = await offload(ctx, ciphertext.length, 'wrapEncrypted', fields, ciphertext);
        await deliverToInbox(ctx, mailboxId, raw, {protected: true});
    });
}
