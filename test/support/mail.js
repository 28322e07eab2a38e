import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import * as openpgp from 'openpgp';
import {buildMessage} from '../../common/mime/build.js';
import {listReadableFolders} from '../../server/mail/openFolders/folderList.js';
import {appendMessages} from '../../server/mail/store/append.js';
import {eventually} from './eventually.js';

export const OUTSIDER = 'olga@outside.example';

/** A message from the fields that `buildMessage` takes, with those filled in that a test does not care about. */
export function mailBytes(fields) {
    const usual = {from: OUTSIDER, subject: 'Hello', text: 'Some text.', date: new Date()};
    return Buffer.from(buildMessage({...usual, messageId: `${randomUUID()}@outside.example`, ...fields}));
}

/** Signs up, and adds what mail tests do with an account's own mailbox. */
export async function signUpForMail(server, local, fields) {
    const account = await server.signUp(local, fields);
    const {api, address} = account;
    const mailboxId = (await api.get('/mailboxes')).items[0].id;
    const path = `/mailboxes/${mailboxId}`;
    const list = async (folder = 'inbox', query) =>
        (await api.get(`${path}/messages?${new URLSearchParams({folder, ...query})}`)).items;

    return {
        ...account,
        mailboxId,
        path,
        list,
        subjects: async (...view) => (await list(...view)).map(({subject}) => subject),
        /** Waits until the folder holds a message with this subject. */
        find: (subject, folder) =>
            eventually(async () => (await list(folder)).find((message) => message.subject === subject) ?? false),
        /** Delivers a message by SMTP. `sender` is that of the envelope. */
        receive: ({sender = OUTSIDER, ...message} = {}) =>
            server.receive({from: sender, to: [address], raw: mailBytes({to: address, ...message})}),
        /** Stores messages in the Inbox as APPEND does. */
        async append(...raws) {
            const inbox = listReadableFolders(server.ctx, account.actor, {withSpace: true}).then(([first]) => first);
            const messages = raws.map((raw) => ({raw}));
            return appendMessages(server.ctx, account.actor, inbox, messages);
        },
        send: (request) => api.post('/messages', {subject: 'Hello', bodyHtml: '<p>Some text.</p>', ...request}),
        /** Waits until a sent message has this status, and returns it. */
        settled: (id, status = 'sent') =>
            eventually(async () => {
                const message = await api.get(`/messages/${id}`);
                assert.equal(message.status, status);
                return message;
            }),
    };
}

/** A binary OpenPGP message to the accounts' keys. */
export async function encryptTo(accounts, content) {
    return openpgp.encrypt({
        message: await openpgp.createMessage({binary: Buffer.from(content)}),
        encryptionKeys: await Promise.all(accounts.map(({publicKey}) => openpgp.readKey({armoredKey: publicKey}))),
        format: 'binary',
    });
}

/** The plaintext of the armored message in `raw`. */
export async function decryptAs({encryptedPrivateKey, passphrase}, raw) {
    const privateKey = await openpgp.readPrivateKey({armoredKey: encryptedPrivateKey});
    const text = raw.toString();
    const {data} = await openpgp.decrypt({
        message: await openpgp.readMessage({armoredMessage: text.slice(text.indexOf('-----BEGIN PGP MESSAGE-----'))}),
        decryptionKeys: await openpgp.decryptKey({privateKey, passphrase}),
        format: 'binary',
    });
    return Buffer.from(data);
}

/** Stops a test server after checking that its store is consistent. */
export async function auditAndStop(server) {
    const faults = (await server.ctx.callHooks('audit', server.ctx)).flat();
    await server.stop();
    assert.deepEqual(faults, []);
}

/** A message whose text lies inside `depth` multiparts. */
export function nestedMail(depth) {
    const levels = Array.from(
        {length: depth},
        (_, n) => `Content-Type: multipart/mixed; boundary=b${n}x\r\n\r\n--b${n}x\r\n`,
    );
    return `Subject: Nested\r\n${levels.join('')}\r\nDeep down\r\n`;
}
