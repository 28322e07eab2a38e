import assert from 'node:assert/strict';
import {connectLines, lines} from './lineClient.js';

export const literal = (text) => `{${text.length}+}\r\n${text}`;

/** A small message. */
export const note = (subject, body = 'Hello.') => lines('From: pat@example.org', `Subject: ${subject}`, '', body);

const toPattern = (expected) =>
    new RegExp(`^${expected.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replaceAll('…', '.*')}$`, 's');

/** An IMAP client that hides nothing. Every command has the tag `t`. It signs in if given an account. */
export async function connectImap(port, account, options) {
    const wire = await connectLines(port, options);

    /** One response with its literals. */
    async function response() {
        let text = '';
        for (let line; (line = await wire.line()) !== null;) {
            const size = line.endsWith('}') && /\{(\d+)\}$/.exec(line)?.[1];
            if (!size) return text + line;
            text += `${line}\r\n${await wire.bytes(Number(size))}`;
        }
        return null;
    }

    /** The responses up to the tagged one, which comes last and without its tag. */
    async function answer() {
        const responses = [];
        for (let next; (next = await response()) !== null; responses.push(next)) {
            if (next.startsWith('t ')) return [...responses, next.slice(2)];
        }
        return [...responses, 'CLOSED'];
    }

    const imap = Object.assign(wire, {
        greeting: await response(),
        response,
        answer,
        run(command) {
            wire.send(`t ${command}\r\n`);
            return answer();
        },
        /** The untagged responses to a command that must succeed. */
        async ok(command) {
            const responses = await imap.run(command);
            assert.match(responses.pop(), /^OK/);
            return responses;
        },
        /** Checks every response to a command, the tagged one too. `…` stands for any text. */
        async expect(command, ...expected) {
            const responses = await imap.run(command);
            const matched = responses.map((text, at) =>
                toPattern(expected[at] ?? '').test(text) ? expected[at] : text,
            );
            assert.deepEqual([command.slice(0, 200), ...matched], [command.slice(0, 200), ...expected]);
        },
        append: (folder, ...messages) => imap.ok(`APPEND ${folder} ${messages.map(literal).join(' ')}`),
        async search(command) {
            const found = (await imap.ok(command)).find((text) => text.startsWith('* SEARCH'));
            return found.split(' ').slice(2).map(Number);
        },
    });
    if (account) await imap.ok(`LOGIN "${account.address}" "${account.password}"`);
    return imap;
}
