// The same expectations of the real server and of its in-memory stand-in, so that the two cannot drift apart.
import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';
import {after, before, describe, test} from 'node:test';
import * as openpgp from 'openpgp';
import {DOMAINS} from '../support/accounts.js';
import {createClient} from '../support/client.js';
import {eventually} from '../support/eventually.js';
import {startMemoryApi} from '../support/memoryApi/index.js';
import {startTestServer} from '../support/server.js';

async function folderOf({api}, folder) {
    const [mailbox] = (await api.get('/mailboxes')).items;
    return (await api.get(`/mailboxes/${mailbox.id}/messages?folder=${folder}`)).items;
}

const arrival = (account, isIt) => eventually(async () => (await folderOf(account, 'inbox')).find(isIt) ?? false);

for (const [name, start] of Object.entries({'the real server': startTestServer, 'the stand-in': startMemoryApi})) {
    describe(name, () => {
        let server, ada, ben;

        before(async () => {
            server = await start();
            [ada, ben] = await Promise.all([server.signUp('ada'), server.signUp('ben', {domain: DOMAINS[1]})]);
        });
        after(() => server.stop());

        test('an address is taken once on each domain', async () => {
            const isFree = async (local, domain) =>
                (await server.api.get(`/auth/available?local=${local}&domain=${domain}`)).available;
            assert.equal(await isFree('Ada', DOMAINS[0]), false);
            assert.equal(await isFree('ada', DOMAINS[1]), true);
            assert.equal(await isFree('postmaster', DOMAINS[1]), false);
            await assert.rejects(server.signUp('ada'), {status: 409, code: 'address_taken'});
            await assert.rejects(server.signUp('1st'), {status: 400, code: 'local_start'});
        });

        test('a token works from sign-in until sign-out', async () => {
            await assert.rejects(server.api.get('/mailboxes'), {status: 401, code: 'signed_out'});
            await assert.rejects(server.api.post('/auth/login', {address: ada.address, password: 'not this one'}), {
                status: 401,
                code: 'wrong_password',
            });

            const {token, user} = await server.api.post('/auth/login', {
                address: ' ADA@letterlock.test',
                password: ada.password,
            });
            assert.deepEqual([user.id, user.publicKey, user.password], [ada.id, ada.publicKey, undefined]);
            const api = createClient(server.url, token);
            assert.equal((await api.get('/mailboxes')).items[0].address, ada.address);
            await api.post('/auth/logout');
            await assert.rejects(api.get('/mailboxes'), {status: 401});
        });

        test('a message is sent once, however often it is posted, and only its mailbox reads it', async () => {
            const request = {id: randomUUID(), to: [ben.address], subject: 'Lunch', bodyHtml: '<p>At noon?</p>'};
            await ada.api.post('/messages', request);
            await ada.api.post('/messages', request);

            const {id, from, status, read} = await arrival(ben, ({subject}) => subject === 'Lunch');
            assert.deepEqual({from, status, read}, {from: ada.address, status: 'received', read: false});
            assert.match((await ben.api.get(`/messages/${id}`)).bodyHtml, /At noon\?/);
            await assert.rejects(ada.api.get(`/messages/${id}`), {status: 404, code: 'not_found'});
            await eventually(async () =>
                assert.deepEqual(
                    (await folderOf(ada, 'sent')).map((sent) => [sent.id, sent.status]),
                    [[request.id, 'sent']],
                ),
            );
        });

        test('of encrypted mail only the ciphertext is kept', async () => {
            const bytes = await openpgp.encrypt({
                message: await openpgp.createMessage({text: 'the secret plan'}),
                encryptionKeys: await openpgp.readKey({armoredKey: ben.publicKey}),
                format: 'binary',
            });
            const upload = await ada.api.upload('/attachments', {name: 'message', bytes});
            await ada.api.post('/messages', {
                to: [ben.address],
                subject: 'the secret plan',
                ciphertext: {id: upload.id},
            });

            const message = await ben.api.get(`/messages/${(await arrival(ben, ({encrypted}) => encrypted)).id}`);
            assert.equal(message.subject, '[...]');
            assert.match(message.bodyHtml, /BEGIN PGP MESSAGE/);
            assert.doesNotMatch(JSON.stringify(message), /secret plan/);
            await assert.rejects(ada.api.post('/messages', {to: [ben.address], encrypted: true, bodyHtml: 'plain'}), {
                status: 400,
            });
        });

        test('a file comes back whole, and its public link ends at once', async () => {
            const bytes = randomBytes(70_000);
            const file = await ada.api.upload('/files', {name: 'plan.pdf', mime: 'application/pdf', bytes});
            assert.deepEqual(
                [file.name, file.mime, file.size, file.publicToken],
                ['plan.pdf', 'application/pdf', 70_000, null],
            );
            assert.deepEqual(await ada.api.get(`/files/${file.id}`), bytes);
            await assert.rejects(ben.api.get(`/files/${file.id}`), {status: 404});

            const {url, publicToken} = await ada.api.post(`/files/${file.id}/public`);
            assert.equal(publicToken.length, 32);
            assert.deepEqual(await server.api.get(url), bytes);
            await ada.api.delete(`/files/${file.id}/public`);
            await assert.rejects(server.api.get(url), {status: 404});
        });
    });
}
