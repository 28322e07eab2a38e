import assert from 'node:assert/strict';
import {once} from 'node:events';
import http from 'node:http';
import {after, before, test} from 'node:test';
import {keysInFile} from '../../../common/pgp/keyFiles.js';
import {fingerprintOf} from '../../../common/pgp/keys.js';
import {openMail} from '../../../common/pgp/openMail.js';
import {OUTSIDER, signUpForMail} from '../../support/mail.js';
import {newPerson} from '../../support/pgpMail.js';
import {startTestServer} from '../../support/server.js';

// The Web Key Directory draft's own example, for "Joe.Doe".
const HASH = 'iy9q119eutrkn8s1mk4r39qejnbu3n5q';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

async function ask(host, path) {
    const [response] = await once(
        http.get(`${server.url}/.well-known/openpgpkey/${path}`, {headers: {host}}),
        'response',
    );
    const keys = await keysInFile(Buffer.concat(await response.toArray()));
    return [response.statusCode, ...keys.flatMap(({addresses}) => addresses)];
}

test('keys are published by the direct and the advanced method, for each domain its own', async () => {
    for (const domain of ['letterlock.test', 'sealed.test']) {
        assert.deepEqual(await ask(domain, `hu/${HASH}`), [404]);
        const {address} = await server.signUp('joe.doe', {domain});
        assert.deepEqual(await ask(domain, `hu/${HASH}?l=Joe.Doe`), [200, address]);
        assert.deepEqual(await ask(`openpgpkey.${domain}`, `${domain}/hu/${HASH}`), [200, address]);
        assert.deepEqual([await ask(domain, 'policy'), await ask(domain, `${domain}/policy`)], [[200], [200]]);
    }
});

test('signed-in users look up a key, also by a plus address or with capitals', async () => {
    const {api, publicKey} = await server.signUp('ada');
    assert.equal((await api.get('/keys/Ada+News@letterlock.test')).publicKey, publicKey);
    await assert.rejects(api.get('/keys/nobody.here@letterlock.test'), {status: 404});
});

test('ordinary mail carries the key in an Autocrypt header', async () => {
    const ben = await signUpForMail(server, 'ben');
    await ben.send({to: [OUTSIDER]});
    const {offeredKeys} = await openMail((await server.relay.takeMailTo(OUTSIDER)).raw, {});
    assert.equal(offeredKeys[0].fingerprint, await fingerprintOf(ben.publicKey));
});

test('sign-up refuses keys that are unreadable, unrelated, or would publish the private one', async () => {
    const {publicKey, privateKey} = await newPerson('cleo@letterlock.test');
    for (const [fields, code] of [
        [{publicKey: 'not a key'}, 'key_unreadable'],
        [{publicKey}, 'key_mismatch'],
        [{publicKey, encryptedPrivateKey: publicKey}, 'key_mismatch'],
        [{publicKey: publicKey + privateKey, encryptedPrivateKey: privateKey}, 'key_mismatch'],
    ]) {
        await assert.rejects(server.signUp('cleo', fields), {status: 400, code});
    }
    await server.signUp('cleo');
});
