import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import {GestureDetector, State} from 'react-native-gesture-handler';
import {fireGestureHandler} from 'react-native-gesture-handler/jest-utils';
import CalendarScreen from '@/components/calendar/CalendarScreen';
import CalendarServices from '@/components/calendar/CalendarServices';
import {NewEventScreen} from '@/components/calendar/event/editorScreens';
import EventScreen from '@/components/calendar/event/EventScreen';
import InvitationCard from '@/components/calendar/event/InvitationCard';
import CalendarSettingsScreen from '@/components/calendar/settings/CalendarSettingsScreen';
import {forgetAccount} from '@/helpers/accounts/accounts';
import '@/helpers/accounts/traces';
import {refusal, renderScreen, USER} from './support/render';

jest.mock('expo-localization', () => ({
    getLocales: () => [{languageCode: 'en', regionCode: 'US'}],
    getCalendars: () => [{firstWeekday: 2}],
}));

jest.mock('expo-notifications', () => {
    const scheduled = new Map();
    return {
        SchedulableTriggerInputTypes: {DATE: 'date'},
        AndroidImportance: {HIGH: 6},
        setNotificationHandler() {},
        setNotificationChannelAsync: async () => {},
        getPermissionsAsync: async () => ({granted: true}),
        getPresentedNotificationsAsync: async () => [],
        getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
        scheduleNotificationAsync: async (request) => void scheduled.set(request.identifier, request),
        cancelScheduledNotificationAsync: async (identifier) => void scheduled.delete(identifier),
    };
});

const OLGA = 'olga@outside.example';
const calendar = {
    id: USER.id,
    name: 'Personal',
    color: '#007AFF',
    right: 'manage',
    workspaceId: null,
    personal: true,
    publicUrl: null,
};
const event = {
    id: 'e1',
    uid: 'u',
    calendarId: calendar.id,
    title: 'Visit',
    start: '2041-03-05T10:00:00',
    end: '2041-03-05T11:00:00',
    recurrenceId: null,
    location: 'https://meet.example/visit',
    description: 'Bring <b>proofs</b>',
    organizer: OLGA,
    attendees: [{email: USER.address, status: 'needsAction'}],
    myStatus: 'needsAction',
    reminderMinutes: 10,
};
const routes = {
    'GET /calendars': {items: [calendar]},
    'GET /agenda': {events: [event], occurrences: [[0, event.start, event.end, null]], nextCursor: null},
    'GET /events/e1': event,
};

async function press(name, role = 'button') {
    const control = await screen.findByRole(role, {name});
    await act(async () => fireEvent.press(control));
}

const sent = (requests, route, body) =>
    waitFor(() => expect(requests.find((request) => request.route === route).body).toMatchObject(body));

test("the month, week and day show an event, start on the device's first weekday, and turn by a swipe", async () => {
    await renderScreen(<CalendarScreen />, {routes, params: {date: '2041-03-05'}});
    fireEvent(screen.getByTestId('periods'), 'layout', {nativeEvent: {layout: {width: 390, height: 640}}});
    for (const view of ['Month', 'Week', 'Day']) {
        fireEvent(screen.UNSAFE_getAllByProps({label: 'View'})[0], 'change', view.toLowerCase());
        const target = view === 'Month' ? 'Tuesday, March 5, 2041, 1 event' : /^Visit, .*Tuesday, March 5, 2041/;
        expect(await screen.findByLabelText(target)).toBeOnTheScreen();
        expect(screen.getAllByLabelText(/day, \w+ \d+, 2041$/)[0].props.accessibilityLabel).toMatch(/^Monday/);
    }
    expect(screen.getAllByLabelText(/^Add an event on/)).toHaveLength(1);

    const drag = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END].map((state) => ({state, translationX: -150}));
    await act(async () => fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture, drag));
    expect(await screen.findByLabelText(/^Add an event on Wednesday, March 6/)).toBeOnTheScreen();
    const drawnAhead = /^Add an event on Thursday, March 7/;
    await screen.findByLabelText(drawnAhead, {includeHiddenElements: true});
    expect(screen.queryByLabelText(drawnAhead)).toBeNull();
});

test('a tap on an event in the month reaches its day, although a text on Android ignores `pointerEvents`', async () => {
    await renderScreen(<CalendarScreen />, {routes, params: {date: '2041-03-05'}});
    fireEvent(screen.getByTestId('periods'), 'layout', {nativeEvent: {layout: {width: 390, height: 640}}});
    fireEvent(screen.UNSAFE_getAllByProps({label: 'View'})[0], 'change', 'month');
    let [holder] = await screen.findAllByText('Visit', {includeHiddenElements: true});
    while (holder.type !== 'View') holder = holder.parent;
    expect(holder).toHaveStyle({pointerEvents: 'none'});
});

test('an invitation is answered from its detail', async () => {
    const detail = await renderScreen(<EventScreen />, {
        routes: {...routes, 'POST /events/e1/answer': event},
        params: {id: 'e1'},
    });
    expect(await screen.findByText('Bring proofs')).toBeOnTheScreen();
    await press('Tentative');
    await sent(detail.requests, 'POST /events/e1/answer', {status: 'tentative'});
});

test('the card of an encrypted invitation asks the server nothing until it is answered', async () => {
    const invitation = {...event, method: 'REQUEST', text: 'the calendar part'};
    const {requests} = await renderScreen(<InvitationCard invitation={invitation} sender={OLGA} isEncrypted />, {
        routes: {...routes, 'POST /invitations': {}},
    });
    expect(requests.filter(({route}) => route.includes('/invitations'))).toEqual([]);
    await press('Accept');
    await sent(requests, 'POST /invitations', {text: invitation.text, from: OLGA, status: 'accepted'});
});

test('the editor sends what was entered, and keeps it when the server refuses', async () => {
    const {requests} = await renderScreen(<NewEventScreen />, {
        routes: {...routes, 'POST /events': refusal(413, 'event_too_large')},
        params: {start: '2041-03-05T10:00'},
    });
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Fair');
    await press('All day', 'switch');
    await press('Save');
    await sent(requests, 'POST /events', {title: 'Fair', start: '2041-03-05', end: '2041-03-06'});
    expect(await screen.findByText('This event is too large to store.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Fair')).toBeOnTheScreen();
});

test('the settings publish a calendar, and do not offer to delete the personal one', async () => {
    const publish = `POST /calendars/${calendar.id}/public`;
    const {requests} = await renderScreen(<CalendarSettingsScreen />, {
        routes: {...routes, [publish]: {}},
        params: {id: calendar.id},
    });
    await press('Publish publicly', 'switch');
    await waitFor(() => expect(requests.map(({route}) => route)).toContain(publish));
    expect(screen.queryByText('Delete calendar')).toBeNull();
});

test('reminders are scheduled with the system, and withdrawn at sign-out', async () => {
    const dueAt = '2041-03-05T09:50:00.000Z';
    await renderScreen(<CalendarServices />, {routes: {'GET /reminders': {items: [{...event, dueAt}]}}});
    const content = {title: 'Visit', data: {accountId: USER.id, href: '/event/e1?month=2041-03'}};
    await waitFor(async () =>
        expect(await Notifications.getAllScheduledNotificationsAsync()).toMatchObject([
            {content, trigger: {type: 'date', date: Date.parse(dueAt)}},
        ]),
    );
    await act(() => forgetAccount(USER.id));
    expect(await Notifications.getAllScheduledNotificationsAsync()).toEqual([]);
});
