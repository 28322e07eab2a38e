// The editor's values. `start` and `end` are wall times in `timeZone`, which is null for a floating time;
// an all-day event takes only their days, the last one included.
import * as z from 'zod';
import {isEmailAddress} from '@/common/addresses';
import {followStart} from '@/common/calendar/repeats';
import {eventFields} from '@/common/calendar/schemas';
import {formatMoment} from '@/common/calendar/times';
import {namedZone, startOfDay, toInstant, toWall} from '@/common/calendar/zones';
import {DAY, HOUR} from '@/common/units';
import {deliverableField, recipientField, recipientsIn} from '../compose/recipients';
import {deviceZone, localWall, MORNING, spellDay} from './days';

export const eventForm = eventFields
    .extend({allDay: z.boolean(), start: z.number(), end: z.number(), attendees: deliverableField})
    .refine(({allDay, start, end}) => end >= (allDay ? startOfDay(start) : start), {
        message: 'event_ends_early',
        path: ['end'],
    });

export function blankForm(calendarId, start) {
    const texts = {title: '', location: '', description: ''};
    const times = {allDay: false, start, end: start + HOUR, timeZone: deviceZone(), repeat: null};
    return {calendarId, ...texts, ...times, private: false, attendees: recipientField(), reminderMinutes: null};
}

export const guestsOf = ({attendees, organizer}) => attendees.filter(({email}) => email !== organizer);

/** The zone whose clock an event is edited in. UTC is only how other programs store a time, so it gives way. */
export function zoneNameOf({allDay, start, timeZone}) {
    if (!allDay && !start.endsWith('Z')) return null;
    return timeZone && timeZone !== 'UTC' && namedZone(timeZone) ? timeZone : deviceZone();
}

export function toForm(event) {
    const {calendarId, title, description, allDay, repeat, reminderMinutes} = event;
    const timeZone = zoneNameOf(event);
    const wallAt = (time) => (time.endsWith('Z') ? toWall(namedZone(timeZone), Date.parse(time)) : localWall(time));
    return {
        ...{calendarId, title, description, allDay, repeat, reminderMinutes, timeZone},
        start: wallAt(event.start) + (allDay ? MORNING : 0),
        end: wallAt(event.end) + (allDay ? MORNING + HOUR - DAY : 0),
        location: event.location ?? '',
        private: event.private,
        attendees: recipientField(
            guestsOf(event)
                .filter(({email}) => isEmailAddress(email))
                .map(({email, name}) => ({address: email, name: name ?? ''})),
        ),
    };
}

/** The values as the API's fields. */
export function fromForm({allDay, start, end, attendees, ...fields}) {
    const zone = fields.timeZone && namedZone(fields.timeZone);
    const spell = (wall) => formatMoment({zone}, zone ? toInstant(zone, wall) : wall);
    return {
        ...fields,
        start: allDay ? spellDay(start) : spell(start),
        end: allDay ? spellDay(end + DAY) : spell(end),
        attendees: recipientsIn(attendees).map(({address, name}) => ({email: address, name})),
    };
}

/** Only what the user changed, so that another's change to a different field stands. */
export function changesIn(values, event) {
    const initial = toForm(event);
    // The server moves a rule along with the start by itself.
    const before = {
        ...fromForm(initial),
        repeat: initial.repeat && followStart(initial.repeat, initial.start, values.start),
    };
    const after = fromForm(values);
    const differs = (field) => JSON.stringify(after[field]) !== JSON.stringify(before[field]);
    const changed = Object.keys(after).filter(differs);

    const needsZone = initial.allDay ? !values.allDay : differs('repeat') && event.timeZone === 'UTC';
    if (needsZone) changed.push('timeZone');
    if (['start', 'end', 'timeZone'].some((field) => changed.includes(field))) changed.push('start', 'end');
    return Object.fromEntries(changed.map((field) => [field, after[field]]));
}
