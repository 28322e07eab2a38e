// What the public may see of an event. The page and the feed are both made from this.
import {hash} from 'node:crypto';
import {Component} from '../../../common/calendar/component.js';
import {RECURRENCE_PROPERTIES} from '../../../common/calendar/series.js';
import {invitedAddress} from '../meetings/scheduling.js';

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

/** Anyone can mail an invitation, so one shows only once the calendar's owner has taken it up. */
export function isPublished(series, ownerAddresses) {
    const invited = invitedAddress(series, ownerAddresses);
    const isTakenUp = ({email, status}) => email === invited && ['accepted', 'tentative'].includes(status);
    const isOn = series.instances.some(({cancelled}) => !cancelled) && !series.master?.cancelled;
    return isOn && (!invited || series.instances.some(({fields}) => fields.attendees.some(isTakenUp)));
}

function withoutParticipants(text, {organizer, instances}) {
    const takesPart = (address) =>
        address === organizer || instances.some(({fields}) => fields.attendees.some(({email}) => email === address));
    return text.replace(ADDRESS, (address) => (takesPart(address.toLowerCase()) ? '…' : address));
}

/** @returns {{title, location, description} | null} null if only its time may be shown */
export function publicTexts(series, {fields, cancelled}) {
    if (fields.private || series.master?.fields.private || cancelled) return null;
    const [title, location, description] = [fields.title, fields.location ?? '', fields.description].map((text) =>
        withoutParticipants(text, series),
    );
    return {title, location, description};
}

export function publicComponents(series) {
    const isTelling =
        series.instances.some(({fields}) => fields.private) || withoutParticipants(series.uid, series) !== series.uid;
    const uid = isTelling ? hash('sha256', series.uid, 'hex') : series.uid;
    return series.instances.map((instance) => {
        const {title, location, description} = publicTexts(series, instance) ?? {title: 'Busy'};
        return new Component(
            'VEVENT',
            instance.component.properties.filter(({name}) => TIMING.includes(name)),
        )
            .setText('UID', uid)
            .setText('SUMMARY', title)
            .setText('LOCATION', location)
            .setText('DESCRIPTION', description);
    });
}
