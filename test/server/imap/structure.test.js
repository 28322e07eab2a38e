import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {MAX_DESCRIBED_ADDRESSES, MAX_DESCRIBED_PARTS, MAX_MIME_DEPTH} from '../../../common/limits.js';
import {formatBody, formatEnvelope} from '../../../server/imap/fetch/structures.js';
import {describeStructure} from '../../../server/mail/structure/describe.js';
import {admitting, buildFilter, NO_FILTER, readFilter, tabulate} from '../../../server/mail/structure/grams.js';
import {foldText, textRanges} from '../../../server/mail/structure/text.js';
import {packetSizes, splitIntoPackets} from '../../support/scriptedConnection.js';

fc.configureGlobal({seed: 2046, numRuns: 300});

const rootOf = (text) => JSON.parse(describeStructure(Buffer.from(text, 'latin1')).structure);
const childrenOf = (part) => (part.message ? [part.message] : (part.parts ?? []));

test('the parts of any bytes nest in order, and their lines are counted right', () => {
    const pieces = [
        'Content-Type: multipart/mixed; boundary=b\n',
        'Content-Type: message/rfc822\r\n',
        'To: ',
        '--b\n',
        '--b--',
    ];
    const mail = fc.string({
        unit: fc.constantFrom(...pieces, '\r\n', '\n', ...'x "(<:;@,\\\0'),
        maxLength: 40,
        size: 'max',
    });
    function check(text, part) {
        assert.equal(part.lines, text.slice(part.body, part.end).split('\n').length - 1);
        const offsets = [part.start, part.body, ...childrenOf(part).flatMap(({start, end}) => [start, end]), part.end];
        assert.deepEqual(
            offsets,
            offsets.toSorted((a, b) => a - b),
        );
        childrenOf(part).forEach((child) => check(text, child));
    }
    const property = fc.property(fc.constantFrom('', `${pieces[0]}\n`), mail, (start, rest) => {
        const root = rootOf(start + rest);
        check(start + rest, root);
        assert.ok(!(formatBody(root, true) + formatEnvelope(root.envelope)).includes('\0'));
    });
    fc.assert(property);
});

test('a filter never rules out text that its message has, whichever others it is tabulated with', () => {
    const texts = fc.array(fc.string({unit: 'grapheme', size: 'medium'}).map(foldText), {minLength: 1, maxLength: 5});
    const property = fc.property(texts, fc.nat(50), fc.nat(20), (some, start, length) => {
        const filters = [];
        return some.every((text) => {
            filters.push(readFilter(buildFilter(text)));
            const tables = tabulate(filters);
            return filters.every((_, at) => admitting(some[at].slice(start, start + length))(tables).includes(at));
        });
    });
    fc.assert(property);
});

test('filters stored by earlier releases stay valid', () => {
    const stored = Buffer.from('898804184c00084944c000', 'hex');
    const tables = tabulate([stored, NO_FILTER].map(readFilter));
    assert.deepEqual(admitting(foldText('Folded letters, résumé'))(tables), [0, 1]);
    assert.deepEqual(admitting('ENVELOPE')(tables), [1]);
});

test('encoded text reads the same however it is cut into chunks', () => {
    const encoders = {
        base64: (bytes) => bytes.toString('base64').replace(/.{5}/g, '$&\r\n'),
        'quoted-printable': (bytes) => bytes.toString('hex').replace(/../g, '=$&').replace(/.{9}/g, '$&=\r\n'),
    };
    const property = fc.property(fc.string({unit: 'grapheme-composite'}), packetSizes, (text, sizes) => {
        for (const [name, encode] of Object.entries(encoders)) {
            const body = encode(Buffer.from(text));
            const [{decode}] = textRanges(rootOf(`Content-Transfer-Encoding: ${name}\r\n\r\n${body}`));
            const chunks = splitIntoPackets(body, sizes);
            assert.equal(chunks.map((chunk) => decode(chunk, chunk === chunks.at(-1))).join(''), foldText(text));
        }
    });
    fc.assert(property);
});

test('base64 that is padded on every line, and stray equals signs, are read', () => {
    const read = (encoding, body) =>
        textRanges(rootOf(`Content-Transfer-Encoding: ${encoding}\n\n`))[0].decode(Buffer.from(body), true);
    assert.equal(read('base64', 'YQ==\r\nYmM=\r\n'), 'ABC');
    assert.equal(read('quoted-printable', '1+1=2 =3d= \nx=4'), '1+1=2 =X=4');
});

test('mail past the limits of depth, parts and addresses is still described', () => {
    const depthOf = (part) => (part.message ? 1 + depthOf(part.message) : 0);
    assert.equal(depthOf(rootOf('Content-Type: message/rfc822\n\n'.repeat(10 * MAX_MIME_DEPTH))), MAX_MIME_DEPTH);

    const wide = `Content-Type: multipart/mixed; boundary=b\n\n${'--b\n\nx\n'.repeat(2 * MAX_DESCRIBED_PARTS)}`;
    const {parts} = rootOf(wide);
    assert.ok(parts.length <= MAX_DESCRIBED_PARTS);
    assert.equal(parts.at(-1).end, wide.length);

    const crowded = rootOf(`To: ${'a@b,'.repeat(2 * MAX_DESCRIBED_ADDRESSES)}\n\n`);
    assert.equal(crowded.envelope.to.length, MAX_DESCRIBED_ADDRESSES);
});
