import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {resetConfirmation, resetRequest} from '@/common/accounts/schemas';
import {MIN_PASSWORD_LENGTH} from '@/common/limits';
import {Button} from '@/components/ui/Button';
import {Field, FormError} from '@/components/ui/Form';
import {goBack} from '@/components/ui/Header';
import {inform} from '@/components/ui/questions';
import {publicApi} from '@/helpers/api/server';
import {useSubmit, useZodForm} from '@/hooks/useForm';
import AuthScreen from './AuthScreen';
import {CODE, DIGIT_CODE, NEW_PASSWORD, USERNAME} from './fields';

export default function ResetPasswordScreen() {
    const [address, setAddress] = useState(null);
    return address ? (
        <ChoosePassword address={address} onBack={() => setAddress(null)} />
    ) : (
        <AskForCode onAsked={setAddress} />
    );
}

function AskForCode({onAsked}) {
    const {t} = useTranslation('auth');
    const form = useZodForm(resetRequest, {address: ''});
    const submit = useSubmit(form, async (request) => {
        await publicApi.post('/auth/reset', request);
        onAsked(request.address);
    });

    return (
        <AuthScreen title={t('reset.title')} message={t('reset.message')}>
            <Field
                form={form}
                name="address"
                label={t('reset.address')}
                {...USERNAME}
                autoFocus
                onSubmitEditing={submit}
            />
            <FormError form={form} />
            <Button title={t('reset.send')} loading={form.formState.isSubmitting} onPress={submit} />
        </AuthScreen>
    );
}

function ChoosePassword({address, onBack}) {
    const {t} = useTranslation('auth');
    const [needsSecondCode, setNeedsSecondCode] = useState(false);
    const form = useZodForm(resetConfirmation, {address, code: '', newPassword: ''});

    const submit = useSubmit(form, async (request) => {
        try {
            await publicApi.post('/auth/reset/confirm', request);
        } catch (error) {
            if (error.code !== 'code_needed') throw error;
            form.setValue('secondCode', '');
            return setNeedsSecondCode(true);
        }
        goBack('/sign-in');
        inform({title: t('reset.doneTitle'), message: t('reset.doneMessage')});
    });

    return (
        <AuthScreen title={t('reset.title')} message={t('reset.sent', {address})} back={onBack}>
            <Field form={form} name="code" label={t('reset.code')} hint={t('reset.noCode')} {...DIGIT_CODE} autoFocus />
            <Field
                form={form}
                name="newPassword"
                label={t('newPassword')}
                hint={t('atLeast', {count: MIN_PASSWORD_LENGTH})}
                {...NEW_PASSWORD}
                onSubmitEditing={submit}
            />
            {needsSecondCode && (
                <Field
                    form={form}
                    name="secondCode"
                    label={t('reset.secondCode')}
                    hint={t('secondStep.backup')}
                    {...CODE}
                    autoFocus
                    onSubmitEditing={submit}
                />
            )}
            <FormError form={form} />
            <Button title={t('reset.confirm')} loading={form.formState.isSubmitting} onPress={submit} />
        </AuthScreen>
    );
}
