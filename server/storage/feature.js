import {HOUR} from '../../common/units.js';
import {findMissingBlobs, removeUnreferencedBlobs} from './blobReferences.js';
import {forgetOldTombstones, restartAllChanges} from './changes.js';

export default {
    name: 'storage',
    timedWork: [
        {name: 'unreferenced blobs', every: 12 * HOUR, run: removeUnreferencedBlobs},
        {name: 'old tombstones', every: HOUR, run: forgetOldTombstones},
    ],
    onRestored: restartAllChanges,
    audit: async (ctx) => (await findMissingBlobs(ctx)).map((key) => `Blob ${key} is referred to, but missing.`),
};
