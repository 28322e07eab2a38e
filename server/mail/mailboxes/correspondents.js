import sql from 'sql-template-tag';
import {isEmailAddress, normalizeAddress} from '../../../common/addresses.js';
import {MAX_NAME_LENGTH} from '../../../common/limits.js';
import {wordsOf} from '../../../common/mail/words.js';
import {readableResourcesSql} from '../../workspaces/rights.js';
import {storable} from '../parsing/summary.js';

const SEARCHED_CORRESPONDENTS = 5000;

/**
 * Remembers people for autocomplete.
 * @param {{name: string, address: string, writtenTo?: boolean, at?: Date}[]} people
 */
export async function noteCorrespondents(ctx, mailboxId, people) {
    const rows = people
        .filter(({address}) => isEmailAddress(address))
        .map(({address, name, writtenTo = false, at}) => ({
            address: normalizeAddress(address),
            name: storable(name, MAX_NAME_LENGTH),
            written: Number(writtenTo),
            at: at ?? ctx.clock.now(),
        }));
    if (rows.length === 0) return;
    await ctx.db.run(sql`
        insert into correspondents as known (mailbox_id, address, name, times_written, last_at)
        select ${mailboxId}, address, max(name), sum(written), max(at)
        from json_to_recordset(${JSON.stringify(rows)}) seen (address text, name text, written int, at timestamptz)
        group by address order by address
        on conflict (mailbox_id, address) do update set
            name = coalesce(nullif(excluded.name, ''), known.name),
            times_written = known.times_written + excluded.times_written,
            last_at = greatest(known.last_at, excluded.last_at)`);
}

/** Those written to most come first, then those heard from lately. */
export async function listCorrespondents(ctx, actor, {q, limit}) {
    const wanted = wordsOf(q);
    const people = await ctx.db.rows(sql`
        select address, max(c.name) as name
        from ${readableResourcesSql(actor, 'mailbox')} r join correspondents c on c.mailbox_id = r.id
        group by address order by sum(times_written) desc, max(last_at) desc
        limit ${wanted.length > 0 ? SEARCHED_CORRESPONDENTS : limit}`);
    const matches = ({name, address}) => {
        const words = wordsOf(`${name} ${address}`);
        return wanted.every((start) => words.some((word) => word.startsWith(start)));
    };
    return people.filter(matches).slice(0, limit);
}
