import {availableParallelism} from 'node:os';
import {Piscina} from 'piscina';
import {Refusal} from '../../../common/errors.js';
import {KB, MINUTE} from '../../../common/units.js';
import {headOf} from './rawText.js';
import runTask, {withBuffer} from './tasks.js';

// Below this the work takes a few milliseconds, and must not wait in line behind somebody's large message.
const LARGE = 256 * KB;
const MAX_WORKERS = 4;

function createWorkers() {
    const pool = new Piscina({
        filename: new URL('tasks.js', import.meta.url).href,
        minThreads: 0,
        maxThreads: Math.min(MAX_WORKERS, availableParallelism()),
        idleTimeout: MINUTE,
    });
    return {run: (task) => pool.run(task), close: () => pool.destroy()};
}

/** Runs one of the functions in tasks.js: off the event loop if `size`, the bytes that it works on, is large. */
export async function offload(ctx, size, name, ...inputs) {
    const run = size > LARGE ? ctx.once(createWorkers).run : runTask;
    const {result, refusal} = await run({name, inputs});
    if (refusal) throw new Refusal(...refusal);
    return withBuffer(result);
}

export const analyse = (ctx, raw) => offload(ctx, raw.length, 'analyseMessage', raw);
export const toWireForm = (ctx, bytes) => offload(ctx, bytes.length, 'inWireForm', bytes);

/** The envelope and headers alone. */
export function readHead(ctx, raw) {
    return analyse(ctx, Buffer.from(headOf(raw))).then(({envelope}) => envelope);
}
