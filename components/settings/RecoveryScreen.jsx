import {useTranslation} from 'react-i18next';
import {code, recoveryRequest} from '@/common/accounts/schemas';
import {DIGIT_CODE, EMAIL} from '@/components/auth/fields';
import {ListRow, present, prompt, QueryState, Screen, Section, showSnackbar} from '@/components/ui';
import {useAccountSettings, useChangeSettings} from '@/hooks/settings/useAccountSettings';
import About from './About';
import {askPassword} from './askPassword';
import ConfirmedFieldDialog from './ConfirmedFieldDialog';

export default function RecoveryScreen() {
    const {t} = useTranslation('settings');
    return (
        <Screen scroll title={t('recovery.title')} back="/settings">
            <About>{t('recovery.about')}</About>
            <QueryState query={useAccountSettings('security')}>{(security) => <Addresses {...security} />}</QueryState>
        </Screen>
    );
}

function Addresses({recoveryAddress, unconfirmedRecoveryAddress: unconfirmed}) {
    const {t} = useTranslation('settings');
    const change = useChangeSettings();

    const askCode = (address) =>
        prompt({
            title: t('recovery.enterCode'),
            message: t('recovery.codeSent', {address}),
            label: t('auth:code'),
            confirmLabel: t('recovery.confirm'),
            schema: code,
            ...DIGIT_CODE,
            async onSubmit(typed) {
                await change('recovery/confirm', {code: typed});
                showSnackbar(t('recovery.saved'));
            },
        });

    async function propose() {
        const address = await present(ConfirmedFieldDialog, {
            title: t('recovery.title'),
            confirmLabel: t('recovery.send'),
            schema: recoveryRequest,
            field: {name: 'address', label: t('auth:email'), ...EMAIL},
            save: (request) => change('recovery', request).then(() => request.address),
        });
        if (address) await askCode(address);
    }

    const remove = () =>
        askPassword({
            title: t('recovery.remove'),
            message: t('recovery.removeMessage'),
            confirmLabel: t('remove'),
            destructive: true,
            onSubmit: (password) => change('recovery/removal', {password}),
        });

    return (
        <>
            {(recoveryAddress || unconfirmed) && (
                <Section>
                    {recoveryAddress && (
                        <ListRow
                            icon="checkmark-circle-outline"
                            iconColor="success"
                            title={recoveryAddress}
                            subtitle={t('recovery.confirmed')}
                        />
                    )}
                    {unconfirmed && (
                        <ListRow
                            icon="time-outline"
                            iconColor="warning"
                            title={unconfirmed}
                            subtitle={t('recovery.unconfirmed')}
                        />
                    )}
                </Section>
            )}
            <Section>
                {unconfirmed && (
                    <ListRow
                        icon="keypad-outline"
                        title={t('recovery.enterCode')}
                        onPress={() => askCode(unconfirmed)}
                    />
                )}
                <ListRow
                    adds={!recoveryAddress}
                    icon={recoveryAddress ? 'create-outline' : 'add'}
                    title={recoveryAddress ? t('recovery.change') : t('recovery.add')}
                    onPress={propose}
                />
                {recoveryAddress && (
                    <ListRow destructive icon="trash-outline" title={t('recovery.remove')} onPress={remove} />
                )}
            </Section>
        </>
    );
}
