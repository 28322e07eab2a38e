import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import {generateKey, publicKeyOf} from '@/common/pgp/keys';
import {protectWithSecret} from '@/common/pgp/privateKeys';
import KeyScreen from '@/components/keys/KeyScreen';
import KeysScreen from '@/components/keys/KeysScreen';
import KeysServices from '@/components/keys/KeysServices';
import MessageSecurity from '@/components/keys/MessageSecurity';
import PeopleScreen from '@/components/keys/PeopleScreen';
import {forgetAccount} from '@/helpers/accounts/accounts';
import '@/helpers/accounts/traces';
import {refusal, renderScreen, USER} from './support/render';

// Jest cannot run import(), by which the engine loads its operations.
jest.mock('@/helpers/crypto/engine', () => {
    const modules = ['@/common/pgp/keys', '@/common/pgp/privateKeys', '@/helpers/crypto/keyring'];
    const operations = Object.assign({}, ...modules.map((name) => jest.requireActual(name)));
    return {run: async (operation, ...args) => operations[operation](...args)};
});

const BEN = 'ben@letterlock.test';
async function press(name) {
    fireEvent.press((await screen.findAllByRole('button', {name})).at(-1));
}

let options;
beforeAll(async () => {
    const key = await generateKey(USER);
    const [publicKey, [encryptedPrivateKey]] = [await publicKeyOf(key), await protectWithSecret([key], 'a passphrase')];
    const routes = {
        'GET /keyrings': {items: []},
        'GET /account/pins': {version: 0, text: '', signature: ''},
        'POST /keys/lookup': {items: [{address: BEN, source: 'directory', publicKey}]},
    };
    options = {routes, user: {...USER, publicKey, encryptedPrivateKey}};
});

test('biometrics unlock once they are remembered, and signing out leaves nothing in the keychain', async () => {
    SecureStore.canUseBiometricAuthentication.mockReturnValue(true);
    await renderScreen(
        <>
            <KeysScreen />
            <KeysServices />
        </>,
        options,
    );

    await press(/Open my keys/);
    fireEvent.changeText(await screen.findByLabelText('Passphrase'), 'a passphrase');
    fireEvent.press(screen.getByRole('checkbox', {name: 'Remember with biometrics'}));
    await press('Unlock');
    const guarded = expect.objectContaining({requireAuthentication: true});
    await waitFor(() =>
        expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'a passphrase', guarded),
    );

    await press(/Lock now/);
    await press(/Open my keys/);
    await screen.findByText('Lock now');

    await act(() => forgetAccount(USER.id));
    expect([...SecureStore.keychain.values()]).not.toContain('a passphrase');
});

test("a correspondent's key shows its fingerprint, and can be marked verified", async () => {
    await renderScreen(
        <>
            <KeyScreen address={BEN} />
            <PeopleScreen />
        </>,
        options,
    );
    await screen.findByLabelText('The fingerprint as a QR code');
    await screen.findByText('No keys yet');
    fireEvent.press(screen.getByRole('switch', {name: 'Mark as verified'}));
    await screen.findByText('Verified');
});

test.each([
    ['verified', 'Signature verified'],
    ['partial', 'Only a part is signed'],
    ['bad', 'The signature is wrong'],
])('the strip of a %s signature says so', async (status, words) => {
    const opened = {message: {from: {address: BEN}}, encryption: 'end-to-end', signature: {status}, offeredKeys: []};
    await renderScreen(<MessageSecurity opened={opened} />, options);
    await screen.findByText(words);
    expect(screen.queryAllByText('Signature verified')).toHaveLength(status === 'verified' ? 1 : 0);
});

test('offline, an address with no key on the device is not said to have none', async () => {
    const offline = () => Promise.reject(refusal(0, 'offline'));
    await renderScreen(<KeyScreen address="new@outside.example" />, {
        ...options,
        routes: {...options.routes, 'POST /keys/lookup': offline},
    });
    await screen.findByText('Can’t look for a key for new@outside.example');
    expect(screen.queryByText(/No public key/)).toBeNull();
});
