import {X509Certificate} from 'node:crypto';
import {isIP} from 'node:net';
import {checkOperator} from '../mail/arrival/operator.js';
import {dkimRecords} from '../mail/sending/dkim.js';
import {checkRelay} from '../mail/sending/relay.js';
import {watchCertificate} from '../net/certificate.js';
import {checkBlobStore, checkDurability} from '../storage/checks.js';

function checkCertificate(ctx) {
    if (!ctx.settings.tlsCertFile) return 'none, as the server listens on loopback only';
    const watched = watchCertificate(ctx);
    watched.close();
    const certificate = new X509Certificate(watched.options.cert);
    const {hostname} = new URL(ctx.settings.publicUrl);
    const covered = isIP(hostname) ? certificate.checkIP(hostname) : certificate.checkHost(hostname);
    if (!covered) throw new Error(`It does not cover ${hostname}.`);
    if (new Date(certificate.validTo) < ctx.clock.now()) throw new Error(`It expired on ${certificate.validTo}.`);
    return `valid until ${certificate.validTo}`;
}

async function checkSecretKey(ctx) {
    await dkimRecords(ctx);
    return 'opens the stored DKIM keys';
}

const CHECKS = {
    Database: checkDurability,
    'Secret key': checkSecretKey,
    'Blob store': checkBlobStore,
    Relay: checkRelay,
    Certificate: checkCertificate,
    Operator: checkOperator,
};

/** Prints one line for each check, and returns whether all passed. */
export async function checkSetup(ctx) {
    let passed = true;
    for (const [name, check] of Object.entries(CHECKS)) {
        try {
            console.log(`ok      ${[name, await check(ctx)].filter(Boolean).join(': ')}`);
        } catch (error) {
            console.log(`FAILED  ${name}: ${error.message}`);
            passed = false;
        }
    }
    return passed;
}
