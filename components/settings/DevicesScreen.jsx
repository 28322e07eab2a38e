import {useTranslation} from 'react-i18next';
import {Screen} from '@/components/ui';
import About from './About';
import CredentialList from './CredentialList';

export default function DevicesScreen() {
    const {t} = useTranslation('settings');
    return (
        <Screen scroll title={t('devices.title')} back="/settings">
            <About>{t('devices.about')}</About>
            <CredentialList part="devices" texts="devices" icon="phone-portrait-outline" revokeIcon="log-out-outline" />
        </Screen>
    );
}
