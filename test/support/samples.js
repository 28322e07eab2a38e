import {readFileSync} from 'node:fs';
import path from 'node:path';

const root = process.env.SAMPLES_DIR;

/** Pass as a test's options: it is skipped, with the reason, where the folder of real files is not at hand. */
export const needsSamples = {skip: !root && 'SAMPLES_DIR is not set'};

export const readSample = (...names) => readFileSync(path.join(root, ...names));

/** A folder's `expected.json` as `[file name, expected values]` pairs; none without SAMPLES_DIR. */
export const expectedSamples = (folder) =>
    root ? Object.entries(JSON.parse(readSample(folder, 'expected.json'))) : [];
