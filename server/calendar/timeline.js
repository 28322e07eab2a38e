// Which of a calendar's objects can lie in a range, and what they say. Both are kept in memory beside the
// object store's entries, so they are as current as the calendar's change counter.
import {LRUCache} from 'lru-cache';
import sql from 'sql-template-tag';
import {spanOf} from '../../common/calendar/occurrences.js';
import {parseSeries} from '../../common/calendar/series.js';
import {namedZone} from '../../common/calendar/zones.js';
import {KB, MB} from '../../common/units.js';
import {listEntries, readObjectsInBatches} from '../objects/reading.js';
import {createPace} from './pace.js';

// A rule remembers a few years of its repeats.
const memoryOf = ({size, series}) =>
    series.rules.reduce((sum, {mostPerDay}) => sum + (2 + mostPerDay) * 4 * KB, 4 * size + 4 * KB);
const createSeriesCache = () => new LRUCache({maxSize: 64 * MB, sizeCalculation: memoryOf});

/** The zone in which the calendar's all-day events and floating times take place. */
export async function localZoneOf(ctx, calendar) {
    return namedZone((await ctx.db.value(sql`select time_zone from calendars where id = ${calendar.id}`)) ?? 'UTC');
}

/**
 * What is stored beside an object, so that a month's view reads only those that can be in it.
 * To-dos and journals have no span, and count as being in any range.
 */
export const factsOf = (series) => ({
    kind: series.kind,
    once: !series.recurs,
    ...(series.kind === 'VEVENT' && spanOf(series)),
});

/** The entries of a kind that may have an occurrence in the range. */
export async function entriesNear(ctx, calendar, {kind = 'VEVENT', from = -Infinity, to = Infinity}) {
    const entries = await listEntries(ctx, calendar);
    return entries.filter(({facts}) => !(facts.from >= to || facts.to <= from) && facts.kind === kind);
}

/** Keeps what a committed object says for the next request, and returns it as an event: its entry with `series`. */
export function rememberEvent(ctx, {text, ...entry}, series) {
    const event = {series, ...entry};
    ctx.once(createSeriesCache).set(entry.id, event);
    return event;
}

/**
 * Calls `visit` with each entry and its `series`, in no order, and lets other requests run in between.
 * Entries that were deleted meanwhile are left out.
 */
export async function forEachEvent(ctx, calendar, entries, visit) {
    const cache = ctx.once(createSeriesCache);
    const pace = createPace();
    const unread = [];
    for (const entry of entries) {
        const known = cache.get(entry.id);
        if (known?.change === entry.change && known.collectionId === entry.collectionId) visit(known);
        else unread.push(entry);
        if (pace.isDue()) await pace.rest();
    }
    for await (const objects of readObjectsInBatches(ctx, calendar, unread)) {
        for (const object of objects) {
            visit(rememberEvent(ctx, object, parseSeries(object.text)));
            if (pace.isDue()) await pace.rest();
        }
    }
}

export async function forEachEventNear(ctx, calendar, range, visit) {
    await forEachEvent(ctx, calendar, await entriesNear(ctx, calendar, range), visit);
}
