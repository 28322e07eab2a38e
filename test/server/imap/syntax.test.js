import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {Refusal} from '../../../common/errors.js';
import {COMMANDS} from '../../../server/imap/commands/index.js';
import {CommandReader} from '../../../server/imap/syntax/commandReader.js';
import {formatDateTime, readDateTime} from '../../../server/imap/syntax/dates.js';
import {matchesPattern} from '../../../server/imap/syntax/patterns.js';
import {formatSet, intersectRanges, readSet, resolveSet, toRanges} from '../../../server/imap/syntax/sequenceSet.js';
import {decodeUtf7, encodeUtf7, formatAstring, formatString} from '../../../server/imap/syntax/strings.js';
import {Hangup} from '../../../server/net/input.js';
import {literal} from '../../support/imap.js';
import {packetSizes, scriptedConnection} from '../../support/scriptedConnection.js';

fc.configureGlobal({seed: 3501, numRuns: 200});

async function readerOf(text, sizes) {
    const connection = scriptedConnection(text, sizes);
    const reader = new CommandReader(connection, 10_000);
    await reader.nextLine();
    return {reader, connection};
}

const textOf = (...units) => fc.string({unit: fc.constantFrom(...units), maxLength: 12});

test('strings come through in every form, wherever the input is split', () => {
    const text = textOf('a', 'NIL', ' ', '"', '\\', '(', ')', '{3}', '{1+}', '\r', '\n', '\xe9');
    const written = fc.tuple(text, fc.constantFrom(formatString, formatAstring, literal));
    const property = fc.asyncProperty(fc.array(written), packetSizes, async (strings, sizes) => {
        const list = strings.map(([value, format]) => format(value)).join(' ');
        const {reader, connection} = await readerOf(`(${list})\r\nnext\r\n`, sizes);
        assert.deepEqual(
            await reader.list(() => reader.string()),
            strings.map(([value]) => value),
        );
        assert.ok(reader.atEnd);
        assert.equal(await connection.input.readLine(10), 'next');
    });
    return fc.assert(property);
});

test('any arguments are read or refused, the same however they are split, and never spill into the next command', () => {
    const starts = [
        'FETCH 1:* ',
        'FETCH 2 (BODY[',
        'SEARCH ',
        'SEARCH OR ',
        'STORE 1 ',
        'LIST ',
        'SELECT a ',
        'STATUS a ',
        'ID ',
    ];
    const words =
        `( ) [ ] 1 * % 2:4 0 <0.5> "" "a\\"b" " \\Seen NOT ALL UID TEXT HEADER.FIELDS BODY[ +FLAGS RETURN CHARSET
        MODSEQ QRESYNC ON 1-Feb-2025 MESSAGES constructor \0 \xff`.split(/\s+/);
    const piece = fc.oneof(fc.constant(' '), fc.constantFrom(...words, literal('x NOOP\r\n')));

    async function outcomeOf(command, sizes) {
        const {reader, connection} = await readerOf(`${command}\r\nnext\r\n`, sizes);
        let outcome;
        try {
            outcome = JSON.stringify(await COMMANDS.get(reader.word()).parse(reader, {}));
            reader.end();
        } catch (error) {
            assert.ok(error instanceof Refusal, error);
            outcome = error.message;
            await reader.skipRest(100);
        }
        assert.equal(await connection.input.readLine(10), 'next');
        return outcome;
    }
    const property = fc.asyncProperty(
        fc.constantFrom(...starts),
        fc.array(piece),
        packetSizes,
        async (start, pieces, sizes) => {
            assert.equal(await outcomeOf(start + pieces.join(''), sizes), await outcomeOf(start + pieces.join('')));
        },
    );
    return fc.assert(property, {numRuns: 1000});
});

test('input that ends inside a literal ends the conversation', async () => {
    const {reader} = await readerOf('{10+}\r\nshort');
    await assert.rejects(reader.string(), Hangup);
});

test('sets survive being written and read, and intersect as their members do', () => {
    const numbers = fc
        .uniqueArray(fc.integer({min: 1, max: 20}), {minLength: 1})
        .map((list) => list.sort((a, b) => a - b));
    const property = fc.asyncProperty(numbers, numbers, async (some, others) => {
        const {reader} = await readerOf(`*,${formatSet(some)},${some.toReversed()}\r\n`);
        assert.deepEqual(resolveSet(readSet(reader), some.at(-1)), toRanges(some));
        const common = some.filter((number) => others.includes(number));
        assert.deepEqual(intersectRanges(toRanges(some), toRanges(others)), toRanges(common));
    });
    return fc.assert(property);
});

test('times survive being written and read', () => {
    const property = fc.asyncProperty(fc.integer(), async (seconds) => {
        const {reader} = await readerOf(`${formatDateTime(seconds * 1000)}\r\n`);
        assert.equal(readDateTime(reader).getTime(), seconds * 1000);
    });
    return fc.assert(property);
});

test('modified UTF-7 carries any name, and has one spelling for each', () => {
    fc.assert(fc.property(fc.string({unit: 'binary'}), (name) => decodeUtf7(encodeUtf7(name)) === name));
    assert.equal(encodeUtf7('Été & 台北'), '&AMk-t&AOk- &- &U,BTFw-');
    for (const wrong of ['a&b', '&AGE-', '&2D0-', '&AOk', 'é']) assert.equal(decodeUtf7(wrong), null);
});

test('LIST patterns match as the regular expressions that they stand for', () => {
    const property = fc.property(textOf('a', 'b', '/'), textOf('a', '/', '*', '%'), (path, pattern) => {
        const expression = new RegExp(`^${pattern.replaceAll('*', '.*').replaceAll('%', '[^/]*')}$`);
        assert.equal(matchesPattern(path, pattern), expression.test(path));
    });
    fc.assert(property, {numRuns: 2000});
    assert.equal(matchesPattern('a'.repeat(200), `${'%a'.repeat(100)}b`), false);
});
