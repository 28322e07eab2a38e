// The occurrences in a range of time, a page at a time and in the order of their starts.
import {belongsTo, occurrencesIn, startInstant, stretchesOf} from '../../common/calendar/occurrences.js';
import {instantOf, parseTime} from '../../common/calendar/times.js';
import {invalid} from '../../common/errors.js';
import {OCCURRENCE_PAGE_TIME, OCCURRENCES_PER_PAGE} from '../../common/limits.js';
import {listCollections} from '../objects/collections.js';
import {openCalendar} from './calendars.js';
import {entriesNear, forEachEventNear, localZoneOf} from './timeline.js';

// A row is `{at, id, key, event, occurrence}`. The first three order it, and a cursor is those of the next one.
const inOrder = (a, b) => a.at - b.at || (a.id < b.id ? -1 : a.id > b.id ? 1 : a.key - b.key);
export const writeCursor = ({at, id = '', key = 0}) => `${at}_${id}_${key}`;

function readCursor(cursor) {
    const [, at, id, key] = /^(-?\d{1,15})_([\da-f-]*)_(-?\d{1,15})$/.exec(cursor) ?? [];
    if (!at) throw invalid('cursor_invalid', 'Use the nextCursor of the page before.');
    return {at: Number(at), id, key: Number(key)};
}

/** A calendar with the part of the range in which it has events. Edges without a zone are in the calendar's. */
async function sourceOf(ctx, calendar, query) {
    const localZone = await localZoneOf(ctx, calendar);
    const edge = (text, fallback) => (text ? instantOf(parseTime(text), parseTime(text).wall, localZone) : fallback);
    const range = {from: edge(query.from, -Infinity), to: edge(query.to, Infinity)};
    if (range.to < range.from) throw invalid('event_ends_early', 'The end cannot be before the start.');
    const spans = (await entriesNear(ctx, calendar, range)).map(({facts}) => facts);
    return {
        calendar,
        localZone,
        from: Math.max(
            range.from,
            spans.reduce((first, {from}) => Math.min(first, from), Infinity),
        ),
        to: Math.min(
            range.to,
            spans.reduce((last, {to}) => Math.max(last, to), -Infinity),
        ),
    };
}

/** Adds the source's rows within a stretch. Of more than a page, only the earliest are kept. */
async function addRows(ctx, rows, {calendar, localZone, from, to}, stretch, resumeAt) {
    const range = {from: Math.max(from, stretch.from), to: Math.min(to, stretch.to), localZone};
    range.isFirst = stretch.from <= from;
    if (range.from >= range.to) return;
    await forEachEventNear(ctx, calendar, range, (event) => {
        for (const occurrence of occurrencesIn(event.series, range)) {
            const row = {at: startInstant(occurrence, localZone), id: event.id, key: occurrence.key, event, occurrence};
            if (belongsTo(range, occurrence) && !(resumeAt && inOrder(row, resumeAt) < 0)) rows.push(row);
        }
        if (rows.length > 2 * OCCURRENCES_PER_PAGE) {
            rows.sort(inOrder).length = OCCURRENCES_PER_PAGE + 1;
            range.to = Math.max(range.from, Math.min(range.to - 1, rows.at(-1).at)) + 1;
        }
    });
}

/** @returns {Promise<{rows: object[], next: object | null}>} `next` is where the page after this one begins */
export async function findRows(ctx, actor, {calendarId, cursor, ...query}) {
    const calendars = calendarId
        ? [await openCalendar(ctx, actor, calendarId, 'read')]
        : await listCollections(ctx, actor, 'calendar');
    const sources = [];
    for (const calendar of calendars) sources.push(await sourceOf(ctx, calendar, query));
    const resumeAt = cursor && readCursor(cursor);
    const from = Math.max(Math.min(...sources.map((source) => source.from)), resumeAt ? resumeAt.at : -Infinity);

    const rows = [];
    const deadline = performance.now() + OCCURRENCE_PAGE_TIME;
    let next = null;
    for (const stretch of stretchesOf({from, to: Math.max(...sources.map((source) => source.to))})) {
        if (rows.length > OCCURRENCES_PER_PAGE || performance.now() > deadline) next = {at: stretch.from};
        if (next) break;
        for (const source of sources) await addRows(ctx, rows, source, stretch, resumeAt);
    }
    const [overflow] = rows.sort(inOrder).splice(OCCURRENCES_PER_PAGE);
    return {rows, next: overflow ?? next};
}
