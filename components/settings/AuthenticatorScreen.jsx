import {openURL} from 'expo-linking';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {secondStepRequest} from '@/common/accounts/schemas';
import {DIGIT_CODE} from '@/components/auth/fields';
import {
    Button,
    CopyRow,
    Field,
    FormError,
    goBack,
    ListRow,
    QrCode,
    QueryState,
    Screen,
    Section,
    showError,
} from '@/components/ui';
import {useAuthenticatorSecret, useChangeSettings} from '@/hooks/settings/useAccountSettings';
import {useSubmit, useZodForm} from '@/hooks/useForm';
import About from './About';
import {showBackupCodes} from './BackupCodesDialog';
import PasswordField from './PasswordField';

export default function AuthenticatorScreen() {
    const {t} = useTranslation('settings');
    return (
        <Screen scroll title={t('secondStep.totp')} back="/settings/two-step">
            <QueryState query={useAuthenticatorSecret()}>{(offer) => <Setup {...offer} />}</QueryState>
        </Screen>
    );
}

function Setup({secret, uri}) {
    const {t} = useTranslation('settings');
    const change = useChangeSettings();
    const form = useZodForm(secondStepRequest, {method: 'totp', secret, code: '', password: ''});
    const openAuthenticator = () => openURL(uri).catch(() => showError('no_authenticator'));

    async function turnOn(request) {
        showBackupCodes(await change('second-step', request));
        goBack('/settings/two-step');
    }
    const submit = useSubmit(form, turnOn, {wrong_code: 'code', wrong_password: 'password'});

    return (
        <>
            <About>{t('secondStep.scan')}</About>
            <QrCode value={uri} label={t('secondStep.qr')} />
            <Section>
                <CopyRow mono title={t('secondStep.key')} value={secret} />
                {Platform.OS !== 'web' && (
                    <ListRow icon="open-outline" title={t('secondStep.openApp')} onPress={openAuthenticator} />
                )}
            </Section>
            <Field
                form={form}
                name="code"
                label={t('secondStep.firstCode')}
                {...DIGIT_CODE}
                onSubmitEditing={() => form.setFocus('password')}
            />
            <PasswordField form={form} onSubmitEditing={submit} />
            <FormError form={form} />
            <Button title={t('secondStep.turnOn')} loading={form.formState.isSubmitting} onPress={submit} />
        </>
    );
}
