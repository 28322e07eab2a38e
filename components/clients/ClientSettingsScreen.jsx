import {openURL} from 'expo-linking';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {CopyRow, ListRow, QueryState, Screen, Section} from '@/components/ui';
import {useClientSettings} from '@/hooks/clients/useClientSettings';
import ServerSection from './ServerSection';

const PROTOCOLS = {imap: 'IMAP', pop3: 'POP3', smtp: 'SMTP', webdav: 'WebDAV', caldav: 'CalDAV', carddav: 'CardDAV'};

export default function ClientSettingsScreen() {
    const {t} = useTranslation('clients');
    const query = useClientSettings();

    return (
        <Screen scroll title={t('title')} back="/settings">
            <QueryState query={query}>
                {(settings) => (
                    <>
                        <Section title={t('signIn.title')} footer={t('signIn.note')}>
                            <CopyRow title={t('signIn.username')} value={settings.username} />
                            <ListRow title={t('signIn.appPasswords')} href="/settings/app-passwords" />
                        </Section>
                        <Section title={t('automatic.title')}>
                            {Platform.OS !== 'android' && (
                                <ListRow
                                    icon="logo-apple"
                                    title={t('automatic.apple')}
                                    subtitle={t('automatic.appleNote')}
                                    mark="download-outline"
                                    onPress={() => openURL(settings.appleProfileUrl)}
                                />
                            )}
                            <ListRow
                                icon="flash-outline"
                                title="Thunderbird"
                                subtitle={t('automatic.thunderbirdNote')}
                            />
                        </Section>
                        {Object.entries(PROTOCOLS).map(([protocol, name]) => (
                            <ServerSection key={protocol} protocol={protocol} name={name} server={settings[protocol]} />
                        ))}
                    </>
                )}
            </QueryState>
        </Screen>
    );
}
