import sql from 'sql-template-tag';
import {splitAddress} from '../../../common/addresses.js';
import {messageIdOf} from '../../../common/mail/sendSchemas.js';
import {contentParts, writeMessage} from '../../../common/mime/build.js';
import {encodeQuotedPrintable} from '../../../common/mime/transferEncodings.js';
import {headerBlock, messageHeaders} from '../../../common/mime/writeHeaders.js';
import {localesAt} from '../../accounts/locales.js';
import {wordingFor} from '../../texts.js';
import {deliverToInbox} from '../arrival/deliver.js';
import {orderedId} from '../store/ids.js';
import {RELAY_UNREACHABLE} from './relay.js';

export const UNREADABLE = 'The server could not read it.';

// Any other reason is another server's own words.
const OWN_REASONS = new Map([
    [RELAY_UNREACHABLE, 'failure.relayUnreachable'],
    [UNREADABLE, 'failure.unreadable'],
]);

const statusOf = ({address, reason}) =>
    headerBlock([
        ['Final-Recipient', `rfc822; ${address}`],
        ['Action', 'failed'],
        ['Status', /\b[45]\.\d{1,3}\.\d{1,3}\b/.exec(reason)?.[0] ?? '5.0.0'],
        ['Diagnostic-Code', `smtp; ${reason}`],
    ]);

/** A mail client cannot see a message's status, so it gets an RFC 3464 bounce in the Inbox. */
export async function reportFailure(ctx, {id, mailboxId, envelopeFrom}, failures) {
    const original = await ctx.db.row(sql`
        select header, summary ->> 'messageIdHeader' as message_id
        from mail_bytes b join mail_contents c on c.id = b.content_id where c.id = ${id}`);
    const {domain} = splitAddress(envelopeFrom);
    const [locale] = await localesAt(ctx, [envelopeFrom]);
    const {t} = wordingFor(locale);
    const headers = messageHeaders({
        from: {name: 'Letterlock', address: `mailer-daemon@${domain}`},
        to: envelopeFrom,
        subject: t('failure.subject'),
        date: ctx.clock.now(),
        messageId: messageIdOf(orderedId(ctx), envelopeFrom),
        inReplyTo: original.messageId,
        headers: {'Auto-Submitted': 'auto-replied'},
    });
    const inWords = (reason) => (OWN_REASONS.has(reason) ? t(OWN_REASONS.get(reason)) : reason);
    const lines = [t('failure.intro'), ...failures.map(({address, reason}) => `${address}: ${inWords(reason)}`)];
    const status = [headerBlock([['Reporting-MTA', `dns; ${domain}`]]), ...failures.map(statusOf)];
    const raw = writeMessage(headers, {
        type: 'multipart/report; report-type=delivery-status',
        parts: [
            ...contentParts({text: `${lines.join('\n\n')}\n`}),
            {type: 'message/delivery-status', body: status.join('')},
            {
                type: 'text/rfc822-headers',
                headers: [['Content-Transfer-Encoding', 'quoted-printable']],
                body: encodeQuotedPrintable(original.header.toString()),
            },
        ],
    });
    await deliverToInbox(ctx, mailboxId, raw);
}
