import {randomUUID} from 'node:crypto';
import * as openpgp from 'openpgp';
import {invalid, notFound} from '../../../common/errors.js';
import {sendRequest} from '../../../common/mail/sendSchemas.js';
import {wholePage} from '../../../common/schemas.js';

export function mailRoutes(app, {users, messages, files}) {
    // Of encrypted mail it keeps the ciphertext alone, whatever else the request carried.
    async function contentOf({subject, bodyHtml, encrypted, ciphertext}) {
        if (!encrypted && !ciphertext) return {subject, bodyHtml, encrypted: false};
        const source = ciphertext ? {binaryMessage: files.get(ciphertext.id)?.bytes} : {armoredMessage: bodyHtml};
        const message = await openpgp.readMessage(source).catch(() => null);
        if (!message?.getEncryptionKeyIDs().length) throw invalid('not_encrypted', 'This is not an encrypted message.');
        return {
            subject: '[...]',
            bodyHtml: ciphertext ? openpgp.armor(openpgp.enums.armor.message, source.binaryMessage) : bodyHtml,
            encrypted: true,
        };
    }

    function keep(message) {
        messages.set(message.id, message);
        return message;
    }

    async function send(sender, {id = randomUUID(), to, cc, bcc, ...request}) {
        if (messages.has(id)) return messages.get(id);
        const letter = {from: sender.address, to, cc, sentAt: new Date(), ...(await contentOf(request))};
        for (const {mailboxId} of [...to, ...cc, ...bcc].flatMap((address) => users.get(address) ?? [])) {
            keep({...letter, id: randomUUID(), mailboxId, folder: 'inbox', bcc: [], status: 'received', read: false});
        }
        return keep({...letter, id, mailboxId: sender.mailboxId, folder: 'sent', bcc, status: 'sent', read: true});
    }

    app.get('/mailboxes', ({user}) =>
        wholePage([{id: user.mailboxId, address: user.address, ownerUserId: user.id, right: 'manage'}]),
    );

    app.get('/mailboxes/:id/messages', ({user, params, query}) => {
        if (params.id !== user.mailboxId) throw notFound();
        return wholePage(
            [...messages.values()]
                .filter(({mailboxId, folder}) => mailboxId === params.id && folder === query.folder)
                .reverse(),
        );
    });

    app.post('/messages', async ({user, body}, reply) =>
        reply.code(201).send(await send(user, sendRequest.parse(body))),
    );

    app.get('/messages/:id', ({user, params}) => {
        if (messages.get(params.id)?.mailboxId !== user.mailboxId) throw notFound();
        return messages.get(params.id);
    });
}
