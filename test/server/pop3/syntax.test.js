import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {signedOut} from '../../../common/errors.js';
import {answerCommand, greet} from '../../../server/pop3/listener.js';
import {topOf, writeMultiline} from '../../../server/pop3/messageText.js';
import {binary, lines} from '../../support/lineClient.js';
import {packetSizes, scriptedConnection, splitIntoPackets} from '../../support/scriptedConnection.js';

fc.configureGlobal({seed: 1939, numRuns: 300});

async function multilineOf(chunks) {
    const connection = scriptedConnection('');
    await writeMultiline(connection, chunks);
    return connection.written();
}

const lineOf = (options) => fc.string({unit: fc.constantFrom('.', 'a', ' ', '\xff'), maxLength: 3, ...options});

test('every line gets one answer and every password arrives whole, wherever the input is split', () => {
    const noise = fc.string({
        unit: fc.constantFrom('RETR', 'STLS', 'AUTH x', 'constructor', ' ', '1', '\r', '\0', '\xff'),
    });
    const attempts = fc.array(fc.tuple(noise, fc.string({unit: 'grapheme'})));
    const property = fc.asyncProperty(attempts, packetSizes, async (pairs, sizes) => {
        const commands = pairs.flatMap(([line, password]) => [line, 'user ada', `PASS ${binary(password)}`]);
        const passwords = [];
        const connection = Object.assign(scriptedConnection(lines(...commands), sizes), {
            signIn({password}) {
                passwords.push(password);
                throw signedOut();
            },
        });
        const session = greet({}, connection);
        for (let left = commands.length; left > 0; left--) await answerCommand(session);

        assert.deepEqual(
            passwords,
            pairs.map(([, password]) => password),
        );
        assert.deepEqual(connection.written().match(/^\S+/gm), [
            '+OK',
            ...pairs.flatMap(() => ['-ERR', '+OK', '-ERR']),
        ]);
    });
    return fc.assert(property);
});

test('a message and its top go out with dots doubled and lines ended, wherever they are split', () => {
    const header = fc.array(lineOf({minLength: 1}));
    const lineEnd = fc.constantFrom('\r\n', '\n');
    const property = fc.asyncProperty(
        header,
        fc.array(lineOf()),
        lineEnd,
        fc.nat(5),
        packetSizes,
        async (fields, body, end, count, sizes) => {
            const chunks = splitIntoPackets([...fields, '', ...body, ''].join(end), sizes);
            const expected = (shown) =>
                lines(...[...fields, '', ...shown].map((line) => line.replace(/^\./, '..')), '.');
            assert.equal(await multilineOf(chunks), expected(body));
            assert.equal(await multilineOf(topOf(chunks, count)), expected(body.slice(0, count)));
        },
    );
    return fc.assert(property);
});
