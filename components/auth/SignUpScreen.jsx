import {useTranslation} from 'react-i18next';
import {MIN_PASSWORD_LENGTH} from '@/common/limits';
import {goToInbox} from '@/components/shell/navigation';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Button';
import {Field, FormError} from '@/components/ui/Form';
import {QueryState} from '@/components/ui/states';
import {VERBATIM} from '@/components/ui/TextField';
import {signUp, signUpForm} from '@/helpers/accounts/signUp';
import {useSubmit, useZodForm} from '@/hooks/useForm';
import {markTaken, useService} from '@/hooks/useService';
import AddressFields, {useNewAddress} from './AddressFields';
import AuthScreen from './AuthScreen';
import {NEW_PASSWORD} from './fields';

const BLANK = {displayName: '', local: '', password: '', passphrase: '', repeatedPassphrase: '', invitationCode: ''};

export default function SignUpScreen() {
    const {t} = useTranslation('auth');
    return (
        <AuthScreen title={t('signUp.title')} message={t('signUp.message')}>
            <QueryState query={useService()}>{(service) => <SignUpForm service={service} />}</QueryState>
        </AuthScreen>
    );
}

function SignUpForm({service}) {
    const {t} = useTranslation('auth');
    const form = useZodForm(signUpForm, {...BLANK, domain: service.domains[0]});
    const choice = useNewAddress(form);
    const thenFocus = (name) => ({enterKeyHint: 'next', onSubmitEditing: () => form.setFocus(name)});

    async function create(values) {
        try {
            await signUp(values);
            goToInbox();
        } catch (error) {
            if (error.code !== 'address_taken') throw error;
            markTaken(values);
            form.setFocus('local');
        }
    }
    const submit = useSubmit(form, create, {invitation_needed: 'invitationCode'});

    return (
        <>
            {service.signUp === 'invitation' && (
                <Field
                    form={form}
                    name="invitationCode"
                    label={t('signUp.invitation')}
                    hint={t('signUp.invitationHint')}
                    {...VERBATIM}
                />
            )}
            <Field
                form={form}
                name="displayName"
                label={t('signUp.name')}
                autoComplete="name"
                autoCapitalize="words"
                {...thenFocus('local')}
            />
            <AddressFields form={form} domains={service.domains} choice={choice} {...thenFocus('password')} />
            <Field
                form={form}
                name="password"
                label={t('password')}
                hint={t('atLeast', {count: MIN_PASSWORD_LENGTH})}
                {...NEW_PASSWORD}
                {...thenFocus('passphrase')}
            />
            <Banner
                rounded
                icon="key-outline"
                title={t('signUp.secondSecret')}
                message={t('signUp.secondSecretMessage')}
            />
            <Field
                form={form}
                name="passphrase"
                label={t('signUp.passphrase')}
                hint={t('signUp.passphraseHint')}
                secret
                autoComplete="off"
                {...thenFocus('repeatedPassphrase')}
            />
            <Field
                form={form}
                name="repeatedPassphrase"
                label={t('signUp.repeat')}
                secret
                autoComplete="off"
                enterKeyHint="go"
                onSubmitEditing={submit}
            />
            <FormError form={form} />
            <Button
                title={t('createAccount')}
                disabled={choice.availability === 'taken'}
                loading={form.formState.isSubmitting}
                onPress={submit}
            />
        </>
    );
}
