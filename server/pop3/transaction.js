// The commands after sign-in (RFC 1939 §5 to §7).
import {invalid} from '../../common/errors.js';
import {chunksOf} from '../mail/openFolders/views.js';
import {listCapabilities} from './authorization.js';
import {topOf, writeMultiline} from './messageText.js';

/** @param write adds what is listed about a message to the output */
const listing = (write) =>
    async function ({connection, maildrop, ok}, rest) {
        const {output} = connection;
        const writeLine = (position) => write(output.number(position + 1).text(' '), maildrop, position).text('\r\n');
        if (rest.trim()) {
            const position = maildrop.find(rest.trim());
            output.text('+OK ');
            return writeLine(position);
        }

        ok('The list follows.');
        const positions = maildrop.unmarked();
        for (let at = 0; at < positions.length; at++) if (writeLine(positions[at]).isFull) await connection.flush();
        output.text('.\r\n');
    };

async function sendMessage({ctx, connection, maildrop, ok}, number, cut) {
    const position = maildrop.find(number);
    const size = maildrop.index.sizes[position];
    const chunks = chunksOf(ctx, await maildrop.contentAt(position), 0, size);
    ok(cut ? 'The top follows.' : `${size} octets`);
    await connection.midAnswer(writeMultiline(connection, cut ? cut(chunks) : chunks));
}

export const TRANSACTION = new Map(
    Object.entries({
        CAPA: listCapabilities,
        LIST: listing((output, {index}, at) => output.number(index.sizes[at])),
        UIDL: listing((output, {index, uidValidity}, at) =>
            output.number(uidValidity).text('.').number(index.uids[at]),
        ),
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
