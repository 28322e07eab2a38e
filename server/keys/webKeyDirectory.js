// draft-koch-openpgp-webkey-service: a key is asked for by a hash of the local part of its address.
import {createHash} from 'node:crypto';
import {toBase32} from '@exodus/bytes/base32.js';
import sql from 'sql-template-tag';
import {splitAddress} from '../../common/addresses.js';
import {notFound} from '../../common/errors.js';
import {WKD_LOOKUPS} from '../../common/limits.js';
import {minimalKey} from '../../common/pgp/keys.js';
import {limitAttempts, networkOf} from '../accounts/attempts.js';
import {findDirectoryKeys} from './directory.js';

const [BASE32, Z_BASE32] = ['ABCDEFGHIJKLMNOPQRSTUVWXYZ234567', 'ybndrfg8ejkmcpqxot1uwisza345h769'];

function hashOf(address) {
    const digest = createHash('sha1').update(splitAddress(address).local).digest();
    return toBase32(digest).replace(/./g, (digit) => Z_BASE32[BASE32.indexOf(digit)]);
}

/** PostgreSQL has no SHA-1, so an address gets its hash here, at the first look-up after it was claimed. */
async function hashNewAddresses(ctx) {
    const addresses = await ctx.db.column(sql`select address from addresses where wkd_hash is null`);
    if (addresses.length === 0) return;
    await ctx.db.run(sql`
        update addresses a set wkd_hash = hashed.hash
        from unnest(${addresses}::text[], ${addresses.map(hashOf)}::text[]) hashed (address, hash)
        where a.address = hashed.address`);
}

/** The binary key of the address with this hash, on the first of `domains` that has one. */
export async function findPublishedKey(ctx, {domains, hash, ip}) {
    await limitAttempts(ctx, ['wkd', networkOf(ip)], WKD_LOOKUPS);
    await hashNewAddresses(ctx);
    const addresses = await ctx.db.column(sql`select address from addresses where wkd_hash = ${hash}`);
    const keys = await findDirectoryKeys(ctx, addresses);
    const [found] = domains.flatMap((domain) => keys.filter(({address}) => splitAddress(address).domain === domain));
    if (!found) throw notFound('No key is published for this address.');
    return Buffer.from(await minimalKey(found.publicKey, found.address));
}
