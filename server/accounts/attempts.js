// Rate limits, counted in PostgreSQL so that they hold across protocols and processes.
// A limit is `{count, window}`; a subject is the list of words that says what is counted.
import ipaddr from 'ipaddr.js';
import sql from 'sql-template-tag';
import {Refusal} from '../../common/errors.js';
import {MINUTE, SECOND} from '../../common/units.js';

const keyOf = (ctx, subject) => ctx.secrets.digest('attempts', JSON.stringify(subject));

/** One customer usually holds a whole IPv6 /64. */
export function networkOf(ip) {
    if (!ipaddr.isValid(ip)) return ip;
    const address = ipaddr.process(ip);
    return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

export function tooManyAttempts(ctx, resetsAt) {
    const wait = resetsAt - ctx.clock.now();
    const message = `Too many attempts. Try again in ${Math.ceil(wait / MINUTE)} min.`;
    return new Refusal(429, 'too_many_attempts', message, {retryAfterSeconds: Math.ceil(wait / SECOND)});
}

/** A subquery of the subject's `count` and `resets_at`, with no row once its window has passed. */
export function attemptsSql(ctx, subject) {
    return sql`(
        select count, resets_at from attempts where key = ${keyOf(ctx, subject)} and resets_at > ${ctx.clock.now()})`;
}

/** Adds to the count atomically, and returns `{count, resetsAt}`. */
export function countAttempt(ctx, subject, {window}, amount = 1) {
    const now = ctx.clock.now();
    return ctx.db.row(sql`
        insert into attempts as a (key, count, resets_at)
        values (${keyOf(ctx, subject)}, ${amount}, ${new Date(now.getTime() + window)})
        on conflict (key) do update set
            count = excluded.count + case when a.resets_at > ${now} then a.count else 0 end,
            resets_at = case when a.resets_at > ${now} then a.resets_at else excluded.resets_at end
        returning count, resets_at`);
}

/** Counts one attempt, and refuses it if it is past the limit. Call it outside any transaction that may fail. */
export async function limitAttempts(ctx, subject, limit) {
    const {count, resetsAt} = await countAttempt(ctx, subject, limit);
    if (count > limit.count) throw tooManyAttempts(ctx, resetsAt);
}

/** Takes back an attempt that turned out right. */
export function refundAttempt(ctx, subject) {
    return ctx.db.run(sql`update attempts set count = count - 1 where key = ${keyOf(ctx, subject)} and count > 0`);
}

export function forgetAttempts(ctx, subject) {
    return ctx.db.run(sql`delete from attempts where key = ${keyOf(ctx, subject)}`);
}

export function forgetOldAttempts(ctx) {
    return ctx.db.run(sql`delete from attempts where resets_at < ${ctx.clock.now()}`);
}
