import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {code} from '@/common/accounts/schemas';
import {Button} from '@/components/ui/Button';
import {Field, FormError} from '@/components/ui/Form';
import {showSnackbar} from '@/helpers/notices';
import {useSubmit, useZodForm} from '@/hooks/useForm';
import AuthScreen from './AuthScreen';
import {CODE} from './fields';

const schema = z.object({code});

/** `enter(code)` repeats the sign-in; without a code it has a new one mailed. */
export default function SecondStepScreen({method, enter, onBack}) {
    const {t} = useTranslation('auth');
    const form = useZodForm(schema, {code: ''});
    const submit = useSubmit(form, (values) => enter(values.code), {wrong_code: 'code'});

    const resend = () =>
        enter().catch((error) => {
            if (error.code !== 'code_needed') throw error;
            showSnackbar(t('codeSentAgain'));
        });

    return (
        <AuthScreen title={t('secondStep.title')} message={t(`secondStep.${method}`)} back={onBack}>
            <Field
                form={form}
                name="code"
                label={t('code')}
                hint={t('secondStep.backup')}
                {...CODE}
                autoFocus
                onSubmitEditing={submit}
            />
            <FormError form={form} />
            <Button title={t('signIn')} loading={form.formState.isSubmitting} onPress={submit} />
            {method === 'email' && <Button variant="plain" title={t('sendAgain')} onPress={resend} />}
        </AuthScreen>
    );
}
