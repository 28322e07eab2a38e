import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {auditObjects} from '../../../server/objects/audit.js';
import {createObjectCollection, openCollection} from '../../../server/objects/collections.js';
import {changesSince, listEntries, readObjects} from '../../../server/objects/reading.js';
import {moveObject, putObject, putObjects, removeObject, unchangedSince} from '../../../server/objects/writing.js';
import {transact} from '../../../server/storage/database.js';
import {startTestServer} from '../../support/server.js';

const KIND = 'address_book';
let server, actor;

before(async () => {
    server = await startTestServer();
    ({actor} = await server.signUp('ada'));
});
after(async () => {
    const faults = await auditObjects(server.ctx, KIND);
    await server.stop();
    assert.deepEqual(faults, []);
});

const write = (change, ...args) => transact(server.ctx, (ctx) => change(ctx, ...args));
const newCollection = () => write(createObjectCollection, actor, {kind: KIND, name: 'Book'});
const reopen = (ctx, {id}) => openCollection(ctx, actor, KIND, id, 'read');

async function textsOf(ctx, collection) {
    const current = await reopen(ctx, collection);
    const objects = await readObjects(ctx, current, await listEntries(ctx, current));
    return objects.map(({text}) => text).sort();
}

test('an edit from a stale copy and a second object with the same UID are refused', async () => {
    const book = await newCollection();
    const {object} = await write(putObject, book, {name: 'a.vcf', uid: 'a', text: 'one'});
    const precondition = unchangedSince(object.etag);
    const edited = await write(putObject, book, {uid: 'a', text: 'two', precondition});
    assert.deepEqual([edited.object.id, edited.object.name, edited.previous.text], [object.id, 'a.vcf', 'one']);

    await assert.rejects(write(putObject, book, {uid: 'a', text: 'three', precondition}), {code: 'stale_copy'});
    await assert.rejects(write(putObject, book, {name: 'b.vcf', uid: 'a', text: 'four'}), {code: 'uid_taken'});
    assert.deepEqual(await textsOf(server.ctx, book), ['two']);
});

test('importing twice adds nothing', async () => {
    const book = await newCollection();
    const list = ['a', 'b', 'a'].map((uid) => ({uid, text: `card ${uid}`}));
    assert.equal((await write(putObjects, book, list)).length, 2);
    assert.equal((await write(putObjects, book, list, {replaces: () => true})).length, 0);
    assert.deepEqual(await textsOf(server.ctx, book), ['card a', 'card b']);
});

test("one process's memory follows what another writes, moves and removes", async () => {
    const {ctx: other} = await server.startCopy();
    const [book, second] = [await newCollection(), await newCollection()];
    const [a, b] = await write(
        putObjects,
        book,
        ['a', 'b', 'c'].map((uid) => ({uid, text: uid})),
    );
    assert.deepEqual(await textsOf(other, book), ['a', 'b', 'c']);
    const {change} = await reopen(other, book);

    await write(removeObject, book, {id: a.object.id});
    await write(moveObject, book, second, {id: b.object.id});
    await write(putObject, book, {uid: 'c', text: 'c, edited'});
    assert.deepEqual(await textsOf(other, book), ['c, edited']);
    assert.deepEqual(await textsOf(other, second), ['b']);

    const {changed, removed} = await changesSince(other, await reopen(other, book), change);
    assert.deepEqual(
        changed.map(({uid}) => uid),
        ['c'],
    );
    assert.deepEqual(
        removed.map(({id}) => id),
        [a.object.id, b.object.id],
    );
});

test('what a failed transaction read is not remembered', async () => {
    const book = await newCollection();
    const failing = transact(server.ctx, async (ctx) => {
        await putObject(ctx, book, {uid: 'a', text: 'never stored'});
        await textsOf(ctx, book);
        throw new Error('failed');
    });
    await assert.rejects(failing, /failed/);
    await write(putObject, book, {uid: 'b', text: 'stored'});
    assert.deepEqual(await textsOf(server.ctx, book), ['stored']);
});
