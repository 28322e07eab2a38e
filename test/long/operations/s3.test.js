import assert from 'node:assert/strict';
import {spawn, spawnSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {Readable} from 'node:stream';
import {test} from 'node:test';
import {AwsClient} from 'aws4fetch';
import {DAY, KB, MB} from '../../../common/units.js';
import {storeContent} from '../../../server/storage/content.js';
import {createClient} from '../../support/client.js';
import {eventually} from '../../support/eventually.js';
import {freePorts} from '../../support/ports.js';
import {startTestServer} from '../../support/server.js';

const KEYS = {accessKeyId: 'letterlock', secretAccessKey: 'a/secret+for=tests'};
const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
const needsSeaweed = {skip: spawnSync('weed', ['version']).error && "SeaweedFS's weed is not on the PATH"};

async function startBucket() {
    const folder = await mkdtemp(path.join(os.tmpdir(), 'letterlock-s3-'));
    const credentials = [{accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey}];
    const config = path.join(folder, 's3.json');
    await writeFile(config, JSON.stringify({identities: [{name: 'letterlock', credentials, actions: ['Admin']}]}));

    const ports = await freePorts(PORT_FLAGS.length);
    const flags = [
        ...PORT_FLAGS.map((flag, index) => `-${flag}=${ports[index]}`),
        ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', `-dir=${folder}`, '-master.volumeSizeLimitMB=64', '-volume.max=50'],
        ...['-s3', `-s3.config=${config}`, '-s3.port.iceberg=0', '-master.telemetry=false'],
    ];
    const weed = spawn('weed', ['server', ...flags], {cwd: folder, stdio: 'ignore'});
    const exited = once(weed, 'exit');

    const url = new URL(`http://127.0.0.1:${ports[PORT_FLAGS.indexOf('s3.port')]}/blobs`);
    const client = new AwsClient({...KEYS, service: 's3', retries: 0});
    const put = async (target, body) => (await client.fetch(target, {method: 'PUT', body})).ok;
    await eventually(() => put(url), 90_000);
    await eventually(() => put(`${url}/notes.txt`, "The operator's own file"), 90_000);

    url.username = KEYS.accessKeyId;
    url.password = encodeURIComponent(KEYS.secretAccessKey);
    async function stop() {
        weed.kill('SIGKILL');
        await exited;
        await rm(folder, {recursive: true, force: true});
    }
    return {url: url.href, stop};
}

test('two servers share one S3-compatible store', needsSeaweed, async (t) => {
    const bucket = await startBucket();
    const server = await startTestServer({S3_URL: bucket.url});
    t.after(() => server.stop().then(bucket.stop));
    const ada = await server.signUp('ada');
    const elsewhere = createClient((await server.startCopy()).url, ada.token);
    const storedKeys = () => Readable.from(server.ctx.blobs.keys()).toArray();

    for (const size of [200 * KB, 10 * MB, 12 * MB + 1]) {
        await t.test(`${size} bytes go up through one, and come down through the other`, async () => {
            const bytes = randomBytes(size);
            const {id} = await ada.api.upload('/files', {name: `${size}.bin`, bytes});
            assert.ok(bytes.equals(await elsewhere.get(`/files/${id}`)));
            const slice = await elsewhere.get(`/files/${id}`, undefined, {range: 'bytes=1000-150000'});
            assert.ok(bytes.subarray(1000, 150001).equals(slice));
            assert.ok(!existsSync(path.join(server.ctx.settings.dataDir, 'blobs')));
        });
    }

    await t.test('only unreferenced blobs are collected', async () => {
        const before = await storedKeys();
        await storeContent(server.ctx, randomBytes(MB));
        await server.advance(DAY);
        await server.advance(8 * DAY);
        assert.deepEqual(await storedKeys(), before);
        assert.deepEqual((await server.ctx.callHooks('audit', server.ctx)).flat(), []);
    });

    await t.test('without the store, an upload is refused as temporary', async () => {
        await bucket.stop();
        await assert.rejects(ada.api.upload('/files', {name: 'late.bin', bytes: randomBytes(MB)}), {status: 503});
    });
});
