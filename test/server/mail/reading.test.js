import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {after, before, describe, test} from 'node:test';
import {MAX_MAIL_FOLDER_DEPTH} from '../../../common/limits.js';
import {HOUR} from '../../../common/units.js';
import {auditAndStop, mailBytes, OUTSIDER, signUpForMail} from '../../support/mail.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../../dev/team.js';

let server;
let accounts = 0;
before(async () => (server = await startTestServer()));
after(() => auditAndStop(server));

async function newAccount() {
    const account = await signUpForMail(server, `reader${++accounts}`);
    const folders = async () => (await account.api.get(`${account.path}/folders`)).items;
    const append = (...messages) => account.append(...messages.map((fields) => mailBytes(fields)));
    return {...account, folders, append, appendRaw: account.append};
}

test('a new mailbox has its system folders and no mail', async () => {
    const {api, address, folders, list} = await newAccount();
    const [mailbox] = (await api.get('/mailboxes')).items;
    assert.deepEqual([mailbox.address, mailbox.notify, mailbox.right, mailbox.unread], [address, true, 'manage', 0]);
    assert.deepEqual(
        (await folders()).map(({system}) => system),
        ['inbox', 'sent', 'drafts', 'archive', 'trash', 'spam'],
    );
    assert.deepEqual(await list(), []);
});

test('search', async (t) => {
    const {api, append, subjects} = await newAccount();
    const {ids} = await append(
        {subject: 'Réunion', from: {name: 'Zoë Müller', address: 'zoe@atelier.example'}, date: '2020-05-05T12:00Z'},
        {
            subject: 'Invoice',
            to: 'zoe@atelier.example',
            attachments: [{name: 'Q3_budget.pdf', bytes: Buffer.from('x')}],
        },
        {subject: 'Tokyo', text: '明日の会議室は東京タワーです。我们在北京开会🗼'},
        {subject: 'News', text: '', html: '<style>.secret{}</style><p>caf&eacute; <b>Stra</b>ße</p><p>open</p>'},
    );
    await api.patch('/messages', {ids: ids.slice(1), read: true});

    for (const [q, expected] of Object.entries({
        REUN: ['Réunion'],
        union: [],
        zoe: ['Invoice', 'Réunion'],
        'from:muller': ['Réunion'],
        'to:zoe@atelier.example': ['Invoice'],
        budget: ['Invoice'],
        'has:attachment': ['Invoice'],
        'is:unread zoe': ['Réunion'],
        'before:2020-05-06 after:2020-05-05': ['Réunion'],
        'before:2020-05-05': [],
        会議: ['Tokyo'],
        タワー: ['Tokyo'],
        北京: ['Tokyo'],
        京: ['Tokyo'],
        東北: [],
        明日の会議室: ['Tokyo'],
        東京开: [],
        '🗼': ['Tokyo'],
        '%': [],
        'cafe strasse open': ['News'],
        secret: [],
        "tok' & !(:*\\": ['Tokyo'],
    })) {
        await t.test(q, async () => assert.deepEqual(await subjects('all', {q}), expected));
    }
});

test('pages of a list and of a search hold each message once, also beyond the newest thousand', async () => {
    const {api, path, append} = await newAccount();
    await append(
        ...Array.from({length: 1100}, (_, n) => ({subject: `No. ${n}`, text: n % 40 === 0 ? 'rare' : 'usual'})),
    );
    async function walk(query) {
        const subjects = [];
        for (let cursor = ''; cursor !== null;) {
            const page = await api.get(`${path}/messages?${query}&cursor=${cursor}`);
            subjects.push(...page.items.map(({subject}) => subject));
            cursor = page.nextCursor;
        }
        return subjects.reverse();
    }
    assert.deepEqual(
        await walk('limit=500'),
        Array.from({length: 1100}, (_, n) => `No. ${n}`),
    );
    assert.deepEqual(
        await walk('limit=26&q=rare'),
        Array.from({length: 28}, (_, n) => `No. ${n * 40}`),
    );
    await assert.rejects(api.get(`${path}/messages?cursor=nonsense`), {status: 400, code: 'bad_cursor'});
});

test('a message with more distinct words than the index takes is stored, and found by its first ones', async () => {
    const {append, subjects} = await newAccount();
    await append({
        subject: 'Log \0 \ud800',
        text: Array.from({length: 120_000}, (_, n) => `ж${n.toString(36)}`).join(' '),
    });
    assert.equal((await subjects('inbox', {q: 'log жzz'})).length, 1);
});

test('a large message shows every text part in order, and gives each file whole', async () => {
    const {api, appendRaw} = await newAccount();
    const bytes = randomBytes(120_000);
    const file = (type) =>
        `Content-Type: ${type}; name=f\nContent-Transfer-Encoding: base64\n\n${bytes.toString('base64')}`;
    const html = (text) => `Content-Type: text/html\n\n<p onclick="x()">${text}</p>`;
    const parts = [html('One'), file('image/png'), html('Two'), file('application/pdf'), html('Three')];
    const raw = Buffer.from(`Content-Type: multipart/mixed; boundary=b\n\n--b\n${parts.join('\n--b\n')}\n--b--\n`);
    const {ids} = await appendRaw(raw);

    const {bodyHtml, attachmentIds} = await api.get(`/messages/${ids[0]}`);
    assert.match(bodyHtml, /<p>One.*<img src="cid:.*<p>Two.*<p>Three/s);
    assert.deepEqual(attachmentIds, ['2', '4']);
    for (const id of attachmentIds) assert.deepEqual(await api.get(`/messages/${ids[0]}/attachments/${id}`), bytes);
});

describe('conversations', () => {
    const chain = ['a', 'b', 'c', 'd'].map((name, n, names) => ({
        subject: name,
        messageId: `${name}@x`,
        inReplyTo: n > 0 && `${names[n - 1]}@x`,
    }));

    for (const batches of [
        [[0], [1], [2], [3]],
        [[3], [2], [1], [0]],
        [[0, 2], [3], [1]],
        [
            [0, 2],
            [1, 3],
        ],
        [[3, 1, 0, 2]],
    ]) {
        test(`replies that arrive as ${JSON.stringify(batches)} make one`, async () => {
            const {append, list} = await newAccount();
            for (const batch of batches) await append(...batch.map((n) => chain[n]));
            await append({subject: 'a'});
            assert.deepEqual(
                (await list('inbox', {threads: true})).map(({thread}) => thread.count),
                [1, 4],
            );
        });
    }

    test('include my own replies, and are listed once across pages', async () => {
        const {api, path, append, send, list} = await newAccount();
        await append(chain[0], {subject: 'between'}, {subject: 'b', references: ['a@x', 'lost@x']});
        const {threadId} = await send({to: [OUTSIDER], subject: 'mine', inReplyTo: '<a@x>'});
        assert.equal((await list()).length, 3);
        assert.deepEqual(
            (await api.get(`${path}/threads/${threadId}`)).items.map(({subject}) => subject),
            ['a', 'b', 'mine'],
        );

        const first = await api.get(`${path}/messages?folder=inbox&threads=true&limit=1`);
        const {count, unread, senders, messageIds} = first.items[0].thread;
        assert.deepEqual([count, unread, senders.length, messageIds.length], [3, 2, 2, 2]);
        assert.deepEqual(
            (await list('inbox', {threads: true, cursor: first.nextCursor})).map(({subject}) => subject),
            ['between'],
        );
    });
});

test('bulk changes keep ids and counts, and deleting is for good only from Trash', async () => {
    const {api, append, folders, subjects} = await newAccount();
    const {ids} = await append({subject: 'a'}, {subject: 'b'}, {subject: 'c'});
    const counts = async () =>
        (await folders()).filter(({total}) => total).map(({name, total, unread}) => `${name} ${unread}/${total}`);

    await api.patch('/messages', {ids: [ids[0], ids[2]], folderId: 'archive', starred: true});
    assert.equal((await api.patch(`/messages/${ids[0]}`, {read: true})).read, true);
    assert.deepEqual(await counts(), ['Inbox 1/1', 'Archive 1/2']);
    assert.deepEqual(await subjects('starred'), ['c', 'a']);

    await api.patch('/messages', {ids: ids.slice(1), folderId: 'trash'});
    await api.post('/messages/purge', {ids: ids.slice(0, 2)});
    assert.deepEqual(await counts(), ['Archive 0/1', 'Trash 1/1']);
    assert.deepEqual(await subjects('all'), ['a']);
    const [archive, trash] = (await folders()).filter(({total}) => total);
    await assert.rejects(api.delete(`/folders/${archive.id}/messages`), {status: 409});
    await api.delete(`/folders/${trash.id}/messages`);
    await api.patch('/messages', {ids, read: false});
    assert.deepEqual(await counts(), ['Archive 1/1']);
});

test("a deleted label leaves its messages, and another's label or folder cannot be used", async () => {
    const [{api, append, subjects, list}, other] = [await newAccount(), await newAccount()];
    const {ids} = await append({subject: 'a'}, {subject: 'b'});
    const [label, foreign] = await Promise.all(
        [api, other.api].map((client) => client.post('/labels', {scope: 'mail', name: 'Work'})),
    );
    await api.patch(`/messages/${ids[0]}`, {addLabelIds: [label.id]});
    assert.deepEqual(await subjects('all', {labelId: label.id}), ['a']);
    await assert.rejects(api.patch('/messages', {ids, addLabelIds: [foreign.id]}), {code: 'unknown_label'});
    await assert.rejects(api.patch('/messages', {ids, folderId: (await other.folders())[0].id}), {status: 404});

    await api.delete(`/labels/${label.id}`);
    assert.deepEqual(
        (await list()).flatMap(({labelIds}) => labelIds),
        [],
    );
});

test("a team's label can be deleted only by someone who may write wherever it is used", async () => {
    const [admin, member] = [await newAccount(), await newAccount()];
    const team = await createTeam(admin, [member]);
    const mailboxes = {};
    for (const right of ['read', 'write']) {
        mailboxes[right] = (
            await admin.api.post('/mailboxes', {workspaceId: team.id, local: right, domain: 'sealed.test'})
        ).id;
        await team.grant(member, mailboxes[right], right);
    }
    const label = await member.api.post('/labels', {scope: 'mail', name: 'Urgent', resourceId: mailboxes.write});
    const {id} = await admin.send({mailboxId: mailboxes.read, to: [OUTSIDER]});
    await admin.api.patch(`/messages/${id}`, {labelIds: [label.id]});
    await assert.rejects(member.api.delete(`/labels/${label.id}`), {status: 403});
    await admin.api.patch(`/messages/${id}`, {labelIds: []});
    await member.api.delete(`/labels/${label.id}`);
});

test('folders nest, keep distinct names, and go only when empty', async () => {
    const {api, path, append, folders} = await newAccount();
    const create = (name, parentId) => api.post(`${path}/folders`, {name, parentId});
    const work = await create('Work');
    const child = await create('Work', work.id);
    await assert.rejects(create('work'), {status: 409, code: 'folder_exists'});
    await assert.rejects(create('INBOX'), {code: 'folder_exists'});
    await assert.rejects(create('a/b'), {code: 'folder_name_slash'});
    await assert.rejects(api.patch(`/folders/${child.id}`, {parentId: null}), {code: 'folder_exists'});
    await assert.rejects(api.patch(`/folders/${work.id}`, {parentId: child.id}), {code: 'folder_inside_itself'});
    await assert.rejects(api.delete(`/folders/${(await folders())[0].id}`), {code: 'system_folder'});

    const {ids} = await append({});
    await api.patch('/messages', {ids, folderId: child.id});
    for (const {id} of [work, child]) await assert.rejects(api.delete(`/folders/${id}`), {code: 'folder_not_empty'});
    await api.patch('/messages', {ids, folderId: 'inbox'});
    for (const {id} of [child, work]) await api.delete(`/folders/${id}`);

    let deepest;
    for (let depth = 0; depth < MAX_MAIL_FOLDER_DEPTH; depth++) deepest = await create('Deep', deepest?.id);
    await assert.rejects(create('Deep', deepest.id), {code: 'folder_too_deep'});
});

test('catching up tells what arrived, changed and went', async () => {
    const {api, path, append, receive} = await newAccount();
    const {ids} = await append(...['read', 'moved', 'deleted', 'untouched'].map((subject) => ({subject})));
    const {state, reset} = await api.get(`${path}/changes`);
    assert.equal(reset, true);

    await api.patch(`/messages/${ids[0]}`, {read: true});
    await api.patch(`/messages/${ids[1]}`, {folderId: (await api.post(`${path}/folders`, {name: 'New'})).id});
    await api.delete(`/messages/${ids[2]}`);
    await api.delete(`/messages/${ids[2]}`);
    await receive({subject: 'new'});

    const changes = await api.get(`${path}/changes?since=${state}`);
    assert.deepEqual(
        changes.changed.map(({subject}) => subject),
        ['new', 'read', 'moved'],
    );
    assert.deepEqual(
        [changes.reset, changes.removedIds, changes.arrivedIds],
        [false, [ids[2]], [changes.changed[0].id]],
    );
    assert.deepEqual((await api.get(`${path}/changes?since=${changes.state}`)).changed, []);
});

test('a snoozed message comes back unread at the top, unless it was moved meanwhile', async () => {
    const {api, append, subjects, list} = await newAccount();
    const {ids} = await append({subject: 'later'}, {subject: 'never'}, {subject: 'now'});
    await api.patch('/messages', {
        ids: ids.slice(0, 2),
        read: true,
        snoozedUntil: new Date(server.clock.now().getTime() + 2 * HOUR),
    });
    await api.delete(`/messages/${ids[1]}`);
    await server.advance(HOUR);
    assert.deepEqual([await subjects(), await subjects('snoozed')], [['now'], ['later']]);
    await server.advance(HOUR);
    assert.deepEqual([await subjects(), await subjects('snoozed')], [['later', 'now'], []]);
    assert.equal((await list())[0].read, false);
});

test('after a restore, a state from before it is of no use', async () => {
    const {api, path} = await newAccount();
    const {state} = await api.get(`${path}/changes`);
    await server.ctx.callHooks('onRestored', server.ctx);
    const restored = await api.get(`${path}/changes?since=${state}`);
    assert.deepEqual([restored.reset, (await api.get(`${path}/changes?since=${restored.state}`)).reset], [true, false]);
});
