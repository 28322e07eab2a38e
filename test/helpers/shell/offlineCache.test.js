import assert from 'node:assert/strict';
import {test} from 'node:test';
import {QueryObserver} from '@tanstack/react-query';
import {notFound} from '../../../common/errors.js';
import {keepOffline} from '../../../helpers/accounts/offlineCache.js';
import {createQueryClient, IN_MEMORY} from '../../../helpers/accounts/queryClient.js';
import {unanswered} from '../../../helpers/api/errors.js';
import {openSpace} from '../../../helpers/storage/space.js';
import {createMemoryDisk} from '../../support/memoryDisk.js';

/** Uses a cache, and returns the one that the next start finds. */
async function afterRestart(use, limits) {
    const {openDisk, spaces} = createMemoryDisk();
    let atStart;
    async function run(work) {
        const client = createQueryClient();
        const cache = await keepOffline(client, await openSpace(await openDisk('account')), limits);
        atStart = Object.fromEntries(client.getQueriesData({}));
        await cache.restored;
        await work?.(client, cache);
        await cache.save();
        cache.stop();
        const answers = Object.fromEntries(client.getQueriesData({}));
        client.clear();
        return answers;
    }
    await run(use);
    return {kept: await run(), atStart, blobs: [...spaces.get('account').blobs.values()]};
}

test('answers come back, and lie encrypted meanwhile', async () => {
    const {kept, blobs} = await afterRestart((client) => {
        client.setQueryData(['list'], [{subject: 'Quarterly figures'}]);
        client.setQueryData(['raw'], Uint8Array.of(1, 2, 3));
    });
    assert.deepEqual(kept, {list: [{subject: 'Quarterly figures'}], raw: Uint8Array.of(1, 2, 3)});
    assert.equal(Buffer.concat(blobs).includes('Quarterly'), false);
});

test('the start waits for what a screen has used, and not for what was only fetched ahead', async () => {
    const {kept, atStart} = await afterRestart(async (client, cache) => {
        const leave = new QueryObserver(client, {queryKey: ['shown'], enabled: false}).subscribe(() => {});
        for (const name of ['shown', 'ahead']) client.setQueryData([name], 1);
        await cache.save();
        leave();
        for (const name of ['shown', 'ahead']) client.setQueryData([name], 2);
    });
    assert.deepEqual(atStart, {shown: 2});
    assert.deepEqual(kept, {shown: 2, ahead: 2});
});

test('answers that were only fetched ahead make room for each other, and not at the cost of one that was used', async () => {
    const use = async (client, cache) => {
        client.setQueryData(['opened'], 0, {updatedAt: 1});
        await cache.save();
        new QueryObserver(client, {queryKey: ['opened'], enabled: false}).subscribe(() => {})();
        for (const at of [2, 3, 4, 5]) client.setQueryData([`ahead ${at}`], at, {updatedAt: at});
    };
    const {kept} = await afterRestart(use, {answers: 3, unseen: 2, bytes: 1000});
    assert.deepEqual(kept, {opened: 0, 'ahead 4': 4, 'ahead 5': 5});
});

test('what was decrypted is never written', async () => {
    const {blobs} = await afterRestart(async (client) => {
        await client.fetchQuery({queryKey: ['preview'], queryFn: () => 'secret', ...IN_MEMORY});
        client.setQueryData(['decrypted', 1], 'secret');
    });
    assert.deepEqual(blobs, []);
});

test('an answer stays while the server is away, and goes once it is no longer ours', async () => {
    const {kept, blobs} = await afterRestart(async (client, cache) => {
        for (const name of ['away', 'gone', 'removed']) client.setQueryData([name], name);
        await cache.save();
        const fail = (name, error) =>
            client.prefetchQuery({queryKey: [name], queryFn: () => Promise.reject(error), staleTime: 0});
        await Promise.all([fail('away', unanswered('offline')), fail('gone', notFound())]);
        client.removeQueries({queryKey: ['removed']});
    });
    assert.deepEqual(kept, {away: 'away'});
    assert.equal(blobs.length, 1);
});

test('past its limits the cache forgets the oldest answers, and one huge answer evicts no other', async () => {
    const fill = (client) => {
        for (const at of [1, 2, 3, 4]) client.setQueryData([`answer ${at}`], 'x'.repeat(98), {updatedAt: at});
        client.setQueryData(['huge'], 'x'.repeat(5000));
    };
    assert.deepEqual(Object.keys((await afterRestart(fill, {answers: 3, bytes: 1e6})).kept).sort(), [
        'answer 3',
        'answer 4',
        'huge',
    ]);
    assert.deepEqual(Object.keys((await afterRestart(fill, {answers: 9, bytes: 300})).kept).sort(), [
        'answer 2',
        'answer 3',
        'answer 4',
    ]);
});

test('of an endless list only the first pages are kept', async () => {
    const numbers = Array.from({length: 40}, (_, index) => index);
    const {kept} = await afterRestart((client) => client.setQueryData(['list'], {pages: numbers, pageParams: numbers}));
    assert.deepEqual(kept.list, {pages: [0, 1, 2, 3, 4, 5], pageParams: [0, 1, 2, 3, 4, 5]});
});
