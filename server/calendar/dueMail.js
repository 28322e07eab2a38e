import sql from 'sql-template-tag';
import {MINUTE} from '../../common/units.js';

const AT_ONCE = 4;
const CLAIM_TIME = 2 * MINUTE;

/**
 * Calls `send(ctx, row)` for each row of the table whose `send_at` has come; `send` then sets the next one.
 * A row is claimed by putting `send_at` off rather than by a lock, so that editing an event never waits for the
 * relay, and another process takes over if this one dies.
 */
export async function sendDue(ctx, table, send) {
    for (;;) {
        const now = ctx.clock.now();
        const rows = await ctx.db.rows(sql`
            update ${table} set send_at = ${new Date(now.getTime() + CLAIM_TIME)}, attempts = attempts + 1
            where ctid = any(array(
                select ctid from ${table} where send_at <= ${now}
                order by send_at limit ${AT_ONCE} for update skip locked))
            returning *`);
        if (rows.length === 0) return;
        await Promise.all(rows.map((row) => send(ctx, row)));
    }
}
