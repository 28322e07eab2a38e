import {decodeCalendar} from '../../../common/calendar/decode.js';
import {parseCalendar} from '../../../common/calendar/component.js';
import {itemsOf} from '../../../common/calendar/series.js';
import {namedZone} from '../../../common/calendar/zones.js';
import {tooLarge} from '../../../common/errors.js';
import {MAX_CALENDAR_FILE_BYTES} from '../../../common/limits.js';
import {MB} from '../../../common/units.js';
import {putObjects} from '../../objects/writing.js';
import {transact} from '../../storage/database.js';
import {adoptZone, openCalendar} from '../calendars.js';
import {compareVersions} from '../meetings/versions.js';
import {rememberEvent} from '../timeline.js';
import {remindOf} from '../writing.js';
import {splitCalendarFile} from './split.js';

const BATCH = {events: 500, bytes: 2 * MB};

async function readFile(source) {
    const chunks = [];
    let size = 0;
    for await (const chunk of source) {
        if ((size += chunk.length) > MAX_CALENDAR_FILE_BYTES) {
            throw tooLarge(
                'calendar_file_too_large',
                `A file can hold ${MAX_CALENDAR_FILE_BYTES / MB} MB. Import it in parts.`,
            );
        }
        chunks.push(chunk);
    }
    return decodeCalendar(Buffer.concat(chunks));
}

/** An event that is there already gives way only to a later revision of itself. */
function isLaterRevision(given, existing) {
    const byAge = (a, b) => compareVersions(a, b, 'LAST-MODIFIED');
    const newest = (calendar) => itemsOf(calendar).sort(byAge).at(-1);
    return byAge(newest(given.series.calendar), newest(parseCalendar(existing.text))) > 0;
}

/**
 * Imports an .ics file. Nobody is invited, and reminders that are already due are passed over.
 * What is stored stays if the import breaks off, and a second run adds the rest.
 */
export async function importCalendar(ctx, actor, calendarId, source) {
    const calendar = await openCalendar(ctx, actor, calendarId, 'write');
    const text = await readFile(source);
    const report = {added: 0, updated: 0, duplicates: 0, skipped: []};
    const fileZone = namedZone(/^X-WR-TIMEZONE:(.*)$/im.exec(text)?.[1].trim() ?? 'UTC');
    let [batch, bytes] = [[], 0];

    async function storeBatch() {
        const stored = await transact(ctx, async (ctx) => {
            const pairs = await putObjects(ctx, calendar, batch, {replaces: isLaterRevision});
            const events = pairs.map((pair) => ({...pair, series: pair.given.series}));
            await adoptZone(ctx, calendar, fileZone?.name);
            await remindOf(ctx, actor.id, calendar, events, {notBefore: ctx.clock.now()});
            return pairs;
        });
        for (const {given, object, previous} of stored) {
            report[previous ? 'updated' : 'added']++;
            // Nearly every month has them, so the first view would read them all again.
            if (given.series.recurs) rememberEvent(ctx, object, given.series);
        }
        report.duplicates += batch.length - stored.length;
        [batch, bytes] = [[], 0];
    }

    for await (const {skipped, ...event} of splitCalendarFile(text)) {
        if (skipped) report.skipped.push(skipped);
        else if (batch.push(event) === BATCH.events || (bytes += event.text.length) > BATCH.bytes) await storeBatch();
    }
    await storeBatch();
    return report;
}
