// What the app encrypts can always be opened without it: by gpg, from what IMAP and WebDAV hand out.
import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {after, before, test} from 'node:test';
import {readMessage} from '../../../common/mime/read.js';
import {encryptBytes} from '../../../helpers/keys/bytes.js';
import {backUpKeys} from '../../../helpers/keys/ownKeys.js';
import {createSharedKeyring} from '../../../helpers/keys/sharing.js';
import {createDavClient} from '../../support/dav.js';
import {connectImap} from '../../support/imap.js';
import {signUpWithDevice} from '../../support/keys.js';
import {armorIn, openGpg} from '../../support/openPgpPrograms.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

const gpg = openGpg();
let server, ada, ben, mailbox, folder;

before(async () => {
    server = await startTestServer();
    [ada, ben] = [await signUpWithDevice(server, 'ada'), await signUpWithDevice(server, 'ben')];
    const team = await createTeam(ada, [ben]);
    mailbox = await ada.api.post('/mailboxes', {
        workspaceId: team.id,
        local: 'orders',
        domain: 'sealed.test',
        name: 'Orders',
    });
    folder = await ada.api.post('/drive/folders', {workspaceId: team.id, name: 'Contracts', encrypted: true});
    for (const {id} of [mailbox, folder]) {
        await team.grant(ben, id, 'read');
        await createSharedKeyring(ada.device, {resourceId: id});
    }
    gpg.run(['--import'], ada.publicKey);
    gpg.run(['--import'], (await backUpKeys(ben.device, ben.passphrase)).bytes, ben.passphrase);
});
after(() => Promise.all([gpg.close(), server.stop()]));

const decrypt = (data) => gpg.run(['--decrypt'], data, ben.passphrase).stdout;

async function subjectByImap(folderName) {
    const imap = await connectImap(server.ports.imap, ben);
    await imap.ok(`EXAMINE "${folderName}"`);
    const fetched = await imap.ok('FETCH 1 BODY[]');
    await imap.run('LOGOUT');
    return (await readMessage(decrypt(armorIn(fetched.join(''))))).subject;
}

test('mail that was stored encrypted', async () => {
    await ben.api.patch(ben.path, {encryptIncoming: true});
    await ben.receive({subject: 'Your invoice'});
    assert.equal(await subjectByImap('INBOX'), 'Your invoice');
});

test('mail in a shared mailbox', async () => {
    await ben.rawOf(await ada.sendSealed({to: [mailbox.address]}), mailbox.id);
    assert.equal(await subjectByImap(`Shared/${mailbox.address}/INBOX`), 'Merger');
});

test('a file that someone else put in a shared encrypted folder', async () => {
    const content = randomBytes(300_000);
    const bytes = await encryptBytes(ada.device, content, {resourceId: folder.id, name: 'lease.pdf'});
    await ada.api.upload('/files', {name: 'lease.pdf.pgp', bytes}, {folderId: folder.id});
    const dav = createDavClient(server.url, ben);
    const [, {href}] = await dav.propfind(`/dav/files/${ben.address}/`, ['D:getetag'], 1);
    const answer = await dav.request('GET', `${href}lease.pdf.pgp`);
    assert.equal(answer.status, 200);
    assert.deepEqual(decrypt(answer.bytes), content);
});
