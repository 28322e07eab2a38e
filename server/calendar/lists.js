// A page of occurrences as JSON bytes. Encoding thousands of objects would take longer than finding them, so what
// an event's occurrences share is encoded once, and kept for as long as the event is.
import {OCCURRENCE_PAGE_BYTES} from '../../common/limits.js';
import {KB} from '../../common/units.js';
import {myStatusIn, participantOf} from './meetings/scheduling.js';
import {findRows, writeCursor} from './paging.js';
import {detailsOf, remindersSent, timesOf} from './presenting.js';

class Output {
    #buffer = Buffer.allocUnsafe(64 * KB);
    length = 0;

    #makeRoom(more) {
        const needed = this.length + more;
        if (needed > this.#buffer.length) this.bytes.copy((this.#buffer = Buffer.allocUnsafe(3 * needed)));
    }

    ascii(text) {
        this.#makeRoom(text.length);
        this.length += this.#buffer.write(text, this.length, 'latin1');
        return this;
    }

    append(bytes) {
        this.#makeRoom(bytes.length);
        this.#buffer.set(bytes, this.length);
        this.length += bytes.length;
    }

    get bytes() {
        return this.#buffer.subarray(0, this.length);
    }
}

const encoded = new WeakMap();

/** The shared fields, and the closing brace of their object. */
function encodedDetails(event, instance) {
    if (!encoded.has(instance)) {
        // Not a Buffer: a small one would keep the whole pool that it was cut from alive.
        encoded.set(instance, new TextEncoder().encode(JSON.stringify(detailsOf(event, instance)).slice(1)));
    }
    return encoded.get(instance);
}

/** Only for times and keywords, which need no escaping. */
const quoted = (word) => (word ? `"${word}"` : 'null');

/** Calls `write(row, separator)` until `output` holds a page, and returns the cursor of the rest. */
function fillPage({rows, next}, output, write) {
    for (const row of rows) {
        if (output.length > OCCURRENCE_PAGE_BYTES) return writeCursor(row);
        write(row, row === rows[0] ? '' : ',');
    }
    return next && writeCursor(next);
}

/** One item for each occurrence. */
export async function listOccurrences(ctx, actor, query) {
    const [page, {addresses}] = await Promise.all([findRows(ctx, actor, query), participantOf(ctx, actor.id)]);
    const reminding = new Set(page.rows.filter(({occurrence}) => occurrence.instance.reminder).map(({event}) => event));
    const sentAt = await remindersSent(ctx, [...reminding], {from: page.rows[0]?.at});

    const output = new Output().ascii('{"items":[');
    const cursor = fillPage(page, output, ({event, occurrence}, separator) => {
        const {start, end, recurrenceId} = timesOf(event, occurrence);
        const times = `"start":"${start}","end":"${end}","recurrenceId":${quoted(recurrenceId)}`;
        const myStatus = quoted(myStatusIn(event.series, occurrence.instance, addresses));
        output.ascii(`${separator}{${times},"reminderSentAt":${quoted(sentAt(event, start))},"myStatus":${myStatus},`);
        output.append(encodedDetails(event, occurrence.instance));
    });
    return output.ascii(`],"nextCursor":${quoted(cursor)}}`).bytes;
}

/** Each event once, and its occurrences as short rows: a fraction of the size, for apps to load and keep. */
export async function listAgenda(ctx, actor, query) {
    const [page, {addresses}] = await Promise.all([findRows(ctx, actor, query), participantOf(ctx, actor.id)]);
    const places = new Map();
    const occurrences = [];

    const output = new Output().ascii('{"events":[');
    const cursor = fillPage(page, output, ({event, occurrence}, separator) => {
        const {instance} = occurrence;
        if (!places.has(instance)) {
            places.set(instance, places.size);
            output.ascii(`${separator}{"myStatus":${quoted(myStatusIn(event.series, instance, addresses))},`);
            output.append(encodedDetails(event, instance));
        }
        const {start, end, recurrenceId} = timesOf(event, occurrence);
        occurrences.push(`[${places.get(instance)},"${start}","${end}",${quoted(recurrenceId)}]`);
    });
    return output.ascii(`],"occurrences":[${occurrences}],"nextCursor":${quoted(cursor)}}`).bytes;
}
