import {useTranslation} from 'react-i18next';
import {CURRENT_PASSWORD} from '@/components/auth/fields';
import {Field} from '@/components/ui';

/** The form's `password`, with which the user confirms a change. */
export default function PasswordField(props) {
    const {t} = useTranslation('settings');
    return <Field name="password" label={t('yourPassword')} {...CURRENT_PASSWORD} {...props} />;
}
