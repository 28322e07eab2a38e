import js from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const APP_LAYERS = ['app', 'components', 'hooks', 'helpers'];
const PROTOCOLS = ['http', 'imap', 'pop3', 'smtp', 'dav', 'net', 'cli'];
const TOOLING = ['dev', 'test', 'bench'];

/** Files may not import from the named folders, whether by `@/` or by climbing to them. */
function forbidImports(files, folders, paths = []) {
    const regex = `^(@/|(\\.\\./)+)(${folders.join('|')})/`;
    const message = 'Imports run one way; see docs/architecture.md.';
    return {files, rules: {'no-restricted-imports': ['error', {paths, patterns: [{regex, message}]}]}};
}

const notOnServer = [...TOOLING, ...APP_LAYERS];

export default defineConfig([
    globalIgnores(['dist/', 'data/', '.dev/', '.expo/']),
    js.configs.recommended,
    {files: [`{${APP_LAYERS}}/**/*.{js,jsx}`, 'index.js', 'test/phone/**/*.{js,jsx}'], extends: [expo]},
    {
        files: ['{server,dev,test,bench}/**', '*.config.{js,cjs}', '*/build.js'],
        languageOptions: {globals: globals.node},
    },
    {files: ['common/**'], languageOptions: {globals: globals['shared-node-browser']}},
    {
        files: ['protected/**', 'test/{browser,support,interop}/**', 'bench/**'],
        languageOptions: {globals: globals.browser},
    },
    {files: ['web/serviceWorker.js'], languageOptions: {globals: globals.serviceworker}},
    {files: ['test/phone/**'], languageOptions: {globals: globals.jest}},
    {
        rules: {
            eqeqeq: ['error', 'smart'],
            'no-unused-vars': ['error', {ignoreRestSiblings: true, argsIgnorePattern: '^_'}],
            'prefer-const': 'error',
            'max-lines': ['error', 400],
            // These parse every imported library, which takes minutes; the bundler finds the same faults.
            'import/namespace': 'off',
            'import/named': 'off',
            'import/default': 'off',
            'import/export': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'import/no-unresolved': 'off',
        },
    },
    ...APP_LAYERS.map((layer, depth) =>
        forbidImports([`${layer}/**`], [...TOOLING, 'server', ...APP_LAYERS.slice(0, depth)]),
    ),
    forbidImports(['protected/**'], [...TOOLING, 'server', 'app', 'components', 'hooks']),
    forbidImports(['common/**'], [...notOnServer, 'server']),
    forbidImports(['server/*.js'], notOnServer),
    forbidImports(['server/*/**'], [...notOnServer, ...PROTOCOLS]),
    forbidImports([`server/{${PROTOCOLS}}/**`], notOnServer, [
        {name: 'sql-template-tag', message: 'Protocols translate; SQL belongs to a feature.'},
    ]),
    forbidImports(['server/storage/**'], ['(?!common/)\\w+']),
]);
