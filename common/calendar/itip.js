import {parseCalendar} from './component.js';
import {readSeries} from './series.js';

/** The text/calendar part of a mail (RFC 6047), as its `method` and the series that it is about. */
export function readItip(text) {
    const calendar = parseCalendar(text);
    const method = calendar.keyword('METHOD') || 'PUBLISH';
    // A reply or cancellation need only name its event, so it is read as if that began at its own stamp.
    const untimed = calendar
        .childrenNamed('VEVENT')
        .filter((event) => !event.first('DTSTART') && !event.first('RECURRENCE-ID'));
    if (['REPLY', 'CANCEL'].includes(method)) {
        for (const event of untimed) event.add('DTSTART', event.text('DTSTAMP') || '19700101T000000Z');
    }
    return {method, series: readSeries(calendar), hasTime: untimed.length === 0};
}
