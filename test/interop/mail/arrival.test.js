import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {htmlToText} from '../../../common/html/toText.js';
import {analyseMessage} from '../../../server/mail/parsing/analysis.js';
import {auditAndStop, OUTSIDER, signUpForMail} from '../../support/mail.js';
import {expectedSamples, needsSamples, readSample} from '../../support/samples.js';
import {startTestServer} from '../../support/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => auditAndStop(server));

const samplesEndingIn = (ending) => expectedSamples('mail').filter(([name]) => name.endsWith(ending));

test("other programs' mail arrives by SMTP and reads right through the API", needsSamples, async (t) => {
    const {api, address, list} = await signUpForMail(server, 'ada');
    for (const [file, expected] of samplesEndingIn('.eml')) {
        await t.test(file, async () => {
            await server.receive({from: OUTSIDER, to: [address], raw: readSample('mail', file)});
            const [{id}] = await list();
            const {subject, from, attachments, bodyHtml} = await api.get(`/messages/${id}`);
            assert.deepEqual([subject, from.toLowerCase()], [expected.subject ?? '', expected.from.toLowerCase()]);
            assert.ok(
                htmlToText(bodyHtml, {links: false})
                    .replace(/\s+/g, ' ')
                    .includes(expected.textContains ?? ''),
            );
            assert.ok((await list('inbox', {q: expected.textContains ?? subject})).some((found) => found.id === id));
            for (const name of expected.attachments) {
                const attachment = attachments.find((listed) => listed.name === name);
                assert.equal((await api.get(`/messages/${id}/attachments/${attachment.id}`)).length, attachment.size);
            }
        });
    }
});

test('an mbox imports the same with either line end', needsSamples, async () => {
    const [[file, expected]] = samplesEndingIn('.mbox');
    for (const [local, lineEnd] of Object.entries({unix: '\n', windows: '\r\n'})) {
        const {api, path, list} = await signUpForMail(server, local);
        const bytes = Buffer.from(readSample('mail', file).toString('latin1').replace(/\r?\n/g, lineEnd), 'latin1');
        assert.equal((await api.upload(`${path}/import`, {name: file, bytes})).imported, expected.count);
        assert.deepEqual(
            (await list()).reverse().map(({subject, from}) => ({subject, from})),
            expected.messages,
        );
    }
});

test("other servers' bounces name a message and a recipient, and no other mail does", needsSamples, async () => {
    for (const [file] of samplesEndingIn('.eml')) {
        const {bounce} = await analyseMessage(readSample('mail', file));
        assert.equal(bounce !== null, file.startsWith('bounce-'), file);
        if (bounce) assert.match(`${bounce.messageId} ${bounce.failures[0].address}`, /^<\S+> \S+@\S+$/);
    }
});
