import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import pg from 'pg';
import {beginDraft} from '../../../helpers/compose/begin.js';
import {unlock} from '../../../helpers/keys/lock.js';
import {openMessage} from '../../../helpers/keys/messages.js';
import {PASSPHRASE, PASSWORD} from '../../support/accounts.js';
import {createClient} from '../../support/client.js';
import {openDevice} from '../../support/deviceAccount.js';
import {eventually} from '../../support/eventually.js';
import {connectImap} from '../../support/imap.js';
import {auditAndStop} from '../../support/mail.js';
import {startTestServer} from '../../support/server.js';
import {createSurroundings} from '../../support/surroundings.js';
import {listReleases, loadRelease, restoreDevice, shown} from './releases.js';

/** Today's answer without the fields that the earlier one lacked. */
function narrowed(answer, earlier) {
    if (Array.isArray(answer)) return answer.map((item, at) => narrowed(item, earlier?.[at]));
    if (!answer || !earlier || typeof earlier !== 'object') return answer;
    return Object.fromEntries(Object.keys(earlier).map((key) => [key, narrowed(answer[key], earlier[key])]));
}

async function startOn({database, blobs, secretKey, time}) {
    const surroundings = await createSurroundings();
    const client = new pg.Client(surroundings.environment.DATABASE_URL);
    await client.connect();
    await client.query(database).finally(() => client.end());
    const server = await startTestServer({SECRET_KEY: secretKey}, {surroundings, time: Date.parse(time)});
    for (const [key, bytes] of Object.entries(blobs)) await server.ctx.blobs.write(key, [Buffer.from(bytes, 'base64')]);
    return server;
}

for (const version of await listReleases()) {
    const release = await loadRelease(version);
    const {address} = release.answers['/account'];
    const mailboxId = release.answers['/mailboxes'].items[0].id;

    describe(`what ${version} stored`, () => {
        let server, api, account;
        const list = async (folder) => (await api.get(`/mailboxes/${mailboxId}/messages?folder=${folder}`)).items;
        const open = async ({id}) => openMessage(account, await api.get(`/messages/${id}/raw`), {mailboxId});

        before(async () => {
            server = await startOn(release);
            api = createClient(server.url, (await server.api.post('/auth/login', {address, password: PASSWORD})).token);
        });
        after(() => auditAndStop(server));

        test('gets the same answers from the API', async () => {
            for (const [path, earlier] of Object.entries(release.answers)) {
                assert.deepEqual([path, narrowed(shown(await api.get(path)), earlier)], [path, earlier]);
            }
        });

        test('is there for a mail client', async () => {
            const imap = await connectImap(server.ports.imap, {address, password: PASSWORD});
            await imap.ok('SELECT INBOX');
            assert.deepEqual(await imap.search('UID SEARCH FLAGGED KEYWORD R&AOk-union SUBJECT Plain'), [1]);
        });

        test('opens on the device, which sends what waited in its queue', async () => {
            account = (await openDevice(server, await restoreDevice(release.device))).state.getState().current;
            await unlock(account, {passphrase: PASSPHRASE});
            const received = await open((await list('inbox')).find(({encrypted}) => encrypted));
            assert.deepEqual([received.message.subject, received.signature.status], ['Merger', 'verified']);

            const drafts = [];
            for (const {id} of await list('drafts')) {
                const {draft, files} = await beginDraft(account, {draft: id});
                drafts.push(`${draft.subject}: ${Buffer.from(files.get(draft.attachments[0].id))}`);
            }
            assert.deepEqual(drafts, ['A draft, encrypted: Attached words', 'A draft, plain: Attached words']);

            await account.queue.flush();
            await eventually(async () => (await list('sent')).filter(({status}) => status === 'sent').length === 3);
            const subjects = [];
            for (const sent of await list('sent'))
                subjects.push((sent.encrypted ? (await open(sent)).message : sent).subject);
            assert.deepEqual(subjects.sort(), ['Merger', 'Unsent, encrypted', 'Unsent, plain']);
        });
    });
}
