import {Refusal} from '../../../common/errors.js';
import {MAX_ARRIVING_BYTES} from '../../../common/limits.js';
import {MB} from '../../../common/units.js';

// Ordinary mail gets through even while large messages take up all the room.
const ALWAYS_WELCOME = 1 * MB;

const createTally = () => ({bytes: 0});
const busy = () => new Refusal(503, 'busy', 'The server is taking in a lot of mail. Try again shortly.');

/** One sender's share of the memory for arriving mail. `add(bytes)` returns a refusal if they do not fit. */
export function openHolding(ctx) {
    const tally = ctx.once(createTally);
    let held = 0;
    return {
        add(bytes) {
            held += bytes;
            tally.bytes += bytes;
            return held > ALWAYS_WELCOME && tally.bytes > MAX_ARRIVING_BYTES ? busy() : null;
        },
        release() {
            tally.bytes -= held;
            held = 0;
        },
    };
}

/**
 * Reads a stream whole and runs `work(bytes)`. Mail is not spooled, since it may have to be encrypted before
 * anything of it reaches a disk. A refused stream is still read to its end, so that the refusal can be sent.
 * @param {{maxBytes: number, refusal: Error}} limit
 */
export async function holdInMemory(ctx, stream, {maxBytes, refusal}, work) {
    const holding = openHolding(ctx);
    const chunks = [];
    let size = 0;
    let refused = null;
    function release() {
        holding.release();
        chunks.length = 0;
    }

    try {
        for await (const chunk of stream) {
            if (refused) continue;
            chunks.push(chunk);
            size += chunk.length;
            refused = size > maxBytes ? refusal : holding.add(chunk.length);
            if (refused) release();
        }
        if (refused) throw refused;
        return await work(Buffer.concat(chunks.splice(0)));
    } finally {
        release();
    }
}
