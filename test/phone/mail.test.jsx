import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {openURL} from 'expo-linking';
import * as Notifications from 'expo-notifications';
import {defineTask} from 'expo-task-manager';
import {GestureDetector, State} from 'react-native-gesture-handler';
import {fireGestureHandler} from 'react-native-gesture-handler/jest-utils';
import MailScreen from '@/components/mail/MailScreen';
import MessageScreen from '@/components/mail/message/MessageScreen';
import MailboxScreen from '@/components/mail/settings/MailboxScreen';
import RuleScreen from '@/components/mail/settings/RuleScreen';
import {SYSTEM_FOLDERS} from '@/common/mail/places';
import '@/helpers/mail/backgroundCheck';
import {renderScreen, USER} from './support/render';

jest.mock('expo-linking', () => ({...jest.requireActual('expo-linking'), openURL: jest.fn()}));
jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));
jest.mock('expo-background-task', () => ({BackgroundTaskResult: {Success: 1, Failed: 2}}));
jest.mock('@/helpers/calendar/reminders', () => ({catchUpOnReminders: async () => {}}));
jest.mock('expo-notifications', () => ({
    AndroidImportance: {},
    AndroidNotificationVisibility: {},
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
}));

const [[, checkInBackground]] = defineTask.mock.calls;

const MAILBOX = {
    id: 'own',
    workspaceId: null,
    name: 'Ada Byron',
    address: USER.address,
    aliases: [],
    right: 'manage',
    notify: true,
    signature: '',
    unread: 1,
};
const MESSAGE = {
    id: 'm1',
    mailboxId: 'own',
    folderId: 'inbox-id',
    threadId: 't1',
    from: 'olga@outside.example',
    fromName: 'Olga',
    to: [USER.address],
    cc: [],
    bcc: [],
    replyTo: [],
    names: {},
    subject: 'Lunch',
    snippet: 'Are you free?',
    bodyHtml: '<p>Are you free?</p><img data-remote-src="https://outside.example/a.png" />',
    attachments: [{id: '2', name: 'menu.pdf', mime: 'application/pdf', size: 2048, contentId: null}],
    recipients: [],
    labelIds: [],
    read: false,
    usesOpenPgp: false,
    status: 'received',
    sentAt: '2027-01-05T10:00:00.000Z',
    listedAt: '2027-01-05T10:00:00.000Z',
};

const page = (...items) => ({items, nextCursor: null});
const folders = SYSTEM_FOLDERS.map((system) => ({id: `${system}-id`, system, parentId: null, total: 0, unread: 0}));
const routes = {
    'GET /labels': page(),
    'GET /mailboxes': page(MAILBOX),
    'GET /mailboxes/own/folders': page(...folders),
    'GET /mailboxes/own/messages': page(MESSAGE),
    'GET /mailboxes/own/threads/t1': page(MESSAGE),
    'GET /mailboxes/own/changes': {state: '1', changed: [MESSAGE], removedIds: [], arrivedIds: ['m1']},
    'GET /mailboxes/own/rules': page(),
    'GET /mailboxes/own/blocked': page(),
    'GET /mailboxes/own/vacation': {enabled: false},
    'GET /messages/m1': MESSAGE,
    'PATCH /messages': {},
};

const expectChange = (requests, change) =>
    waitFor(() => expect(requests).toContainEqual(expect.objectContaining({body: {ids: ['m1'], ...change}})));

beforeEach(() => Notifications.getPermissionsAsync.mockResolvedValue({granted: false, canAskAgain: false}));

test('a swipe archives a row, and a screen reader has the same actions', async () => {
    const {requests} = await renderScreen(<MailScreen />, {routes});
    const row = await screen.findByTestId('message-row');
    fireEvent(row, 'accessibilityAction', {nativeEvent: {actionName: 'Mark as read'}});
    await expectChange(requests, {read: true});

    const drag = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END].map((state) => ({
        state,
        translationX: -150,
        velocityX: 0,
    }));
    await act(async () => fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture, drag));
    await expectChange(requests, {folderId: 'archive-id'});
    await screen.findByText('No messages here.');
});

test('the Inbox has a dismissible tip when notifications are denied, and a drawer with the folders', async () => {
    await renderScreen(<MailScreen />, {routes});
    await screen.findByText('Notifications are off');
    fireEvent.press(screen.getAllByLabelText('Dismiss').at(-1));
    await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());

    fireEvent.press(screen.getByLabelText('Open menu'));
    await screen.findByText('Spam');
});

test('a message shows in a web view that loads nothing remote until asked, and never leaves its page', async () => {
    const {requests} = await renderScreen(<MessageScreen id="m1" />, {routes});
    const webView = async () => (await screen.findByLabelText('Message text')).props;
    expect((await webView()).source.html).toContain('img-src data:;');
    await screen.findByText('menu.pdf');
    await expectChange(requests, {read: true});

    fireEvent.press(screen.getByText('Load images'));
    const {source, onShouldStartLoadWithRequest: mayLoad} = await webView();
    expect(source.html).toContain('<img src="https://outside.example/a.png"');
    expect(['about:blank', 'https://outside.example/', 'intent://scan'].map((url) => mayLoad({url}))).toEqual([
        true,
        false,
        false,
    ]);
    expect(openURL.mock.calls).toEqual([['https://outside.example/']]);

    const strayed = screen.getByLabelText('Message text');
    fireEvent(strayed, 'navigationStateChange', {url: 'https://outside.example/'});
    expect(screen.getByLabelText('Message text') === strayed).toBe(false);
});

test('the background check notifies of new mail, and the setting says who decides when it runs', async () => {
    await renderScreen(<MailboxScreen />, {routes, params: {id: 'own'}});
    await screen.findByText(/your phone decides when/);

    Notifications.getPermissionsAsync.mockResolvedValue({granted: true});
    await act(async () => expect(await checkInBackground()).toBe(1));
    const [[{content}]] = Notifications.scheduleNotificationAsync.mock.calls;
    expect(content).toMatchObject({title: 'Olga', data: {accountId: USER.id, href: '/message/m1'}});
});

test('the rule editor says what is missing', async () => {
    await renderScreen(<RuleScreen />, {routes, params: {id: 'own'}});
    fireEvent.press(await screen.findByText('Save'));
    await screen.findByText('Choose what the rule should do.');
});
