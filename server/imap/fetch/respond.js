// While we wait for a slow client, we hold the one message being sent. The rest of its batch is left to the cache.
import {takeTurns} from '../../mail/openFolders/turns.js';
import {batchesOf, readViews} from '../../mail/openFolders/views.js';
import {Cursor} from './cursor.js';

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
    const {ctx, connection, selection} = session;
    const views = [...new Set(items.flatMap((item) => item.views))];
    const numberAt = selection.numbering(index);
    const message = new Cursor(index, views);

    function writeUntilWait(batch, lists) {
        for (let at = 0; at < batch.length; at++) {
            if (!message.moveTo(batch[at], lists, at)) continue;
            connection.output.text('* ').number(numberAt(batch[at]));
            const waiting = writeItems(session, message, itemsAt?.(batch[at]) ?? items, 0);
            if (waiting) return waiting.then(() => batch.subarray(at + 1));
        }
        return [];
    }

    // The next batch loads into the cache while this one is written. If that fails, so will reading it.
    const ignore = () => {};
    const batches = [...batchesOf(index, positions, views)];
    const letOthersIn = takeTurns();
    let warming;
    for (const [number, batch] of batches.entries()) {
        const warmed = warming;
        warming = batches[number + 1] && readViews(ctx, index, batches[number + 1], views).then(ignore, ignore);
        await warmed;
        for (let rest = batch; rest.length > 0;) {
            rest = await readViews(ctx, index, rest, views).then((lists) => writeUntilWait(rest, lists));
        }
        await letOthersIn();
    }
}
