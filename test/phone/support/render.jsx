import {notifyManager} from '@tanstack/react-query';
import {act, cleanup, configure, render} from '@testing-library/react-native';
import {ExpoRoot} from 'expo-router';
import {Dimensions} from 'react-native';
import RootStack from '@/components/shell/RootStack';
import {dismissPresented, Presenter} from '@/components/ui/Presenter';
import {Snackbar} from '@/components/ui/Snackbar';
import {addAccount, forgetAccount, loadAccounts} from '@/helpers/accounts/accounts';
import {notices} from '@/helpers/notices';
import '@/helpers/language';
import {answerWith} from './network';

export {refusal} from './network';

export const USER = {
    id: '00000000-0000-4000-8000-000000000001',
    address: 'ada@letterlock.test',
    displayName: 'Ada Byron',
    publicKey: '',
    encryptedPrivateKey: '',
    keyring: null,
};

const PHONE = {width: 390, height: 844, scale: 3, fontScale: 1};
Dimensions.set({window: PHONE, screen: PHONE});
configure({asyncUtilTimeout: 15_000});
notifyManager.setNotifyFunction((notify) => act(notify));

function Layout() {
    return (
        <>
            <RootStack />
            <Presenter />
            <Snackbar />
        </>
    );
}

/**
 * Draws `element` as a screen of the app, in the real router and on the phone's own storage code.
 * @param options.routes the server's answers: see network.js
 * @param options.params the route's search parameters
 * @param options.user who is signed in, or null for nobody
 * @param options.prepare called with the account before anything is drawn
 */
export async function renderScreen(element, {routes, params, user = USER, prepare} = {}) {
    const requests = answerWith({'GET /account': user, ...routes});
    await loadAccounts();
    const account = user && (await addAccount({token: 'a token', user}));
    await prepare?.(account);

    const files = {'./_layout.jsx': Layout, './[...screen].jsx': () => element};
    const context = Object.assign((file) => ({default: files[file]}), {keys: () => Object.keys(files)});
    const rendered = render(<ExpoRoot context={context} location={`/screen?${new URLSearchParams(params)}`} />);
    await act(async () => {});
    return {...rendered, account, requests};
}

afterEach(async () => {
    cleanup();
    dismissPresented();
    notices.setState({notice: null});
    for (const {id} of await loadAccounts()) await forgetAccount(id);
});
