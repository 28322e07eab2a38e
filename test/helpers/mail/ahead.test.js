import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import * as openpgp from 'openpgp';
import {wrapEncrypted} from '../../../common/mime/pgpMime.js';
import {MB} from '../../../common/units.js';
import {lock} from '../../../helpers/keys/lock.js';
import {fetchAhead, noteDrawn} from '../../../helpers/mail/ahead.js';
import {loadContent, openedContentQuery} from '../../../helpers/mail/content.js';
import {eventually} from '../../support/eventually.js';
import {signUpWithDevice} from '../../support/keys.js';
import {mailBytes, OUTSIDER} from '../../support/mail.js';
import {startTestServer} from '../../support/server.js';

const server = await startTestServer();
after(() => server.stop());
const ana = await signUpWithDevice(server, 'ana');
const account = ana.device;

/** As GnuPG writes it. @returns its row */
async function receiveCompressed(size) {
    const attachments = [{name: 'zeros', mime: 'application/octet-stream', bytes: new Uint8Array(size)}];
    const message = await openpgp.createMessage({binary: new Uint8Array(mailBytes({attachments}))});
    const ciphertext = await openpgp.encrypt({
        message: message.compress(openpgp.enums.compression.zlib),
        encryptionKeys: await openpgp.readKey({armoredKey: account.user.publicKey}),
        format: 'binary',
    });
    const messageId = `<${size}@outside.example>`;
    const raw = Buffer.from(wrapEncrypted({from: OUTSIDER, messageId}, ciphertext));
    await server.receive({from: OUTSIDER, to: [ana.address], raw});
    return {...(await ana.list()).find(({messageIdHeader}) => messageIdHeader === messageId), account};
}

const openingOf = (row) => account.queryClient.getQueryState(openedContentQuery(account, row).queryKey);

test('rows in sight are decrypted ahead and stay unread, unless they unpack to much or the keys are locked', async (t) => {
    const [small, swelling] = [await receiveCompressed(10), await receiveCompressed(5 * MB)];
    for (const row of [small, swelling]) t.after(noteDrawn(row));
    await eventually(() => [small, swelling].every((row) => openingOf(row)?.fetchStatus === 'idle'));
    assert.equal(openingOf(small).data.files[0].bytes.length, 10);
    assert.ok(!openingOf(swelling).data, 'it is held in memory');
    assert.ok((await ana.list()).every(({read}) => !read));

    const {files} = await loadContent(account, await ana.api.get(`/messages/${swelling.id}`));
    assert.equal(files[0].bytes.length, 5 * MB);

    lock(account);
    await fetchAhead(small);
    assert.equal(openingOf(small), undefined);
});
