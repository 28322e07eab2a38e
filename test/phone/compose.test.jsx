import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {getDocumentAsync} from 'expo-document-picker';
import {File, Paths} from 'expo-file-system';
import {launchImageLibraryAsync} from 'expo-image-picker';
import {router} from 'expo-router';
import * as openpgp from 'openpgp';
import {Linking} from 'react-native';
import {redirectSystemPath} from '@/app/+native-intent';
import ComposeScreen from '@/components/compose/ComposeScreen';
import ShareReceiver from '@/components/compose/ShareReceiver';
import {holdShared, takeShared} from '@/helpers/compose/shared';
import {renderScreen, USER} from './support/render';

// A web view that keeps what the editor's bridge says to its page.
const mockToPage = [];
jest.mock('react-native-webview', () => {
    const {createElement, useLayoutEffect} = jest.requireActual('react');
    const handle = {
        postMessage: (json) => mockToPage.push(JSON.parse(json).payload),
        injectJavaScript() {},
        requestFocus() {},
    };
    function WebView({ref, ...props}) {
        // It is never taken back, as the bridge still speaks a moment after its screen has closed.
        useLayoutEffect(() => void Object.assign(ref, {current: handle}), [ref]);
        return createElement('WebView', props);
    }
    return {__esModule: true, default: WebView, WebView};
});

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('expo-image-picker', () => ({launchImageLibraryAsync: jest.fn()}));

let mockShared;
jest.mock('expo-share-intent', () => ({
    useShareIntent: () => ({hasShareIntent: Boolean(mockShared), shareIntent: mockShared, resetShareIntent() {}}),
}));

const MAILBOX = {id: 'own', name: 'Ada', address: USER.address, aliases: [], signature: 'Yours, Ada', right: 'manage'};
const page = (...items) => ({items, nextCursor: null});
const ROUTES = {
    'GET /mailboxes': page(MAILBOX),
    'GET /address-books': page(),
    'GET /mailing-lists': page(),
    'GET /correspondents': page({name: 'Ben Okoro', address: 'ben@sealed.test'}),
    'POST /messages': {},
};

async function typeInEditor(content) {
    const fromPage = (type, payload) =>
        act(async () =>
            fireEvent(screen.getByLabelText('Message'), 'message', {
                nativeEvent: {data: JSON.stringify({type, payload})},
            }),
        );
    await fromPage('content-update');
    await fromPage('send-html-back', {...mockToPage.findLast(({type}) => type === 'get-html').payload, content});
}

test('text from another app becomes a message, written in TenTap and sent through the queue', async () => {
    const {publicKey} = await openpgp.generateKey({userIDs: [{email: USER.address}]});
    const shared = holdShared({subject: 'Look', text: 'https://example.org/?a&b'});
    const {requests} = await renderScreen(<ComposeScreen params={{shared}} />, {
        routes: ROUTES,
        user: {...USER, publicKey},
    });
    const to = await screen.findByLabelText('To');
    expect(screen.getByLabelText('Message').props.injectedJavaScriptBeforeContentLoaded).toContain('?a&amp;b');
    expect(screen.getByLabelText('Message').props.injectedJavaScriptBeforeContentLoaded).not.toContain("'image'");

    fireEvent(to, 'focus');
    fireEvent.changeText(to, 'oko');
    fireEvent.press(await screen.findByText('Ben Okoro'));
    expect(screen.getByLabelText('Link')).toBeDisabled();
    fireEvent.press(screen.getByLabelText('Bold'));
    expect(mockToPage.at(-1).type).toBe('toggle-bold');
    await typeInEditor('<p><strong>Hello</strong></p>');
    fireEvent.press(screen.getByRole('button', {name: 'Send'}));

    const sent = () => requests.find(({route}) => route === 'POST /messages');
    await waitFor(() => expect(sent()).toBeDefined());
    expect(sent().body).toMatchObject({
        to: [{address: 'ben@sealed.test'}],
        subject: 'Look',
        bodyHtml: expect.stringMatching(/<strong>Hello<\/strong>.*Yours, Ada/),
    });
});

test("a shared file goes to compose, and the library's copy of it does not stay behind", async () => {
    const copy = new File(Paths.cache, 'shared1.tmp');
    copy.write('Words');
    mockShared = {files: [{path: copy.uri, fileName: 'Bill #2.txt', mimeType: 'text/plain'}]};
    const push = jest.spyOn(router, 'push').mockImplementation(() => {});
    await renderScreen(<ShareReceiver />);
    await waitFor(() => expect(push).toHaveBeenCalled());

    const {offered} = takeShared(push.mock.calls[0][0].params.shared);
    expect(offered).toMatchObject([{name: 'Bill #2.txt', mime: 'text/plain', size: 5}]);
    expect(copy.exists).toBe(false);
});

test("the system's addresses lead to our routes", () => {
    expect(redirectSystemPath({path: 'mailto:a@x.org?subject=Q%26A'})).toBe(
        '/mailto?link=mailto%3Aa%40x.org%3Fsubject%3DQ%2526A',
    );
    expect(redirectSystemPath({path: 'letterlock://dataUrl=letterlockShareKey#file', initial: true})).toBe('/');
    expect(redirectSystemPath({path: 'letterlock://message/1'})).toBe('letterlock://message/1');
});

describe('attaching', () => {
    async function press(...names) {
        for (const name of names) {
            const button = await screen.findByRole('button', {name});
            await act(async () => void fireEvent.press(button));
        }
    }

    beforeEach(async () => {
        const {publicKey} = await openpgp.generateKey({userIDs: [{email: USER.address}]});
        await renderScreen(<ComposeScreen params={{}} />, {routes: ROUTES, user: {...USER, publicKey}});
    });

    test('photos are picked, also one that the library gives no name, and a cancelled pick is no error', async () => {
        launchImageLibraryAsync.mockResolvedValue({canceled: true, assets: null});
        await press('Attach', 'Photos');
        expect(screen.queryAllByText(/went wrong/)).toHaveLength(0);

        const assets = ['IMG_0001.jpg', null].map((fileName, at) => {
            const copy = new File(Paths.cache, `picked-${at}.jpg`);
            copy.write('a photo');
            return {uri: copy.uri, fileName, mimeType: 'image/jpeg'};
        });
        launchImageLibraryAsync.mockResolvedValue({canceled: false, assets});
        await press('Attach', 'Photos');
        expect(await screen.findByRole('button', {name: 'Remove IMG_0001.jpg'})).toBeTruthy();
        expect(await screen.findByRole('button', {name: 'Remove picked-1.jpg'})).toBeTruthy();
    });

    test.each([
        ['Files', getDocumentAsync, {code: 'ERR_UNEXPECTED', message: 'SecurityException: Permission Denial'}],
        ['Photos', launchImageLibraryAsync, {code: 'ERR_USER_REJECTED_PERMISSIONS'}],
    ])('denied access to %s is explained, with a way to Settings', async (source, picker, denial) => {
        picker.mockRejectedValue(denial);
        Linking.openSettings.mockClear();
        await press('Attach', source);
        await screen.findByText(`No access to your ${source.toLowerCase()}`);
        await press('Open Settings');
        expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });
});
