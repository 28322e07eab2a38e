// Read on the device, since the mail may be encrypted. Load this with import(): it brings the iCalendar libraries.
import {decodeCalendar} from '@/common/calendar/decode';
import {readItip} from '@/common/calendar/itip';
import {ownOccurrence, spellEnd, spellRecurrenceId, spellStart} from '@/common/calendar/occurrences';
import {sequenceOf} from '@/common/calendar/series';
import {Refusal} from '@/common/errors';

/** The event in a mail's calendar part, in the API's fields and with its `method`; null if there is none to show. */
export function readInvitation(bytes) {
    const text = decodeCalendar(bytes);
    try {
        const {method, series, hasTime} = readItip(text);
        const [instance] = series.instances;
        if (!instance) return null;
        const occurrence = ownOccurrence(instance);
        return {
            ...instance.fields,
            ...(hasTime && {start: spellStart(occurrence), end: spellEnd(occurrence)}),
            method: method === 'REQUEST' && !series.organizer ? 'PUBLISH' : method,
            text,
            uid: series.uid,
            repeat: series.repeat,
            sequence: sequenceOf(instance.component),
            recurrenceId: instance.recurrenceId ? spellRecurrenceId(series, occurrence) : null,
        };
    } catch (error) {
        if (error instanceof Refusal) return null;
        throw error;
    }
}
