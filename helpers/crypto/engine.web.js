import {callWorker} from './workerCalls';

/** Runs one of operations.js in a worker, so that the page never freezes. */
export const run = callWorker(() => new Worker(new URL('./worker', window.location.href)));
