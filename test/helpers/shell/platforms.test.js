// Metro does not check imported names, so one that only a file's web twin exports would first fail on a phone.
import assert from 'node:assert/strict';
import path from 'node:path';
import {test} from 'node:test';
import {build} from 'esbuild';

for (const platform of ['ios', 'android']) {
    test(`every name that the app imports from its own files exists on ${platform}`, async () => {
        const {errors} = await build({
            absWorkingDir: path.join(import.meta.dirname, '../../..'),
            entryPoints: ['index.js', 'app/**/*.jsx'],
            resolveExtensions: ['.js', '.jsx'].flatMap((extension) => [`.${platform}${extension}`, extension]),
            alias: {'@': '.'},
            packages: 'external',
            loader: {'.png': 'empty', '.ttf': 'empty'},
            bundle: true,
            splitting: true,
            format: 'esm',
            outdir: 'unused',
            write: false,
            logLevel: 'silent',
        }).catch((failure) => failure);
        assert.deepEqual(
            errors.map(({text}) => text),
            [],
        );
    });
}
