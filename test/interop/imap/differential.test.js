import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {seededRandom} from '../../../bench/measure.js';
import {connectImap, literal} from '../../support/imap.js';
import {binary, lines} from '../../support/lineClient.js';
import {expectedSamples, needsSamples, readSample} from '../../support/samples.js';
import {startTestServer} from '../../support/server.js';
import {startDovecot} from './dovecot.js';
import {meaningOf, sectionsOf} from './meaning.js';

const SEEDS = Number(process.env.DIFFERENTIAL_SEEDS ?? 4);
const STEPS = 150;

let server, dovecot, ada;
before(async () => {
    [server, dovecot] = await Promise.all([startTestServer(), startDovecot()]);
    ada = await server.signUp('ada');
});
after(() => Promise.all([server.stop(), dovecot.stop()]));

/** A connection to each server. A command may be a function of the server's place in the pair. */
async function connectBoth() {
    const clients = [await connectImap(server.ports.imap, ada), await connectImap(dovecot.port)];
    const send = (command) => Promise.all(clients.map((imap, at) => imap.run(command.call?.(null, at) ?? command)));
    async function compare(command, project = (meaning) => meaning) {
        const sent = command.call?.(null, 0) ?? command.slice(0, 300);
        const [ours, theirs] = (await send(command)).map((answer) => ({sent, ...project(meaningOf(answer))}));
        assert.deepEqual({[sent]: ours}, {[sent]: theirs});
        return ours;
    }
    return {send, compare};
}

test('real mail is described, cut into sections and searched as Dovecot does it', needsSamples, async (t) => {
    const {compare} = await connectBoth();
    await compare('SELECT INBOX');
    for (const [name, {subject}] of expectedSamples('mail').filter(([file]) => file.endsWith('.eml'))) {
        await t.test(name, async () => {
            // Dovecot mends bare line feeds, where we keep the bytes.
            const raw = readSample('mail', name).toString('latin1').replace(/\r?\n/g, '\r\n');
            await compare(`APPEND INBOX "01-Mar-2024 12:00:00 +0100" ${literal(raw)}`);
            const {fetched} = await compare(
                'FETCH * (INTERNALDATE RFC822.SIZE ENVELOPE BODY BODYSTRUCTURE BODY.PEEK[])',
            );
            for (const section of sectionsOf(Object.values(fetched)[0].BODYSTRUCTURE)) {
                await compare(`FETCH * (BODY.PEEK[${section}] BODY.PEEK[${section}]<20.100>)`);
            }
            const word = subject?.match(/\p{L}{3,}/u)?.[0] ?? 'test';
            for (const key of ['SUBJECT', 'BODY', 'TEXT'])
                await compare(`SEARCH CHARSET UTF-8 ${key} ${literal(binary(word))}`);
        });
    }
});

function commandMaker(random, folders) {
    const upTo = (most) => 1 + Math.floor(random() * most);
    const pick = (...choices) => choices[upTo(choices.length) - 1];
    const word = () => pick('harbour', 'lantern', 'Ferry', 'rope', 'tide', 'anchor');
    const flags = () =>
        `(${['\\Seen', '\\Flagged', '\\Deleted', '\\Answered', '\\Draft', 'Work', '$Junk'].filter(() => random() < 0.25).join(' ')})`;
    const day = () => `0${upTo(5)}-Mar-2024`;

    function message() {
        const header = [`From: ${word()} <${word()}@example.org>`, `${pick('To', 'Cc', 'Bcc')}: ${word()}@example.net`];
        const date = `Date: ${upTo(5)} Mar 2024 ${pick('00:10', '23:50')}:00 ${pick('+0900', '-0700')}`;
        const raw = lines(
            ...header,
            date,
            `Subject: ${word()}`,
            ` ${word()}`,
            '',
            `${word()} `.repeat(upTo(9)) + word(),
        );
        return `${flags()} "${day()} 12:00:00 +0000" ${literal(raw)}`;
    }

    return ({count, uidNext}) => {
        function set(byUid) {
            const number = () => (random() < 0.15 ? '*' : upTo(byUid ? uidNext + 1 : count));
            return Array.from({length: upTo(2)}, () => pick(number(), `${number()}:${number()}`)).join();
        }
        const key = () =>
            pick(
                () =>
                    pick('', 'UN') +
                    pick('SEEN', 'FLAGGED', 'DELETED', 'ANSWERED', 'DRAFT', 'KEYWORD Work', 'KEYWORD $Junk'),
                () =>
                    `${pick('FROM', 'TO', 'CC', 'BCC', 'SUBJECT', 'BODY', 'TEXT', 'HEADER Subject')} ${word().slice(1)}`,
                () => `${pick('', 'SENT')}${pick('BEFORE', 'ON', 'SINCE')} ${day()}`,
                () => pick('ALL', set(false), `UID ${set(true)}`, `${pick('LARGER', 'SMALLER')} ${140 + upTo(60)}`),
                () =>
                    pick(
                        () => `NOT ${key()}`,
                        () => `OR ${key()} ${key()}`,
                        () => `(${key()} ${key()})`,
                    )(),
            )();
        const on = (name, byUid = random() < 0.5) => `${byUid ? 'UID ' : ''}${name} ${set(byUid)}`;
        const append = () => `APPEND ${folders[0]} ${Array.from({length: upTo(4)}, message).join(' ')}`;
        if (count < 3) return append();
        return pick(
            append,
            () =>
                `${on('FETCH')} ${pick('FAST', 'FULL', '(UID RFC822.HEADER)', 'RFC822', 'BODY[TEXT]<3.9>', 'BODY.PEEK[1]')}`,
            () => `${on('STORE')} ${pick('', '+', '-')}FLAGS${pick('', '.SILENT')} ${flags()}`,
            () => `${pick('', 'UID ')}SEARCH ${key()}`,
            () => `${pick('', 'UID ')}SEARCH RETURN (${pick('', 'MIN MAX', 'COUNT ALL')}) ${key()} ${key()}`,
            () => `${on(pick('COPY', 'MOVE'))} ${folders[1]}`,
            () =>
                pick(
                    'EXPUNGE',
                    'MOVE 1 Missing',
                    on('EXPUNGE', true),
                    `STATUS ${folders[1]} (MESSAGES UNSEEN UIDNEXT)`,
                ),
        )();
    };
}

for (let seed = 1; seed <= SEEDS; seed++) {
    test(`seed ${seed}: commands on two connections get Dovecot's answers`, async () => {
        const random = seededRandom(seed * 104_729);
        const folders = [`Main${seed}`, `Other${seed}`];
        const [first, second, returning] = [await connectBoth(), await connectBoth(), await connectBoth()];
        for (const folder of folders) await first.compare(`CREATE ${folder}`);
        for (const pair of [first, second]) await pair.compare(`SELECT ${folders[0]}`);
        await returning.compare('ENABLE QRESYNC');

        const nextCommand = commandMaker(random, folders);
        let state = {count: 0};
        let bookmarks;
        for (let step = 1; step <= STEPS; step++) {
            const {send, compare} = random() < 0.5 ? first : second;
            await send('NOOP');
            const command = nextCommand(state);
            // A server may leave out the flags that a STORE did not change.
            await compare(command, (meaning) =>
                /^(UID )?STORE/.test(command) ? {...meaning, fetched: null} : meaning,
            );
            const all = Object.values((await compare('UID FETCH 1:* FLAGS')).fetched);
            state = {count: all.length, uidNext: Number(all.at(-1)?.UID) + 1};

            if (step % 10 > 0) continue;
            if (bookmarks) await returning.compare((at) => `EXAMINE ${folders[0]} (QRESYNC (${bookmarks[at]}))`);
            const codesIn = (answer) =>
                ['UIDVALIDITY', 'HIGHESTMODSEQ'].map((code) => answer.join().match(`${code} (\\d+)`)[1]);
            bookmarks = (await returning.send(`EXAMINE ${folders[0]}`)).map((answer) => codesIn(answer).join(' '));
            await returning.send('UNSELECT');
        }
    });
}

test("folders are made, listed, renamed and deleted with Dovecot's answers", async () => {
    const {compare} = await connectBoth();
    const changes = ['CREATE t', 'CREATE t/a', 'CREATE t/a/&AOk-', 'CREATE "t/b &- c"', 'CREATE t/a', 'RENAME t/a t/z'];
    for (const change of [...changes, 'RENAME t/none t/y', 'RENAME t/z "t/b &- c"', 'DELETE t/z/&AOk-', 'DELETE t/a']) {
        await compare(change);
        for (const pattern of ['"" t*', 't/ %', '"" t/%/%', '"" (t t/*&AOk-) RETURN (CHILDREN)'])
            await compare(`LIST ${pattern}`);
    }
});
