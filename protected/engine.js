import {callWorker} from '@/helpers/crypto/workerCalls';

/** Runs a function of worker.js, so that the page never freezes. */
export const run = callWorker(() => new Worker('/m/assets/worker.js', {type: 'module'}));
