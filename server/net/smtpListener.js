import {SMTPServer} from 'smtp-server';
import {MAX_MESSAGE_BYTES, MAX_RECIPIENTS, SMTP_IDLE_TIME} from '../../common/limits.js';
import {SECOND} from '../../common/units.js';
import {createAdmission} from './admission.js';
import {bindPorts} from './ports.js';
import {asRefusal, plainText} from './refusals.js';

const STOP_PATIENCE = 2 * SECOND;
const TRY_AGAIN = 451;

/** Turns `work(subject, session)` into a handler. A refusal gets the reply that `replies` has for its status. */
export function answering(ctx, replies, work) {
    return (subject, session, done) =>
        work(subject, session).then(
            (result) => done(null, result),
            (error) => {
                const refusal = asRefusal(ctx, error);
                done(
                    Object.assign(new Error(plainText(refusal)), {responseCode: replies[refusal.status] ?? TRY_AGAIN}),
                );
            },
        );
}

/**
 * Listens for SMTP with our certificate and limits.
 * @param {'smtp' | 'submission'} protocol
 * @param options the handlers and further options for smtp-server
 */
export async function listenSmtp(ctx, protocol, {disabledCommands = [], ...options}) {
    const {settings, certificate} = ctx;
    const admission = createAdmission();
    const servers = [];

    const ports = await bindPorts(ctx, protocol, (secure) => {
        const smtp = new SMTPServer({
            name: new URL(settings.publicUrl).hostname,
            size: MAX_MESSAGE_BYTES,
            maxRecipients: MAX_RECIPIENTS,
            socketTimeout: SMTP_IDLE_TIME,
            closeTimeout: STOP_PATIENCE,
            greetingDelay: 0,
            disableReverseLookup: true,
            // Without a certificate of ours the library would use its own, whose key is public.
            disabledCommands: certificate ? disabledCommands : [...disabledCommands, 'STARTTLS'],
            secure,
            ...certificate?.options,
            ...options,
        });
        certificate?.onReload((renewed) => smtp.updateSecureContext(renewed));
        smtp.on('error', (err) => ctx.log.debug({err}, 'an SMTP connection failed'));
        servers.push(smtp);
        return smtp.server.prependListener('connection', admission.admit);
    });

    return {
        ports,
        /** Ends the connection that a handler's `session` belongs to. */
        disconnect(session, reason) {
            const open = servers.flatMap((smtp) => [...smtp.connections]);
            open.find((connection) => connection.session === session)?.send(421, reason);
        },
        close: () => Promise.all(servers.map((smtp) => new Promise((closed) => smtp.close(closed)))),
    };
}
