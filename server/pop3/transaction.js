// The commands after sign-in (RFC 1939 §5 to §7).
import {invalid} from '../../common/errors.js';
import {chunksOf} from '../mail/openFolders/views.js';
import {listCapabilities} from './authorization.js';
import {toMultiline, topOf} from './messageText.js';

const listing = (describe) =>
    async function ({connection, maildrop, ok}, rest) {
        const lineAt = (position) => `${position + 1} ${describe(maildrop, position)}`;
        if (rest.trim()) return ok(lineAt(maildrop.find(rest.trim())));

        ok('The list follows.');
        for (const position of maildrop.unmarked()) {
            connection.write(`${lineAt(position)}\r\n`);
            if (connection.isFull) await connection.flush();
        }
        connection.write('.\r\n');
    };

async function writeAll(connection, texts) {
    for await (const text of texts) {
        connection.write(text);
        if (connection.isFull) await connection.flush();
    }
}

async function sendMessage({ctx, connection, maildrop, ok}, number, cut) {
    const position = maildrop.find(number);
    const size = maildrop.index.sizes[position];
    const chunks = chunksOf(ctx, await maildrop.contentAt(position), 0, size);
    ok(cut ? 'The top follows.' : `${size} octets`);
    await connection.midAnswer(writeAll(connection, toMultiline(cut ? cut(chunks) : chunks)));
}

export const TRANSACTION = new Map(
    Object.entries({
        CAPA: listCapabilities,
        LIST: listing(({index}, position) => index.sizes[position]),
        UIDL: listing(({uniqueIdAt}, position) => uniqueIdAt(position)),
        NOOP: ({ok}) => ok('Done.'),
        RETR: (session, rest) => sendMessage(session, rest.trim()),

        TOP(session, rest) {
            const [, number, lines] = /^(\d+) +(\d{1,10})$/.exec(rest.trim()) ?? [];
            if (!lines) throw invalid('syntax', 'Expected a message number and a number of lines.');
            return sendMessage(session, number, (chunks) => topOf(chunks, Number(lines)));
        },

        STAT({maildrop, ok}) {
            const positions = maildrop.unmarked();
            ok(`${positions.length} ${positions.reduce((sum, position) => sum + maildrop.index.sizes[position], 0)}`);
        },

        DELE({maildrop, ok}, rest) {
            maildrop.marked.add(maildrop.find(rest.trim()));
            ok('It goes to Trash at QUIT.');
        },

        RSET({maildrop, ok}) {
            maildrop.marked.clear();
            ok('Nothing will be deleted.');
        },

        async QUIT(session) {
            session.isOver = true;
            await session.maildrop.trashMarked();
            session.ok('Goodbye.');
        },
    }),
);
