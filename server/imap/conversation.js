import {MAX_IMAP_COMMAND_BYTES, MAX_MESSAGE_BYTES, MAX_SHORT_COMMAND_BYTES} from '../../common/limits.js';
import {Hangup} from '../net/input.js';
import {asRefusal} from '../net/refusals.js';
import {capabilitiesOf} from './capabilities.js';
import {COMMANDS} from './commands/index.js';
import {bad, failureText} from './failures.js';
import {Session} from './session.js';
import {CommandReader} from './syntax/commandReader.js';

const TAG = /[!#$&',-[\]-z|-~]+/y;

function findCommand(session, reader) {
    const byUid = reader.take('UID ');
    const command = COMMANDS.get(reader.word());
    if (!command || (byUid && !command.takesUids)) throw bad('There is no such command.');

    const {state} = command;
    if (state === 'anonymous' && session.actor) throw bad('You are signed in already.');
    if ((state === 'signedIn' || state === 'selected') && !session.actor) throw bad('Sign in first.');
    if (state === 'selected' && !session.selection) throw bad('Select a folder first.');
    return {command, byUid};
}

/** @returns the refusal, if the command was refused */
export async function answerCommand(session) {
    const {ctx, connection, actor} = session;
    const reader = new CommandReader(connection, actor ? MAX_IMAP_COMMAND_BYTES : MAX_SHORT_COMMAND_BYTES);
    await reader.nextLine();
    const tag = reader.match(TAG)?.[0];
    try {
        if (!tag) throw bad('A command starts with a tag.');
        const {command, byUid} = findCommand(session, reader.space());
        const request = {tag, byUid, ...(await command.parse?.(reader, session))};
        reader.end();
        const completion = await command.run(session, request);
        connection.output.text(`${tag} OK ${completion ?? 'Done.'}\r\n`);
        command.afterwards?.(session);
        return null;
    } catch (error) {
        if (error instanceof Hangup) throw error;
        const refusal = asRefusal(ctx, error);
        connection.output.text(`${tag ?? '*'} ${failureText(refusal)}\r\n`);
        await connection.flush();
        await reader.skipRest(actor ? MAX_MESSAGE_BYTES : MAX_SHORT_COMMAND_BYTES);
        return refusal;
    }
}

export function greet(ctx, connection) {
    const session = new Session(ctx, connection);
    session.untagged(`OK [CAPABILITY ${capabilitiesOf(session)}] Letterlock is ready.`);
    return session;
}
