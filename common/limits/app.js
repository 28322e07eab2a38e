import {MB, SECOND} from '../units.js';

/** How long the app waits for an answer, or for a transfer's next byte, before it gives up. */
export const REQUEST_PATIENCE = 20 * SECOND;
/** What one account keeps on a device for reading offline; the answers fetched longest ago make room. */
export const OFFLINE_CACHE = {answers: 1500, bytes: 64 * MB};
/** iOS holds an upload in memory, and ends an app that takes much more than this. A browser has no such limit. */
export const MAX_PHONE_IMPORT_BYTES = 250 * MB;
/** Tries of a queued change that the server keeps failing on, after which it stops holding up the rest. */
export const MAX_QUEUE_SERVER_FAILURES = 4;
