import {Refusal} from '../../../common/errors.js';
import {MAX_ARRIVING_BYTES} from '../../../common/limits.js';
import {MB} from '../../../common/units.js';

// Ordinary mail gets through even while large messages take up all the room.
const ALWAYS_WELCOME = 1 * MB;

const createTally = () => ({bytes: 0});
const busy = () => new Refusal(503, 'busy', 'The server is taking in a lot of mail. Try again shortly.');

/**
 * Reads a stream whole and runs `work(bytes)`. Mail is not spooled, since it may have to be encrypted before
 * anything of it reaches a disk. A refused stream is still read to its end, so that the refusal can be sent.
 * @param {{maxBytes: number, refusal: Error}} limit
 */
export async function holdInMemory(ctx, stream, {maxBytes, refusal}, work) {
    const tally = ctx.once(createTally);
    const chunks = [];
    let held = 0;
    let refused = null;
    function release() {
        tally.bytes -= held;
        held = chunks.length = 0;
    }

    try {
        for await (const chunk of stream) {
            if (refused) continue;
            chunks.push(chunk);
            held += chunk.length;
            tally.bytes += chunk.length;
            if (held > maxBytes) refused = refusal;
            else if (held > ALWAYS_WELCOME && tally.bytes > MAX_ARRIVING_BYTES) refused = busy();
            if (refused) release();
        }
        if (refused) throw refused;
        return await work(Buffer.concat(chunks.splice(0)));
    } finally {
        release();
    }
}
