import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import sql from 'sql-template-tag';
import {loadListing} from '@/helpers/drive/queries';
import {MAX_FOLDER_ITEMS} from '../../../common/limits.js';
import {openDeviceAccount} from '../../support/deviceAccount.js';
import {newDriveUser, stopAudited} from '../../support/drive.js';
import {startTestServer} from '../../support/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => stopAudited(server));

// As that many uploads of empty files would leave it.
function fill(folder, count) {
    return server.ctx.db.run(sql`
        with folder as (update drive_items set room_until_change = 0 where id = ${folder.id} returning *), files as (
            insert into drive_items (id, version_id, drive_id, parent_id, is_folder, name, search_name, mime, size,
                                     change, created_at, modified_at)
            select md5(n::text)::uuid, md5(n::text)::uuid, drive_id, id, false, n, n, 'text/plain', 0,
                change, created_at, modified_at
            from folder, generate_series(1, ${count}::integer) n
            returning id, mime, size, created_at
        )
        insert into drive_versions (id, file_id, mime, size, saved_at, inline_bytes) select id, files.*, '' from files`);
}

test('a folder takes its last item, lists whole, and refuses one more until one leaves', async () => {
    const ada = await newDriveUser(server);
    const folder = await ada.makeFolder('Full');
    await fill(folder, MAX_FOLDER_ITEMS - 1);
    assert.equal((await ada.put('Full/last', 'x')).status, 201);
    assert.equal((await ada.davNames('Full')).length, MAX_FOLDER_ITEMS);
    assert.equal((await loadListing(await openDeviceAccount(server, ada), folder.id)).items.length, MAX_FOLDER_ITEMS);

    assert.match((await ada.put('Full/more', 'x')).text, /100000 items at most/);
    assert.equal((await ada.send('MKCOL', 'Full/more')).status, 507);
    assert.equal((await ada.transfer('COPY', 'Full/last', 'Full/more')).status, 507);
    assert.equal((await ada.transfer('COPY', 'Full', 'Copy')).status, 507);
    assert.equal((await ada.transfer('MOVE', 'Full/last', 'Full/renamed')).status, 201);
    assert.equal((await ada.put('Full/renamed', 'edited')).status, 204);

    await ada.send('DELETE', 'Full/1');
    assert.equal((await ada.put('Full/more', 'x')).status, 201);
    await ada.send('DELETE', 'Full');
    await ada.api.delete('/drive/trash');
    assert.deepEqual(await ada.trash(), []);
});
