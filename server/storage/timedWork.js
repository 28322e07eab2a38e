import {publish} from './feed.js';

/**
 * Runs each feature's `{name, every, run(ctx, stopSignal)}` on its interval, and at once when woken.
 * Every process runs all of them, so `run` claims its rows with FOR UPDATE SKIP LOCKED and reads `ctx.clock`.
 */
export function createTimedWork(ctx, jobs) {
    const stops = [];
    const stopping = new AbortController();

    const runners = jobs.map(({name, every, run}) => {
        let last = Promise.resolve();
        let waiting = false;

        // At most one run waits behind the current one, and it sees everything that was due at the call.
        function runSoon() {
            if (waiting) return last;
            waiting = true;
            last = last
                .then(() => {
                    waiting = false;
                    return stopping.signal.aborted || run(ctx, stopping.signal);
                })
                .catch((err) => ctx.log.error({err, job: name}, 'timed work failed'));
            return last;
        }
        return {name, every, runSoon};
    });

    const runAll = () => Promise.all(runners.map(({runSoon}) => runSoon()));
    return {
        runAll,
        start() {
            for (const {name, every, runSoon} of runners) {
                const timer = setInterval(runSoon, every);
                stops.push(() => clearInterval(timer), ctx.feed.subscribe(`work:${name}`, runSoon));
            }
            runAll();
        },
        async stop() {
            stopping.abort();
            stops.forEach((stop) => stop());
            await runAll();
        },
    };
}

/** Starts the named work as soon as the transaction that `ctx` is in has committed. */
export function wakeWork(ctx, name) {
    publish(ctx, `work:${name}`);
}
