// The forms in which a client may ask for an object (RFC 4791 §9.6): expanded, limited to a range, or in part.
import {Component, parseCalendar} from '../../../common/calendar/component.js';
import {setTimes} from '../../../common/calendar/exceptions.js';
import {eachOccurrence} from '../../../common/calendar/occurrences.js';
import {endOf, readSeries, RECURRENCE_PROPERTIES, timeProperty} from '../../../common/calendar/series.js';
import {timeAt, utcTime} from '../../../common/calendar/times.js';
import {MAX_EXPANDED_OCCURRENCES, OCCURRENCE_PAGE_BYTES} from '../../../common/limits.js';
import {violated} from '../errors.js';
import {child, childrenNamed} from '../xml.js';
import {readRange} from './query.js';

const withoutZone = (model, moment) => (model.zone ? utcTime(moment) : timeAt(model, moment));

function expand(series, range) {
    const sizes = new Map(series.instances.map((instance) => [instance, String(instance.component).length]));
    const events = [];
    let size = 0;
    for (const {instance, key, from, to} of eachOccurrence(series, {...range, withCancelled: true})) {
        const event = instance.component.clone().remove(...RECURRENCE_PROPERTIES);
        setTimes(event, withoutZone(instance.start, from), withoutZone(instance.start, to));
        if (series.recurs) event.put(timeProperty('RECURRENCE-ID', withoutZone(series.keyKind, key)));
        if (events.push(event) > MAX_EXPANDED_OCCURRENCES || (size += sizes.get(instance)) > OCCURRENCE_PAGE_BYTES) {
            throw violated(403, 'C:max-instances', 'An event repeats too often in this range. Ask for a shorter one.');
        }
    }
    return events;
}

/** Leaves out the changed occurrences that neither lie in the range nor were moved out of it. */
function limitOverrides({calendar, overrides}, {from, to}) {
    const touches = (instance, start) => start < to && endOf(instance, start) >= from;
    const far = [...overrides.values()].filter((one) => !touches(one, one.from) && !touches(one, one.key));
    return calendar.children.filter((component) => !far.some((one) => one.component === component));
}

function select(component, wish) {
    const named = (kind, name) =>
        childrenNamed(wish, kind).find(({attributes}) => attributes.name?.toUpperCase() === name);
    const wantsAll = (kind) => wish.children.length === 0 || child(wish, kind);
    const properties = component.properties.flatMap((property) => {
        const asked = named('C:prop', property.name);
        if (asked?.attributes.novalue === 'yes') return property.withValue('');
        return asked || wantsAll('C:allprop') ? property : [];
    });
    const children = component.children.flatMap((inner) => {
        const asked = named('C:comp', inner.name);
        if (asked) return select(inner, asked);
        return wantsAll('C:allcomp') ? inner : [];
    });
    return new Component(component.name, properties, children);
}

export function shapeData(element) {
    const [expansion, limit, part] = ['C:expand', 'C:limit-recurrence-set', 'C:comp'].map((name) =>
        child(element, name),
    );
    if (!expansion && !limit && !part) return undefined;
    const range = (expansion ?? limit) && readRange(expansion ?? limit);

    return ({text, facts}) => {
        const calendar = parseCalendar(text);
        if (range && facts.kind === 'VEVENT') {
            const series = readSeries(calendar);
            // An all-day event can match in the calendar's zone and miss the range in UTC.
            calendar.children = (expansion ? expand : limitOverrides)(series, series.recurs ? range : facts);
        }
        return String(part ? select(calendar, part) : calendar);
    };
}
