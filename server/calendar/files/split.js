// Cuts an .ics file into what is stored as one object each: the components of a UID, with the zones that they use.
import {hash} from 'node:crypto';
import {newCalendar, parseCalendar, readComponents} from '../../../common/calendar/component.js';
import {checkEventSize} from '../../../common/calendar/exceptions.js';
import {ITEM_KINDS, readSeries} from '../../../common/calendar/series.js';
import {invalid, Refusal, tooLarge} from '../../../common/errors.js';
import {MAX_IMPORTED_EVENTS} from '../../../common/limits.js';
import {isStorableKey} from '../../objects/writing.js';
import {compareVersions} from '../meetings/versions.js';
import {createPace} from '../pace.js';
import {factsOf} from '../timeline.js';

/** Stands in for a UID. It leaves out the stamp, which exporters write afresh each time. */
function contentHash(component) {
    return hash('sha256', String(component.clone().remove('DTSTAMP')), 'hex').slice(0, 32);
}

const toBytes = (component) => Buffer.from(String(component));
const fromBytes = (parts) => parseCalendar(`BEGIN:VCALENDAR\r\n${Buffer.concat(parts)}END:VCALENDAR`).children;

/** The result of `read`, or why the component had to be skipped. */
function attempt(component, read) {
    try {
        return read();
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const {line = component.name} = component.first('SUMMARY') ?? component.first('UID') ?? {};
        return {skipped: {name: line.replace(/^[^:]*:/, '').slice(0, 100), reason: error.code, message: error.message}};
    }
}

/** Some exporters give all their events one UID. Revisions of one event differ in SEQUENCE or time of change. */
function separateNamesakes(components) {
    const overrides = components.filter((component) => component.first('RECURRENCE-ID'));
    const masters = components.filter((component) => !component.first('RECURRENCE-ID'));
    const [newest, ...others] = masters.sort((a, b) => compareVersions(b, a, 'LAST-MODIFIED'));
    if (others.length === 0) return [newest ? [newest, ...overrides] : overrides];

    const shares = (other, name) => other.text(name) === newest.text(name);
    const isRevision = (other) =>
        compareVersions(other, newest, 'LAST-MODIFIED') < 0 && (shares(other, 'SUMMARY') || shares(other, 'DTSTART'));
    const newestHash = contentHash(newest);
    const strangers = others.filter((other) => !isRevision(other) && contentHash(other) !== newestHash);
    return [[newest, ...overrides], ...strangers.map((other) => [other.setText('UID', contentHash(other))])];
}

function toObject(components, zones) {
    const zoned = components.flatMap(({properties}) => properties.filter(({line}) => /;TZID=/i.test(line)));
    const used = [...new Set(zoned.map(({params}) => params.tzid?.trim()))].flatMap((tzid) => zones.get(tzid) ?? []);
    const series = readSeries(newCalendar([...used, ...components]));
    const text = String(series.calendar);
    checkEventSize(Buffer.byteLength(text));
    return {uid: series.uid, text, series, facts: factsOf(series)};
}

function checkIsCalendar(text) {
    if (!/^\s*BEGIN:\s*VCALENDAR/im.test(text.slice(0, 10_000))) {
        throw invalid('not_a_calendar', 'This is not an iCalendar (.ics) file. If it is a zip, unpack it first.');
    }
    if (/^VERSION:1\.0/im.test(text.slice(0, 1000))) {
        throw invalid('calendar_too_old', 'This is a vCalendar 1.0 (.vcs) file. Export it as iCalendar (.ics).');
    }
}

/** Yields `{uid, text, series, facts}` for each event or to-do, and `{skipped}` for each that cannot be read. */
export async function* splitCalendarFile(text) {
    checkIsCalendar(text);
    const pace = createPace();
    const zonesOf = new WeakMap();
    // The parts of an event can be far apart. They wait as bytes, which take a tenth of the memory.
    const waiting = new Map();

    function collect({calendar, component}) {
        if (component.fault) throw invalid('calendar_unreadable', component.fault);
        if (!zonesOf.has(calendar)) zonesOf.set(calendar, new Map());
        if (component.name === 'VTIMEZONE') {
            // A copy, since lines that were cut from the file would keep all of it in memory.
            zonesOf.get(calendar).set(component.text('TZID'), fromBytes([toBytes(component)])[0]);
        }
        if (!ITEM_KINDS.includes(component.name)) return;

        if (calendar.keyword('METHOD') === 'CANCEL') component.set('STATUS', 'CANCELLED');
        if (!component.text('UID') || !isStorableKey(component.text('UID')))
            component.setText('UID', contentHash(component));
        const uid = component.text('UID');
        if (!waiting.has(uid)) waiting.set(uid, {zones: zonesOf.get(calendar), parts: []});
        waiting.get(uid).parts.push(toBytes(component));
    }

    let count = 0;
    for (const piece of readComponents(text)) {
        if (++count > MAX_IMPORTED_EVENTS) {
            throw tooLarge(
                'calendar_file_too_large',
                `A file can hold ${MAX_IMPORTED_EVENTS} events. Import it in parts.`,
            );
        }
        const failure = attempt(piece.component, () => collect(piece));
        if (failure) yield failure;
        if (pace.isDue()) await pace.rest();
    }
    for (const {zones, parts} of waiting.values()) {
        const children = fromBytes(parts);
        const events = attempt(children[0], () => separateNamesakes(children));
        if (events.skipped) yield events;
        for (const components of events.skipped ? [] : events) {
            yield attempt(components[0], () => toObject(components, zones));
            if (pace.isDue()) await pace.rest();
        }
    }
}
