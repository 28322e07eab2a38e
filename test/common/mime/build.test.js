import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import PostalMime from 'postal-mime';
import {buildMessage} from '../../../common/mime/build.js';
import {buildPayload, wrapEncrypted} from '../../../common/mime/pgpMime.js';

const awkward = fc.constantFrom(' ', '  ', '"', '\\', '=?', '?=', '=_0_part', '.', 'From ', 'x'.repeat(90), ';', ',');
const words = (...extra) =>
    fc.string({unit: fc.oneof(fc.string({unit: 'grapheme', maxLength: 6}), awkward, ...extra), maxLength: 25});
const line = words().map((text) => `a${text}z`);
const asText = (bytes) => Buffer.from(bytes).toString('latin1');

test('another reader gets back what was written, from short lines of ASCII', async () => {
    const cases = fc.record({
        name: line,
        subject: line,
        text: words(fc.constant('\n')),
        bytes: fc.uint8Array({maxLength: 400}),
    });
    const roundTrip = fc.asyncProperty(cases, async ({name, subject, text, bytes}) => {
        const from = {name, address: 'ada@letterlock.test'};
        const raw = buildMessage({from, subject, text: `${text}.`, attachments: [{name, mime: 'image/png', bytes}]});
        assert.match(asText(raw), /^([\t -~]{0,100}\r\n)+$/);

        const read = await PostalMime.parse(raw);
        assert.equal(read.subject, subject);
        assert.equal(read.from.address, from.address);
        assert.equal(read.text.trimEnd(), `${text}.`);
        assert.equal(read.attachments[0].filename, name);
        assert.deepEqual(new Uint8Array(read.attachments[0].content), bytes);
    });
    await fc.assert(roundTrip, {seed: 1, numRuns: 200});
});

test('no value can add a header', async () => {
    const hostile = 'x\r\nBcc: eve@outside.example\r\n\r\nbody';
    const raw = buildMessage({
        from: {name: hostile, address: hostile},
        subject: hostile,
        messageId: hostile,
        references: [hostile],
        headers: {Comments: hostile},
        attachments: [{name: hostile, mime: hostile, contentId: hostile, bytes: new Uint8Array(1)}],
    });
    assert.doesNotMatch(asText(raw), /^(Bcc|body)/m);
});

test('the same fields give the same bytes, and an invitation is an alternative', () => {
    const fields = {
        messageId: 'a@b.example',
        date: new Date(0),
        text: 'Come',
        calendar: {method: 'REQUEST', text: 'BEGIN:VCALENDAR'},
    };
    assert.deepEqual(buildMessage(fields), buildMessage(fields));
    assert.match(asText(buildMessage(fields)), /multipart\/alternative[^]*text\/calendar; method=REQUEST/);
});

test('the subject travels inside the encryption only', () => {
    const fields = {from: 'ada@letterlock.test', subject: 'Merger', text: 'Yes'};
    assert.match(
        asText(buildPayload(fields)),
        /^Subject: Merger\r\n[^]*^HP-Outer: Subject: \[\.\.\.]\r\n[^]*hp="cipher"/m,
    );
    assert.doesNotMatch(asText(wrapEncrypted(fields, new Uint8Array(3))), /Merger|Yes/);
});
