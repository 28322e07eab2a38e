import {invalid} from '../../common/errors.js';
import {MAX_RECIPIENTS} from '../../common/limits.js';
import {checkRecipient, receiveMessage} from '../mail/arrival/receive.js';
import {asRefusal} from '../net/refusals.js';
import {listenSmtp} from '../net/smtpListener.js';

// By a refusal's HTTP status. Whatever may pass later gets a 4xx, so that the sender keeps the message.
const REPLY_CODES = {400: 554, 403: 550, 404: 550, 413: 552, 507: 452};
const TRY_AGAIN = 451;

/** Takes mail for our own addresses, from anyone, and relays for nobody. */
export function listenInbound(ctx) {
    function answer(work, done) {
        work.then(
            () => done(),
            (error) => {
                const {status, message} = asRefusal(ctx, error);
                const text = status === 507 ? 'The mailbox is full. Try again later.' : message;
                done(Object.assign(new Error(text), {responseCode: REPLY_CODES[status] ?? TRY_AGAIN}));
            },
        );
    }

    return listenSmtp(ctx, 'smtp', {
        disabledCommands: ['AUTH'],
        onRcptTo({address}, {envelope}, done) {
            if (envelope.rcptTo.length >= MAX_RECIPIENTS) {
                return done(Object.assign(new Error('Too many recipients.'), {responseCode: 452}));
            }
            answer(checkRecipient(ctx, address, Number(envelope.mailFrom.args?.SIZE) || 0), done);
        },
        onData(stream, session, done) {
            const {mailFrom, rcptTo} = session.envelope;
            const client = {ip: session.remoteAddress, helo: session.hostNameAppearsAs, sender: mailFrom.address};
            session.arriving = stream;
            answer(
                receiveMessage(
                    ctx,
                    client,
                    rcptTo.map(({address}) => address),
                    stream,
                ),
                done,
            );
        },
        // The library leaves the stream of a broken connection open.
        onClose({arriving}) {
            if (!arriving?.writableEnded) arriving?.destroy(invalid('incomplete', 'The message broke off.'));
        },
    });
}
