// An item is an occurrence as the views draw it: `{event, start, recurrenceId, color, from, to}`, in wall times.
import {startOfDay} from '@/common/calendar/zones';
import {DAY} from '@/common/units';
import {lastDayOf, localWall} from './days';

/** Whether it is drawn as a band across days rather than on the time grid. */
export const isBand = ({event, from, to}) => event.allDay || to - from >= DAY;

export const touches = (item, firstDay, lastDay = firstDay) => item.from < lastDay + DAY && lastDayOf(item) >= firstDay;

/**
 * The items of the calendars that are shown, by day and with bands first.
 * A meeting that is in a shared calendar and in the user's own shows once, in the first of them.
 */
export function itemsOf(pages, calendars) {
    const places = new Map(calendars.map(({id}, place) => [id, place]));
    const items = [];
    const meetings = new Map();
    // Thousands of occurrences share a few hundred times.
    const walls = new Map();
    const wallAt = (time) => walls.get(time) ?? walls.set(time, localWall(time)).get(time);
    for (const {events, occurrences} of pages) {
        for (const [index, start, end, recurrenceId] of occurrences) {
            const event = events[index];
            const place = places.get(event.calendarId);
            if (place === undefined) continue;
            const from = wallAt(start);
            const item = {
                event,
                start,
                recurrenceId,
                color: calendars[place].color,
                from,
                to: Math.max(from, wallAt(end)),
            };
            const meeting = event.organizer && `${event.uid} ${start}`;
            if (!meeting) items.push(item);
            else if (!(places.get(meetings.get(meeting)?.event.calendarId) < place)) meetings.set(meeting, item);
        }
    }
    const rank = (item) => (isBand(item) ? startOfDay(item.from) - 1 : item.from);
    return [...items, ...meetings.values()].sort((a, b) => rank(a) - rank(b) || b.to - a.to);
}

/** An occurrence as `GET /events/:id` would give it, from a month that was loaded. */
export function findInAgenda(pages, id, wanted = null) {
    for (const {events, occurrences} of pages ?? []) {
        for (const [index, start, end, recurrenceId] of occurrences) {
            if (events[index].id === id && recurrenceId === wanted) return {...events[index], start, end, recurrenceId};
        }
    }
}
