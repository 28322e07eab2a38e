// The one way in for mail from other servers, and from our own users by way of the relay.
import {splitAddress} from '../../../common/addresses.js';
import {forbidden, invalid, Refusal, tooLarge} from '../../../common/errors.js';
import {MAX_HOPS, MAX_MESSAGE_BYTES, MAX_ORIGIN_HEADER_BYTES} from '../../../common/limits.js';
import {headerBlock} from '../../../common/mime/writeHeaders.js';
import {storageOfResource} from '../../accounts/quota.js';
import {baseAddress, findMailboxAt} from '../mailboxes/lookup.js';
import {analyse, readHead, toWireForm} from '../parsing/offload.js';
import {messageTooLarge} from '../sending/queue.js';
import {sendThroughRelay} from '../sending/relay.js';
import {checkAuthenticity} from './authentication.js';
import {deliverToMailbox} from './deliver.js';
import {holdInMemory} from './holding.js';

const OPERATOR_ROLES = ['postmaster', 'abuse'];

const unknownRecipient = () => new Refusal(404, 'unknown_recipient', 'There is no such address here.');

/** @returns {Promise<{mailbox: object} | {forwardTo: string}>} */
async function findDestination(ctx, recipient) {
    const {mailDomains, operatorEmail} = ctx.settings;
    const isOurs = (address) => mailDomains.includes(splitAddress(address).domain);
    let address = baseAddress(recipient);
    if (!isOurs(address)) throw forbidden('relaying_denied', 'This server relays for nobody.');

    if (OPERATOR_ROLES.includes(splitAddress(address).local)) {
        if (!operatorEmail) {
            ctx.log.warn('mail for the operator waits at its sender until OPERATOR_EMAIL is set');
            throw new Refusal(503, 'no_operator', "The operator's address is not set up yet. Try again later.");
        }
        if (!isOurs(operatorEmail)) return {forwardTo: operatorEmail};
        address = operatorEmail;
    }
    const mailbox = await findMailboxAt(ctx, address);
    if (!mailbox || mailbox.closed) throw unknownRecipient();
    return {mailbox};
}

async function requireRoom(ctx, mailbox, size) {
    const {usedBytes, quotaBytes} = await storageOfResource(ctx, mailbox.id);
    if (usedBytes + size > quotaBytes) throw new Refusal(507, 'quota_exceeded', "The recipient's mailbox is full.");
}

/** Refuses an address that is not ours, or whose mailbox has no room for `size` bytes. */
export async function checkRecipient(ctx, recipient, size) {
    const {mailbox} = await findDestination(ctx, recipient);
    if (mailbox) await requireRoom(ctx, mailbox, Math.max(size, 1));
}

function checkRoute({headers}) {
    const named = (name) => headers.filter(({key}) => key === name);
    if (named('received').length > MAX_HOPS)
        throw invalid('mail_loop', 'This message has passed through too many servers.');
    const length = [...named('from'), ...named('received')].reduce((sum, {value}) => sum + value.length, 0);
    if (length > MAX_ORIGIN_HEADER_BYTES)
        throw tooLarge('headers_too_large', 'The From and Received headers are too large.');
}

function traceHeaders(ctx, {ip, helo, sender}, authenticationHeaders) {
    const host = new URL(ctx.settings.publicUrl).hostname;
    const date = ctx.clock.now().toUTCString().replace('GMT', '+0000');
    const received = `from ${helo.replace(/[^\w.-]/g, '')} ([${ip}]) by ${host} with ESMTP; ${date}`;
    const field = (name, value) => headerBlock([[name, value]]).slice(0, -'\r\n'.length);
    return Buffer.from(field('Return-Path', `<${sender}>`) + authenticationHeaders + field('Received', received));
}

async function forward(ctx, address, raw) {
    const [{sent}] = await sendThroughRelay(ctx, {from: '', to: [address], raw, author: null});
    if (!sent) throw new Refusal(503, 'unavailable', 'The operator cannot be reached. Try again later.');
}

async function distribute(ctx, client, recipients, bytes) {
    const received = await toWireForm(ctx, bytes);
    const envelope = await readHead(ctx, received);
    checkRoute(envelope);
    const {headers, spamReason} = await checkAuthenticity(ctx, client, received, envelope);
    const raw = Buffer.concat([traceHeaders(ctx, client, headers), received]);
    const analysis = await analyse(ctx, raw);

    const served = new Set();
    async function serve(recipient) {
        const {mailbox, forwardTo} = await findDestination(ctx, recipient);
        if (served.has(forwardTo ?? mailbox.id)) return;
        served.add(forwardTo ?? mailbox.id);
        if (forwardTo) return forward(ctx, forwardTo, raw);
        await requireRoom(ctx, mailbox, raw.length);
        const notes = {deliveredTo: recipient.toLowerCase(), spamReason};
        await deliverToMailbox(ctx, mailbox, {raw, analysis, sender: client.sender, notes});
    }

    // SMTP has one answer for all recipients. Those who can be served are, and drop the sender's next try as a duplicate.
    const failures = [];
    for (const recipient of recipients) await serve(recipient).catch((error) => failures.push(error));
    if (failures.length > 0) throw failures.find((error) => !(error.status < 500)) ?? failures[0];
}

/**
 * Resolves once the message is durable for every recipient.
 * @param {{ip: string, helo: string, sender: string}} client
 */
export function receiveMessage(ctx, client, recipients, stream) {
    const limit = {maxBytes: MAX_MESSAGE_BYTES, refusal: messageTooLarge()};
    return holdInMemory(ctx, stream, limit, (bytes) => distribute(ctx, client, recipients, bytes));
}
