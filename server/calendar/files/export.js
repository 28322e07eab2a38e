import {Readable} from 'node:stream';
import {newCalendar, parseCalendar} from '../../../common/calendar/component.js';
import {itemsOf} from '../../../common/calendar/series.js';
import {zoneByPath} from '../../../common/calendar/zoneDefinitions.js';
import {listCollections} from '../../objects/collections.js';
import {listEntries, readObjectsInBatches} from '../../objects/reading.js';
import {openCalendar, withSettings} from '../calendars.js';
import {createPace} from '../pace.js';

const END = 'END:VCALENDAR\r\n';

/**
 * Returns the function that gives an object's text without the zones that are in the file already.
 * Exchange calls any zone "Customized Time Zone", so a second one of the same name is renamed.
 */
function zoneMerger() {
    const versionsOf = new Map();
    return (zones, items) => {
        const fresh = zones.filter((zone) => {
            const tzid = zone.text('TZID');
            const rules = zoneByPath(tzid) ? '' : zone.children.join('');
            const versions = versionsOf.get(tzid) ?? [];
            const isNew = !versions.includes(rules);
            if (isNew) versionsOf.set(tzid, [...versions, rules]);
            const number = versionsOf.get(tzid).indexOf(rules) + 1;
            if (number > 1) renameZone(zone, items, `${tzid} ${number}`);
            return isNew;
        });
        return fresh.join('') + items.join('');
    };
}

function renameZone(zone, items, tzid) {
    const isInZone = (line) => /;TZID=/i.test(line.line) && line.params.tzid === zone.text('TZID');
    for (const item of items)
        item.properties = item.properties.map((line) => (isInZone(line) ? line.withParams({tzid}) : line));
    zone.setText('TZID', tzid);
}

async function* fileParts(ctx, calendar, choose) {
    const head = newCalendar().setText('X-WR-CALNAME', calendar.name).setText('X-WR-TIMEZONE', calendar.timeZone);
    yield String(head.add('X-APPLE-CALENDAR-COLOR', calendar.color)).slice(0, -END.length);

    const merge = zoneMerger();
    const pace = createPace();
    for await (const objects of readObjectsInBatches(ctx, calendar, await listEntries(ctx, calendar))) {
        const texts = [];
        for (const {text} of objects) {
            const stored = parseCalendar(text);
            const items = choose(stored);
            if (items.length > 0) texts.push(merge(stored.childrenNamed('VTIMEZONE'), items));
            if (pace.isDue()) await pace.rest();
        }
        yield texts.join('');
    }
    yield END;
}

/** A calendar, with its settings, as one .ics file. `choose` picks what to write of each stored VCALENDAR. */
export function streamCalendar(ctx, calendar, choose = itemsOf) {
    return Readable.from(fileParts(ctx, calendar, choose), {objectMode: false});
}

const fileName = (name) => `${name.replace(/[\\/:*?"<>|]|^\./g, '_')}.ics`;

export async function exportCalendar(ctx, actor, id) {
    const [calendar] = await withSettings(ctx, [await openCalendar(ctx, actor, id, 'read')]);
    return {name: fileName(calendar.name), content: streamCalendar(ctx, calendar)};
}

/** The actor's own calendars, for the export of an account. */
export async function* exportFiles(ctx, actor) {
    const calendars = await withSettings(ctx, await listCollections(ctx, actor, 'calendar'));
    const own = calendars.filter(({workspaceId}) => !workspaceId);
    const names = own.map(({name}) => fileName(name).toLowerCase());
    for (const [index, calendar] of own.entries()) {
        const name = names.indexOf(names[index]) < index ? `${calendar.name} ${calendar.id}` : calendar.name;
        yield {
            path: `calendars/${fileName(name)}`,
            modifiedAt: ctx.clock.now(),
            open: () => streamCalendar(ctx, calendar),
        };
    }
}
