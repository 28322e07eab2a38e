import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {getDocumentAsync} from 'expo-document-picker';
import {Directory, File, Paths} from 'expo-file-system';
import {keychain} from 'expo-secure-store';
import {shareAsync} from 'expo-sharing';
import {Linking, Platform} from 'react-native';
import {utf8Bytes, utf8Text} from '@/common/mime/bytes';
import ResetPasswordScreen from '@/components/auth/ResetPasswordScreen';
import SignInScreen from '@/components/auth/SignInScreen';
import SignUpScreen from '@/components/auth/SignUpScreen';
import AppPasswordsScreen from '@/components/settings/AppPasswordsScreen';
import AuthenticatorScreen from '@/components/settings/AuthenticatorScreen';
import DeletionScreen from '@/components/settings/DeletionScreen';
import DevicesScreen from '@/components/settings/DevicesScreen';
import ImportMailScreen from '@/components/settings/ImportMailScreen';
import PrivacyScreen from '@/components/settings/PrivacyScreen';
import RecoveryScreen from '@/components/settings/RecoveryScreen';
import SettingsScreen from '@/components/settings/SettingsScreen';
import TwoStepScreen from '@/components/settings/TwoStepScreen';
import {Button, DateTimeField, pickFiles} from '@/components/ui';
import MemberScreen from '@/components/workspaces/MemberScreen';
import ResourceScreen from '@/components/workspaces/ResourceScreen';
import WorkspaceScreen from '@/components/workspaces/WorkspaceScreen';
import WorkspacesScreen from '@/components/workspaces/WorkspacesScreen';
import {fileFromBytes, readBytes} from '@/helpers/files/files';
import {discardHandedFiles, shareFile} from '@/helpers/files/handOver';
import {refusal, renderScreen, USER} from './support/render';

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name, role = 'button') => act(async () => fireEvent.press(screen.getAllByRole(role, {name}).at(-1)));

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

test('denied access to files is explained, with a way to Settings', async () => {
    getDocumentAsync.mockRejectedValue({code: 'ERR_MISSING_PERMISSION'});
    await renderScreen(<Button title="Attach" onPress={pickFiles} />);
    fireEvent.press(screen.getByText('Attach'));
    await screen.findByText('No access to your files');
    await press('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
});

test('another app gets a copy of a file, which is removed later', async () => {
    await shareFile(fileFromBytes({name: '../plan.txt', mime: 'text/plain', bytes: utf8Bytes('the plan')}));
    const copy = new File(shareAsync.mock.lastCall[0]);
    expect([copy.name, await copy.text()]).toEqual(['.._plan.txt', 'the plan']);
    discardHandedFiles();
    expect(copy.exists).toBe(false);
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
