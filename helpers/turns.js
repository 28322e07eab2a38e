/** @returns `inTurn(work)`, which starts each piece of async work once the one before it has settled */
export function createTurns() {
    let last = Promise.resolve();
    return (work) => {
        const turn = last.then(() => work());
        last = turn.catch(() => {});
        return turn;
    };
}

/** @returns `exclusively(name, work)`, which gives each name turns of its own */
export function createLocks() {
    const turns = new Map();
    return (name, work) => {
        if (!turns.has(name)) turns.set(name, createTurns());
        return turns.get(name)(work);
    };
}
