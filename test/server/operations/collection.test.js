import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';
import {Readable} from 'node:stream';
import {after, before, test} from 'node:test';
import sql from 'sql-template-tag';
import {DAY, MB} from '../../../common/units.js';
import {addTombstones, createCollection, raiseChange, removedSince} from '../../../server/storage/changes.js';
import {storeContent} from '../../../server/storage/content.js';
import {createResource} from '../../../server/workspaces/resources.js';
import {startTestServer} from '../../support/server.js';

let server, ada;
before(async () => {
    server = await startTestServer();
    ada = await server.signUp('ada');
});
after(() => server.stop());

const storedKeys = () => Readable.from(server.ctx.blobs.keys()).toArray();

test('an upload that breaks leaves no blob', async () => {
    async function* breaking() {
        yield randomBytes(MB);
        throw new Error('The connection broke');
    }
    await assert.rejects(storeContent(server.ctx, breaking()), /broke/);
    assert.deepEqual(await storedKeys(), []);
});

test('a blob that nothing refers to goes after the grace period, and the others stay', async () => {
    const bytes = randomBytes(MB);
    const file = await ada.api.upload('/files', {name: 'kept.bin', bytes});
    const {objectKey} = await storeContent(server.ctx, bytes);

    await server.advance(DAY);
    await server.advance(6 * DAY);
    assert.ok((await storedKeys()).includes(objectKey));
    await server.advance(2 * DAY);
    assert.ok(!(await storedKeys()).includes(objectKey));
    assert.ok(bytes.equals(await ada.api.get(`/files/${file.id}`)));
});

test('a client older than the oldest tombstone starts afresh', async () => {
    const {ctx} = server;
    const {id} = await createResource(ctx, ada.actor, {kind: 'calendar', name: 'Synced'});
    await createCollection(ctx, id, id);
    const remove = async (key) => addTombstones(ctx, id, await raiseChange(ctx, id), [{id: randomUUID(), key}]);
    const keysSince = async (change) => (await removedSince(ctx, id, change))?.map(({key}) => key);

    await remove('old');
    await server.advance(60 * DAY);
    await remove('new');
    assert.deepEqual(await keysSince(1), ['old', 'new']);
    await server.advance(31 * DAY);
    assert.deepEqual(await Promise.all([1, 2, 3, 4].map(keysSince)), [undefined, ['new'], [], undefined]);
});

test('expired sign-ins and counts are collected', async () => {
    await server.advance(91 * DAY);
    const left = sql`select (select count(*) from credentials where kind = 'session') + (select count(*) from attempts)`;
    assert.equal(await server.ctx.db.value(left), 0);
});
