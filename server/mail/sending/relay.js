// The one way out. Whoever causes a mail keeps its delivery state, and asks here for each attempt.
import nodemailer from 'nodemailer';
import {splitAddress} from '../../../common/addresses.js';
import {SEND_RETRY_DELAYS} from '../../../common/limits.js';
import {MINUTE, SECOND} from '../../../common/units.js';
import {isLoopback} from '../../settings.js';
import {asBuffer, fieldsOf} from '../parsing/rawText.js';
import {storable} from '../parsing/summary.js';
import {fieldValue} from '../structure/headers.js';
import {signMessage} from './dkim.js';
import {withAsciiDomain} from './people.js';

// Long enough for the next message of a burst, and too short for the relay to drop the connection meanwhile.
const LINGER = 200;
const REASON_LENGTH = 500;

export const RELAY_UNREACHABLE = 'The mail relay could not be reached.';

/** On loopback STARTTLS protects nothing, but a relay may ask for it before a login, with its public name's certificate. */
function startTlsOptions(host, logsIn) {
    return isLoopback(host) ? {ignoreTLS: !logsIn, tls: {rejectUnauthorized: false}} : {requireTLS: true};
}

function openTransport({smtpRelayUrl, publicUrl}) {
    const {protocol, hostname, port, username, password} = new URL(smtpRelayUrl);
    const host = hostname.replace(/[[\]]/g, '');
    const secure = protocol === 'smtps:';
    return nodemailer.createTransport({
        host,
        port: Number(port) || (secure ? 465 : 25),
        secure,
        ...(!secure && startTlsOptions(host, Boolean(username))),
        auth: username ? {user: decodeURIComponent(username), pass: decodeURIComponent(password)} : undefined,
        name: new URL(publicUrl).hostname,
        pool: true,
        maxRequeues: 0,
        connectionTimeout: 20 * SECOND,
        greetingTimeout: 20 * SECOND,
        socketTimeout: MINUTE,
    });
}

function createRelay({settings}) {
    let transport, idle;
    let sending = 0;
    function close() {
        clearTimeout(idle);
        transport?.close();
        transport = null;
    }
    async function send(mail) {
        clearTimeout(idle);
        transport ??= openTransport(settings);
        sending++;
        try {
            return await transport.sendMail(mail);
        } finally {
            if (--sending === 0) idle = setTimeout(close, LINGER);
        }
    }
    return {send, close};
}

/** The library rewrites international domains, and its errors name a recipient in that form. */
const comparable = (address) => withAsciiDomain(address.toLowerCase().replaceAll('"', ''));

const reasonOf = ({response}) => storable(response ?? RELAY_UNREACHABLE, REASON_LENGTH);

/** The signature is dated like the message, so that every attempt sends the same bytes. */
function signedByItsDomain(ctx, author, raw) {
    const dateField = fieldsOf(raw).find(({name}) => name === 'date');
    const written = new Date(dateField ? fieldValue(dateField) : NaN);
    const signTime = written > 0 && written < ctx.clock.now() ? written : ctx.clock.now();
    return signMessage(ctx, splitAddress(author).domain.toLowerCase(), raw, signTime);
}

/**
 * Makes one attempt, and never throws.
 * @param {string} mail.from the envelope sender; empty for mail that must not bounce
 * @param {string | null} [mail.author] the address of ours whose domain signs it; null for mail that we only pass on
 * @returns {Promise<{address: string, sent: boolean, reason: string | null}[]>}
 */
export async function sendThroughRelay(ctx, {from, to, raw, author = from}) {
    let failure, refusals;
    try {
        const bytes = asBuffer(raw);
        const signed = author ? await signedByItsDomain(ctx, author, bytes) : bytes;
        const envelope = {from, to, size: signed.length, use8BitMime: true};
        refusals = (await ctx.once(createRelay).send({envelope, raw: signed})).rejectedErrors;
    } catch (err) {
        ctx.log.warn({code: err.code, responseCode: err.responseCode}, 'the relay did not take a message');
        failure = err;
        refusals = err.rejectedErrors;
    }
    const refusalOf = new Map(refusals?.map((refusal) => [comparable(refusal.recipient), refusal]));
    return to.map((address) => {
        const fault = refusalOf.get(comparable(address)) ?? failure;
        return {address, sent: !fault, reason: fault ? reasonOf(fault) : null};
    });
}

/** When to try again after `attemptsMade` failed attempts, or null once the retries are used up. */
export function nextAttemptAt(ctx, attemptsMade) {
    const delay = SEND_RETRY_DELAYS[attemptsMade - 1];
    return delay ? new Date(ctx.clock.now().getTime() + delay) : null;
}

/** Connects and logs in as a send would. Throws a sentence for the operator. */
export async function checkRelay({settings}) {
    const transport = openTransport(settings);
    try {
        await transport.verify();
    } catch (cause) {
        throw new Error(`Cannot use the relay at SMTP_RELAY_URL: ${cause.message}`, {cause});
    } finally {
        transport.close();
    }
}
