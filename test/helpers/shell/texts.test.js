import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {readTexts} from '../../support/deviceAccount.js';

const ROOT = path.join(import.meta.dirname, '../../..');
const PLURAL = /_(ordinal_)?(zero|one|two|few|many|other)$/;

function flatten(texts, prefix = '') {
    return Object.entries(texts).flatMap(([key, value]) =>
        typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
    );
}

const english = new Map(flatten(readTexts('en')));
const APP_NAMESPACES = Object.keys(readTexts('en')).filter((name) => name !== 'server');
const withoutPlurals = (keys) => new Set([...keys].map((key) => key.replace(PLURAL, '')));
const placeholdersOf = (text) =>
    [...new Set(text.match(/(?<={{)\w+/g))]
        .filter((name) => name !== 'count')
        .sort()
        .join();

for (const language of ['fr', 'de']) {
    const texts = new Map(flatten(readTexts(language)));

    test(`${language} has every text that English has, and no other`, () => {
        const [theirs, ours] = [texts.keys(), english.keys()].map(withoutPlurals);
        const missing = [...english.keys()].filter((key) =>
            /_ordinal_/.test(key) ? !theirs.has(key.replace(PLURAL, '')) : !texts.get(key),
        );
        assert.deepEqual({missing, extra: [...theirs].filter((key) => !ours.has(key))}, {missing: [], extra: []});
    });

    test(`${language} fills in the same values as English`, () => {
        const differing = [...texts].filter(
            ([key, text]) => english.has(key) && placeholdersOf(text) !== placeholdersOf(english.get(key)),
        );
        assert.deepEqual(differing, []);
    });
}

test('the app loads every namespace of every language, but not that of the server', () => {
    for (const language of ['en', 'fr', 'de']) {
        const index = readFileSync(path.join(ROOT, 'assets/locales', language, 'index.js'), 'utf8');
        assert.deepEqual(index.match(/\w+(?=\.json)/g).sort(), APP_NAMESPACES.toSorted());
    }
});

test('an error code has one text, since it is looked up in every namespace', () => {
    const codes = [...english.keys()].filter((key) => /^\w+\.errors\./.test(key)).map((key) => key.split('.').at(-1));
    assert.deepEqual(
        codes.filter((code, index) => codes.indexOf(code) !== index),
        [],
    );
});

test('every key that the code spells out has a text', () => {
    const known = withoutPlurals(english.keys());
    const files = ['app', 'components', 'hooks', 'helpers', 'server'].flatMap((layer) =>
        readdirSync(path.join(ROOT, layer), {recursive: true})
            .filter((file) => /\.jsx?$/.test(file))
            .map((file) => path.join(layer, file)),
    );

    const unknown = files.flatMap((file) => {
        const source = readFileSync(path.join(ROOT, file), 'utf8');
        if (/const t = \(/.test(source)) return [];
        const named = source.match(/(?<=(useTranslation\(\[?|getFixedT\(null, )')\w+/g);
        // A file that is handed its `t` may use any namespace.
        const inApp = named ?? (source.includes('useTranslation()') ? [] : APP_NAMESPACES);
        const namespaces = file.startsWith('server') ? ['server'] : ['common', ...inApp];
        const exists = (key) =>
            known.has(key.replace(':', '.')) || namespaces.some((name) => known.has(`${name}.${key}`));
        return (source.match(/(?<=\bt\(')[^']+(?='[,)])/g) ?? [])
            .filter((key) => !exists(key))
            .map((key) => `${file}: ${key}`);
    });
    assert.deepEqual(unknown, []);
});
