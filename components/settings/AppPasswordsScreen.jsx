import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {appPasswordRequest} from '@/common/accounts/schemas';
import {Button, CopyRow, Dialog, Divider, present, radius, Screen, useColors} from '@/components/ui';
import {useChangeSettings} from '@/hooks/settings/useAccountSettings';
import {useAccount} from '@/hooks/useAccount';
import About from './About';
import ConfirmedFieldDialog from './ConfirmedFieldDialog';
import CredentialList from './CredentialList';

export default function AppPasswordsScreen() {
    const {t} = useTranslation('settings');
    const {address} = useAccount();
    const change = useChangeSettings();

    async function create() {
        const created = await present(ConfirmedFieldDialog, {
            title: t('appPasswords.new'),
            confirmLabel: t('create'),
            schema: appPasswordRequest,
            field: {name: 'name', label: t('appPasswords.name'), placeholder: t('appPasswords.example')},
            save: (request) => change('app-passwords', request),
        });
        if (created) present(NewPassword, {...created, address});
    }

    return (
        <Screen scroll title={t('appPasswords.title')} back="/settings">
            <About>{t('appPasswords.about')}</About>
            <Button icon="add" title={t('appPasswords.new')} onPress={create} />
            <CredentialList part="app-passwords" texts="appPasswords" icon="apps-outline" revokeIcon="trash-outline" />
        </Screen>
    );
}

function NewPassword({name, address, appPassword, onDone}) {
    const {t} = useTranslation('settings');
    return (
        <Dialog
            title={name}
            message={t('appPasswords.shownOnce')}
            actions={[{label: t('done'), onPress: onDone, primary: true}]}
        >
            <View style={{backgroundColor: useColors().background, borderRadius: radius.control}}>
                <CopyRow title={t('appPasswords.userName')} value={address} />
                <Divider inset />
                <CopyRow mono title={t('appPasswords.secret')} value={appPassword} />
            </View>
        </Dialog>
    );
}
