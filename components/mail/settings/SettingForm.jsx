import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useLeaveGuard} from '@/components/forms/useLeaveGuard';
import {FormError, goBack, Screen} from '@/components/ui';
import {useSubmit} from '@/hooks/useForm';

/** A screen that is one form. Saving leads back; `back` is the address to go to when there is no way back. */
export default function SettingForm({form, title, back, onSave, children}) {
    const {t} = useTranslation();
    const {isDirty} = useFormState({control: form.control});
    const leave = useLeaveGuard(isDirty);
    const submit = useSubmit(form, async (values) => {
        await onSave(values);
        leave(() => goBack(back));
    });
    return (
        <Screen scroll title={title} back={back} actions={[{label: t('save'), primary: true, onPress: submit}]}>
            <FormError form={form} />
            {children}
        </Screen>
    );
}
