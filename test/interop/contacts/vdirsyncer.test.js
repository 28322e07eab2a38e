import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {mkdir, mkdtemp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {test} from 'node:test';
import {promisify} from 'node:util';
import {vcard} from '../../support/contacts.js';
import {startTestServer} from '../../support/server.js';

const UNKNOWN_TO_US = [
    'item1.URL:https://mira.example',
    'item1.X-ABLabel:Blog',
    'X-SHOE-SIZE;UNIT=eu:39',
    'GEO:52.5;13.4',
];

const configuration = (folder, url, {address, password}) => `
[general]
status_path = "${folder}/status"
[pair contacts]
a = "local"
b = "remote"
collections = ["from b"]
[storage local]
type = "filesystem"
path = "${folder}/books"
fileext = ".vcf"
[storage remote]
type = "carddav"
url = "${url}"
username = "${address}"
password = "${password}"
`;

test('vdirsyncer finds the book from the bare host, and syncs edits and deletions both ways', async (t) => {
    const server = await startTestServer();
    const folder = await mkdtemp(path.join(os.tmpdir(), 'letterlock-vdirsyncer-'));
    t.after(() => Promise.all([server.stop(), rm(folder, {recursive: true})]));
    const ada = await server.signUp('ada');
    const [book] = (await ada.api.get('/address-books')).items;
    const local = (name = '') => path.join(folder, 'books', book.id, name);
    await mkdir(local(), {recursive: true});
    await writeFile(path.join(folder, 'config'), configuration(folder, server.url, ada));

    const vdirsyncer = (command) => promisify(execFile)('vdirsyncer', ['-c', path.join(folder, 'config'), command]);
    const contacts = async () => (await ada.api.get('/contacts')).items;
    const localCards = async () =>
        Promise.all((await readdir(local())).map(async (name) => ({name, text: await readFile(local(name), 'utf8')})));
    const localCard = async (name) => (await localCards()).find(({text}) => text.includes(`FN:${name}`));

    await writeFile(
        local('mira.vcf'),
        vcard('VERSION:3.0', 'UID:mira', 'FN:Mira Öz', 'N:Öz;Mira;;;', ...UNKNOWN_TO_US),
    );
    await writeFile(local('nils.vcf'), vcard('VERSION:4.0', 'UID:urn:uuid:n/ls', 'FN:Nils'));
    await ada.api.post('/contacts', {name: 'Olga', emails: ['olga@a.example'], publicKey: ada.publicKey});
    await ada.api.post('/contacts', {name: 'Piet'});
    await vdirsyncer('discover');
    await vdirsyncer('sync');
    const [mira, nils] = await contacts();
    assert.deepEqual([(await contacts()).length, (await localCards()).length], [4, 4]);

    await ada.api.patch(`/contacts/${mira.id}`, {phones: ['+90 555 1'], comment: 'Met in İzmir'});
    await ada.api.delete(`/contacts/${nils.id}`);
    const olga = await localCard('Olga');
    await writeFile(local(olga.name), olga.text.replace('END:VCARD', 'NOTE:From the laptop\r\nEND:VCARD'));
    await rm(local((await localCard('Piet')).name));
    await vdirsyncer('sync');

    assert.deepEqual(
        (await contacts()).map(({name, comment, publicKey}) => [name, comment, publicKey]),
        [
            ['Mira Öz', 'Met in İzmir', null],
            ['Olga', 'From the laptop', ada.publicKey],
        ],
    );
    assert.equal((await localCards()).length, 2);
    const lines = (await localCard('Mira')).text.split(/\r?\n/);
    for (const line of [...UNKNOWN_TO_US, 'TEL:+90 555 1', 'NOTE:Met in İzmir']) assert.ok(lines.includes(line), line);
});
