import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {hash, randomBytes} from 'node:crypto';
import {mkdir, mkdtemp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {after, before, test} from 'node:test';
import {promisify} from 'node:util';
import {stopAudited} from '../../support/drive.js';
import {startTestServer} from '../../support/server.js';

const AWKWARD_NAMES = [
    'caf\u00e9',
    'cafe\u0301',
    '#1 hit',
    '100% sure',
    '%41',
    'a+b',
    'a b',
    '🎉 party',
    'what?',
    'R&D <draft>',
    'it\'s "so"',
    'semi;colon',
    ' spaces ',
    'back\\slash',
    'مستند',
    '資料',
    '.hidden',
    'ends in (brackets)',
    'CASE',
    'case',
];
let server, ada, url, scratch;

before(async () => {
    server = await startTestServer();
    ada = await server.signUp('ada');
    url = `${server.url}/dav/files/${ada.address}/`;
    scratch = await mkdtemp(path.join(os.tmpdir(), 'letterlock-webdav-'));
});
after(async () => {
    await rm(scratch, {recursive: true});
    await stopAudited(server);
});

async function run(program, args, environment) {
    const options = {cwd: scratch, env: {PATH: process.env.PATH, HOME: scratch, ...environment}};
    return (await promisify(execFile)(program, args, options)).stdout;
}

async function readTree(root) {
    const entries = await readdir(root, {recursive: true, withFileTypes: true});
    const files = entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
    const tree = new Map();
    for (const file of files) tree.set(path.relative(root, file), hash('sha256', await readFile(file)));
    return tree;
}

test('litmus passes 104 of 104', async () => {
    const output = await run('litmus', ['-k', url, ada.address, ada.password]);
    const passed = [...output.matchAll(/of \d+ tests run: (\d+) passed/g)].map(([, count]) => Number(count));
    assert.deepEqual(passed, [16, 13, 30, 41, 4], output);
    assert.doesNotMatch(output, /WARNING/);
});

test('rclone copies 2,000 files with awkward names up and back unchanged', async () => {
    for (let number = 0; number < 2000; number++) {
        const [folder, name] = [number % 20, Math.floor(number / 20) % 20].map((at) => AWKWARD_NAMES[at]);
        const file = path.join(scratch, 'up', folder, String(Math.floor(number / 400)), name);
        await mkdir(path.dirname(file), {recursive: true});
        await writeFile(file, randomBytes(number % 500 === 1 ? 300_000 : number));
    }
    const remote = {
        RCLONE_WEBDAV_URL: url,
        RCLONE_WEBDAV_USER: ada.address,
        RCLONE_WEBDAV_PASS: (await run('rclone', ['obscure', ada.password])).trim(),
    };
    // By itself rclone takes the two spellings of an accent for one name, and skips the second.
    const flags = ['--no-unicode-normalization', '--retries=1', '--low-level-retries=1'];
    const copy = (from, to) => run('rclone', ['copy', from, to, ...flags], remote);
    // rclone waits 10 ms between two requests, so each folder gets a process of its own.
    await Promise.all(AWKWARD_NAMES.map((name) => copy(`./up/${name}`, `:webdav:tree/${name}`)));
    await Promise.all(AWKWARD_NAMES.map((name) => copy(`:webdav:tree/${name}`, `./down/${name}`)));

    const sent = await readTree(path.join(scratch, 'up'));
    assert.equal(sent.size, 2000);
    assert.deepEqual(await readTree(path.join(scratch, 'down')), sent);
});
