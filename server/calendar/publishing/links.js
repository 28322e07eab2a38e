import sql from 'sql-template-tag';
import {endInstant, firstOccurrence, occurrencesIn, startInstant} from '../../../common/calendar/occurrences.js';
import {readSeries} from '../../../common/calendar/series.js';
import {startOfDay, toInstant, toWall, wallTime} from '../../../common/calendar/zones.js';
import {notFound} from '../../../common/errors.js';
import {OCCURRENCES_PER_PAGE} from '../../../common/limits.js';
import {DAY} from '../../../common/units.js';
import {randomToken} from '../../storage/secrets.js';
import {announceResource} from '../../workspaces/resources.js';
import {publishableSql} from '../../workspaces/rights.js';
import {getCalendar, openCalendar, publicLinks} from '../calendars.js';
import {streamCalendar} from '../files/export.js';
import {participantOf} from '../meetings/scheduling.js';
import {entriesNear, forEachEventNear, localZoneOf} from '../timeline.js';
import {publicComponents, publicTexts, publishedInstances} from './publicCopy.js';

/** Turns the public link on or off. One that was turned off never works again. */
export async function setPublished(ctx, actor, id, published) {
    const calendar = await openCalendar(ctx, actor, id, 'manage');
    await ctx.db.run(sql`
        update calendars set public_token = case when ${published} then coalesce(public_token, ${randomToken()}) end
        where id = ${id}`);
    announceResource(ctx, calendar);
    return getCalendar(ctx, actor, id);
}

async function openPublished(ctx, token) {
    const calendar = await ctx.db.row(sql`
        select c.id, r.name, r.owner_user_id, c.color, c.time_zone, counter.change
        from calendars c join resources r using (id) join collections counter using (id)
        where c.public_token = ${token} and ${publishableSql(sql`c.id`)}`);
    if (!calendar) throw notFound('This calendar is not published.');
    const owner = calendar.ownerUserId && (await participantOf(ctx, calendar.ownerUserId));
    return {calendar, shownOf: (series) => publishedInstances(series, owner?.addresses ?? [])};
}

export async function publishedFeed(ctx, token) {
    const {calendar, shownOf} = await openPublished(ctx, token);
    return streamCalendar(ctx, calendar, (stored) => {
        const series = readSeries(stored);
        return publicComponents(series, shownOf(series));
    });
}

/** The time from which a visitor is shown the calendar: now, unless its events are all later or all earlier. */
async function timeWorthShowing(ctx, {calendar, shownOf}, localZone) {
    const now = Number(ctx.clock.now());
    let next = Infinity;
    for (const to of [now + 31 * DAY, Infinity]) {
        await forEachEventNear(ctx, calendar, {from: now, to}, ({series}) => {
            if (shownOf(series).length === 0) return;
            const first = firstOccurrence(series, {from: now, to: Math.min(to, next), localZone});
            if (first) next = Math.max(now, startInstant(first, localZone));
        });
        if (next < Infinity) return next;
    }
    const past = (await entriesNear(ctx, calendar, {to: now})).map(({facts}) => facts).filter(({to}) => to < now);
    return past.length > 0 ? past.reduce((last, {to}) => Math.max(last, to), -Infinity) - DAY - 1 : now;
}

/**
 * One month of a published calendar, with times as wall times in the calendar's zone.
 * @param {string} [month] as `2027-03`; without it, the month of the next event
 */
export async function publishedMonth(ctx, token, month) {
    const {calendar, shownOf} = await openPublished(ctx, token);
    const localZone = await localZoneOf(ctx, calendar);
    const within = new Date(month ?? toWall(localZone, await timeWorthShowing(ctx, {calendar, shownOf}, localZone)));
    const [first, last] = [1, 2].map((offset) => wallTime(within.getUTCFullYear(), within.getUTCMonth() + offset, 1));
    const range = {from: toInstant(localZone, first), to: toInstant(localZone, last), localZone};

    const entries = [];
    await forEachEventNear(ctx, calendar, range, ({series}) => {
        if (entries.length > OCCURRENCES_PER_PAGE) return;
        const texts = new Map(shownOf(series).map((instance) => [instance, publicTexts(series, instance)]));
        for (const occurrence of occurrencesIn(series, range).filter(({instance}) => texts.has(instance))) {
            const [from, to] = [startInstant, endInstant].map((edge) => toWall(localZone, edge(occurrence, localZone)));
            entries.push({from, to, allDay: occurrence.instance.start.isDate, texts: texts.get(occurrence.instance)});
        }
    });
    return {
        ...publicLinks(ctx, token),
        name: calendar.name,
        color: calendar.color,
        timeZone: localZone.name,
        first,
        today: startOfDay(toWall(localZone, Number(ctx.clock.now()))),
        entries: entries.sort((a, b) => a.from - b.from || b.to - a.to),
        isCut: entries.length > OCCURRENCES_PER_PAGE,
    };
}
