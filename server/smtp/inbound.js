import {checkRecipient, receiveMessage} from '../mail/arrival/receive.js';
import {answering, listenSmtp} from '../net/smtpListener.js';

// By a refusal's status. Whatever may pass later gets a 4xx, so that the sender keeps the message.
const REPLIES = {400: 554, 403: 550, 404: 550, 413: 552, 507: 452};

/** Takes mail for our own addresses, from anyone, and relays for nobody. */
export function listenInbound(ctx) {
    const check = ({address}, {envelope}) => checkRecipient(ctx, address, Number(envelope.mailFrom.args?.SIZE) || 0);

    function receive(stream, {envelope, remoteAddress, hostNameAppearsAs}) {
        const client = {ip: remoteAddress, helo: hostNameAppearsAs, sender: envelope.mailFrom.address};
        const recipients = envelope.rcptTo.map(({address}) => address);
        return receiveMessage(ctx, client, recipients, stream);
    }

    return listenSmtp(ctx, 'smtp', {
        disabledCommands: ['AUTH'],
        onRcptTo: answering(ctx, REPLIES, check),
        onData: answering(ctx, REPLIES, receive),
    });
}
