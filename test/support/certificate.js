import {generateKeyPairSync, randomBytes, sign, X509Certificate} from 'node:crypto';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {DAY} from '../../common/units.js';

// Node reads certificates but makes none, so this writes the DER of RFC 5280 §4.1 itself.
function der(tag, ...contents) {
    const body = Buffer.concat(contents.map((content) => Buffer.from(content)));
    const size = body.length;
    const length = size < 128 ? [size] : size < 256 ? [0x81, size] : [0x82, size >> 8, size & 0xff];
    return Buffer.concat([Buffer.from([tag, ...length]), body]);
}
const sequence = (...items) => der(0x30, ...items);
const objectId = (hex) => der(0x06, Buffer.from(hex, 'hex'));
const daysFromNow = (days) =>
    der(0x17, new Date(Date.now() + days * DAY).toISOString().replace(/^\d\d|[-:T]|\.\d+/g, ''));

const ECDSA_WITH_SHA256 = sequence(objectId('2a8648ce3d040302'));
const LOCALHOST = sequence(der(0x31, sequence(objectId('550403'), der(0x0c, 'localhost'))));
const IS_AUTHORITY = sequence(objectId('551d13'), der(0x01, [0xff]), der(0x04, sequence(der(0x01, [0xff]))));
const OTHER_NAMES = sequence(
    objectId('551d11'),
    der(0x04, sequence(der(0x82, 'localhost'), der(0x87, [127, 0, 0, 1]))),
);

/**
 * A new self-signed certificate for localhost and 127.0.0.1. Hand `environment` to a server, and have clients
 * trust `cert` or `certFile`. The files go when the process ends.
 */
export function createCertificate() {
    const {publicKey, privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
    const signed = sequence(
        der(0xa0, der(0x02, [2])),
        der(0x02, [1], randomBytes(8)),
        ECDSA_WITH_SHA256,
        LOCALHOST,
        sequence(daysFromNow(-1), daysFromNow(90)),
        LOCALHOST,
        publicKey.export({type: 'spki', format: 'der'}),
        der(0xa3, sequence(IS_AUTHORITY, OTHER_NAMES)),
    );
    const signature = der(0x03, [0], sign('sha256', signed, privateKey));
    const cert = new X509Certificate(sequence(signed, ECDSA_WITH_SHA256, signature)).toString();
    const key = privateKey.export({type: 'pkcs8', format: 'pem'});

    const folder = mkdtempSync(path.join(os.tmpdir(), 'letterlock-tls-'));
    process.once('exit', () => rmSync(folder, {recursive: true, force: true}));
    const [certFile, keyFile] = ['cert.pem', 'key.pem'].map((name) => path.join(folder, name));
    writeFileSync(certFile, cert);
    writeFileSync(keyFile, key);
    return {cert, key, certFile, keyFile, environment: {TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile}};
}
