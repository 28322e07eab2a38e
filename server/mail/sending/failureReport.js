import sql from 'sql-template-tag';
import {splitAddress} from '../../../common/addresses.js';
import {messageIdOf} from '../../../common/mail/sendSchemas.js';
import {contentParts, writeMessage} from '../../../common/mime/build.js';
import {encodeQuotedPrintable} from '../../../common/mime/transferEncodings.js';
import {headerBlock, messageHeaders} from '../../../common/mime/writeHeaders.js';
import {deliverToInbox} from '../arrival/deliver.js';
import {orderedId} from '../store/ids.js';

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
    const headers = messageHeaders({
        from: {name: 'Letterlock', address: `mailer-daemon@${domain}`},
        to: envelopeFrom,
        subject: 'Not delivered',
        date: ctx.clock.now(),
        messageId: messageIdOf(orderedId(ctx), envelopeFrom),
        inReplyTo: original.messageId,
        headers: {'Auto-Submitted': 'auto-replied'},
    });
    const lines = [
        'Your message was not delivered to:',
        ...failures.map(({address, reason}) => `${address}: ${reason}`),
    ];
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
