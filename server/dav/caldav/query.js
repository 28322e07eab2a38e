// The calendar-query and free-busy-query reports (RFC 4791 §7.8, §7.10).
import {parseCalendar} from '../../../common/calendar/component.js';
import {parseTime} from '../../../common/calendar/times.js';
import {findZone} from '../../../common/calendar/zoneDefinitions.js';
import {MAX_EVENT_FILTER_TESTS} from '../../../common/limits.js';
import {freeBusyOfCalendar} from '../../calendar/freeBusy.js';
import {COLLATIONS, queryCalendar} from '../../calendar/query.js';
import {localZoneOf} from '../../calendar/timeline.js';
import {violated} from '../errors.js';
import {child, childrenNamed} from '../xml.js';

const badFilter = (message) => violated(403, 'C:valid-filter', message);

/** The instants of a time-range, expand or limit element. Only a filter's may be open. */
export function readRange({attributes: {start, end}}, {mayBeOpen = false} = {}) {
    const range = {from: start ? parseTime(start)?.wall : -Infinity, to: end ? parseTime(end)?.wall : Infinity};
    if (!(range.from <= range.to) || !(mayBeOpen || (start && end))) {
        throw badFilter('A time range needs a start and a later end, such as 20270301T000000Z.');
    }
    return range;
}

/** The zone that a client gives as a VCALENDAR with one VTIMEZONE. */
export function readZone({text}) {
    const definitions = parseCalendar(text.trim()).childrenNamed('VTIMEZONE');
    return findZone(definitions[0]?.text('TZID') ?? '', definitions);
}

function readTextMatch({attributes, text}) {
    const {collation = 'i;ascii-casemap'} = attributes;
    if (!COLLATIONS.has(collation)) throw violated(403, 'C:supported-collation', 'This collation is not supported.');
    return {text, collation, negated: attributes['negate-condition'] === 'yes'};
}

function readFilter(root) {
    let tests = 0;
    function read(element) {
        if (!element?.attributes.name) throw badFilter('A filter needs a name.');
        if ((tests += element.children.length) > MAX_EVENT_FILTER_TESTS) {
            throw violated(403, 'C:supported-filter', `A filter can have at most ${MAX_EVENT_FILTER_TESTS} tests.`);
        }
        const range = child(element, 'C:time-range');
        return {
            name: element.attributes.name.toUpperCase(),
            absent: Boolean(child(element, 'C:is-not-defined')),
            range: range && readRange(range, {mayBeOpen: true}),
            texts: childrenNamed(element, 'C:text-match').map(readTextMatch),
            parameters: childrenNamed(element, 'C:param-filter').map(read),
            properties: childrenNamed(element, 'C:prop-filter').map(read),
            components: childrenNamed(element, 'C:comp-filter').map(read),
        };
    }
    const filter = read(root);
    if (filter.name !== 'VCALENDAR' || filter.range)
        throw badFilter('The outermost filter is for VCALENDAR, without a range.');
    return filter;
}

export async function calendarQuery({ctx, collection, body}) {
    const filter = readFilter(child(child(body, 'C:filter'), 'C:comp-filter'));
    const givenZone = child(body, 'C:timezone');
    const localZone = givenZone ? readZone(givenZone) : await localZoneOf(ctx, collection);
    return {entries: await queryCalendar(ctx, collection, filter, localZone)};
}

export async function freeBusyQuery({ctx, actor, collection, body}) {
    const range = readRange(child(body, 'C:time-range') ?? {attributes: {}});
    return {mediaType: 'text/calendar; charset=utf-8', text: await freeBusyOfCalendar(ctx, actor, collection, range)};
}
