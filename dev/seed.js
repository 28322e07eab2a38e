import {readdirSync} from 'node:fs';
import path from 'node:path';
import {splitAddress} from '../common/addresses.js';
import {createKeyring} from '../helpers/keys/keyring.js';
import {createClient} from './client.js';
import {sendBySmtp} from './relay.js';
import {createTeam} from './team.js';

export const PASSWORD = 'sample-password';
export const PASSPHRASE = 'sample-passphrase';

const NAMES = {ada: 'Ada Lindqvist', ben: 'Ben Okafor', cleo: 'Cléo Marchand'};

export const sampleAddresses = ([first, second]) => [`ada@${first}`, `ben@${second}`, `cleo@${first}`];

async function signUp(url, address) {
    const {local, domain} = splitAddress(address);
    const keys = await createKeyring({address, name: NAMES[local], passphrase: PASSPHRASE});
    const request = {local, domain, password: PASSWORD, displayName: NAMES[local], ...keys};
    const {token, user} = await createClient(url).post('/auth/signup', request);
    return {...user, password: PASSWORD, passphrase: PASSPHRASE, token, api: createClient(url, token)};
}

/** Creates the sample accounts on a running server, and fills them from samples/, through the API and SMTP. */
export async function seedUnlessDone({settings, ports, clock}) {
    const url = `http://127.0.0.1:${ports.http}`;
    const addresses = sampleAddresses(settings.mailDomains);
    const query = new URLSearchParams(splitAddress(addresses[0]));
    if (!(await createClient(url).get(`/auth/available?${query}`)).available) return;

    const [ada, ben, cleo] = await Promise.all(addresses.map((address) => signUp(url, address)));
    const world = {
        url,
        people: {ada, ben, cleo},
        workspace: await createTeam(ada, [ben, cleo]),
        receive: (mail) => sendBySmtp(ports.smtp, mail),
        now: clock.now(),
    };
    for (const file of readdirSync(path.join(import.meta.dirname, 'samples')).filter((name) => name.endsWith('.js'))) {
        const {default: addSamples} = await import(`./samples/${file}`);
        await addSamples(world);
    }
    return world;
}
