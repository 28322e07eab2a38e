// From a TZID to a zone, and from a zone to the VTIMEZONE that describes it to other programs.
import {tzlib_get_ical_block as libraryDefinition, tzlib_get_timezones as libraryZones} from 'timezones-ical-library';
import {findIana} from 'windows-iana';
import {invalid} from '../errors.js';
import {LAST_REPEAT_YEAR, MAX_ZONE_OBSERVANCES, MAX_ZONE_RULE_YEARS} from '../limits.js';
import {DAY, MINUTE} from '../units.js';
import {Component, parseCalendar, unreadable} from './component.js';
import {END_OF_REPEATS, Rule} from './rules.js';
import {formatIcalTime, parseOffset, parseTime} from './times.js';
import {fixedZone, namedZone, wallTime, yearOf} from './zones.js';

const REMEMBERED_DEFINITIONS = 200;
const SPELLED_OUT_YEARS = 30;
const BEFORE_TIME_ZONES = 1800;
const WEEK = 7 * DAY;
const TWO_YEARS = 106 * WEEK;

function readObservance(component) {
    const [from, to] = ['TZOFFSETFROM', 'TZOFFSETTO'].map((name) => parseOffset(component.text(name)));
    const start = parseTime(component.text('DTSTART'));
    if (!start || Number.isNaN(from + to)) throw unreadable('A time zone definition is damaged.');

    const dates = component.all('RDATE').flatMap(({value}) => value.split(',').map(parseTime));
    const walls = [start, ...dates].filter(Boolean).map(({wall}) => wall);
    const ruleText = component.keyword('RRULE');
    const rule = ruleText && new Rule(ruleText, {...start, zone: fixedZone(from)});
    const isYearly = () =>
        ruleText.includes('FREQ=YEARLY') && rule.between(start.wall, start.wall + TWO_YEARS).length < 10;
    if (rule && !isYearly()) throw unreadable('A time zone must change by yearly rules.');

    function changesAround(year) {
        const last = Math.min(wallTime(year + 1, 2, 1), rule ? rule.lastWall : Infinity);
        const repeats = rule ? rule.between(last - TWO_YEARS, last) : [];
        return [...walls, ...repeats].map((wall) => ({at: wall - from, from, to}));
    }
    const ruleYears = rule ? Math.max(0, yearOf(Math.min(rule.lastWall, END_OF_REPEATS)) - yearOf(start.wall)) : 0;
    return {changesAround, periods: walls.length, ruleYears};
}

function readDefinition({children}) {
    let [periods, ruleYears] = [0, 0];
    const observances = children.map((component) => {
        const observance = readObservance(component);
        periods += observance.periods;
        ruleYears += observance.ruleYears;
        if (periods > MAX_ZONE_OBSERVANCES || ruleYears > MAX_ZONE_RULE_YEARS) {
            throw unreadable('A time zone definition is too long.');
        }
        return observance.changesAround;
    });
    const years = new Map();

    function offsetAt(instant) {
        const year = Math.min(Math.max(yearOf(instant), BEFORE_TIME_ZONES), LAST_REPEAT_YEAR);
        if (!years.has(year)) {
            const all = observances.flatMap((changesAround) => changesAround(year)).sort((a, b) => a.at - b.at);
            const inForce = all.findLast(({at}) => yearOf(at) < year)?.to ?? all[0].from;
            years.set(year, {inForce, changes: all.filter(({at}) => yearOf(at) === year)});
        }
        const {inForce, changes} = years.get(year);
        return changes.findLast(({at}) => at <= instant)?.to ?? inForce;
    }
    return {name: null, offsetAt};
}

// Every event from one program carries the same definition.
const definedZones = new Map();

function definedZone(definition) {
    const key = definition.children.join('');
    if (definedZones.size > REMEMBERED_DEFINITIONS) definedZones.clear();
    if (!definedZones.has(key)) definedZones.set(key, readDefinition(definition));
    return definedZones.get(key);
}

/** `Europe/Paris`, also behind a vendor's prefix such as `/mozilla.org/20050126_1/`. */
export function zoneByPath(tzid) {
    const steps = tzid.split('/');
    return steps.length > 1 ? (namedZone(steps.slice(-2).join('/')) ?? namedZone(steps.slice(-3).join('/'))) : null;
}

/**
 * An IANA name wins over the file's definition, which often gives only the rules of the year it was written in.
 * For any other name the file's definition wins.
 */
export function findZone(tzid, definitions) {
    const byPath = zoneByPath(tzid);
    if (byPath) return byPath;

    const [windowsName = null] = findIana(tzid, '001');
    const definition = definitions.find((candidate) => candidate.text('TZID') === tzid);
    if (definition?.children.length) return {name: windowsName, offsetAt: definedZone(definition).offsetAt};

    const offset = parseOffset(tzid.replace(/^(GMT|UTC) ?/i, ''));
    const zone = Number.isNaN(offset) ? namedZone(windowsName ?? tzid) : fixedZone(offset);
    if (!zone) throw invalid('zone_unknown', `The time zone "${tzid.slice(0, 100)}" is neither known nor defined.`);
    return zone;
}

function formatOffset(offset) {
    const digits = new Date(Math.abs(offset)).toISOString().slice(11, 19).replaceAll(':', '');
    return (offset < 0 ? '-' : '+') + digits.replace(/00$/, '');
}

function weeksOf(firstYear, years) {
    return Array.from({length: years * 53}, (_, week) => wallTime(firstYear, 1, 1) + week * WEEK);
}

function spellOut(zone, firstYear) {
    const observance = (at, from, to) =>
        new Component(to > from ? 'DAYLIGHT' : 'STANDARD')
            .add('DTSTART', formatIcalTime({wall: at + from}))
            .add('TZOFFSETFROM', formatOffset(from))
            .add('TZOFFSETTO', formatOffset(to));

    const weeks = weeksOf(firstYear - 1, SPELLED_OUT_YEARS);
    const observances = [observance(weeks[0], zone.offsetAt(weeks[0]), zone.offsetAt(weeks[0]))];
    for (const week of weeks) {
        const [from, to] = [zone.offsetAt(week), zone.offsetAt(week + WEEK)];
        if (from === to) continue;
        let at = week;
        while (zone.offsetAt(at) === from) at += 15 * MINUTE;
        observances.push(observance(at, from, to));
    }
    return new Component('VTIMEZONE', [], observances);
}

/**
 * A VTIMEZONE for events from `firstYear` on. The library has the short yearly rules that Outlook needs, but only
 * today's; where they differ from the offsets that we reckon with, each change is listed instead.
 */
export function describeZone(zone, firstYear) {
    const block = libraryZones().includes(zone.name) && libraryDefinition(zone.name)[0];
    const short = block && parseCalendar(`BEGIN:VCALENDAR\n${block}\nEND:VCALENDAR`).children[0];
    const described = short && definedZone(short);
    const agrees = short && weeksOf(firstYear, 2).every((at) => described.offsetAt(at) === zone.offsetAt(at));
    return (agrees ? short : spellOut(zone, firstYear)).set('TZID', zone.name);
}
