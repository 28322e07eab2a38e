import {formatMoment} from '../../common/calendar/times.js';
import {DAY} from '../../common/units.js';

const WORKDAYS = 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR';

export default async function seedCalendars({people: {ada, ben, cleo}, workspace, now}) {
    const {timeZone} = new Intl.DateTimeFormat().resolvedOptions();
    const monday = Date.UTC(now.getFullYear(), now.getMonth(), now.getDate() - ((now.getDay() + 6) % 7));
    const date = (day) => formatMoment({isDate: true}, monday + day * DAY);
    /** Days count from this week's Monday. */
    const at = (day, from, to) => ({start: `${date(day)}T${from}`, end: `${date(day)}T${to}`, timeZone});
    const allDay = (day, length = 1) => ({start: date(day), end: date(day + length), timeZone});
    const guest = ({address, displayName}) => ({email: address, name: displayName});

    async function add(person, calendar, events) {
        for (const [title, when, more] of events) {
            await person.api.post('/events', {calendarId: calendar?.id, title, ...when, ...more});
        }
    }

    const studio = await ada.api.post('/calendars', {name: 'Studio', color: '#AF52DE', workspaceId: workspace.id});
    const away = await ada.api.post('/calendars', {name: 'Away', color: '#FF9500', workspaceId: workspace.id});
    const family = await ada.api.post('/calendars', {name: 'Family', color: '#34C759'});
    await workspace.grant(ben, studio.id, 'write');
    await workspace.grant(ben, away.id, 'write');
    await workspace.grant(cleo, studio.id, 'read');

    await add(ada, studio, [
        ['Stand-up', at(-14, '09:15', '09:45'), {repeat: WORKDAYS, location: 'https://meet.example/harbour'}],
        ['Planning', at(-14, '10:00', '11:30'), {repeat: 'FREQ=WEEKLY;BYDAY=MO', location: 'Long table'}],
        ['Show and tell', at(-10, '16:00', '17:00'), {repeat: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=FR'}],
        ['Press check', at(2, '13:30', '15:30'), {location: 'Tidewater Print, Unit 4'}],
        ['Ferry signs workshop', at(3, '10:30', '12:30'), {location: 'Terminal 2'}],
        ['Type talk', at(9, '17:00', '18:30')],
        ['Open studio', allDay(18)],
    ]);
    await add(ben, away, [
        ['Ben in Lisbon', allDay(1, 3)],
        ['Cleo on leave', allDay(14, 5)],
    ]);
    await add(ada, family, [
        ['Swimming', at(-13, '17:30', '18:30'), {repeat: 'FREQ=WEEKLY;BYDAY=TU', location: 'Lido'}],
        ['Market with Mum', at(5, '10:00', '12:00')],
        ['Theo’s birthday', allDay(6), {repeat: 'FREQ=YEARLY'}],
        ['Coast walk', allDay(19, 2)],
    ]);
    await add(ada, null, [
        ['Sketching', at(0, '13:00', '16:00')],
        ['Lunch with Imogen', at(1, '12:30', '13:45'), {location: 'The Net Loft'}],
        ['Call the accountant', at(2, '14:30', '15:15')],
        ['Dentist', at(8, '08:30', '09:00'), {private: true, reminderMinutes: 60}],
        [
            'Wayfinding review',
            at(4, '13:30', '15:00'),
            {
                location: 'Harbour Studio, 12 Quay Street',
                description: 'Second round of the ferry terminal signs.\nProofs: https://proofs.example/ferry',
                attendees: [guest(ben), guest(cleo), {email: 'imogen@northferry.example', name: 'Imogen Hale'}],
                reminderMinutes: 15,
            },
        ],
    ]);
    await add(ben, null, [['Portfolio photos', at(10, '14:00', '16:00'), {location: 'Loft', attendees: [guest(ada)]}]]);
}
