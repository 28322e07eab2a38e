// Compares the blob store with the rows that refer to it.
import sql, {join, raw} from 'sql-template-tag';
import {DAY} from '../../common/units.js';
import {transact} from './database.js';

// Longer than any backup takes, so that a dump never refers to a blob that was gone before it was copied.
const GRACE_PERIOD = 7 * DAY;
// Whatever else the operator keeps in the bucket or folder is left alone.
const OUR_KEY = /^[0-9a-f]{32}(\.part)?$/;
const BATCH = 5000;
const UNPREPARED = {prepare: false};

async function noteReferences(ctx) {
    const tables = await ctx.db.column(sql`
        select quote_ident(table_name) from information_schema.columns
        where table_schema = current_schema() and column_name = 'object_key'`);
    const references = tables.map((table) => sql`select object_key from ${raw(table)} where object_key is not null`);
    const everyKey = join([sql`select null::text as key where false`, ...references], ' union ');
    await ctx.db.run(sql`create temporary table referenced on commit drop as ${everyKey}`, UNPREPARED);
}

async function noteStoredBlobs(ctx) {
    await ctx.db.run(sql`create temporary table stored (key text) on commit drop`, UNPREPARED);
    const keys = [];
    const flush = () => ctx.db.run(sql`insert into stored select unnest(${keys.splice(0)}::text[])`, UNPREPARED);
    for await (const key of ctx.blobs.keys()) {
        if (OUR_KEY.test(key) && keys.push(key) === BATCH) await flush();
    }
    await flush();
}

export function findMissingBlobs(ctx) {
    return transact(ctx, async (ctx) => {
        // A blob is written before its row, so in this order a new one is never reported.
        await noteReferences(ctx);
        await noteStoredBlobs(ctx);
        return ctx.db.column(sql`table referenced except table stored`, UNPREPARED);
    });
}

/** Marks the blobs that nothing refers to, and removes those that have stayed so for the grace period. */
export function removeUnreferencedBlobs(ctx) {
    return transact(ctx, async (ctx) => {
        if (!(await ctx.db.value(sql`select pg_try_advisory_xact_lock(hashtext('unreferenced blobs'))`))) return;
        await noteStoredBlobs(ctx);
        await noteReferences(ctx);
        const now = ctx.clock.now();

        await ctx.db.run(sql`delete from unreferenced_blobs u using referenced r where r.key = u.key`, UNPREPARED);
        await ctx.db.run(
            sql`
                insert into unreferenced_blobs select key, ${now} from (table stored except table referenced) unused
                on conflict do nothing`,
            UNPREPARED,
        );
        const due = await ctx.db.column(
            sql`delete from unreferenced_blobs where noticed_at < ${new Date(now - GRACE_PERIOD)} returning key`,
        );
        for (const key of due) await ctx.blobs.remove(key);
    });
}
