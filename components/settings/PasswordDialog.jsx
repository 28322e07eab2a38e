import {useTranslation} from 'react-i18next';
import {passwordChange} from '@/common/accounts/schemas';
import {MIN_PASSWORD_LENGTH} from '@/common/limits';
import {NEW_PASSWORD} from '@/components/auth/fields';
import {Field, FormDialog, showSnackbar} from '@/components/ui';
import {changePassword} from '@/helpers/accounts/password';
import {useAccount} from '@/hooks/useAccount';
import {useSubmit, useZodForm} from '@/hooks/useForm';
import PasswordField from './PasswordField';

export default function PasswordDialog({onClose}) {
    const {t} = useTranslation('settings');
    const account = useAccount();
    const form = useZodForm(passwordChange, {password: '', newPassword: ''});

    async function save(change) {
        await changePassword(account, change);
        onClose();
        showSnackbar(t('password.changed'));
    }
    const submit = useSubmit(form, save, {wrong_password: 'password', password_is_passphrase: 'newPassword'});

    return (
        <FormDialog
            form={form}
            title={t('password.title')}
            message={t('password.message')}
            onSubmit={submit}
            onClose={onClose}
        >
            <PasswordField
                form={form}
                label={t('password.current')}

                autoFocus
                onSubmitEditing={() => form.setFocus('newPassword')}
            />
            <Field
                form={form}
                name="newPassword"
                label={t('auth:newPassword')}
                hint={t('auth:atLeast', {count: MIN_PASSWORD_LENGTH})}
                {...NEW_PASSWORD}
                onSubmitEditing={submit}
            />
        </FormDialog>
    );
}
