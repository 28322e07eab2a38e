import assert from 'node:assert/strict';
import {createCipheriv, randomBytes} from 'node:crypto';
import {test} from 'node:test';
import {KB, MB} from '../../../common/units.js';
import {ciphers} from '../../../helpers/crypto/ciphers.web.js';

test("a browser's CFB gives what OpenSSL's does, wherever the data ends", async () => {
    for (const bits of [128, 256]) {
        for (const beyond of [1, 3, 15, 16, 17, 22, 512 * KB - 1, 512 * KB]) {
            const [key, iv, bytes] = [bits / 8, 16, MB + beyond].map((size) => randomBytes(size));
            const ours = await ciphers.encryptCfb(`aes${bits}`, key, iv, new Uint8Array(bytes));
            assert.ok(createCipheriv(`aes-${bits}-cfb`, key, iv).update(bytes).equals(ours), `${bits}, ${beyond}`);
        }
    }
});
