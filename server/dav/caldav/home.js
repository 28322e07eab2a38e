// CalDAV (RFC 4791), as a configuration of the homes that it shares with CardDAV.
import {decodeCalendar} from '../../../common/calendar/decode.js';
import {ITEM_KINDS, parseSeries} from '../../../common/calendar/series.js';
import {newCalendar} from '../../../common/calendar/component.js';
import {describeZone} from '../../../common/calendar/zoneDefinitions.js';
import {namedZone, yearOf} from '../../../common/calendar/zones.js';
import {invalid} from '../../../common/errors.js';
import {MAX_ATTENDEES, MAX_EVENT_BYTES} from '../../../common/limits.js';
import {createCalendar, deleteCalendar, updateCalendar, withSettings} from '../../calendar/calendars.js';
import {COLLATIONS} from '../../calendar/query.js';
import {moveEvent, removeEvent, saveEvent, saveEventAtOnce} from '../../calendar/writing.js';
import {transact} from '../../storage/database.js';
import {childrenNamed, escapeXml, tag} from '../xml.js';
import {shapeData} from './calendarData.js';
import {calendarQuery, freeBusyQuery, readZone} from './query.js';
import {fixedCollections, principalProperties, scheduleTag, withScheduleTag} from './scheduling.js';

/** Apple's clients add an opacity, which we do not keep. */
function readColor(element) {
    const color = element && /^#[\da-f]{6}(?=([\da-f]{2})?$)/i.exec(element.text.trim())?.[0];
    if (element && !color) throw invalid('color_format', 'A colour is written as #RRGGBB or #RRGGBBAA.');
    return {color};
}

/** Apple's clients show a collection as a calendar or as a list of reminders by the kinds that it was made for. */
function readKinds(element) {
    const asked = childrenNamed(element, 'C:comp').map(({attributes}) => attributes.name?.toUpperCase());
    const kinds = ITEM_KINDS.filter((kind) => asked.includes(kind));
    return {kinds: kinds.length > 0 ? kinds : null};
}

async function put(ctx, actor, calendar, {name, bytes, previous, precondition, headers}) {
    const text = decodeCalendar(bytes);
    const event = {name, text, series: parseSeries(text)};
    const guard = withScheduleTag(precondition, headers);
    guard(previous);
    const saved = await saveEventAtOnce(ctx, calendar, event, previous);
    return saved ?? transact(ctx, (ctx) => saveEvent(ctx, actor, calendar, {...event, precondition: guard}));
}

function remove(ctx, actor, calendar, {name, precondition, headers}) {
    const wish = {
        name,
        precondition: withScheduleTag(precondition, headers),
        replies: headers['schedule-reply'] !== 'F',
    };
    return transact(ctx, (ctx) => removeEvent(ctx, actor, calendar, wish));
}

export default {
    segment: 'calendars',
    kind: 'calendar',
    compliance: ['calendar-access', 'calendar-auto-schedule'],
    mediaType: 'text/calendar',
    maxObjectBytes: MAX_EVENT_BYTES,
    names: {
        prefix: 'C',
        homeSet: 'C:calendar-home-set',
        collection: 'C:calendar',
        data: 'C:calendar-data',
        multiget: 'C:calendar-multiget',
        validData: 'C:valid-calendar-data',
    },
    principalProperties,
    describe: async (ctx, _actor, calendar) => ({
        ...(await withSettings(ctx, [calendar]))[0],
        year: yearOf(ctx.clock.now()),
    }),
    collectionProperties: {
        'I:calendar-color': ({color}) => color,
        'C:calendar-timezone': ({timeZone, year}) =>
            timeZone ? escapeXml(newCalendar([describeZone(namedZone(timeZone), year)])) : undefined,
        'C:supported-calendar-component-set': ({kinds}) =>
            (kinds ?? ITEM_KINDS).map((name) => tag('C:comp', '', {name})).join(''),
        'C:supported-calendar-data': () =>
            tag('C:calendar-data', '', {'content-type': 'text/calendar', version: '2.0'}),
        'C:supported-collation-set': () =>
            [...COLLATIONS.keys()].map((name) => tag('C:supported-collation', name)).join(''),
        'C:max-attendees-per-instance': () => String(MAX_ATTENDEES),
    },
    settable: {
        'I:calendar-color': readColor,
        'C:calendar-timezone': (element) => ({timeZone: element && readZone(element).name}),
        'C:supported-calendar-component-set': readKinds,
    },
    objectProperties: {'C:schedule-tag': scheduleTag},
    objectHeaders: (entry) => ({'schedule-tag': scheduleTag(entry)}),
    create: createCalendar,
    update: (ctx, actor, calendar, fields) => updateCalendar(ctx, actor, calendar.id, fields),
    destroy: (ctx, actor, calendar) => deleteCalendar(ctx, actor, calendar.id),
    put,
    remove,
    move: moveEvent,
    shapeData,
    reports: {'C:calendar-query': calendarQuery, 'C:free-busy-query': freeBusyQuery},
    fixedCollections,
};
