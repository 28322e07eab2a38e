import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createRecycler} from '../../../helpers/recycling.js';

// A capital is a heading. The answer names each cell, and the row in it.
function recycler() {
    const cellsFor = createRecycler();
    const rowOf = (key) => ({key, type: /[A-Z]/.test(key) ? 'heading' : 'row'});
    return (keys, reuses) =>
        cellsFor([...keys].map(rowOf), reuses)
            .map(({cell, row}) => cell + row.key)
            .join(' ');
}

test('rows that scroll in take the cells of rows that left, and come into order at rest', () => {
    const draw = recycler();
    assert.equal(draw('abc', false), '0a 1b 2c');
    assert.equal(draw('cde', true), '0d 1e 2c');
    assert.equal(draw('bcd', true), '0d 1b 2c');
    assert.equal(draw('bcd', false), '1b 2c 0d');
});

test('a cell goes only to a row of its type, and to none at rest', () => {
    const draw = recycler();
    draw('Abc', false);
    assert.equal(draw('cde', true), '1d 2c 3e');
    assert.equal(draw('cef', false), '2c 3e 4f');
});
