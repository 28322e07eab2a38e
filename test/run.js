// Runs the node:test files below the named folders of test/, or single files: `node test/run.js server/mail`.
import {spawnSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import path from 'node:path';

const words = process.argv.slice(2);
const flags = words.filter((word) => word.startsWith('--'));
const wanted = words.filter((word) => !word.startsWith('--')).map((word) => word.replace(/^test\//, ''));

const files = readdirSync(import.meta.dirname, {recursive: true})
    .filter((file) => file.endsWith('.test.js') && wanted.some((start) => file.startsWith(start)))
    .map((file) => path.join(import.meta.dirname, file));

if (files.length === 0) {
    console.error(`No test file under test/ starts with ${wanted.join(' or ')}.`);
    process.exit(1);
}

const {status} = spawnSync(
    process.execPath,
    [
        `--import=${new URL('../dev/appImports.js', import.meta.url)}`,
        '--test',
        '--test-reporter=spec',
        `--test-concurrency=${Math.min(availableParallelism(), 4)}`,
        ...flags,
        ...files,
    ],
    {stdio: 'inherit'},
);
process.exit(status ?? 1);
