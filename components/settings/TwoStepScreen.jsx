import {useTranslation} from 'react-i18next';
import {Banner, ListRow, QueryState, Screen, Section} from '@/components/ui';
import {useAccountSettings, useChangeSettings} from '@/hooks/settings/useAccountSettings';
import About from './About';
import {askPassword} from './askPassword';
import {showBackupCodes} from './BackupCodesDialog';

export default function TwoStepScreen() {
    const {t} = useTranslation('settings');
    return (
        <Screen scroll title={t('secondStep.title')} back="/settings">
            <QueryState query={useAccountSettings('security')}>
                {(security) => (
                    <>
                        {security.secondStep ? (
                            <Banner
                                rounded
                                tone="success"
                                title={t('secondStep.isOn')}
                                message={t('secondStep.isOnMessage')}
                            />
                        ) : (
                            <About>{t('secondStep.about')}</About>
                        )}
                        <Methods {...security} />
                        {security.secondStep && <Upkeep {...security} />}
                    </>
                )}
            </QueryState>
        </Screen>
    );
}

function Methods({secondStep, recoveryAddress}) {
    const {t} = useTranslation('settings');
    const change = useChangeSettings();
    const byMail = recoveryAddress
        ? t('secondStep.emailHint', {address: recoveryAddress})
        : t('secondStep.emailNeedsAddress');

    const chooseMail = () =>
        askPassword({
            title: t('secondStep.title'),
            message: byMail,
            confirmLabel: t('secondStep.turnOn'),
            onSubmit: (password) => change('second-step', {method: 'email', password}).then(showBackupCodes),
        });

    return (
        <Section title={t('secondStep.choose')}>
            <ListRow
                icon="qr-code-outline"
                title={t('secondStep.totp')}
                subtitle={t('secondStep.totpHint')}
                mark={secondStep === 'totp' && 'checkmark'}
                href="/settings/authenticator"
            />
            <ListRow
                icon="mail-outline"
                title={t('secondStep.email')}
                subtitle={byMail}
                mark={secondStep === 'email' && 'checkmark'}
                href={recoveryAddress ? undefined : '/settings/recovery'}
                onPress={secondStep === 'email' ? undefined : chooseMail}
                chevron={secondStep !== 'email'}
            />
        </Section>
    );
}

function Upkeep({backupCodesLeft}) {
    const {t} = useTranslation('settings');
    const change = useChangeSettings();

    const replaceCodes = () =>
        askPassword({
            title: t('backupCodes.replace'),
            message: t('backupCodes.replaceMessage'),
            confirmLabel: t('continue'),
            onSubmit: (password) => change('backup-codes', {password}).then(showBackupCodes),
        });

    const turnOff = () =>
        askPassword({
            title: t('secondStep.title'),
            message: t('secondStep.turnOffMessage'),
            confirmLabel: t('secondStep.turnOff'),
            destructive: true,
            onSubmit: (password) => change('second-step/removal', {password}),
        });

    return (
        <Section>
            <ListRow
                icon="refresh-outline"
                title={t('backupCodes.replace')}
                value={t('backupCodes.left', {count: backupCodesLeft})}
                onPress={replaceCodes}
            />
            <ListRow icon="apps-outline" title={t('appPasswords.title')} href="/settings/app-passwords" />
            <ListRow destructive icon="close-circle-outline" title={t('secondStep.turnOff')} onPress={turnOff} />
        </Section>
    );
}
