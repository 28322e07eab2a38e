// The one way in for mail from other servers, and from our own users by way of the relay.
import {forbidden, invalid, Refusal, tooLarge} from '../../../common/errors.js';
import {MAX_HOPS, MAX_MESSAGE_BYTES, MAX_ORIGIN_HEADER_BYTES} from '../../../common/limits.js';
import {headerBlock} from '../../../common/mime/writeHeaders.js';
import {freeBytesOf} from '../../accounts/quota.js';
import {findOpenMailboxAt, isOurAddress} from '../mailboxes/lookup.js';
import {analyse, readOrigin, toWireForm} from '../parsing/offload.js';
import {messageTooLarge} from '../sending/queue.js';
import {checkAuthenticity} from './authentication.js';
import {deliverToMailbox} from './deliver.js';
import {holdInMemory} from './holding.js';
import {freeBytesForOperator, isForOperator, keepForOperator} from './operator.js';

function checkRoom(freeBytes, size) {
    if (Math.max(size, 1) > freeBytes) throw new Refusal(507, 'quota_exceeded', "The recipient's mailbox is full.");
}

/** @returns the recipient's mailbox, or null for the operator; refuses unless there is room for `size` bytes */
async function findDestination(ctx, recipient, size) {
    if (isForOperator(ctx, recipient)) {
        checkRoom(await freeBytesForOperator(ctx), size);
        return null;
    }
    if (!isOurAddress(ctx, recipient)) throw forbidden('relaying_denied', 'This server relays for nobody.');
    const mailbox = await findOpenMailboxAt(ctx, recipient);
    if (!mailbox) throw new Refusal(404, 'unknown_recipient', 'There is no such address here.');
    checkRoom(await freeBytesOf(ctx, mailbox.id), size);
    return mailbox;
}

/** Refuses an address that is not ours, or whose mailbox has no room for `size` bytes. */
export async function checkRecipient(ctx, recipient, size) {
    await findDestination(ctx, recipient, size);
}

function checkRoute({headers}) {
    if (headers.filter(({key}) => key === 'received').length > MAX_HOPS)
        throw invalid('mail_loop', 'This message has passed through too many servers.');
    const length = headers.reduce((sum, {value}) => sum + value.length, 0);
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

async function distribute(ctx, client, recipients, bytes) {
    const received = await toWireForm(ctx, bytes);
    const origin = await readOrigin(ctx, received);
    checkRoute(origin);
    const {headers, spamReason} = await checkAuthenticity(ctx, client, received, origin);
    const raw = Buffer.concat([traceHeaders(ctx, client, headers), received]);
    const analysis = await analyse(ctx, raw);

    const served = new Set();
    async function serve(recipient) {
        const mailbox = await findDestination(ctx, recipient, raw.length);
        const mail = {raw, analysis, sender: client.sender, notes: {deliveredTo: recipient.toLowerCase(), spamReason}};
        if (served.has(mailbox?.id)) return;
        served.add(mailbox?.id);
        await (mailbox ? deliverToMailbox(ctx, mailbox, mail) : keepForOperator(ctx, mail));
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
