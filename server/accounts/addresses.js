import sql from 'sql-template-tag';
import {isReservedLocalPart, localPartFault} from '../../common/addresses.js';
import {conflict, invalid} from '../../common/errors.js';
import {AVAILABILITY_CHECKS} from '../../common/limits.js';
import {limitAttempts, networkOf} from './attempts.js';

function requireOurDomain(ctx, domain) {
    if (!ctx.settings.mailDomains.includes(domain)) {
        throw invalid('unknown_domain', `The domain must be ${ctx.settings.mailDomains.join(' or ')}.`);
    }
}

export async function isAvailable(ctx, {local, domain}, ip) {
    await limitAttempts(ctx, ['availability', networkOf(ip)], AVAILABILITY_CHECKS);
    requireOurDomain(ctx, domain);
    if (localPartFault(local) || isReservedLocalPart(local)) return false;
    return ctx.db.value(sql`select not exists (select from addresses where address = ${`${local}@${domain}`})`);
}

/** Takes an address for good, for an account, shared mailbox or alias. Its parts have passed `newAddress`. */
export async function claimAddress(ctx, {local, domain}) {
    requireOurDomain(ctx, domain);
    const address = `${local}@${domain}`;
    const claimed =
        !isReservedLocalPart(local) &&
        (await ctx.db.run(sql`insert into addresses (address) values (${address}) on conflict do nothing`));
    if (!claimed) throw conflict('address_taken', 'Address taken');
    return address;
}

/** Directs a claimed address to a mailbox, or with null to nowhere. */
export function routeAddress(ctx, address, mailboxId) {
    return ctx.db.run(sql`update addresses set mailbox_id = ${mailboxId} where address = ${address}`);
}
