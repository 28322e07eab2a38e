import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {request as httpRequest} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {after, before, test} from 'node:test';
import {gzipSync} from 'node:zlib';
import sql from 'sql-template-tag';
import yazl from 'yazl';
import {MAX_MIME_DEPTH} from '../../../common/limits.js';
import {eventually} from '../../support/eventually.js';
import {auditAndStop, mailBytes, nestedMail, signUpForMail} from '../../support/mail.js';
import {startTestServer} from '../../support/server.js';

let server;
let accounts = 0;
before(async () => (server = await startTestServer()));
after(() => auditAndStop(server));

async function newAccount() {
    const account = await signUpForMail(server, `mover${++accounts}`);
    const load = (bytes, fields) => account.api.upload(`${account.path}/import`, {name: 'mail', bytes}, fields);
    return {...account, load};
}

const counts = ({imported, skipped, failed}) => [imported, skipped, failed];
const mboxOf = (messages) => messages.map((raw) => `From - Mon Jan  2 10:00:00 2023\r\n${raw}\r\n`).join('');
const numbered = (count) =>
    Array.from({length: count}, (_, n) => mailBytes({subject: `No. ${n}`, text: 'word '.repeat(80)}));

function zipOf(files) {
    const zip = new yazl.ZipFile();
    for (const [name, content] of Object.entries(files)) zip.addBuffer(Buffer.from(content), name);
    zip.end();
    return buffer(zip.outputStream);
}

test("Google Takeout's labels become folders, labels and read state, and dates are kept", async () => {
    const {load, list, api} = await newAccount();
    const date = new Date('2015-03-04T05:06:07Z');
    const labelled = (subject, labels) => `X-GM-THRID: 1\r\nX-Gmail-Labels: ${labels}\r\n${mailBytes({subject, date})}`;
    await load(
        mboxOf([
            labelled('New', 'Inbox,Important,Unread,Category Updates'),
            labelled('Mine', 'Sent,Opened'),
            labelled('Kept', '=?UTF-8?Q?Archiviert,Markiert,B=C3=BCro,?=\r\n "Tax, 2015"'),
            labelled('Binned', 'Trash,Sent'),
        ]),
    );
    const [[inbox], [sent], [kept], [binned]] = await Promise.all(
        ['inbox', 'sent', 'archive', 'trash'].map((name) => list(name)),
    );
    assert.deepEqual(
        [inbox.subject, inbox.read, inbox.labelIds, inbox.receivedAt],
        ['New', false, [], date.toISOString()],
    );
    assert.deepEqual([sent.subject, sent.read, sent.status, binned.subject], ['Mine', true, 'sent', 'Binned']);
    const labels = (await api.get('/labels')).items;
    assert.deepEqual(
        labels.map(({name}) => name),
        ['Büro', 'Tax, 2015'],
    );
    assert.deepEqual([kept.starred, kept.labelIds], [true, labels.map(({id}) => id).sort()]);
    assert.deepEqual(server.relay.outside, []);
});

test("Thunderbird's states are read, and what it only marked as deleted stays out", async () => {
    const {load, list} = await newAccount();
    const entry = (status) =>
        `From \nX-Mozilla-Status: ${status}\nSubject: ${status}\n\nFrom here on:\nNote: one\n\n>From me\n\n`;
    assert.deepEqual(counts(await load(['0005', '0009', '0000'].map(entry).join(''))), [2, 1, 0]);
    assert.deepEqual(
        (await list()).map(({subject, read, starred, snippet}) => [subject, read, starred, snippet]),
        [
            ['0000', false, false, 'From here on: Note: one From me'],
            ['0005', true, true, 'From here on: Note: one From me'],
        ],
    );
});

test('a second run adds only what is missing, whatever the line ends and wherever the mail now lies', async () => {
    const {load, list, api, address} = await newAccount();
    const [arrived, other] = numbered(2);
    await server.receive({from: '', to: [address], raw: arrived});
    const sameId = Buffer.from(String(other).replace('word', 'other'));
    assert.deepEqual(counts(await load(mboxOf([arrived, other, other, sameId]))), [2, 2, 0]);
    await api.patch('/messages', {ids: (await list()).map(({id}) => id), folderId: 'archive'});
    assert.deepEqual(counts(await load(`\ufeff\n${mboxOf([other, sameId]).replaceAll('\r', '')}`)), [0, 2, 0]);
    assert.deepEqual(counts(await load(other)), [0, 1, 0]);
});

test('a broken upload leaves only whole messages, and two runs at once finish it without doubles', async () => {
    const {load, api, path, token} = await newAccount();
    const mbox = mboxOf(numbered(500));
    const total = async () => (await api.get(`${path}/folders`)).items[0].total;
    const headers = {authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=b'};
    const upload = httpRequest(`${server.url}${path}/import`, {method: 'POST', headers}).on('error', () => {});
    upload.write(`--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n${mbox.slice(0, -60_000)}`);
    await eventually(async () => (await total()) > 0);
    upload.destroy();
    await eventually(async () => (await total()) > 250);

    await Promise.all([load(mbox), load(mbox)]);
    assert.equal(await total(), 500);
});

test('`folder` is heard also when it follows a long file', async () => {
    const {api, path, list} = await newAccount();
    const form = new FormData();
    form.append('file', new Blob([mboxOf(numbered(300))]), 'old.mbox');
    form.append('folder', 'Archive');
    await api.post(`${path}/import`, form);
    assert.deepEqual([(await list()).length, (await list('archive', {limit: 500})).length], [0, 300]);
});

test('a zip gives up its mail, and the report names what could not be read', async () => {
    const {load, api, path} = await newAccount();
    const [one, two, three, four] = numbered(4);
    const report = await load(
        await zipOf({
            'saved/One.EML': one,
            'Takeout/Mail/All mail.mbox': mboxOf([two, nestedMail(MAX_MIME_DEPTH + 1), three]),
            'Local Folders/Work.sbd/Clients': mboxOf([four]),
            'Takeout/index.html': '<html>',
            '__MACOSX/saved/._One.EML': 'noise',
            'broken.eml': 'Just a note',
        }),
    );
    assert.deepEqual(counts(report), [4, 0, 2]);
    assert.deepEqual(
        report.problems.map(({name, code}) => `${name} ${code}`),
        ['Takeout/Mail/All mail.mbox #2 mime_too_deep', 'broken.eml not_mail'],
    );
    const filled = (await api.get(`${path}/folders`)).items.filter(({total}) => total > 0);
    assert.deepEqual(
        filled.map(({name, total}) => `${name} ${total}`),
        ['Inbox 3', 'Clients 1'],
    );
});

test("Apple Mail's mailboxes, zipped by the Finder, keep their names and places", async () => {
    const {load, api, path} = await newAccount();
    const [one, two] = numbered(2);
    const zip = await zipOf({
        'Export/Sent Messages.mbox/mbox': mboxOf([one]),
        ['Export/Société.mbox/Reçus.mbox/mbox'.normalize('NFD')]: mboxOf([two]),
    });
    // Takes the mark of UTF-8 off each entry in the zip's index.
    for (let at = 0; (at = zip.indexOf('PK\x01\x02', at + 1)) > 0;) zip[at + 9] = 0;
    await load(zip);
    const folders = (await api.get(`${path}/folders`)).items;
    const parentOf = ({parentId}) => folders.find(({id}) => id === parentId)?.name ?? '';
    assert.deepEqual(
        folders.filter(({total}) => total > 0).map((folder) => `${parentOf(folder)}/${folder.name}`),
        ['/Sent', 'Société/Reçus'],
    );
});

test('what is not mail is refused with the reason', async () => {
    const {load, id, api, path} = await newAccount();
    await assert.rejects(api.post(`${path}/import`, {}), {status: 400, code: 'file_missing'});
    await assert.rejects(load(''), {status: 400, code: 'not_mail'});
    await assert.rejects(load(Buffer.alloc(3_000_000, 'x')), {code: 'not_mail'});
    await assert.rejects(load('BEGIN:VCARD\r\nFN:Ana\r\nEND:VCARD\r\n'), {code: 'not_mail'});
    await assert.rejects(load(gzipSync(mboxOf(numbered(1)))), /Unpack it/);
    await assert.rejects(load(await zipOf({'photo.jpg': 'x'})), {code: 'not_mail'});
    await assert.rejects(load((await zipOf({'a.eml': mailBytes()})).subarray(0, -30)), {code: 'zip_damaged'});
    await server.ctx.db.run(sql`update users set quota_bytes = 1000 where id = ${id}`);
    await assert.rejects(load(mboxOf(numbered(5))), {status: 507, code: 'quota_exceeded'});
    await assert.rejects(
        load(await zipOf({'a.mbox': mboxOf(Array(1000).fill('To: a@b.example\r\n'))})),
        /zip holds more/,
    );
});

async function describeMailbox({api, path, list}) {
    const folders = (await api.get(`${path}/folders`)).items;
    const labels = (await api.get('/labels')).items;
    const describeMessage = async ({id, read, starred, labelIds, receivedAt, status}) => ({
        ...{read, starred, receivedAt, status},
        labels: labels.filter((label) => labelIds.includes(label.id)).map(({name, color}) => ({name, color})),
        raw: String(await api.get(`/messages/${id}/raw`)),
    });
    return Promise.all(
        folders.map(async ({id, name, parentId}) => ({
            name,
            parent: folders.find((folder) => folder.id === parentId)?.name,
            messages: await Promise.all((await list(id)).map(describeMessage)),
        })),
    );
}

test("an account's export imports into a new one with nothing missing", async () => {
    const [old, fresh] = [await newAccount(), await newAccount()];
    const makeFolder = (name, parentId) => old.api.post(`${old.path}/folders`, {name, parentId});
    const inner = await makeFolder('Été: 100% "done"?', (await makeFolder('..')).id);
    await makeFolder('Empty\\one', inner.id);
    const label = await old.api.post('/labels', {scope: 'mail', name: 'À faire, vite', color: '#123456'});
    await old.receive({subject: 'Large', attachments: [{name: 'a.bin', bytes: randomBytes(200_000)}]});
    await server.receive({
        from: '',
        to: [old.address],
        raw: 'Subject: Quoting\r\n\r\nFrom a@b\r\nX: y\r\n>From me\r\n\r\n',
    });
    await old.settled((await old.send({to: [old.address], subject: 'To myself'})).id);
    await old.api.patch(`/messages/${(await old.find('Large')).id}`, {
        folderId: inner.id,
        starred: true,
        labelIds: [label.id],
    });

    const exported = await old.api.get('/account/export');
    assert.deepEqual(counts(await fresh.load(exported)), [4, 0, 0]);
    assert.deepEqual(await describeMailbox(fresh), await describeMailbox(old));
    assert.deepEqual(counts(await fresh.load(exported)), [0, 4, 0]);
});

test('mail that is stored encrypted is known again, both as it came and as it was exported', async () => {
    const {api, path, load, list} = await newAccount();
    await api.patch(path, {encryptIncoming: true});
    const mbox = mboxOf(numbered(1));
    await load(mbox);
    assert.equal((await list())[0].storedEncrypted, true);
    assert.deepEqual(counts(await load(mbox)), [0, 1, 0]);
    assert.deepEqual(counts(await load(await api.get('/account/export'))), [0, 1, 0]);
});
