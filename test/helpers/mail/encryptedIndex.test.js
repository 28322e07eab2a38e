import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {lock, unlock} from '../../../helpers/keys/lock.js';
import {encryptedIndexOf} from '../../../helpers/mail/encrypted/encryptedIndex.js';
import {openDeviceAccount} from '../../support/deviceAccount.js';
import {signUpForMail} from '../../support/mail.js';
import {startTestServer} from '../../support/server.js';

const MAIL = [
    {
        from: {name: 'Zoë Brandt', address: 'zoe@outside.example'},
        subject: 'Résumé',
        html: '<p>Straße zum <b>Café</b></p>',
    },
    {
        cc: [{name: 'Kenji', address: 'k@outside.example'}],
        subject: '会議',
        text: '明日は東京都で会いましょう',
        date: new Date('2020-03-10'),
    },
    {subject: 'Figures', attachments: [{name: 'budget-2027.xlsx', mime: 'application/zip', bytes: new Uint8Array(3)}]},
];

const server = await startTestServer();
after(() => server.stop());

// The same mail goes to a mailbox that the server can read, whose answers are the reference.
const [ana, plain] = await Promise.all(['ana', 'plain'].map((local) => signUpForMail(server, local)));
await ana.api.patch(ana.path, {encryptIncoming: true});
for (const mail of MAIL) await Promise.all([ana.receive(mail), plain.receive(mail)]);

const account = await openDeviceAccount(server, ana);
const index = encryptedIndexOf(account);
const open = () => unlock(account, {passphrase: ana.passphrase}).then(index.open);
const found = (typed) =>
    index
        .search(ana.mailboxId, typed)
        .map((summary) => index.previewOf(summary).subject)
        .sort();
await open();

test('the device finds in encrypted mail what the server finds in plain mail', async () => {
    const searches = {
        'RESUME cafe': ['Résumé'],
        strass: ['Résumé'],
        afe: [],
        'from:zoe': ['Résumé'],
        'from:kenji': [],
        'to:kenji': ['会議'],
        京都: ['会議'],
        budget: ['Figures'],
        'has:attachment': ['Figures'],
        'before:2021-01-01': ['会議'],
        'is:unread after:2021-01-01': ['Figures', 'Résumé'],
    };
    for (const [q, subjects] of Object.entries(searches)) {
        assert.deepEqual(found(q), subjects, q);
        assert.deepEqual((await plain.subjects('all', {q})).sort(), subjects, q);
    }
});

test('it is unreadable while locked, and the next unlock downloads only what is new', async (t) => {
    const [figures] = index.search(ana.mailboxId, 'budget');
    lock(account);
    index.close();
    assert.deepEqual(found('cafe'), []);
    assert.equal(index.previewOf(figures), undefined);
    const stored = await Promise.all((await account.blobs.keys('mailIndex')).map(account.blobs.get));
    assert.ok(stored.length > 0);
    assert.doesNotMatch(Buffer.concat(stored).toString(), /cafe|Figures/);

    await ana.api.patch(`/messages/${figures.id}`, {folderId: 'trash'});
    await ana.api.delete(`/messages/${figures.id}`);
    await ana.receive({subject: 'New budget'});
    const downloads = t.mock.method(account.api, 'getBytes');
    await open();
    assert.deepEqual([found('budget'), found('cafe')], [['New budget'], ['Résumé']]);
    assert.equal(downloads.mock.callCount(), 1);
});
