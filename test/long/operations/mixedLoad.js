// Writes through every protocol at once, remembers what was acknowledged, and checks it afterwards.
import assert from 'node:assert/strict';
import {createHash, randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {ImapFlow} from 'imapflow';
import PostalMime from 'postal-mime';
import {KB} from '../../../common/units.js';
import {sendBySmtp} from '../../../dev/relay.js';
import {createClient, everyItem} from '../../support/client.js';
import {mailBytes, OUTSIDER} from '../../support/mail.js';

// About half are large enough for the blob store.
const bytesOf = (id) =>
    createHash('shake128', {outputLength: id < '8' ? 2 * KB : 200 * KB})
        .update(id)
        .digest();
const textOf = (id) => bytesOf(id).toString('hex').replace(/.{64}/g, '$& ');
const mailOf = (id, to) => mailBytes({to, subject: id, text: textOf(id)});

async function appendByImap({ports, ada}, id) {
    const auth = {user: ada.address, pass: ada.password};
    const client = new ImapFlow({host: '127.0.0.1', port: ports.imap, auth, logger: false}).on('error', () => {});
    try {
        await client.connect();
        assert.ok((await client.append('Archive', mailOf(id, ada.address))).uid);
    } finally {
        client.close();
    }
}

const WRITERS = {
    smtp: ({ports, ada}, id) => sendBySmtp(ports.smtp, {from: OUTSIDER, to: ada.address, raw: mailOf(id, ada.address)}),
    imap: appendByImap,
    send: ({ada, ben}, id) => ada.api.post('/messages', {id, to: [ben.address], subject: id, bodyHtml: textOf(id)}),
    file: ({ada}, id) => ada.api.upload('/files', {name: id, bytes: bytesOf(id)}),
    contact: ({ada}, id) => ada.api.post('/contacts', {name: id}),
};

/** @param world `{ports, ada, ben}` */
export function startMixedLoad(world) {
    const acknowledged = Object.fromEntries(Object.keys(WRITERS).map((kind) => [kind, []]));
    const refusals = [];
    let running = true;

    const loops = Object.entries(WRITERS).map(async ([kind, write]) => {
        while (running) {
            const id = randomUUID();
            await write(world, id).then(
                () => acknowledged[kind].push(id),
                ({responseCode, status}) => refusals.push({kind, code: responseCode ?? status}),
            );
            await sleep(40);
        }
    });
    async function stop() {
        running = false;
        await Promise.all(loops);
    }
    return {acknowledged, refusals, stop};
}

export async function everyMessage(api, folder) {
    const [mailbox] = (await api.get('/mailboxes')).items;
    return everyItem(api, `/mailboxes/${mailbox.id}/messages?folder=${folder}`);
}

// What was not acknowledged may be there or not, but never twice or in part.
function expectEachOnce(found, wanted, what) {
    const distinct = new Set(found);
    assert.equal(found.length, distinct.size, `${what}: something is there twice`);
    assert.deepEqual(
        wanted.filter((id) => !distinct.has(id)),
        [],
        `${what}: acknowledged, but missing`,
    );
}

export async function expectMail(api, folder, ids) {
    const messages = await everyMessage(api, folder);
    expectEachOnce(
        messages.map(({subject}) => subject),
        ids,
        folder,
    );
    for (const {id, subject} of messages) {
        const {text} = await PostalMime.parse(await api.get(`/messages/${id}/raw`));
        assert.ok(text.replace(/\s/g, '') === bytesOf(subject).toString('hex'), `${subject} is whole`);
    }
}

/** Checks all that Ada was told is stored. */
export async function expectStored(url, ada, acknowledged) {
    const api = createClient(url, ada.token);
    for (const [kind, ids] of Object.entries(acknowledged)) assert.ok(ids.length > 0, `no ${kind} write got through`);
    await expectMail(api, 'inbox', acknowledged.smtp);
    await expectMail(api, 'archive', acknowledged.imap);
    await expectMail(api, 'sent', acknowledged.send);
    expectEachOnce(
        (await everyItem(api, '/contacts?q=')).map(({name}) => name),
        acknowledged.contact,
        'contacts',
    );

    const authorization = `Basic ${btoa(`${ada.address}:${ada.password}`)}`;
    for (const id of acknowledged.file) {
        assert.ok(bytesOf(id).equals(await api.get(`/dav/files/${ada.address}/${id}`, undefined, {authorization})));
    }
}
