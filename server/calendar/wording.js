import {endInstant, startInstant} from '../../common/calendar/occurrences.js';
import {UTC} from '../../common/calendar/zones.js';
import {DAY} from '../../common/units.js';

export const titleOf = ({instance}) => instance.fields.title.replace(/\s+/g, ' ').slice(0, 200) || 'Untitled event';

/** When an occurrence takes place, in its own zone if that has a name, and otherwise in `localZone`. */
export function describeTime(occurrence, localZone = UTC) {
    const {isDate, zone} = occurrence.instance.start;
    const shownZone = !zone ? UTC : zone.name && zone !== UTC ? zone : localZone;
    const day = {weekday: 'short', day: 'numeric', month: 'short', year: 'numeric', timeZone: shownZone.name};
    const clock = isDate ? {} : {hour: '2-digit', minute: '2-digit'};
    const [from, to] = [startInstant(occurrence, UTC), endInstant(occurrence, UTC) - (isDate ? DAY : 0)];
    return (
        new Intl.DateTimeFormat('en-GB', {...day, ...clock}).formatRange(from, to) +
        (zone ? ` (${shownZone.name})` : '')
    );
}

/** An occurrence as the body of a mail. */
export function describeOccurrence(occurrence, localZone) {
    const {location, description, organizer} = occurrence.instance.fields;
    const facts = Object.entries({When: describeTime(occurrence, localZone), Where: location, Organiser: organizer});
    const lines = facts.filter(([, value]) => value).map((fact) => fact.join(': '));
    return [titleOf(occurrence), lines.join('\n'), description].filter(Boolean).join('\n\n');
}
