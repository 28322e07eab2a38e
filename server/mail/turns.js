import {setImmediate as nextTurn} from 'node:timers/promises';

const TURN_MILLISECONDS = 5;

/** For long work that may never wait for anything: awaiting the result between steps gives other users a turn. */
export function takeTurns() {
    let start = performance.now();
    return async () => {
        if (performance.now() - start < TURN_MILLISECONDS) return;
        await nextTurn();
        start = performance.now();
    };
}
