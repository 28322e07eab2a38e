import Constants from 'expo-constants';
import {openURL} from 'expo-linking';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import MailLinksRow, {CAN_TAKE_MAIL_LINKS} from '@/components/compose/MailLinksRow';
import UndoSendRow from '@/components/compose/UndoSendRow';
import {showShortcutHelp} from '@/components/shell/AppShortcuts';
import {confirmSignOut} from '@/components/shell/signOut';
import {Badge, confirm, ListRow, Screen, Section, Select, Text, useWide} from '@/components/ui';
import {serverUrl} from '@/helpers/api/server';
import {applyLanguage, CHOSEN_LANGUAGE, LANGUAGES} from '@/helpers/language';
import {useAccount} from '@/hooks/useAccount';
import {useStoredOnDevice} from '@/hooks/useStored';
import {useWorkspaces} from '@/hooks/workspaces/useWorkspaces';
import AccountSections from './AccountSections';
import MailboxSection from './MailboxSection';
import SecuritySection from './SecuritySection';
import StorageRow from './StorageRow';

export default function SettingsScreen() {
    const {t} = useTranslation('settings');
    const account = useAccount();
    const invitations = useWorkspaces().data?.filter(({joined}) => !joined).length;
    const hasKeyboard = useWide() && Platform.OS === 'web';

    // The browser's own download takes a zip of any size, and goes on when the app is closed.
    async function exportAll() {
        const question = {title: t('exportAll.title'), message: t('exportAll.message'), confirmLabel: t('download')};
        if (await confirm(question)) await openURL((await account.api.post('/account/export')).url);
    }

    return (
        <Screen large scroll title={t('title')}>
            <AccountSections />
            <MailboxSection />
            <Section title={t('general')}>
                <ListRow
                    icon="people-outline"
                    title={t('workspaces:title')}
                    mark={<Badge count={invitations} />}
                    href="/workspaces"
                />
                <ListRow
                    icon="sync-outline"
                    title={t('clients')}
                    subtitle={t('clientsHint')}
                    href="/settings/clients"
                />
                <LanguageRow icon="language-outline" />
                <UndoSendRow icon="arrow-undo-outline" />
                {CAN_TAKE_MAIL_LINKS && <MailLinksRow icon="link-outline" />}
                {hasKeyboard && (
                    <ListRow icon="keypad-outline" title={t('shortcuts.title')} onPress={showShortcutHelp} />
                )}
            </Section>
            <SecuritySection />
            <Section title={t('data')}>
                <StorageRow />
                <ListRow icon="push-outline" title={t('importMail.title')} href="/settings/import" />
                <ListRow icon="download-outline" title={t('exportAll.title')} onPress={exportAll} />
                <ListRow icon="hand-left-outline" title={t('privacy.title')} href="/privacy" />
                <ListRow icon="trash-outline" title={t('deletion.title')} href="/settings/deletion" />
            </Section>
            <Section>
                <ListRow
                    destructive
                    icon="log-out-outline"
                    title={t('signOut.action')}
                    onPress={() => confirmSignOut(account)}
                />
            </Section>
            <Text variant="footnote" color="muted" center selectable>
                {t('version', {version: Constants.expoConfig.version, host: new URL(serverUrl).hostname})}
            </Text>
        </Screen>
    );
}

function LanguageRow({icon}) {
    const {t} = useTranslation('settings');
    const [chosen, keep] = useStoredOnDevice(CHOSEN_LANGUAGE, null);
    const options = [
        {value: null, label: t('deviceLanguage')},
        ...Object.entries(LANGUAGES).map(([value, {name}]) => ({value, label: name})),
    ];
    const choose = (language) => applyLanguage(language).then(() => keep(language));
    return <Select row icon={icon} label={t('language')} value={chosen} options={options} onChange={choose} />;
}
