// Sending for mail clients, whose bytes go out as they came but for the Bcc header.
import {addressParser} from 'postal-mime';
import {invalid} from '../../../common/errors.js';
import {messageIdOf} from '../../../common/mail/sendSchemas.js';
import {headerBlock, messageHeaders} from '../../../common/mime/writeHeaders.js';
import {transact} from '../../storage/database.js';
import {analyse, offload} from '../parsing/offload.js';
import {fieldsOf} from '../parsing/rawText.js';
import {orderedId} from '../store/ids.js';
import {lockMailbox} from '../store/locks.js';
import {fieldValue} from '../structure/headers.js';
import {checkRecipientCount, prepareOutgoing, queueMessage} from './queue.js';
import {mailboxToSendAs} from './senders.js';
import {removeEarlierCopies} from './sentCopies.js';

const MAX_AUTHORS = 10;

/** Our signature vouches for the author, so every address that a reader could take for one must be the actor's. */
async function mailboxOfAuthors(ctx, actor, fields) {
    const addressesIn = (wanted) =>
        fields
            .filter(({name}) => name === wanted)
            .map((field) => addressParser(fieldValue(field), {flatten: true}).map(({address}) => address ?? ''));
    const [authors = [], ...otherFroms] = addressesIn('from');
    const claimed = [...new Set([...authors, ...otherFroms.flat(), ...addressesIn('sender').flat()])];

    const mailboxes = [];
    for (const address of claimed.slice(0, MAX_AUTHORS)) mailboxes.push(await mailboxToSendAs(ctx, actor, address));
    if (authors.length === 0 || otherFroms.length > 0 || claimed.length > MAX_AUTHORS) {
        throw invalid('from_missing', 'A message needs exactly one From header, with your address in it.');
    }
    return mailboxes[0];
}

// RFC 6409 §8.2 and §8.3.
function missingHeaders(ctx, fields, from) {
    const lacks = (wanted) => !fields.some(({name}) => name === wanted);
    const date = lacks('date') && ctx.clock.now();
    const messageId = lacks('message-id') && messageIdOf(orderedId(ctx), from);
    return Buffer.from(headerBlock(messageHeaders({date, messageId})).slice(0, -'\r\n'.length));
}

/** @param {{from: string, to: string[], raw: Buffer}} mail with the addresses of its envelope */
export async function submitMessage(ctx, actor, mail) {
    const {from} = mail;
    await mailboxToSendAs(ctx, actor, from);
    const addresses = new Map(mail.to.map((address) => [address.toLowerCase(), address]));
    checkRecipientCount([...addresses]);

    const submitted = await offload(ctx, mail.raw.length, 'inSmtpForm', mail.raw);
    const analysis = await analyse(ctx, submitted);
    const fields = fieldsOf(submitted);
    const mailbox = await mailboxOfAuthors(ctx, actor, fields);
    const added = missingHeaders(ctx, fields, from);
    const {entry, sealed} = await (added.length > 0
        ? prepareOutgoing(ctx, mailbox, Buffer.concat([added, submitted]))
        : prepareOutgoing(ctx, mailbox, submitted, {analysis}));

    const {names} = analysis.summary;
    const recipients = [...addresses.values()].map((address) => ({address, name: names[address] ?? '', sealed}));
    await transact(ctx, async (ctx) => {
        const folders = await lockMailbox(ctx, mailbox.id);
        await removeEarlierCopies(ctx, folders, entry);
        await queueMessage(ctx, actor, folders, {entry, from, recipients, sendAt: ctx.clock.now(), sentBy: 'smtp'});
    });
}
