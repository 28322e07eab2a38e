import {readBatches, STRUCTURE} from '../../mail/openFolders/views.js';

/** The message being answered, as items see it. One cursor moves through a whole FETCH. */
class Cursor {
    position = 0;
    #at = 0;
    #values;
    #index;
    #views;
    #structure;

    constructor(index, views) {
        this.#index = index;
        this.#views = views;
    }

    /** @returns {boolean} false if the message was deleted before it could be read */
    moveTo({positions, values}, at) {
        this.position = positions[at];
        this.#at = at;
        this.#values = values;
        this.#structure = null;
        for (const list of values) if (list[at] === undefined) return false;
        return true;
    }

    get(view) {
        return this.#values[this.#views.indexOf(view)][this.#at];
    }
    get structure() {
        return (this.#structure ??= JSON.parse(this.get(STRUCTURE)));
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

/**
 * Sends a FETCH response for each of the positions.
 * @param {(position: number) => object[]} [itemsAt] for a message that gets more items than `items`, with no views
 */
export async function respond(session, index, positions, items, itemsAt) {
    const {ctx, connection, selection} = session;
    const {output} = connection;
    const views = [...new Set(items.flatMap((item) => item.views))];
    const numberAt = selection.numbering(index);
    const message = new Cursor(index, views);

    for await (const batch of readBatches(ctx, index, positions, views)) {
        for (let at = 0; at < batch.positions.length; at++) {
            if (!message.moveTo(batch, at)) continue;
            const wanted = itemsAt?.(message.position) ?? items;
            output.text('* ').number(numberAt(message.position));
            for (let written = 0; written < wanted.length; written++) {
                const writing = wanted[written].write(output.text(written > 0 ? ' ' : ' FETCH ('), message, session);
                if (writing !== output) await connection.midAnswer(writing);
                if (output.isFull) await connection.flush();
            }
            output.text(')\r\n');
        }
    }
}
