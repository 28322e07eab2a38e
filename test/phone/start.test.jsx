import {readdirSync} from 'node:fs';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {ExpoRoot, router} from 'expo-router';
import {Dimensions} from 'react-native';
import {answerWith} from './support/network';
import {USER} from './support/render';

jest.mock('expo-background-task', () => ({registerTaskAsync: async () => {}}));
jest.mock('expo-font', () => ({
    ...jest.requireActual('expo-font'),
    renderToImageAsync: async () => ({uri: 'file:///icon.png', width: 24, height: 24}),
}));

const files = readdirSync('app', {recursive: true}).filter((file) => /\.jsx?$/.test(file));
// Everything is loaded here, so that no wait in the test includes compiling it.
const routes = new Map(files.map((file) => [`./${file}`, jest.requireActual(`../../app/${file}`)]));
jest.requireActual('@/components/shell/AccountServices');
const context = Object.assign((file) => routes.get(file), {keys: () => [...routes.keys()]});

test('the whole app starts at sign-in, and leads to the Inbox among its native tabs, or beside the rail on a tablet', async () => {
    answerWith({
        'POST /auth/login': {token: 'a token', user: USER},
        'GET /account': USER,
        'GET /mailboxes': {
            items: [
                {
                    id: 'own',
                    name: 'Ada',
                    address: USER.address,
                    aliases: [],
                    right: 'manage',
                    signature: '',
                    workspaceId: null,
                },
            ],
        },
        'GET /mailboxes/own/folders': {
            items: [{id: 'in', mailboxId: 'own', parentId: null, name: 'Inbox', system: 'inbox', total: 0, unread: 0}],
        },
        'GET /mailboxes/own/messages': {items: [], nextCursor: null},
    });
    render(<ExpoRoot context={context} location="/" />);

    fireEvent.changeText(await screen.findByLabelText('Email'), USER.address);
    fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
    fireEvent.press(screen.getByRole('button', {name: 'Sign in'}));
    expect(await screen.findByText('No messages here.')).toBeOnTheScreen();

    const tablet = {...Dimensions.get('window'), width: 820, height: 1180};
    act(() => Dimensions.set({window: tablet}));
    expect(await screen.findByText('No message selected')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('tab', {name: 'Settings'}));
    expect(await screen.findByRole('tab', {name: 'Settings', selected: true})).toBeOnTheScreen();
    expect(await screen.findByText('Letterlock 1.0.0 · letterlock.test')).toBeOnTheScreen();
    act(() => Dimensions.set({window: {...tablet, fontScale: 2}}));
    expect(screen.queryAllByRole('tab').length).toBe(0);

    act(() => router.push('/workspaces'));
    expect(await screen.findByText('No workspaces yet')).toBeOnTheScreen();
});
