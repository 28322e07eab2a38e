// POP3 (RFC 1939) with CAPA and PIPELINING (RFC 2449), STLS (RFC 2595) and AUTH (RFC 5034).
//
// Invariants:
// - The maildrop is the user's own Inbox as it was at sign-in. Its numbers hold for the whole session.
// - Nothing changes before QUIT, which moves the messages marked by DELE to Trash. Reading marks nothing as read.
// - Every command after sign-in first asks the database whether the credential still stands.
import {invalid} from '../../common/errors.js';
import {MAX_SHORT_COMMAND_BYTES, POP3_IDLE_TIME} from '../../common/limits.js';
import {requireSignedIn} from '../mail/openFolders/folderList.js';
import {Hangup} from '../net/input.js';
import {listenForLines} from '../net/lineListener.js';
import {asRefusal, plainText} from '../net/refusals.js';
import {AUTHORIZATION} from './authorization.js';
import {TRANSACTION} from './transaction.js';

// RFC 3206.
const RESPONSE_CODES = {401: '[AUTH] ', 403: '[AUTH] ', 429: '[SYS/TEMP] ', 503: '[SYS/TEMP] '};

/** @returns the refusal, if the command was refused */
export async function answerCommand(session) {
    const {ctx, connection, actor} = session;
    const line = Buffer.from(await connection.input.readLine(MAX_SHORT_COMMAND_BYTES), 'latin1').toString();
    const [name] = line.split(' ', 1);
    try {
        const run = (actor ? TRANSACTION : AUTHORIZATION).get(name.toUpperCase());
        if (!run) throw invalid('syntax', 'There is no such command at this point.');
        if (actor) await requireSignedIn(ctx, actor);
        await run(session, line.slice(name.length + 1));
        return null;
    } catch (error) {
        if (error instanceof Hangup) throw error;
        const refusal = asRefusal(ctx, error);
        connection.output.text(`-ERR ${RESPONSE_CODES[refusal.status] ?? ''}${plainText(refusal)}\r\n`);
        return refusal;
    }
}

export function greet(ctx, connection) {
    const ok = (text) => connection.output.text(`+OK ${text}\r\n`);
    ok('Letterlock is ready.');
    return {ctx, connection, ok, actor: null, maildrop: null, isOver: false};
}

export function listenPop3(ctx) {
    return listenForLines(ctx, 'pop3', {
        idleTime: POP3_IDLE_TIME,
        greet,
        answerCommand,
        farewell: (reason) => `-ERR ${reason}\r\n`,
    });
}
