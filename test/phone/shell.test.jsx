import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {keychain} from 'expo-secure-store';
import SignInScreen from '@/components/auth/SignInScreen';
import SignUpScreen from '@/components/auth/SignUpScreen';
import {refusal, renderScreen, USER} from './support/render';

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name) => fireEvent.press(screen.getAllByRole('button', {name}).at(-1));

test('signing in asks for the second step, and keeps the token in the keychain', async () => {
    const login = ({body}) =>
        body.code ? {token: 'the token', user: USER} : refusal(403, 'code_needed', {method: 'totp'});
    const onSignedIn = jest.fn();
    await renderScreen(<SignInScreen onSignedIn={onSignedIn} />, {routes: {'POST /auth/login': login}});

    type('Email', ' Ada@Letterlock.test ');
    type('Password', 'a password');
    press('Sign in');
    fireEvent.changeText(await screen.findByLabelText('Code'), '123456');
    press('Sign in');

    await waitFor(() => expect(onSignedIn).toHaveBeenCalled());
    expect([...keychain.values()]).toContain('the token');
});

test('a taken address disables sign-up', async () => {
    await renderScreen(<SignUpScreen />, {routes: {'GET /auth/available': {available: false}}});
    fireEvent.changeText(await screen.findByLabelText('Address'), 'ada');
    await screen.findByText('Address taken');
    expect(screen.getByRole('button', {name: 'Create account'})).toBeDisabled();
});
