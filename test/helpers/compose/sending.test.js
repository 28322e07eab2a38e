import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {onlineManager} from '@tanstack/react-query';
import {MAX_LIST_MEMBERS} from '../../../common/limits.js';
import {MINUTE} from '../../../common/units.js';
import {beginDraft} from '../../../helpers/compose/begin.js';
import {withQuoteToEdit} from '../../../helpers/compose/body.js';
import {continuesEncrypted, holdAttachment} from '../../../helpers/compose/draft.js';
import {saveDraft} from '../../../helpers/compose/drafts.js';
import {draftRecord} from '../../../helpers/compose/localDrafts.js';
import {findWaiting, queueMail} from '../../../helpers/compose/outbox.js';
import {recipientField} from '../../../helpers/compose/recipients.js';
import {withdrawMail} from '../../../helpers/compose/withdraw.js';
import {lock, unlock} from '../../../helpers/keys/lock.js';
import {createSharedKeyring} from '../../../helpers/keys/sharing.js';
import {vcard} from '../../support/contacts.js';
import {openDeviceAccount} from '../../support/deviceAccount.js';
import {eventually} from '../../support/eventually.js';
import {takeProtectedLink} from '../../support/keys.js';
import {auditAndStop, decryptAs, OUTSIDER, signUpForMail} from '../../support/mail.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

const NOTES = {name: 'notes.txt', mime: 'text/plain', bytes: new TextEncoder().encode('Attached words')};

let server, ada, ben, phone, laptop;

async function unlockedDevice(person) {
    const account = await openDeviceAccount(server, person);
    await unlock(account, {passphrase: person.passphrase});
    return account;
}

before(async () => {
    server = await startTestServer();
    [ada, ben] = await Promise.all(['ada', 'ben'].map((local) => signUpForMail(server, local)));
    [phone, laptop] = [await unlockedDevice(ada), await unlockedDevice(ada)];
});
after(() => auditAndStop(server));

async function write(device, fields, params = {to: ben.address}) {
    const {draft, files} = await beginDraft(device, params);
    return {draft: {...draft, attachments: [holdAttachment(files, NOTES)], ...fields}, files};
}

/** @returns the draft's id on the server */
async function save(device, {draft, files}, changes) {
    await saveDraft(device, {...draft, ...changes}, files);
    await device.queue.flush();
    return draftRecord(device, draft.id).place.id;
}

async function send(device, {draft, files}, timing) {
    const id = await queueMail(device, draft, files, timing);
    await device.queue.flush();
    assert.deepEqual(
        device.queue.entries().map(({error}) => error),
        [],
    );
    return id;
}

const summary = ({draft, files}) => [
    draft.subject,
    draft.security,
    draft.attachments.map(({id}) => Buffer.from(files.get(id)).toString()),
];

async function readableOn({store, blobs}) {
    const stored = await Promise.all((await blobs.keys()).map(async (key) => Buffer.from(await blobs.get(key))));
    return JSON.stringify(store.keys().map(store.get)) + stored.join();
}

test('switching Encrypt on removes the readable copy, and the password is kept nowhere', async () => {
    const letter = await write(phone, {subject: 'Delicate'});
    await save(phone, letter);
    assert.match(await readableOn(phone), /Delicate[^]*Attached words|Attached words[^]*Delicate/);
    const id = await save(phone, letter, {security: 'protected', password: 'open sesame', hint: 'The cave'});
    assert.doesNotMatch(await readableOn(phone), /Delicate|Attached words|notes\.txt/);

    for (const device of [phone, laptop]) {
        const resumed = await beginDraft(device, {draft: id});
        assert.deepEqual(summary(resumed), ['Delicate', 'protected', ['Attached words']]);
        assert.deepEqual([resumed.draft.password, resumed.draft.hint], ['', 'The cave']);
    }
});

test("a draft follows another device's edit, and conflicting edits are both kept", async () => {
    const mine = await write(phone, {subject: 'First'});
    const id = await save(phone, mine);
    const theirs = await beginDraft(laptop, {draft: id});
    await save(laptop, theirs, {subject: 'Second'});
    const resumed = await beginDraft(phone, {draft: id});
    assert.equal(resumed.draft.subject, 'Second');

    await save(laptop, theirs, {subject: 'From the laptop'});
    const forkId = await save(phone, resumed, {subject: 'From the phone'});
    assert.notEqual(forkId, id);
    await send(laptop, await beginDraft(laptop, {draft: id}));
    await ben.find('From the laptop');
    assert.deepEqual(summary(await beginDraft(laptop, {draft: forkId})), [
        'From the phone',
        'plain',
        ['Attached words'],
    ]);
});

test('one draft sent from two devices makes one message, and an edit after that is kept whole', async () => {
    const mine = await write(phone, {subject: 'Twice'});
    const theirs = await beginDraft(laptop, {draft: await save(phone, mine)});
    await Promise.all([send(phone, mine), send(laptop, theirs)]);
    assert.deepEqual(
        (await ada.subjects('sent')).filter((subject) => subject === 'Twice'),
        ['Twice'],
    );

    const open = await write(phone, {subject: 'Overtaken'});
    await send(laptop, await beginDraft(laptop, {draft: await save(phone, open)}));
    const keptId = await save(phone, open, {subject: 'Afterthought'});
    assert.deepEqual(summary(await beginDraft(laptop, {draft: keptId})), ['Afterthought', 'plain', ['Attached words']]);
});

test('edits to a draft that another device has sent stay in the Outbox, and can go as a new message', async () => {
    const mine = await write(phone, {subject: 'Early'});
    const id = await save(phone, mine);
    await send(laptop, await beginDraft(laptop, {draft: id}));
    await queueMail(phone, {...mine.draft, subject: 'Late'}, mine.files, {isUnsaved: true});
    await phone.queue.flush();
    assert.equal(findWaiting(phone, id).error.code, 'sent_elsewhere');
    await send(phone, await beginDraft(phone, {draft: await withdrawMail(phone, id)}));
    await Promise.all([ben.find('Early'), ben.find('Late')]);
});

for (const security of ['plain', 'encrypted', 'protected']) {
    test(`${security} mail becomes a draft again, from the Outbox and from the server`, async (t) => {
        const secret = {password: 'open sesame', hint: 'The cave'};
        const bcc = recipientField([{name: '', address: ada.address}]);
        const expectDraft = async (id) => {
            const resumed = await beginDraft(phone, {draft: id});
            assert.deepEqual(
                [...summary(resumed), resumed.draft.bcc, resumed.draft.signature],
                ['Hasty', security, ['Attached words'], bcc, 'Ada'],
            );
            return {...resumed, draft: {...resumed.draft, ...secret}};
        };
        const {draft, files} = await write(phone, {subject: 'Hasty', signature: 'Ada', bcc, security, ...secret});
        const stalled = t.mock.method(
            phone.api,
            'upload',
            (_path, {signal}) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
            {times: 1},
        );
        const id = await queueMail(phone, draft, files);
        await eventually(() => stalled.mock.callCount() === 1);
        await withdrawMail(phone, id);

        const received = (await ben.list()).length;
        await send(phone, await expectDraft(id), {undoSeconds: 30});
        await withdrawMail(phone, id);
        await server.advance(MINUTE);
        const again = await expectDraft(id);
        assert.equal((await ben.list()).length, received);
        await ada.settled(await send(phone, again));
        await eventually(async () => (await ben.list()).length === received + 1);
    });
}

for (const kind of ['reply', 'forward']) {
    test(`an encrypted ${kind} whose quote was edited still counts as quoting encrypted mail when taken back`, async () => {
        const note = await send(phone, await write(phone, {security: 'encrypted', html: '<p>Secret</p>'}));
        const {draft, files} = await beginDraft(phone, {[kind]: note});
        const to = recipientField([{name: '', address: ben.address}]);
        const edited = {...draft, to, html: withQuoteToEdit(draft), quote: ''};
        const id = await send(phone, {draft: edited, files}, {undoSeconds: 30});
        await withdrawMail(phone, id);
        const resumed = await beginDraft(phone, {draft: id});
        assert.ok(continuesEncrypted(resumed.draft));
        await save(phone, resumed, {security: 'plain'});
        assert.doesNotMatch(await readableOn(phone), /Secret/);
    });
}

test('an unencrypted reply to encrypted mail shows nothing in the Outbox, and leaves while locked', async (t) => {
    const note = await send(phone, await write(phone, {security: 'encrypted', subject: 'Plan', html: '<p>Secret</p>'}));
    const {draft, files} = await beginDraft(phone, {reply: note});
    t.after(() => onlineManager.setOnline(true));
    onlineManager.setOnline(false);
    const id = await queueMail(phone, {...draft, security: 'plain'}, files);
    t.after(() => unlock(phone, {passphrase: ada.passphrase}));
    lock(phone);
    assert.doesNotMatch(JSON.stringify(findWaiting(phone, id).payload.row), /Plan|Secret/);

    onlineManager.setOnline(true);
    await phone.queue.flush();
    assert.deepEqual(phone.queue.entries(), []);
    assert.match((await ada.api.get(`/messages/${id}`)).bodyHtml, /Secret/);
});

test('a protected reply keeps its password on another device, and when it is taken back', async () => {
    const to = 'guest@outside.example';
    const secret = {security: 'protected', password: 'open sesame', hint: 'The cave'};
    const first = await send(phone, await write(phone, secret, {to}));
    await takeProtectedLink(server, to);

    const id = await save(phone, await beginDraft(phone, {reply: first}), {html: '<p>More</p>'});
    await send(laptop, await beginDraft(laptop, {draft: id}), {undoSeconds: 30});
    await withdrawMail(laptop, id);
    await send(laptop, await beginDraft(laptop, {draft: id}));
    const {path, stretch} = await takeProtectedLink(server, to);
    const {proof} = await stretch(secret.password);
    assert.ok((await server.api.post(`${path}/key`, {proof})).wrappedKey);
});

test('a photo that a message both shows and lists is forwarded once', async () => {
    const part = (type, body) => `--b\r\nContent-Type: ${type}\r\n\r\n${body}\r\n`;
    const photo = part('image/jpeg\r\nContent-Disposition: inline; filename=sea.jpg', 'JFIF');
    const body = `${part('text/html', 'Look')}${photo}${part('text/html', 'Nice?')}--b--`;
    const raw = `From: ${OUTSIDER}\r\nSubject: Sea\r\nContent-Type: multipart/mixed; boundary=b\r\n\r\n${body}`;
    await server.receive({from: OUTSIDER, to: [ada.address], raw});
    const {draft} = await beginDraft(phone, {forward: (await ada.find('Sea')).id});
    assert.deepEqual(
        draft.attachments.map(({name}) => name),
        ['sea.jpg'],
    );
});

test('the older draft of a message that waits in the Outbox does not open', async (t) => {
    const letter = await write(phone, {subject: 'Older'});
    const id = await save(phone, letter);
    t.mock.method(phone.api, 'upload', () => Promise.reject({status: 507, code: 'quota_exceeded'}), {times: 1});
    await queueMail(phone, {...letter.draft, subject: 'Newer'}, letter.files);
    await phone.queue.flush();
    await assert.rejects(beginDraft(phone, {draft: id}), {code: 'already_sent'});
    await withdrawMail(phone, id);
    assert.equal((await beginDraft(phone, {draft: id})).draft.subject, 'Newer');
});

test('a message reaches all 500 members of a list, plain or encrypted', async () => {
    const memberEmails = Array.from({length: MAX_LIST_MEMBERS}, (_, n) => `m${n}@list.example`);
    const list = await ada.api.post('/mailing-lists', {name: 'All', memberEmails});
    const key = `KEY;ENCODING=b:${btoa(ben.publicKey)}`;
    const [book] = (await ada.api.get('/address-books')).items;
    const bytes = memberEmails.map((address) => vcard('VERSION:3.0', `EMAIL:${address}`, key)).join('');
    await ada.api.upload(`/address-books/${book.id}/import`, {name: 'all.vcf', bytes});

    for (const security of ['plain', 'encrypted']) {
        server.relay.outside.length = 0;
        await ada.settled(await send(phone, await write(phone, {subject: 'To all', security}, {list: list.id})));
        assert.deepEqual(server.relay.outside.flatMap(({to}) => to).sort(), memberEmails.toSorted());
    }
    assert.match(String(await decryptAs(ben, server.relay.outside.at(-1).raw)), /Subject: To all/);
});

test("members share a mailbox's drafts and send from it, each with their own passphrase", async () => {
    const team = await createTeam(ada, [ben]);
    const mailbox = await ada.api.post('/mailboxes', {workspaceId: team.id, local: 'studio', domain: 'sealed.test'});
    await team.grant(ben, mailbox.id, 'write');
    await createSharedKeyring(phone, {resourceId: mailbox.id});

    const letter = await write(phone, {subject: 'From us all', security: 'encrypted'}, {to: OUTSIDER});
    const privateId = await save(phone, letter);
    const id = await save(phone, letter, {mailboxId: mailbox.id, from: {name: '', address: mailbox.address}});
    await assert.rejects(ada.api.get(`/messages/${privateId}`), {status: 404});

    const cleo = await server.signUp('cleo');
    await ben.api.put('/contacts/key', {address: OUTSIDER, publicKey: cleo.publicKey});
    const bens = await unlockedDevice(ben);
    const resumed = await beginDraft(bens, {draft: id});
    assert.deepEqual(summary(resumed), ['From us all', 'encrypted', ['Attached words']]);
    await send(bens, resumed);
    const {from, raw} = await server.relay.takeMailTo(OUTSIDER);
    assert.equal(from, mailbox.address);
    assert.match(String(await decryptAs(cleo, raw)), /Subject: From us all/);
});

test('a key on a shared contact does not replace the one that is pinned', async () => {
    const address = 'pinned@outside.example';
    const team = await createTeam(ben, [ada]);
    const book = await ben.api.post('/address-books', {name: 'Clients', workspaceId: team.id});
    await team.grant(ada, book.id, 'read');
    const contact = await ben.api.post('/contacts', {bookId: book.id, emails: [address], publicKey: ada.publicKey});
    const sendEncrypted = async () => send(phone, await write(phone, {security: 'encrypted'}, {to: address}));
    await sendEncrypted();
    await ben.api.patch(`/contacts/${contact.id}`, {publicKey: ben.publicKey});
    await assert.rejects(sendEncrypted(), {code: 'recipient_key', details: {addresses: address}});
});
