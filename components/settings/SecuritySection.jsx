import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, Section} from '@/components/ui';
import {useAccountSettings} from '@/hooks/settings/useAccountSettings';
import PasswordDialog from './PasswordDialog';

export default function SecuritySection() {
    const {t} = useTranslation('settings');
    const {data: security} = useAccountSettings('security');
    const [changingPassword, setChangingPassword] = useState(false);

    return (
        <>
            <Section title={t('security')}>
                <ListRow icon="key-outline" title={t('keys')} href="/settings/keys" />
                <ListRow
                    icon="lock-closed-outline"
                    title={t('password.title')}
                    onPress={() => setChangingPassword(true)}
                />
                <ListRow
                    icon="help-buoy-outline"
                    title={t('recovery.title')}
                    value={security && (security.recoveryAddress ? t('on') : t('recovery.none'))}
                    href="/settings/recovery"
                />
                <ListRow
                    icon="shield-checkmark-outline"
                    title={t('secondStep.title')}
                    value={security && (security.secondStep ? t('on') : t('off'))}
                    href="/settings/two-step"
                />
                <ListRow icon="apps-outline" title={t('appPasswords.title')} href="/settings/app-passwords" />
                <ListRow icon="phone-portrait-outline" title={t('devices.title')} href="/settings/devices" />
            </Section>
            {changingPassword && <PasswordDialog onClose={() => setChangingPassword(false)} />}
        </>
    );
}
