import {availableParallelism} from 'node:os';
import {Piscina} from 'piscina';
import {Refusal} from '../../../common/errors.js';
import {KB, MINUTE} from '../../../common/units.js';
import {findBody} from '../structure/headers.js';
import {takeTurns} from '../turns.js';
import {headOf} from './rawText.js';
import runTask, {withBuffer} from './tasks.js';

// Below this the work takes a few milliseconds, and must not wait in line behind somebody's large message.
const LARGE = 256 * KB;
// What reading takes, in bytes of body: for a byte of header, and for a part.
const HEADER_WEIGHT = 10;
const PART_WEIGHT = 1 * KB;
const MAX_WORKERS = 4;

function createWorkers() {
    const pool = new Piscina({
        filename: new URL('tasks.js', import.meta.url).href,
        minThreads: 0,
        maxThreads: Math.min(MAX_WORKERS, availableParallelism()),
        idleTimeout: 10 * MINUTE,
    });
    return {run: (task) => pool.run(task), close: () => pool.destroy()};
}

/** Runs one of the functions in tasks.js: off the event loop if `size`, the bytes that it works on, is large. */
export async function offload(ctx, size, name, ...inputs) {
    const run = size > LARGE ? ctx.once(createWorkers).run : runTask;
    // Thousands of small messages in a row take long too.
    await ctx.once(takeTurns)();
    const {result, refusal} = await run({name, inputs});
    if (refusal) throw new Refusal(...refusal);
    return withBuffer(result);
}

/** A small message can be slow too, with thousands of recipients or parts. */
function weightOf(raw) {
    let weight = raw.length + HEADER_WEIGHT * findBody(raw.subarray(0, LARGE));
    for (let at = 0; weight <= LARGE && (at = raw.indexOf('\n--', at) + 1) > 0;) weight += PART_WEIGHT;
    return weight;
}

export const analyse = (ctx, raw) => offload(ctx, weightOf(raw), 'analyseMessage', raw);
export const display = (ctx, raw, encrypted) => offload(ctx, weightOf(raw), 'displayMessage', raw, encrypted);
export const toWireForm = (ctx, bytes) => offload(ctx, bytes.length, 'inWireForm', bytes);

export function readOrigin(ctx, raw) {
    const head = Buffer.from(headOf(raw));
    return offload(ctx, weightOf(head), 'analyseOrigin', head);
}
