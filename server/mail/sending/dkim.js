// One RSA key for each of our domains, made when first needed and kept sealed in the database.
import {generateKeyPair} from 'node:crypto';
import {Readable} from 'node:stream';
import {setImmediate as letOthersRun} from 'node:timers/promises';
import {promisify} from 'node:util';
import {dkimSign} from 'mailauth';
import sql from 'sql-template-tag';
import {KB} from '../../../common/units.js';
import {StartupError} from '../../storage/startupError.js';

const SELECTOR = 'letterlock';
const SEAL = 'dkim key';
const SLICE = 256 * KB;

// RFC 6376 §5.4.2: naming a header once more than it occurs keeps anyone from adding it.
const FIXED_HEADERS = 'From:Reply-To:Subject:Date:Cc:Content-Type:Content-Transfer-Encoding:Autocrypt';
const SIGNED_HEADERS = `${FIXED_HEADERS}:${FIXED_HEADERS}:Sender:To:Message-ID:In-Reply-To:References:MIME-Version`;

/** A message as a stream that lets other work in between its slices, since hashing a large one takes a while. */
export function inSlices(raw) {
    async function* slices() {
        for (let at = 0; at < raw.length; at += SLICE) {
            if (at > 0) await letOthersRun();
            yield raw.subarray(at, at + SLICE);
        }
    }
    return Readable.from(slices(), {objectMode: false});
}

// It gets the server's own context, so a new key is never lost with somebody's transaction.
function createKeyStore(ctx) {
    const keys = new Map();
    const find = (domain) => ctx.db.row(sql`select * from dkim_keys where domain = ${domain}`);

    async function make(domain) {
        const {publicKey, privateKey} = await promisify(generateKeyPair)('rsa', {
            modulusLength: 2048,
            publicKeyEncoding: {type: 'spki', format: 'der'},
            privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
        });
        await ctx.db.run(sql`
            insert into dkim_keys values (${domain}, ${SELECTOR}, ${publicKey}, ${ctx.secrets.seal(SEAL, privateKey)})
            on conflict do nothing`);
        return find(domain);
    }

    async function load(domain) {
        try {
            const {selector, publicKey, sealedPrivateKey} = (await find(domain)) ?? (await make(domain));
            const value = `v=DKIM1; k=rsa; p=${publicKey.toString('base64')}`;
            const privateKey = ctx.secrets.unseal(SEAL, sealedPrivateKey);
            return {selector, privateKey, record: {domain, name: `${selector}._domainkey.${domain}`, value}};
        } catch (error) {
            keys.delete(domain);
            throw error;
        }
    }

    return (domain) => {
        if (!keys.has(domain)) keys.set(domain, load(domain));
        return keys.get(domain);
    };
}

/** @returns {Promise<{domain: string, name: string, value: string}>} the TXT record to publish */
export const dkimRecord = async (ctx, domain) => (await ctx.once(createKeyStore)(domain)).record;

export const dkimRecords = (ctx) => Promise.all(ctx.settings.mailDomains.map((domain) => dkimRecord(ctx, domain)));

/** The same message and time always give the same bytes. */
export async function signMessage(ctx, domain, raw, signTime) {
    const {selector, privateKey} = await ctx.once(createKeyStore)(domain);
    const signatureData = [{signingDomain: domain, selector, privateKey}];
    const {signatures, errors} = await dkimSign(inSlices(raw), {signTime, signatureData, headerList: SIGNED_HEADERS});
    if (errors.length > 0) throw errors[0].err;
    return Buffer.concat([Buffer.from(signatures), raw]);
}

/** With another SECRET_KEY no mail could leave, which is better said at the start. */
export async function checkDkimKeys(ctx) {
    for (const sealed of await ctx.db.column(sql`select sealed_private_key from dkim_keys`)) {
        try {
            ctx.secrets.unseal(SEAL, sealed);
        } catch {
            throw new StartupError('SECRET_KEY is wrong: it must be the one that this database was first used with.');
        }
    }
}
