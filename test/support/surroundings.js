import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {createDatabaseIfMissing, databaseUrlFor, dropDatabase} from '../../dev/postgres.js';
import {startRelay} from '../../dev/relay.js';
import {DOMAINS} from './accounts.js';
import {startEmptyDns} from './emptyDns.js';
import {eventually} from './eventually.js';

const PORTS = ['HTTP', 'SMTP', 'SUBMISSION', 'SUBMISSION_TLS', 'IMAP', 'IMAP_TLS', 'POP3', 'POP3_TLS'];

async function startTestRelay() {
    const relay = {
        /** Where mail for our domains goes; set once a server listens. */
        inboundPort: null,
        /** Every message for other domains, as `{from, to, raw}`. */
        outside: [],
        /** Set it to `(address) => ({responseCode: 451, message})` to turn recipients away. */
        refuse: null,
        /** Waits for a message to an outside address, and takes it off the list. */
        async takeMailTo(address) {
            const mail = await eventually(() => relay.outside.find(({to}) => to.includes(address)) ?? false);
            relay.outside.splice(relay.outside.indexOf(mail), 1);
            return mail;
        },
        async start() {
            const {port, close} = await startRelay({
                port: relay.port,
                domains: DOMAINS,
                inboundPort: () => relay.inboundPort,
                onOutsideMail: (mail) => relay.outside.push(mail),
                refuse: (address) => relay.refuse?.(address),
            });
            Object.assign(relay, {port, stop: close});
        },
    };
    await relay.start();
    return relay;
}

/** What a server needs around it: a new database, a data folder and a relay, named in `environment`. */
export async function createSurroundings() {
    const databaseUrl = databaseUrlFor(`letterlock_test_${randomBytes(6).toString('hex')}`);
    await createDatabaseIfMissing(databaseUrl);
    const dataDir = await mkdtemp(path.join(os.tmpdir(), 'letterlock-test-'));
    const relay = await startTestRelay();
    const dns = await startEmptyDns();

    return {
        relay,
        environment: {
            DATABASE_URL: databaseUrl,
            DATA_DIR: dataDir,
            DNS_SERVERS: dns.address,
            MAIL_DOMAINS: DOMAINS.join(),
            PUBLIC_URL: 'http://127.0.0.1',
            SMTP_RELAY_URL: `smtp://127.0.0.1:${relay.port}`,
            SECRET_KEY: randomBytes(32).toString('hex'),
            SIGN_UPS_PER_HOUR: '100000',
            ...Object.fromEntries(PORTS.map((name) => [`${name}_PORT`, '0'])),
        },
        async remove() {
            dns.close();
            await relay.stop();
            await dropDatabase(databaseUrl);
            await rm(dataDir, {recursive: true, force: true});
        },
    };
}
