import {execFile} from 'node:child_process';
import path from 'node:path';

const CLI = path.join(import.meta.dirname, '../../server/cli/main.js');

/** Runs an operator command, and returns `{status, output}`. */
export function runAdmin(environment, ...words) {
    return new Promise((resolve) => {
        execFile(process.execPath, [CLI, ...words], {env: environment}, (error, stdout, stderr) =>
            resolve({status: error?.code ?? 0, output: stdout + stderr}),
        );
    });
}
