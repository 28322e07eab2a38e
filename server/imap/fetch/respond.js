// While we wait for a slow client, we hold the one message being sent. The rest of its batch is left to the cache.
import {takeTurns} from '../../mail/turns.js';
import {batchesOf, CONTENT, readViews} from '../../mail/openFolders/views.js';
import {Cursor} from './cursor.js';
import {RecentAnswers} from './recentAnswers.js';

const BATCHES_AHEAD = 2;

const ignore = () => {};

/** @returns a promise if the rest of the items has to wait for the client or the blob store */
function writeItems(session, message, items, first) {
    const {output} = session.connection;
    for (let at = first; at < items.length; at++) {
        const writing = items[at].write(output.text(at > 0 ? ' ' : ' FETCH ('), message, session);
        if (writing !== output || output.isFull) return writeItemsAfter(writing, session, message, items, at + 1);
    }
    output.text(')\r\n');
    return null;
}

async function writeItemsAfter(writing, session, ...rest) {
    await session.connection.midAnswer(writing);
    await session.connection.flushIfFull();
    await writeItems(session, ...rest);
}

/**
 * Sends a FETCH response for each of the positions.
 * @param {(position: number) => object[]} [itemsAt] for a message that gets more items than `items`, with no views
 */
export async function respond(session, index, positions, items, itemsAt) {
    if (positions.length === 0) return;
    const {ctx, connection, selection} = session;
    const views = [...new Set(items.flatMap((item) => item.views))];
    const numberAt = selection.numbering(index);
    const message = new Cursor(index, views);
    const recent = itemsAt || views.includes(CONTENT) ? null : new RecentAnswers(ctx, index, items, numberAt);

    function writeUntilWait(batch, lists) {
        for (let at = 0; at < batch.length; at++) {
            if (!message.moveTo(batch[at], lists, at)) continue;
            connection.output.text('* ').number(numberAt(batch[at]));
            const waiting = writeItems(session, message, itemsAt?.(batch[at]) ?? items, 0);
            if (waiting) return waiting.then(() => batch.subarray(at + 1));
        }
        return [];
    }

    async function write(batch) {
        for (let rest = batch; rest.length > 0;) {
            rest = await readViews(ctx, index, rest, views).then((lists) => writeUntilWait(rest, lists));
        }
    }

    function send(batch) {
        if (!recent) return write(batch);
        const bytes = recent.find(batch);
        if (!bytes) return recent.keep(batch, connection.output, () => write(batch));
        connection.output.bytes(bytes);
        return connection.flushIfFull();
    }

    // The next batches load into the cache while this one is written. If that fails, so will reading them.
    const warm = (batch) =>
        views.length > 0 && !recent?.find(batch) && readViews(ctx, index, batch, views).then(ignore, ignore);
    const batches = [...batchesOf(index, positions, views)];
    const warming = batches.slice(0, BATCHES_AHEAD).map(warm);
    const letOthersIn = takeTurns();
    for (const [number, batch] of batches.entries()) {
        if (number + BATCHES_AHEAD < batches.length) warming.push(warm(batches[number + BATCHES_AHEAD]));
        await warming.shift();
        await send(batch);
        await letOthersIn();
    }
}
