import {SECOND} from '../../common/units.js';
import {auditObjects} from '../objects/audit.js';
import {createCalendar, PERSONAL_SLUG} from './calendars.js';
import {exportFiles} from './files/export.js';
import {MEETING_MAIL} from './meetings/delivery.js';
import {onMailArrived} from './meetings/incoming.js';
import {sendMeetingMail} from './meetings/sending.js';
import {sendReminders} from './reminders/sending.js';

export default {
    name: 'calendar',
    timedWork: [
        {name: 'reminders', every: 2 * SECOND, run: sendReminders},
        {name: MEETING_MAIL, every: 5 * SECOND, run: sendMeetingMail},
    ],
    onAccountCreated: (ctx, actor, {personalName}) =>
        createCalendar(ctx, actor, {name: personalName, slug: PERSONAL_SLUG, personal: true}),
    onMailArrived,
    exportFiles,
    audit: (ctx) => auditObjects(ctx, 'calendar'),
};
