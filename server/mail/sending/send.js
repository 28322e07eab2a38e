// Sending through the API. Mail clients come by way of submit.js.
import {invalid} from '../../../common/errors.js';
import {messageIdOf} from '../../../common/mail/sendSchemas.js';
import {SECOND} from '../../../common/units.js';
import {autocryptHeadersFor} from '../../keys/directory.js';
import {protectMessage} from '../../protected/links.js';
import {transact} from '../../storage/database.js';
import {isAddressOf, requireMailbox} from '../mailboxes/lookup.js';
import {timeAhead} from '../organising/later.js';
import {storable} from '../parsing/summary.js';
import {getMessage} from '../reading/open.js';
import {ANSWERED, FORWARDED} from '../store/flagBits.js';
import {orderedId} from '../store/ids.js';
import {flagByIds} from '../store/locate.js';
import {lockMailbox} from '../store/locks.js';
import {composeMessage} from './composing.js';
import {alreadySent, findById, lockId, removeDraft} from './drafts.js';
import {readPeople, withAsciiDomain} from './people.js';
import {checkRecipientCount, prepareOutgoing, queueMessage, sealCopy} from './queue.js';
import {mailboxToSendAs, notYourAddress} from './senders.js';
import {dropUploads} from './uploads.js';

async function findSender(ctx, actor, {mailboxId, from}) {
    const address = from ? readPeople([from])[0].address : null;
    const mailbox = await (address && !mailboxId
        ? mailboxToSendAs(ctx, actor, address)
        : requireMailbox(ctx, actor, mailboxId, 'write'));
    if (address && !isAddressOf(mailbox, address)) throw notYourAddress(address);
    return {mailbox, from: {name: mailbox.name, address: address ?? mailbox.address}};
}

function listRecipients({to, cc, bcc}, {ciphertext, protection}) {
    const keyPackets = new Map(ciphertext?.bcc.map(({address, keyPacket}) => [address.toLowerCase(), keyPacket]));
    const recipients = new Map([...to, ...cc].map((person) => [person.address, person]));
    for (const person of bcc.filter(({address}) => !recipients.has(address))) {
        const keyPacket = keyPackets.get(person.address);
        if (ciphertext && !protection && !keyPacket) {
            throw invalid('bcc_key_missing', `The message is not encrypted to ${person.address}.`);
        }
        recipients.set(person.address, {...person, keyPacket: keyPacket && Buffer.from(keyPacket, 'base64')});
    }
    return [...recipients.values()];
}

/** Each recipient gets a link of their own in place of the message. */
async function withProtection(ctx, actor, outgoing, protectedMessage) {
    const {entry, recipients, sendAt} = outgoing;
    const {expiresAt, notices} = await protectMessage(ctx, actor, {
        ...protectedMessage,
        messageId: entry.id,
        recipients: recipients.map(({address}) => address),
        sendAt,
    });
    const sealed = await Promise.all(notices.map(({raw}) => sealCopy(ctx, raw)));
    const protectedHint = storable(protectedMessage.protection.hint);
    return {
        ...outgoing,
        entry: {...entry, notes: {protected: true, protectedHint, protectedExpiresAt: expiresAt}},
        recipients: recipients.map(({name, address}, index) => ({name, address, sealed: sealed[index]})),
    };
}

const forHeader = (people) => people.map(({name, address}) => ({name, address: withAsciiDomain(address)}));

const uploadsUsedBy = ({attachmentIds, inlineImages, ciphertext}) => [
    ...attachmentIds,
    ...[...inlineImages, ciphertext].filter(Boolean).map(({id}) => id),
];

async function queueRequest(ctx, actor, {id, mailbox, from}, request) {
    const {inReplyTo, references, answersId, forwardsId, protection, delaySeconds = 0} = request;
    const [to, cc, bcc] = [request.to, request.cc, request.bcc].map(readPeople);
    const recipients = listRecipients({to, cc, bcc}, request);
    checkRecipientCount(recipients);
    const sendAt = timeAhead(ctx, request.sendAt ?? ctx.clock.now().getTime() + delaySeconds * SECOND);

    const {raw, ciphertext} = await composeMessage(ctx, actor, request, {
        from,
        to: forHeader(to),
        cc: forHeader(cc),
        bcc: forHeader(bcc),
        inReplyTo,
        references,
        date: sendAt,
        messageId: messageIdOf(id, from.address),
        headers: await autocryptHeadersFor(ctx, from.address),
    });
    const {entry, sealed} = await prepareOutgoing(ctx, mailbox, raw);
    const outgoing = {
        entry: {...entry, id, receivedAt: request.sendAt && sendAt},
        from: from.address,
        recipients: recipients.map((recipient) => ({...recipient, sealed})),
        sendAt,
        sentBy: 'api',
    };

    await transact(ctx, async (ctx) => {
        const draft = await lockId(ctx, id, mailbox.id);
        if (draft && draft.status !== 'draft') return;
        if (draft) await removeDraft(ctx, actor, draft);

        const folders = await lockMailbox(ctx, mailbox.id);
        const protectedMessage = protection && {mailboxId: mailbox.id, from, ciphertext, protection};
        const queued = protection ? await withProtection(ctx, actor, outgoing, protectedMessage) : outgoing;
        await queueMessage(ctx, actor, folders, queued);
        if (answersId) await flagByIds(ctx, folders, [answersId], {add: ANSWERED});
        if (forwardsId) await flagByIds(ctx, folders, [forwardsId], {add: FORWARDED});
        await dropUploads(ctx, actor, [...uploadsUsedBy(request), ...(draft?.uploadIds ?? [])]);
    });
}

/** @param request as `sendRequest` gives it */
export async function sendMessage(ctx, actor, request) {
    const id = request.id ?? orderedId(ctx);
    const {mailbox, from} = await findSender(ctx, actor, request);
    async function wasSent() {
        const found = await findById(ctx, id, mailbox.id);
        if (found?.deleted) throw alreadySent();
        if (found?.status === 'received') throw invalid('id_taken', 'This id belongs to another message.');
        return found && found.status !== 'draft';
    }

    if (!(await wasSent())) {
        // A twin of this request may finish first, and take the uploads away under this one.
        await queueRequest(ctx, actor, {id, mailbox, from}, request).catch(async (error) => {
            if (!(await wasSent())) throw error;
        });
    }
    return getMessage(ctx, actor, id);
}
