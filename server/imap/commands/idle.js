// RFC 2177.
import {MAX_SHORT_COMMAND_BYTES} from '../../../common/limits.js';
import {MINUTE} from '../../../common/units.js';
import {watchCollection} from '../../storage/changes.js';
import {isOutage} from '../../storage/database.js';
import {bad} from '../failures.js';

// A wake-up call can be lost.
const POLL_INTERVAL = 1 * MINUTE;

async function reportUntil({ctx, connection, selection}, ending) {
    let hasEnded = false;
    let wake;
    const end = () => {
        hasEnded = true;
        wake();
    };
    ending.then(end, end);
    const stopWatching = watchCollection(ctx, selection.folder.id, () => wake());
    const poll = setInterval(() => wake(), POLL_INTERVAL);
    try {
        while (!hasEnded) {
            // Made before reading, so that a change during the read is not slept through.
            const woken = new Promise((resolve) => (wake = resolve));
            await selection.catchUp().catch((error) => isOutage(error) || Promise.reject(error));
            await connection.flush();
            await woken;
        }
    } finally {
        stopWatching();
        clearInterval(poll);
    }
}

export default {
    state: 'signedIn',

    async run(session) {
        const {connection, selection} = session;
        connection.output.text('+ Idling.\r\n');
        await connection.flush();
        const ending = connection.input.readLine(MAX_SHORT_COMMAND_BYTES);
        if (selection) await reportUntil(session, ending);
        if ((await ending).toUpperCase() !== 'DONE') throw bad('Expected DONE.');
    },
};
