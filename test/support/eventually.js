import {setTimeout as sleep} from 'node:timers/promises';

/** Repeats `attempt` until it neither throws nor returns false, and returns its result. */
export async function eventually(attempt, timeout = 20_000) {
    const deadline = Date.now() + timeout;
    for (;;) {
        try {
            const result = await attempt();
            if (result === false) throw new Error(`Still false: ${attempt}`);
            return result;
        } catch (error) {
            if (Date.now() > deadline) throw error;
            await sleep(25);
        }
    }
}
