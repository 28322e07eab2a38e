import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {after, before, describe, test} from 'node:test';
import nodemailer from 'nodemailer';
import {MAX_ATTACHMENT_BYTES, MAX_MESSAGE_BYTES} from '../../../common/limits.js';
import {readMessage} from '../../../common/mime/read.js';
import {MINUTE} from '../../../common/units.js';
import {sendBySmtp} from '../../../dev/relay.js';
import {DOMAINS} from '../../support/accounts.js';
import {createCertificate} from '../../support/certificate.js';
import {eventually} from '../../support/eventually.js';
import {decryptAs, encryptTo, mailBytes, OUTSIDER, signUpForMail} from '../../support/mail.js';
import {freePorts} from '../../support/ports.js';
import {needsRoot, startPostfix} from '../../support/postfix.js';
import {startServerProcess} from '../../support/serverProcess.js';
import {createSurroundings} from '../../support/surroundings.js';

// On loopback, but not among Postfix's own networks.
const STRANGER_IP = '127.0.0.2';

describe('behind Postfix, with a 512 MB heap', needsRoot, () => {
    let surroundings, server, postfix, port, ada, ben;
    before(async () => {
        surroundings = await createSurroundings();
        [port] = await freePorts(1);
        const environment = {SMTP_RELAY_URL: `smtp://127.0.0.1:${port}`, NODE_OPTIONS: '--max-old-space-size=512'};
        server = await startServerProcess(surroundings, environment);
        const {certFile, keyFile} = await createCertificate();
        postfix = await startPostfix(port, {
            relay_domains: DOMAINS.join(' '),
            relay_transport: `relay:[127.0.0.1]:${server.ports.smtp}`,
            // The test relay stands for the rest of the internet.
            relayhost: `[127.0.0.1]:${surroundings.relay.port}`,
            smtpd_tls_cert_file: certFile,
            smtpd_tls_key_file: keyFile,
        });
        ada = await signUpForMail(server, 'ada');
        ben = await signUpForMail(server, 'ben', {domain: DOMAINS[1]});
    });
    after(async () => {
        await Promise.all([postfix?.stop(), server.stop()]);
        await surroundings.remove();
    });

    function sendFromOutside(to, fields) {
        const transport = nodemailer.createTransport({
            host: '127.0.0.1',
            port,
            localAddress: STRANGER_IP,
            ignoreTLS: true,
        });
        return transport.sendMail({envelope: {from: OUTSIDER, to}, raw: mailBytes({to, ...fields})});
    }

    test("outside mail is judged by the real client's address", async () => {
        await sendFromOutside(ada.address, {subject: 'From afar'});
        const {headers} = await ada.api.get(`/messages/${(await ada.find('From afar')).id}`);
        assert.ok(headers.includes(`client-ip=${STRANGER_IP}`), headers);

        await sendFromOutside(ada.address, {subject: 'Trust me', from: ben.address});
        assert.equal((await ada.find('Trust me', 'spam')).spamReason, 'forged');
    });

    test('strangers reach neither unknown addresses nor other domains', async () => {
        await assert.rejects(sendFromOutside(`nobody@${DOMAINS[0]}`), {responseCode: 550});
        await assert.rejects(sendFromOutside('someone@else.example'), {responseCode: 554});
    });

    test("Postfix's bounce reaches the Inbox and marks the sent message", async () => {
        surroundings.relay.refuse = (address) =>
            address.startsWith('gone') && {responseCode: 550, message: 'Moved away'};
        const {id} = await ada.send({to: [OUTSIDER, 'gone@outside.example']});
        const [gone, reached] = (await ada.settled(id, 'failed')).recipients;
        assert.deepEqual([gone.reason, reached.status], ['550 Moved away', 'sent']);
        await ada.find('Undelivered Mail Returned to Sender');
        await surroundings.relay.takeMailTo(OUTSIDER);
    });

    test('an encrypted message with 25 MB attached arrives whole, its signature intact', async () => {
        const bytes = randomBytes(MAX_ATTACHMENT_BYTES);
        const ciphertext = await encryptTo([ada, ben], mailBytes({attachments: [{name: 'film.bin', bytes}]}));
        const {id} = await ada.api.upload('/attachments', {name: 'message', bytes: ciphertext});
        await ada.send({to: [ben.address], ciphertext: {id}});

        const arrived = await eventually(async () => (await ben.list())[0] ?? false, 2 * MINUTE);
        const {attachments} = await readMessage(await decryptAs(ben, await ben.api.get(`/messages/${arrived.id}/raw`)));
        assert.ok(bytes.equals(attachments[0].bytes));
    });

    test('the inbound port refuses a message past its size limit', async () => {
        const raw = Buffer.concat([mailBytes(), Buffer.alloc(MAX_MESSAGE_BYTES, `${'x'.repeat(998)}\r\n`)]);
        await assert.rejects(sendBySmtp(server.ports.smtp, {from: OUTSIDER, to: [ada.address], raw}), {
            responseCode: 552,
        });
    });
});
