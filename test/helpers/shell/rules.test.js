import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {safeFileName} from '../../../helpers/files/names.js';
import {formatListDate, formatSize, setLocale} from '../../../helpers/format.js';
import {matchesKeys} from '../../../helpers/shortcuts.js';
import {inheritedRight} from '../../../helpers/workspaces/members.js';

const plain = (text) => text.replace(/\s/g, ' ');

test('sizes follow the locale, and never show 1,024 of a unit', () => {
    const sizesIn = (locale) => {
        setLocale(locale);
        return [0, 1536, 1024 ** 2 - 1, 10 * 1024 ** 3].map(formatSize).map(plain);
    };
    assert.deepEqual(sizesIn('en-US'), ['0 B', '1.5 KB', '1 MB', '10 GB']);
    assert.deepEqual(sizesIn('fr-FR'), ['0 o', '1,5 Ko', '1 Mo', '10 Go']);
    assert.deepEqual(sizesIn('de-DE'), ['0 B', '1,5 KB', '1 MB', '10 GB']);
});

test('a date in a list is as short as is clear', () => {
    setLocale('en-GB');
    const dates = ['2027-03-10T14:05', '2027-03-09T23:59', '2027-03-03T12:00', '2026-12-31T12:00'];
    assert.deepEqual(
        dates.map((date) => plain(formatListDate(date, new Date('2027-03-10T15:00')))),
        ['14:05', 'Tue', '3 Mar', '31 Dec 2026'],
    );
});

test("a sender's file name stays in its folder and fits a disk", () => {
    assert.equal(safeFileName('Résumé 2027 (final).pdf'), 'Résumé 2027 (final).pdf');
    assert.equal(safeFileName('../../keys'), '.._.._keys');
    assert.equal(safeFileName('[EXT] x^2.pdf'), '_EXT_ x_2.pdf');
    assert.equal(safeFileName('..'), 'file');
    assert.equal(safeFileName(`${'界'.repeat(300)}.pdf`), `${'界'.repeat(78)}.pdf`);
    const isSafe = (name) => !/[/\\\p{Cc}]|^\.*$/u.test(name) && Buffer.byteLength(name) <= 255;
    fc.assert(
        fc.property(fc.string({unit: 'binary', maxLength: 400, size: 'max'}), (name) => isSafe(safeFileName(name))),
        {seed: 7},
    );
});

test('shortcuts leave typing and the browser’s own keys alone, on any layout', () => {
    const cases = [
        ['c', {key: 'c'}, true],
        ['c', {key: 'c', ctrlKey: true}, false],
        ['c', {key: 'C', shiftKey: true}, false],
        ['c', {key: 'c', typing: true}, false],
        ['shift+u', {key: 'U', shiftKey: true}, true],
        ['/', {key: '/', shiftKey: true}, true],
        ['#', {key: '#', ctrlKey: true, altKey: true}, true],
        ['mod+enter', {key: 'Enter', metaKey: true, typing: true}, true],
        ['mod+enter', {key: 'Enter'}, false],
    ];
    const noModifier = {shiftKey: false, ctrlKey: false, altKey: false, metaKey: false};
    for (const [keys, {typing, ...event}, expected] of cases) {
        assert.equal(
            matchesKeys(keys, {...noModifier, ...event}, {typing}),
            expected,
            `${keys} ${JSON.stringify(event)}`,
        );
    }
});

test('a folder inherits the strongest right of those above it', () => {
    const resources = [
        {id: 'top', parentId: null},
        {id: 'middle', parentId: 'top'},
        {id: 'leaf', parentId: 'middle'},
    ];
    const member = {rights: {top: 'write', middle: 'read', leaf: 'manage'}};
    assert.deepEqual(
        resources.map((resource) => inheritedRight(member, resource, resources)),
        [null, 'write', 'write'],
    );
});
