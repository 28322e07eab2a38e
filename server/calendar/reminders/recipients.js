import sql from 'sql-template-tag';
import {SCHEDULED_REMINDERS} from '../../../common/limits.js';
import {ENTRY_COLUMNS} from '../../objects/reading.js';
import {listCollections} from '../../objects/collections.js';
import {findReaders} from '../../workspaces/rights.js';
import {isAmong} from '../meetings/scheduling.js';
import {timesOf} from '../presenting.js';
import {forEachEvent, localZoneOf} from '../timeline.js';
import {comingReminders} from './planning.js';

export async function readersOf(ctx, calendar) {
    const {userIds} = await findReaders(ctx, calendar.id);
    return ctx.db.rows(sql`select id, address, locale from users where id = any(${userIds}) and active`);
}

/** An alarm may name any address, but only people who can read the calendar are reminded, unless they declined. */
export function remindedAmong(readers, {instance}, authorId) {
    const named = readers.filter(({address}) => instance.reminder.addresses.includes(address));
    const declined = instance.fields.attendees.filter(({status}) => status === 'declined');
    const attends = ({address}) => !declined.some(({email}) => isAmong([address], email));
    return (named.length > 0 ? named : readers.filter(({id}) => id === authorId)).filter(attends);
}

async function comingIn(ctx, actor, calendar) {
    const waiting = await ctx.db.rows(sql`
        select ${ENTRY_COLUMNS}, r.user_id from objects o join reminded_occurrences r on r.event_id = o.id
        where o.collection_id = ${calendar.id} and r.attempts = 0`);
    if (waiting.length === 0) return [];
    const authors = new Map(waiting.map(({id, userId}) => [id, userId]));
    const [readers, localZone, now] = [
        await readersOf(ctx, calendar),
        await localZoneOf(ctx, calendar),
        ctx.clock.now(),
    ];

    const found = [];
    await forEachEvent(ctx, calendar, waiting, (event) => {
        const isMine = ({occurrence}) =>
            remindedAmong(readers, occurrence, authors.get(event.id)).some(({id}) => id === actor.id);
        const coming = comingReminders(event.series, SCHEDULED_REMINDERS, {
            now,
            localZone,
            isWanted: ({dueAt}) => dueAt > now,
        });
        found.push(...coming.filter(isMine).map((reminder) => ({...reminder, event})));
    });
    return found;
}

export async function listComingReminders(ctx, actor) {
    const found = [];
    for (const calendar of await listCollections(ctx, actor, 'calendar'))
        found.push(await comingIn(ctx, actor, calendar));
    const soonest = found.flat().sort((a, b) => a.dueAt - b.dueAt);
    return soonest.slice(0, SCHEDULED_REMINDERS).map(({event, occurrence, dueAt}) => {
        const {title, location, allDay} = occurrence.instance.fields;
        return {id: event.id, title, location, allDay, ...timesOf(event, occurrence), dueAt: new Date(dueAt)};
    });
}
