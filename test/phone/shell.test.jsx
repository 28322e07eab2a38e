import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Directory, File, Paths} from 'expo-file-system';
import {startActivityAsync} from 'expo-intent-launcher';
import {dismissNotificationAsync, getPresentedNotificationsAsync} from 'expo-notifications';
import {keychain} from 'expo-secure-store';
import {shareAsync} from 'expo-sharing';
import {Platform} from 'react-native';
import {utf8Bytes, utf8Text} from '@/common/mime/bytes';
import ResetPasswordScreen from '@/components/auth/ResetPasswordScreen';
import SignInScreen from '@/components/auth/SignInScreen';
import SignUpScreen from '@/components/auth/SignUpScreen';
import AppPasswordsScreen from '@/components/settings/AppPasswordsScreen';
import AuthenticatorScreen from '@/components/settings/AuthenticatorScreen';
import {showBackupCodes} from '@/components/settings/BackupCodesDialog';
import DeletionScreen from '@/components/settings/DeletionScreen';
import DevicesScreen from '@/components/settings/DevicesScreen';
import ImportMailScreen from '@/components/settings/ImportMailScreen';
import PrivacyScreen from '@/components/settings/PrivacyScreen';
import RecoveryScreen from '@/components/settings/RecoveryScreen';
import SettingsScreen from '@/components/settings/SettingsScreen';
import TwoStepScreen from '@/components/settings/TwoStepScreen';
import {DateTimeField} from '@/components/ui';
import MemberScreen from '@/components/workspaces/MemberScreen';
import ResourceScreen from '@/components/workspaces/ResourceScreen';
import WorkspaceScreen from '@/components/workspaces/WorkspaceScreen';
import WorkspacesScreen from '@/components/workspaces/WorkspacesScreen';
import '@/helpers/accounts/traces';
import {fileFromBytes, readBytes} from '@/helpers/files/files';
import {discardHandedFiles, openFile, saveFile, shareFile} from '@/helpers/files/handOver';
import {refusal, renderScreen, USER} from './support/render';

jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name, role = 'button') => act(async () => fireEvent.press(screen.getAllByRole(role, {name}).at(-1)));

const plan = (words = 'the plan') => fileFromBytes({name: 'plan.txt', mime: 'text/plain', bytes: utf8Bytes(words)});
const onlyOn = (system) => (Platform.OS === system ? test : () => {});

const WORKSPACE = {
    id: 'team',
    name: 'Harbour',
    role: 'admin',
    joined: true,
    adminUserIds: [USER.id],
    memberCount: 2,
    members: [
        {
            workspaceId: 'team',
            userId: 'ben',
            address: 'ben@sealed.test',
            displayName: 'Ben',
            role: 'member',
            joined: true,
            rights: {},
        },
    ],
    resources: [{id: 'plans', kind: 'drive_folder', name: 'Plans', parentId: null, right: 'manage'}],
};
const CREDENTIALS = {items: [{id: 'one', name: 'Laptop', createdAt: '2027-01-01T10:00:00Z', lastUsedAt: null}]};
const routes = {
    'GET /account/storage': {usedBytes: 1024, quotaBytes: 2048},
    'GET /account/security': {recoveryAddress: 'ada@example.org', secondStep: 'totp', backupCodesLeft: 7},
    'GET /account/devices': CREDENTIALS,
    'GET /account/app-passwords': CREDENTIALS,
    'POST /account/second-step/secret': {secret: 'THESECRET', uri: 'otpauth://totp/ada'},
    'GET /mailboxes': {items: [{id: 'own', address: USER.address, right: 'manage', notify: true, signature: ''}]},
    'GET /workspaces': {items: [WORKSPACE]},
    'GET /workspaces/team': WORKSPACE,
};

test.each([
    ['Reset password', ResetPasswordScreen],
    [/Not used yet/, AppPasswordsScreen],
    ['THESECRET', AuthenticatorScreen],
    [/only admin of Harbour/, DeletionScreen],
    ['Laptop', DevicesScreen],
    ['Choose a file', ImportMailScreen],
    [/court order/, PrivacyScreen],
    ['ada@example.org', RecoveryScreen],
    ['7 left', TwoStepScreen],
    ['Admin · 2 members', WorkspacesScreen],
    ['Plans', WorkspaceScreen],
    ['No access', ResourceScreen],
])('a screen shows %s', async (words, Shown) => {
    await renderScreen(<Shown id="team" workspaceId="team" resourceId="plans" />, {routes});
    expect(await screen.findByText(words)).toBeVisible();
});

test('signing in asks for the second step, and keeps the token in the keychain', async () => {
    const login = ({body}) =>
        body.code ? {token: 'the token', user: USER} : refusal(403, 'code_needed', {method: 'totp'});
    const onSignedIn = jest.fn();
    await renderScreen(<SignInScreen onSignedIn={onSignedIn} />, {routes: {'POST /auth/login': login}});

    type('Email', ' Ada@Letterlock.test ');
    type('Password', 'a password');
    await press('Sign in');
    fireEvent.changeText(await screen.findByLabelText('Code'), '123456');
    await press('Sign in');

    await waitFor(() => expect(onSignedIn).toHaveBeenCalled());
    expect([...keychain.values()]).toContain('the token');
});

test('a taken address disables sign-up', async () => {
    await renderScreen(<SignUpScreen />, {routes: {'GET /auth/available': {available: false}}});
    fireEvent.changeText(await screen.findByLabelText('Address'), 'ada');
    await screen.findByText('Address taken');
    expect(screen.getByRole('button', {name: 'Create account'})).toBeDisabled();
});

test('a service that is by invitation asks for the code', async () => {
    await renderScreen(<SignUpScreen />, {
        routes: {'GET /service': {domains: ['a.test', 'b.test'], signUp: 'invitation'}},
    });
    expect(await screen.findByLabelText('Invitation code')).toBeVisible();
});

test("an account's bytes lie encrypted on the phone, and signing out removes them with their keys", async () => {
    const {account} = await renderScreen(<SettingsScreen />, {routes});
    const home = new Directory(Paths.document, `letterlock.account.${USER.id}`);
    await account.blobs.put('Draft:1/a', utf8Bytes('private words'));
    expect(await account.blobs.keys('Draft')).toEqual(['Draft:1/a']);
    expect(utf8Text(await account.blobs.get('Draft:1/a'))).toBe('private words');
    for (const file of new Directory(home, 'blobs').list()) expect(await file.text()).not.toContain('private');

    const id = await account.queue.add(
        'later:upload',
        {},
        {parts: {file: fileFromBytes({name: 'a.txt', bytes: utf8Bytes('waiting')})}},
    );
    expect(utf8Text(await readBytes((await account.queue.readParts(id)).file))).toBe('waiting');

    fireEvent.press(screen.getByRole('button', {name: 'Sign out'}));
    await screen.findByText(/has not reached the server yet/);
    await press('Sign out anyway');
    await screen.findByLabelText('Password');
    expect(home.exists).toBe(false);
    expect([...keychain.keys()]).toEqual(['letterlock.device.keys']);
});

test("an admin picks a member's right from a sheet", async () => {
    const {requests} = await renderScreen(<MemberScreen workspaceId="team" userId="ben" />, {routes});
    await screen.findByText('Plans');
    await press(/^Plans/);
    await press(/^Write/, 'radio');
    expect(requests).toContainEqual({route: 'PATCH /workspaces/team/members/ben', body: {rights: {plans: 'write'}}});
});

test('a right-to-left name does not turn the sentence around it', async () => {
    const members = [{...WORKSPACE.members[0], displayName: 'ليلى'}];
    await renderScreen(<MemberScreen workspaceId="team" userId="ben" />, {
        routes: {'GET /workspaces/team': {...WORKSPACE, members}},
    });
    await screen.findByText('Plans');
    fireEvent.press(screen.getByRole('button', {name: /^Remove/}));
    expect(await screen.findByText('Remove \u200e\u2068ليلى\u2069?')).toBeTruthy();
});

test('another app gets a copy of a file, which is removed later', async () => {
    await shareFile(fileFromBytes({name: '../plan.txt', mime: 'text/plain', bytes: utf8Bytes('the plan')}));
    const copy = new File(shareAsync.mock.lastCall[0]);
    expect([copy.name, await copy.text()]).toEqual(['.._plan.txt', 'the plan']);
    discardHandedFiles();
    expect(copy.exists).toBe(false);
});

test('a sign-in that was revoked leaves no notification and no readable file', async () => {
    const {account} = await renderScreen(null, {routes: {'GET /mailboxes': refusal(401, 'unauthorized')}});
    const request = {identifier: 'new mail', content: {data: {accountId: USER.id}}};
    getPresentedNotificationsAsync.mockResolvedValueOnce([{request}]);
    const opened = new File(plan().uri);

    await act(() => account.api.get('/mailboxes').catch(() => {}));
    await waitFor(() => expect(dismissNotificationAsync).toHaveBeenCalledWith('new mail'));
    expect(opened.exists).toBe(false);
});

test('uploads leave from a file, and a download goes to one piece by piece', async () => {
    const {api} = (
        await renderScreen(null, {
            routes: {'POST /files': ({body}) => body.getParts(), 'PUT /bytes': ({body}) => new File(body.uri).text()},
        })
    ).account;
    const file = plan();
    expect(await api.upload('/files', {fields: {name: 'Été.txt'}, file})).toMatchObject([
        {fieldName: 'name', string: 'Été.txt'},
        {fieldName: 'file', uri: file.uri, headers: {'content-type': 'text/plain'}},
    ]);
    expect(await api.put('/bytes', utf8Bytes('as they are'))).toBe('as they are');

    const pieces = ['one ', 'two'].map((words) => ({value: utf8Bytes(words)}));
    const body = {getReader: () => ({read: async () => pieces.shift() ?? {done: true}})};
    globalThis.fetch = async () => ({ok: true, headers: new Map(), body});
    const saved = await api.download('/files/one', {name: 'a #1 100%.txt', mime: 'text/plain'});
    expect([saved.size, new File(saved.uri).name]).toEqual([7, 'a #1 100%.txt']);
    expect(utf8Text(await readBytes(saved))).toBe('one two');
});

onlyOn('android')('a file opens in another app, or is offered for sharing when none shows it', async () => {
    shareAsync.mockClear();
    jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue('content://letterlock/plan.txt');
    await openFile(plan());
    expect(startActivityAsync).toHaveBeenLastCalledWith('android.intent.action.VIEW', {
        data: 'content://letterlock/plan.txt',
        type: 'text/plain',
        flags: 1,
    });
    expect(shareAsync).not.toHaveBeenCalled();

    startActivityAsync.mockRejectedValueOnce(new Error('No Activity found'));
    await openFile(plan());
    expect(shareAsync).toHaveBeenCalledTimes(1);
});

onlyOn('android')('saving under a name that is in use keeps both files', async () => {
    const folder = await Directory.pickDirectoryAsync();
    folder.create({intermediates: true});
    for (const words of ['first', 'second']) await saveFile(plan(words));
    expect(Object.fromEntries(folder.list().map((file) => [file.name, file.textSync()]))).toEqual({
        'plan.txt': 'first',
        'plan (2).txt': 'second',
    });
});

onlyOn('ios')("a dialog steps aside for the system's share sheet", async () => {
    let closeSheet;
    shareAsync.mockReturnValueOnce(new Promise((resolve) => (closeSheet = resolve)));
    await renderScreen(null);
    act(() => showBackupCodes({backupCodes: ['abcd-efgh']}));
    fireEvent.press(screen.getByRole('button', {name: 'Save'}));
    await waitFor(() => expect(screen.queryByText('abcd-efgh')).not.toBeOnTheScreen());
    await act(async () => closeSheet());
    expect(screen.getByText('abcd-efgh')).toBeVisible();
});

test("a date and a time are picked in the platform's own way", async () => {
    const [start, day, moment] = ['2027-01-01T09:00', '2027-02-03T09:00', '2027-02-03T17:30'].map((at) => new Date(at));
    const onChange = jest.fn();
    await renderScreen(<DateTimeField label="Starts" value={start} onChange={onChange} />);
    await press(/^Starts/);
    if (Platform.OS === 'android') {
        for (const picked of [day, moment]) DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, picked);
    } else {
        fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, moment);
        await press('Done');
    }
    expect(onChange.mock.calls).toEqual([[moment]]);
});
