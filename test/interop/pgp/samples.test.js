import assert from 'node:assert/strict';
import {test} from 'node:test';
import {bodyText} from '../../../common/html/toText.js';
import {openMail} from '../../../common/pgp/openMail.js';
import {unprotectIfNeeded} from '../../../common/pgp/privateKeys.js';
import {expectedSamples, needsSamples, readSample} from '../../support/samples.js';

const keyIn = (file) => readSample('pgp', file).toString();

test('mail from other OpenPGP programs', needsSamples, async (t) => {
    for (const [file, expected] of expectedSamples('pgp')) {
        await t.test(file, async () => {
            const {message, encryption, signature, offeredKeys} = await openMail(readSample('pgp', file), {
                privateKeys: expected.key && [await unprotectIfNeeded(keyIn(expected.key), expected.passphrase)],
                publicKeys: expected.signerKey ? [keyIn(expected.signerKey)] : [],
            });
            assert.equal(message.subject, expected.subject);
            assert.ok(bodyText(message).includes(expected.textContains));
            assert.deepEqual(
                message.attachments.map(({name}) => name),
                expected.attachments,
            );
            assert.equal(signature?.result ?? 'none', expected.signature);
            assert.equal(encryption === 'end-to-end', expected.kind.endsWith('encrypted'));
            if (expected.autocryptFingerprint) assert.equal(offeredKeys[0].fingerprint, expected.autocryptFingerprint);
        });
    }
});
