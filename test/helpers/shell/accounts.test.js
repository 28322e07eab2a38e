import assert from 'node:assert/strict';
import {once} from 'node:events';
import {afterEach, beforeEach, test} from 'node:test';
import {onlineManager} from '@tanstack/react-query';
import {MAX_QUEUE_SERVER_FAILURES} from '../../../common/limits.js';
import {fileFromBytes} from '../../../helpers/files/files.web.js';
import {notices} from '../../../helpers/notices.js';
import {registerQueueHandler} from '../../../helpers/queue/handlers.js';
import {PIECE_BYTES} from '../../../helpers/storage/sealing.js';
import {openDevice} from '../../support/deviceAccount.js';
import {eventually} from '../../support/eventually.js';
import {startMemoryApi} from '../../support/memoryApi/index.js';

const post = ({api}, {subject}, {id}) => api.post('/messages', {id, to: ['ben@letterlock.test'], subject});
registerQueueHandler('letter:send', {run: post, keepFailed: true});
registerQueueHandler('letter:note', {run: post});
registerQueueHandler('parcel:send', {
    run: ({api}, _payload, {parts, signal}) => api.upload('/files', {file: parts.file, signal}),
});
registerQueueHandler('parcel:stuck', {run: (_account, _payload, {signal}) => once(signal, 'abort')});

let server, ada, ben, device, account;

const signIn = async (onDevice, {address, password}) =>
    onDevice.addAccount(await server.api.post('/auth/login', {address, password}));
const arrived = () =>
    [...server.data.messages.values()].filter(({folder}) => folder === 'inbox').map(({subject}) => subject);
const emptied = ({queue}) => eventually(() => queue.flush().then(() => queue.entries().length === 0));

async function queueOffline(subjects) {
    onlineManager.setOnline(false);
    await Promise.all(subjects.map((subject) => account.queue.add('letter:send', {subject})));
}

async function restart() {
    await device.quit();
    device = await openDevice(server, device.disk);
    account = device.state.getState().current;
}

beforeEach(async () => {
    onlineManager.setOnline(true);
    server = await startMemoryApi();
    [ada, ben] = await Promise.all([server.signUp('ada'), server.signUp('ben')]);
    device = await openDevice(server);
    account = await signIn(device, ada);
});
afterEach(() => server.stop());

test('two accounts share nothing, and the one last used comes back after a restart', async () => {
    const other = await signIn(device, ben);
    await account.store.set('note', 'mine');
    account.queryClient.setQueryData(['inbox'], ['for Ada']);
    assert.deepEqual([other.store.get('note'), other.queryClient.getQueryData(['inbox'])], [undefined, undefined]);
    assert.equal((await other.api.get('/account')).address, ben.address);

    device.switchAccount(ada.id);
    await account.offlineCache.save();
    await restart();
    assert.deepEqual(
        device.state.getState().accounts.map(({address}) => address),
        [ada.address, ben.address],
    );
    await account.offlineCache.restored;
    assert.deepEqual(account.queryClient.getQueryData(['inbox']), ['for Ada']);
});

test('signing out revokes the token and leaves nothing, not even what is written late', async () => {
    await queueOffline(['never sent']);
    await device.signOut(account);
    await Promise.all([account.store.set('late', 1), account.blobs.put('late', Uint8Array.of(1))]);

    assert.deepEqual([...device.disk.spaces.keys()], ['letterlock.device']);
    assert.doesNotMatch(JSON.stringify([...device.disk.spaces.get('letterlock.device').values]), /ada@/);
    await eventually(() => server.data.sessions.size === 2);
    assert.deepEqual(arrived(), []);
});

test('queued work survives a restart, and goes out in order', async () => {
    const subjects = ['one', 'two', 'three', 'four', 'five'];
    await queueOffline(subjects);
    await account.queue.add(
        'parcel:send',
        {},
        {parts: {file: fileFromBytes({name: 'a.txt', bytes: Uint8Array.of(97)})}},
    );
    await restart();
    assert.deepEqual(
        account.queue.entries('letter:').map(({status}) => status),
        Array(5).fill('waiting'),
    );

    onlineManager.setOnline(true);
    await emptied(account);
    assert.deepEqual(arrived(), subjects);
    assert.deepEqual(
        [...server.data.files.values()].map(({name, bytes}) => `${name}: ${bytes}`),
        ['a.txt: a'],
    );
});

test('a waiting file lies encrypted and arrives whole, and what a closed app half stored is cleared', async () => {
    onlineManager.setOnline(false);
    const contents = [Buffer.alloc(0), Buffer.alloc(2 * PIECE_BYTES + 1, 'private words')];
    for (const bytes of contents) await account.queue.add('parcel:send', {}, {parts: {file: fileFromBytes({bytes})}});
    const {blobs} = device.disk.spaces.get(`letterlock.queue.${ada.id}`);
    assert.equal(blobs.size, 3);
    assert.ok(![...blobs.values()].some((stored) => stored.includes('private')));

    blobs.set('left behind', Buffer.alloc(1));
    await restart();
    onlineManager.setOnline(true);
    await emptied(account);
    assert.deepEqual(
        [...server.data.files.values()].map(({bytes}, index) => bytes.equals(contents[index])),
        [true, true],
    );
    assert.equal(blobs.size, 0);
});

test('a 401 wipes the cache, and keeps the queue for the next sign-in', async () => {
    await account.store.set('note', 'mine');
    await queueOffline(['one', 'two']);
    server.data.sessions.clear();
    onlineManager.setOnline(true);

    await eventually(() => device.state.getState().current === null);
    // As a compose screen does when the sign-in form takes its place.
    await account.queue.add('letter:send', {subject: 'three'});
    await restart();
    assert.equal(account, null);
    assert.equal(device.state.getState().expired[0].address, ada.address);
    assert.equal(await device.countUnsent(ada.id), 3);

    await emptied(await signIn(device, ben));
    assert.deepEqual(arrived(), []);
    account = await signIn(device, ada);
    await emptied(account);
    assert.deepEqual(arrived(), ['one', 'two', 'three']);
    assert.equal(account.store.get('note'), undefined);
});

test('a lost answer holds back what follows, and sends nothing twice', async () => {
    server.failNext('POST /messages', 'lose');
    await queueOffline(['one', 'two']);
    onlineManager.setOnline(true);
    await emptied(account);
    assert.deepEqual(arrived(), ['one', 'two']);
    assert.equal(server.requests.filter((line) => line === 'POST /messages').length, 3);
});

test('two tabs do each piece of work once, and sign out together', async () => {
    const otherTab = await openDevice(server, device.disk);
    const subjects = Array.from({length: 20}, (_, index) => `letter ${index}`);
    await queueOffline(subjects);
    await eventually(() => otherTab.state.getState().current.queue.entries().length === 20);

    onlineManager.setOnline(true);
    await Promise.all([account, otherTab.state.getState().current].map(emptied));
    assert.deepEqual(arrived(), subjects);
    assert.equal(server.requests.filter((line) => line === 'POST /messages').length, 20);

    await device.signOut(account);
    await eventually(() => otherTab.state.getState().current === null);
});

test('a tab that is late to hear of a new sign-in does not end it with its old token', async () => {
    const openDisk = async (name) => ({...(await device.disk.openDisk(name)), onOutsideChange() {}});
    const lateTab = await openDevice(server, {openDisk});
    const stale = lateTab.state.getState().current;
    await signIn(device, ada);
    await eventually(() => stale.checkIn().then(() => lateTab.state.getState().current !== stale));
    await restart();
    assert.equal(account?.address, ada.address);
});

test('refused work steps aside: kept for a retry, or dropped with a message', async () => {
    server.failNext('POST /messages', 500, MAX_QUEUE_SERVER_FAILURES);
    server.failNext('POST /messages', 403);
    const id = await account.queue.add('letter:send', {subject: 'kept'});
    await account.queue.add('letter:note', {subject: 'dropped'});
    await account.queue.add('letter:send', {subject: 'next'});

    await eventually(() => account.queue.flush().then(() => account.queue.entries().length === 1));
    const [{status, error}] = account.queue.entries();
    assert.deepEqual([status, error.code], ['failed', 'server_error']);
    assert.match(notices.getState().notice.text, /rights/);

    await account.queue.retry(id);
    await emptied(account);
    assert.deepEqual(arrived(), ['next', 'kept']);
});

test('a stuck upload holds up no mail, and removing it cancels it', async () => {
    const id = await account.queue.add('parcel:stuck', {}, {parts: {bytes: Uint8Array.of(1)}});
    await account.queue.add('letter:send', {subject: 'meanwhile'});
    await eventually(() => arrived().length === 1);
    assert.equal(account.queue.entries('parcel:')[0].status, 'running');

    await account.queue.remove(id);
    await emptied(account);
    assert.equal(device.disk.spaces.get(`letterlock.queue.${ada.id}`).blobs.size, 0);
});

test('an entry with the same id replaces the one that waits', async () => {
    await queueOffline(['first wording']);
    const [{id}] = account.queue.entries();
    await account.queue.add('letter:send', {subject: 'second wording'}, {id});
    onlineManager.setOnline(true);
    await emptied(account);
    assert.deepEqual(arrived(), ['second wording']);
});
