import assert from 'node:assert/strict';
import {Readable} from 'node:stream';
import {test} from 'node:test';
import fc from 'fast-check';
import {MAX_MESSAGE_BYTES} from '../../../common/limits.js';
import {parseSearch} from '../../../common/mail/search.js';
import {wordsOf} from '../../../common/mail/words.js';
import {MB} from '../../../common/units.js';
import {hashContent, inWireForm} from '../../../server/mail/parsing/rawText.js';
import {readMbox, writeMboxEntry} from '../../../server/mail/transfer/mbox.js';

fc.configureGlobal({seed: 1, numRuns: 200});

const DATE = new Date('2024-02-29T01:02:03Z');
const awkwardLine = fc.oneof(
    fc.constantFrom('', 'From ', '>From x', '>>From x', 'From a@b Mon Jan  2 10:00:00 2023', 'A: b', 'x'.repeat(900)),
    fc.string(),
);
const message = fc.array(awkwardLine).map((lines) => Buffer.from(['Subject: x', '', ...lines, ''].join('\r\n')));
const readAll = (chunks) => Readable.from(readMbox(chunks)).toArray();

function* cut(bytes, size) {
    for (let at = 0; at < bytes.length; at += size) yield bytes.subarray(at, at + size);
}

test('an mbox gives back what was written, wherever its chunks are cut', () =>
    fc.assert(
        fc.asyncProperty(fc.array(message), fc.integer({min: 1, max: 3000}), async (messages, size) => {
            const mbox = Buffer.concat(messages.flatMap((raw) => [...writeMboxEntry(raw, DATE, '')]));
            assert.deepEqual(
                await readAll(cut(mbox, size)),
                messages.map((raw) => ({raw, date: DATE})),
            );
        }),
    ));

test('a message past the size limit is passed over, and the next one is read', async () => {
    const filler = Array(MAX_MESSAGE_BYTES / MB).fill(Buffer.alloc(MB, 'x'));
    const found = await readAll([Buffer.from('From -\nA: 1\n\n'), ...filler, Buffer.from('\n\nFrom -\nA: 2\n')]);
    assert.deepEqual(
        found.map(({raw}) => raw && String(raw)),
        [null, 'A: 2\n'],
    );
});

test('a separator that a list archive has doubled still parts two messages', async () => {
    const separator = 'From a@b.example  Mon Jan  2 10:00:00 2023\n';
    const found = await readAll([Buffer.from(`${separator}A: 1\n\n${separator}>${separator}A: 2\n`)]);
    assert.deepEqual(
        found.map(({raw}) => String(raw)),
        ['A: 1\n', 'A: 2\n'],
    );
});

test('line ends and trace headers do not change the content, but any text does', () =>
    fc.assert(
        fc.property(message, (raw) => {
            const saved = Buffer.from(String(raw).replaceAll('\r\n', '\n'));
            assert.deepEqual(inWireForm(saved), raw);
            assert.equal(hashContent(Buffer.from(`Received: by a;\n today\n${saved}`)), hashContent(raw));
            assert.notEqual(hashContent(Buffer.from(`${raw}.`)), hashContent(raw));
        }),
    ));

test('words hold no space or punctuation, so they are safe in a query', () =>
    fc.assert(
        fc.property(fc.string({unit: 'binary'}), (text) => {
            const {words, from} = parseSearch(`from:"${text}" ${text}`);
            for (const word of [...words, ...from]) assert.match(word, /^[^\s\p{Cc}\p{P}\p{Sm}]+$/u);
        }),
    ));

test('words lose their capitals, accents and widths', () => {
    assert.deepEqual(wordsOf('Straße, CAFÉ/cafe\u0301 Łódź ＡＢＣ１ İstanbul'), [
        'strasse',
        'cafe',
        'lodz',
        'abc1',
        'istanbul',
    ]);
    assert.deepEqual(wordsOf('会議室3F'), ['会議室', '議室', '室', '3f']);
});

test('a search is read with its operators, in the time zone of whoever typed it', () => {
    assert.deepEqual(parseSearch('From:"Ana Test" to: ben plan IS:unread has:attachment after:2026/1/5 is:great', 60), {
        from: ['ana', 'test'],
        to: ['ben'],
        subject: [],
        words: ['plan', 'is', 'great'],
        read: false,
        hasAttachment: true,
        after: new Date('2026-01-04T23:00:00Z'),
    });
    for (const day of ['01/02/2026', '2026-02-30', 'monday']) assert.equal(parseSearch(`before:${day}`).badDate, day);
});
