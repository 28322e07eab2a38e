import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {test} from 'node:test';
import {PIECE_BYTES, seal, unseal} from '../../../helpers/storage/sealing.js';

const key = await crypto.subtle.generateKey({name: 'AES-GCM', length: 256}, false, ['encrypt', 'decrypt']);

async function piecesOf(bytes) {
    const pieces = [];
    await seal(key, bytes, (piece) => pieces.push(piece));
    return pieces;
}

test('bytes of any length come back', async () => {
    for (const length of [0, 1, PIECE_BYTES - 1, PIECE_BYTES, PIECE_BYTES + 1, 2 * PIECE_BYTES]) {
        const bytes = randomBytes(length);
        assert.ok(bytes.equals(await unseal(key, Buffer.concat(await piecesOf(bytes)))), `${length} bytes`);
    }
});

test('pieces that were swapped or cut off do not open', async () => {
    const [first, second] = await piecesOf(randomBytes(2 * PIECE_BYTES));
    await assert.rejects(unseal(key, Buffer.concat([second, first])), {name: 'OperationError'});
    await assert.rejects(unseal(key, first), {name: 'OperationError'});
});
