import {once} from 'node:events';
import nodemailer from 'nodemailer';
import {SMTPServer} from 'smtp-server';
import {splitAddress} from '../common/addresses.js';
import {MAX_MESSAGE_BYTES} from '../common/limits.js';

/** Hands one message to an SMTP port on this machine, as another mail server would. */
export function sendBySmtp(port, {from, to, raw}) {
    const transport = nodemailer.createTransport({host: '127.0.0.1', port, ignoreTLS: true, name: 'relay.test'});
    return transport.sendMail({envelope: {from, to}, raw});
}

/**
 * A stand-in for the operator's mail relay. Mail for our domains goes back to the server's inbound port, and
 * all other mail to `onOutsideMail({from, to, raw})`.
 * @param {(address: string) => {responseCode, message} | undefined} [options.refuse] turns a recipient away
 */
export async function startRelay({port = 0, domains, inboundPort, onOutsideMail, refuse = () => undefined}) {
    const isOurs = (address) => domains.includes(splitAddress(address.toLowerCase()).domain);

    async function pass({mailFrom, rcptTo}, raw) {
        const from = mailFrom.address;
        const recipients = rcptTo.map(({address}) => address);
        const ours = recipients.filter(isOurs);
        const outside = recipients.filter((address) => !isOurs(address));
        if (ours.length > 0) await sendBySmtp(inboundPort(), {from, to: ours, raw});
        if (outside.length > 0) await onOutsideMail({from, to: outside, raw});
    }

    const relay = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        size: MAX_MESSAGE_BYTES,
        closeTimeout: 1,
        async onRcptTo({address}, session, done) {
            const refusal = await refuse(address);
            done(refusal && Object.assign(new Error(refusal.message), refusal));
        },
        onData(stream, {envelope}, done) {
            stream
                .toArray()
                .then((chunks) => pass(envelope, Buffer.concat(chunks)))
                .then(() => done(), done);
        },
    });
    relay.listen(port, '127.0.0.1');
    await once(relay.server, 'listening');
    // A server that is killed resets its connections.
    relay.on('error', () => {});

    return {port: relay.server.address().port, close: () => new Promise((closed) => relay.close(closed))};
}
