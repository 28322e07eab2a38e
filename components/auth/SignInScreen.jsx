import {router} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {signInRequest} from '@/common/accounts/schemas';
import {Button} from '@/components/ui/Button';
import {Field, FormError} from '@/components/ui/Form';
import {space} from '@/components/ui/theme';
import {signIn} from '@/helpers/accounts/entering';
import {useCurrentAccount, useExpiredAccounts} from '@/hooks/useAccount';
import {useSubmit, useZodForm} from '@/hooks/useForm';
import AuthScreen from './AuthScreen';
import ExpiredNotice from './ExpiredNotice';
import {CURRENT_PASSWORD, USERNAME} from './fields';
import SecondStepScreen from './SecondStepScreen';

export default function SignInScreen({onSignedIn}) {
    const {t} = useTranslation('auth');
    const isAdding = Boolean(useCurrentAccount());
    const expired = useExpiredAccounts();
    const [challenge, setChallenge] = useState(null);
    const form = useZodForm(signInRequest, {address: expired[0]?.address ?? '', password: ''});

    async function enter(credentials) {
        await signIn(credentials);
        onSignedIn?.();
    }

    const submit = useSubmit(form, (credentials) =>
        enter(credentials).catch((error) => {
            // Here the address may be the wrong one, too.
            if (error.code === 'wrong_password') error.code = 'wrong_credentials';
            if (error.code !== 'code_needed') throw error;
            setChallenge({method: error.details.method, enter: (code) => enter({...credentials, code})});
        }),
    );

    if (challenge) return <SecondStepScreen {...challenge} onBack={() => setChallenge(null)} />;
    return (
        <AuthScreen
            title="Letterlock"
            pageTitle={t('signIn')}
            message={isAdding ? t('addAnother') : t('tagline')}
            back={isAdding}
        >
            {expired.map((account) => (
                <ExpiredNotice key={account.id} account={account} />
            ))}
            <Field
                form={form}
                name="address"
                label={t('email')}
                {...USERNAME}
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('password')}
            />
            <Field
                form={form}
                name="password"
                label={t('password')}
                {...CURRENT_PASSWORD}
                enterKeyHint="go"
                onSubmitEditing={submit}
            />
            <FormError form={form} />
            <View style={styles.buttons}>
                <Button title={t('signIn')} loading={form.formState.isSubmitting} onPress={submit} />
                <Button variant="tinted" title={t('createAccount')} onPress={() => router.push('/sign-up')} />
            </View>
            <View style={styles.links}>
                <Button small variant="plain" title={t('forgot')} onPress={() => router.push('/reset-password')} />
                <Button
                    small
                    variant="plain"
                    title={t('settings:privacy.title')}
                    onPress={() => router.push('/privacy')}
                />
            </View>
        </AuthScreen>
    );
}

const styles = StyleSheet.create({
    buttons: {marginTop: space.sm, gap: space.md},
    links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
