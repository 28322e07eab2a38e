// IMAP4rev1 (RFC 3501) and the extensions in capabilities.js. Each command has a file in commands/.
//
// Invariants:
// - A connection runs one command at a time, in the order sent, and acknowledges a change only once it is committed.
// - Every command that reads or changes mail asks the database for the actor's right first. No right is remembered.
// - Sequence numbers mean what this client has been told (selection.js). They shift only when it is sent EXPUNGE or
//   VANISHED, which never happens between commands, or during FETCH, STORE or SEARCH by number (RFC 3501 §7.4.1).
// - The bytes behind a UID never change, and go out as they came in. Text on the wire is held in binary strings.
// - No database connection is held while we wait for a client, and long answers wait for the client in batches.
import {IMAP_IDLE_TIME} from '../../common/limits.js';
import {listenForLines} from '../net/lineListener.js';
import {answerCommand, greet} from './conversation.js';

export function listenImap(ctx) {
    return listenForLines(ctx, 'imap', {
        idleTime: IMAP_IDLE_TIME,
        greet,
        answerCommand,
        farewell: (reason) => `* BYE ${reason}\r\n`,
    });
}
