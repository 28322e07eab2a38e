import {setImmediate as nextTurn} from 'node:timers/promises';

const TURN = 10;

/** For long loops that must not keep other users waiting: `if (pace.isDue()) await pace.rest()`. */
export function createPace() {
    let restAt = performance.now() + TURN;
    return {
        isDue: () => performance.now() > restAt,
        async rest() {
            await nextTurn();
            restAt = performance.now() + TURN;
        },
    };
}
