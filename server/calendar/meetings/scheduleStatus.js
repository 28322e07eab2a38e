// RFC 6638 §3.2.9: the organiser's copy tells calendar clients what became of the mail to each guest.
import {addressOf} from '../../../common/calendar/people.js';

export const SCHEDULE_STATUS = {sent: '1.1', answered: '2.0', failed: '5.1'};

export const withScheduleStatus = (attendee, status) => attendee.withParams({'schedule-status': status});

export function setScheduleStatus({instances}, addresses, status) {
    const concerned = new Set(addresses);
    for (const {component} of instances) {
        component.update('ATTENDEE', (line) =>
            concerned.has(addressOf(line)) ? withScheduleStatus(line, status) : line,
        );
    }
}
