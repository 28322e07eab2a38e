// What the public may see of an event. The page and the feed are both made from this.
import {hash} from 'node:crypto';
import {Component} from '../../../common/calendar/component.js';
import {RECURRENCE_PROPERTIES} from '../../../common/calendar/series.js';
import {myStatusIn} from '../meetings/scheduling.js';
import {viewOf} from '../meetings/versions.js';

const TIMING = [
    'DTSTAMP',
    'SEQUENCE',
    'DTSTART',
    'DTEND',
    'DURATION',
    'RECURRENCE-ID',
    'STATUS',
    'TRANSP',
    ...RECURRENCE_PROPERTIES,
];
const ADDRESS = /(?<![\p{L}\p{N}._%+'-])[\p{L}\p{N}._%+'-]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+/gu;

/** Anyone can mail an invitation, so each part of one shows only once the calendar's owner has taken it up. */
export function publishedInstances(series, ownerAddresses) {
    const isUnwanted = (instance) => ['needsAction', 'declined'].includes(myStatusIn(series, instance, ownerAddresses));
    return series.master?.cancelled ? [] : series.instances.filter((one) => !one.cancelled && !isUnwanted(one));
}

function withoutParticipants(text, {organizer, instances}) {
    const takesPart = (address) =>
        address === organizer || instances.some(({fields}) => fields.attendees.some(({email}) => email === address));
    return text.replace(ADDRESS, (address) => (takesPart(address.toLowerCase()) ? '…' : address));
}

/** @returns {{title, location, description} | null} null if only its time may be shown */
export function publicTexts(series, {fields}) {
    if (fields.private || series.master?.fields.private) return null;
    const [title, location, description] = [fields.title, fields.location ?? '', fields.description].map((text) =>
        withoutParticipants(text, series),
    );
    return {title, location, description};
}

/** The instances for the feed. Changed occurrences that are not among them are left out of the series. */
export function publicComponents(series, instances) {
    const isTelling =
        series.instances.some(({fields}) => fields.private) || withoutParticipants(series.uid, series) !== series.uid;
    const uid = isTelling ? hash('sha256', series.uid, 'hex') : series.uid;
    return viewOf(series, instances).map(({properties}, place) => {
        const {title, location, description} = publicTexts(series, instances[place]) ?? {title: 'Busy'};
        const timing = properties.filter(({name}) => TIMING.includes(name));
        return new Component('VEVENT', timing)
            .setText('UID', uid)
            .setText('SUMMARY', title)
            .setText('LOCATION', location)
            .setText('DESCRIPTION', description);
    });
}
