import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import ClientSettingsScreen from '@/components/clients/ClientSettingsScreen';
import {renderScreen, USER} from './support/render';

const serverOn = (port, url) => ({host: 'mail.letterlock.test', ports: [{port, security: 'tls'}], url});
const davServer = (home) => serverOn(443, `https://mail.letterlock.test/dav/${home}/`);

test('server settings show each protocol, and the Apple profile only where it can be installed', async () => {
    const settings = {
        username: USER.address,
        imap: serverOn(993),
        pop3: serverOn(995),
        smtp: serverOn(465),
        webdav: davServer('files'),
        caldav: davServer('calendars'),
        carddav: davServer('contacts'),
    };
    await renderScreen(<ClientSettingsScreen />, {routes: {'GET /client-settings': settings}});

    expect(await screen.findAllByText('mail.letterlock.test')).toHaveLength(6);
    expect(screen.getByRole('button', {name: 'Copy CalDAV address'})).toBeTruthy();
    expect(screen.queryByText('Download Apple profile') !== null).toBe(Platform.OS === 'ios');
});
