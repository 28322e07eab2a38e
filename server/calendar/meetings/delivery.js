import {randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import {localeOf, localesAt} from '../../accounts/locales.js';
import {countRecipients} from '../../mail/sending/dailyLimit.js';
import {wakeWork} from '../../storage/timedWork.js';

export const MEETING_MAIL = 'meeting mail';

/**
 * Notes on each participant what they have yet to be told, in the transaction that changes the event.
 * Mail that did not reach them is tried again first, unless news of the whole event takes its place.
 */
export async function noteUnsent(ctx, actor, eventId, letters) {
    for (const {sender, address, organizes, notices} of letters) {
        const from = {name: sender.name, address};
        const lists = new Set([...notices.values()].filter((list) => list.length > 0));
        for (const list of lists) {
            const recipients = [...notices.keys()].filter((recipient) => notices.get(recipient) === list);
            const unsent = list.map((notice) => ({...notice, id: randomUUID(), from, date: ctx.clock.now()}));
            await countRecipients(ctx, actor.id, recipients.length * list.length);
            const senderLocale = await localeOf(ctx, sender.id);
            const locales = (await localesAt(ctx, recipients)).map((locale) => locale ?? senderLocale);
            await ctx.db.run(sql`
                insert into meeting_participants as p (event_id, sender_id, role, unsent, send_at, address)
                select ${eventId}, ${sender.id}, ${organizes ? 'attendee' : 'organizer'},
                    (select jsonb_agg(notice || jsonb_build_object('locale', locale) order by place)
                     from jsonb_array_elements(${JSON.stringify(unsent)}) with ordinality list (notice, place)),
                    ${ctx.clock.now()}, address
                from unnest(${recipients}::text[], ${locales}::text[]) recipient (address, locale)
                on conflict (event_id, sender_id, address) do update set
                    unsent = case when p.failure is not null and ${list[0].isWhole} then excluded.unsent
                        else p.unsent || excluded.unsent end,
                    role = excluded.role, failure = null, send_at = coalesce(p.send_at, excluded.send_at)`);
            wakeWork(ctx, MEETING_MAIL);
        }
    }
}

/** Those whom the latest mail about the event did not reach. */
export function undeliveredOf(ctx, eventId) {
    return ctx.db.rows(sql`
        select address as email, failure as reason from meeting_participants
        where event_id = ${eventId} and failure is not null order by address`);
}
