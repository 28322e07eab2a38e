import {randomUUID} from 'node:crypto';
import {messageIdOf} from '../../../common/mail/sendSchemas.js';
import {buildMessage} from '../../../common/mime/build.js';
import {derivedId} from '../store/ids.js';
import {sendThroughRelay} from './relay.js';

/**
 * Makes one attempt to send a mail from the service itself, such as a code or a reminder.
 * With the same `key` and `date` it has the same bytes, so the recipient's server can drop a repeat.
 * @returns {Promise<{address: string, sent: boolean, reason: string | null}>}
 */
export async function sendServiceMail(ctx, {to, key = randomUUID(), date = ctx.clock.now(), ...content}) {
    const address = `no-reply@${ctx.settings.mailDomains[0]}`;
    const raw = buildMessage({
        from: {name: 'Letterlock', address},
        to,
        date,
        messageId: messageIdOf(derivedId(ctx.secrets.digest('service mail', `${to} ${key}`)), address),
        headers: {'Auto-Submitted': 'auto-generated'},
        ...content,
    });
    const [result] = await sendThroughRelay(ctx, {from: address, to: [to], raw});
    return result;
}
