import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {request} from 'node:http';
import {json} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {test} from 'node:test';
import {GB, KB, MB} from '../../../common/units.js';
import {mailBytes, signUpForMail} from '../../support/mail.js';
import {startServerProcess} from '../../support/serverProcess.js';
import {createSurroundings} from '../../support/surroundings.js';

test('a 2 GB mbox imports in constant memory', async (t) => {
    const surroundings = await createSurroundings();
    const server = await startServerProcess(surroundings, {NODE_OPTIONS: '--max-old-space-size=512'});
    t.after(() => server.stop().then(surroundings.remove));
    const {path, token} = await signUpForMail(server, 'ada');
    const raw = mailBytes({messageId: null, attachments: [{name: 'photo.jpg', bytes: randomBytes(700 * KB)}]});
    const count = Math.ceil((2 * GB) / raw.length);

    let early;
    async function* body() {
        yield '--b\r\nContent-Disposition: form-data; name="file"; filename="all.mbox"\r\n\r\n';
        for (let n = 0; n < count; n++) {
            yield* [`From -\r\nMessage-ID: <${n}@old.example>\r\n`, raw, '\r\n'];
            if (n === Math.floor(count / 4)) early = await server.memory();
        }
        yield '\r\n--b--\r\n';
    }
    const headers = {authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=b'};
    const upload = request(`${server.url}${path}/import`, {method: 'POST', headers});
    const [[response]] = await Promise.all([once(upload, 'response'), pipeline(body, upload)]);

    assert.equal((await json(response)).imported, count);
    const {peak} = await server.memory();
    t.diagnostic(`Peak memory: ${Math.round(early.peak / MB)} MB after a quarter, ${Math.round(peak / MB)} MB in all`);
    assert.ok(peak - early.peak < 150 * MB);
});
