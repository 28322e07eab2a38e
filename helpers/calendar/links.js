import {localWall, spellDay, spellMonth} from './days';

/** `month` lets the screen show the event from that month's agenda: at once, and offline. */
export function eventHref({id, start, recurrenceId}, screen = '') {
    const occurrence = recurrenceId ? `&recurrenceId=${recurrenceId}` : '';
    return `/event/${id}${screen}?month=${spellMonth(localWall(start))}${occurrence}`;
}

export const newEventHref = (wall) => `/event/new?start=${new Date(wall).toISOString().slice(0, 16)}`;

export const dayHref = (start) => `/calendar?date=${spellDay(localWall(start))}`;
