import sql from 'sql-template-tag';

/** What is inconsistent in the collections of one kind, for that feature's `audit`. */
export async function auditObjects(ctx, kind) {
    const collections = await ctx.db.rows(sql`
        select c.id, c.bytes, c.change, coalesce(sum(o.size), 0) as held, coalesce(max(o.change), 0) as newest
        from collections c join resources r using (id) left join objects o on o.collection_id = c.id
        where r.kind = ${kind}
        group by c.id
        having c.bytes <> coalesce(sum(o.size), 0) or c.change < max(o.change)`);
    return collections.map(({id, bytes, change, held, newest}) =>
        bytes === held
            ? `Collection ${id} is at change ${change}, but holds an object of change ${newest}.`
            : `Collection ${id} has booked ${bytes} bytes, but holds ${held}.`,
    );
}
