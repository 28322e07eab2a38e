import {endInstant, startInstant} from '../../common/calendar/occurrences.js';
import {UTC} from '../../common/calendar/zones.js';
import {DAY} from '../../common/units.js';

/** When an occurrence takes place, in its own zone if that has a name, and otherwise in `localZone`. */
function describeTime(occurrence, locale, localZone) {
    const {isDate, zone} = occurrence.instance.start;
    const shownZone = !zone ? UTC : zone.name && zone !== UTC ? zone : localZone;
    const day = {weekday: 'short', day: 'numeric', month: 'short', year: 'numeric', timeZone: shownZone.name};
    const clock = isDate ? {} : {hour: '2-digit', minute: '2-digit'};
    const [from, to] = [startInstant(occurrence, UTC), endInstant(occurrence, UTC) - (isDate ? DAY : 0)];
    return (
        new Intl.DateTimeFormat(locale, {...day, ...clock}).formatRange(from, to) + (zone ? ` (${shownZone.name})` : '')
    );
}

/** An occurrence for a mail: one `line` for its subject, and its `body`. */
export function describeOccurrence(occurrence, {t, locale}, localZone = UTC) {
    const {title, location, description, organizer} = occurrence.instance.fields;
    const name = title.replace(/\s+/g, ' ').slice(0, 200) || t('event.untitled');
    const when = describeTime(occurrence, locale, localZone);
    const facts = Object.entries({when, where: location, organizer}).filter(([, value]) => value);
    const lines = facts.map(([fact, value]) => t(`event.${fact}`, {value}));
    return {line: `${name}, ${when}`, body: [name, lines.join('\n'), description].filter(Boolean).join('\n\n')};
}
