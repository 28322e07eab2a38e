import {chunksOf, readBatches} from '../../mail/openFolders/views.js';

/** The message being answered, as items see it. One cursor moves through a whole FETCH. */
class Cursor {
    position = 0;
    #at = 0;
    #values;
    #index;
    #views;

    constructor(index, views) {
        this.#index = index;
        this.#views = views;
    }

    /** @returns {boolean} false if the message was deleted before it could be read */
    moveTo({positions, values}, at) {
        this.position = positions[at];
        this.#at = at;
        this.#values = values;
        for (const list of values) if (list[at] === undefined) return false;
        return true;
    }

    get(view) {
        return this.#values[this.#views.indexOf(view)][this.#at];
    }
    get uid() {
        return this.#index.uids[this.position];
    }
    get flags() {
        return this.#index.flags[this.position];
    }
    get labelNames() {
        return this.#index.labels.get(this.uid);
    }
    get change() {
        return this.#index.changes[this.position];
    }
    get size() {
        return this.#index.sizes[this.position];
    }
    get receivedAt() {
        return this.#index.receivedAt[this.position];
    }
}

async function sendBlob(ctx, connection, {content, start, end}) {
    for await (const chunk of chunksOf(ctx, content, start, end)) {
        connection.writeBytes(chunk);
        await connection.flush();
    }
}

/**
 * Sends a FETCH response for each of the positions.
 * @param {(position: number) => object[]} [itemsAt] for a message that gets more items than `items`, with no views
 */
export async function respond({ctx, connection, selection}, index, positions, items, itemsAt = () => items) {
    const views = [...new Set(items.flatMap((item) => item.views))];
    const numberAt = selection.numbering(index);
    const message = new Cursor(index, views);

    for await (const batch of readBatches(ctx, index, positions, views)) {
        for (let at = 0; at < batch.positions.length; at++) {
            if (!message.moveTo(batch, at)) continue;
            let lead = `* ${numberAt(message.position)} FETCH (`;
            for (const item of itemsAt(message.position)) {
                let answer = item.render(message, ctx);
                if (answer instanceof Promise) answer = await connection.midAnswer(answer);

                if (typeof answer === 'string') {
                    connection.write(lead + answer);
                } else {
                    const {announcement, content, start, end} = answer;
                    connection.write(lead + announcement);
                    if (content.inlineBytes) connection.writeBytes(content.inlineBytes.subarray(start, end));
                    else await connection.midAnswer(sendBlob(ctx, connection, answer));
                }
                if (connection.isFull) await connection.flush();
                lead = ' ';
            }
            connection.write(')\r\n');
        }
    }
}
