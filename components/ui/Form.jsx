import {useController, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {errorText} from '@/helpers/errorText';
import {Banner} from './Banner';
import {Dialog} from './Dialog';
import {TextField} from './TextField';

/** Ties a control that takes `value`, `onChange` and `error` to one field of a form. */
export function Field({form, name, as: Control = TextField, onChange, ...props}) {
    const {field, fieldState} = useController({control: form.control, name});
    const {ref, value, onBlur, onChange: setValue} = field;
    return (
        <Control
            ref={ref}
            value={value}
            onChange={(next) => {
                setValue(next);
                return onChange?.(next);
            }}
            onBlur={onBlur}
            {...props}
            error={fieldState.error ? errorText(fieldState.error.message) : props.error}
        />
    );
}

/** Why the last submit failed, when no single field is to blame. */
export function FormError({form}) {
    const {errors} = useFormState({control: form.control});
    return errors.root ? <Banner rounded tone="error" message={errors.root.message} /> : null;
}

/** A short form in a dialog, with Cancel and one button that submits it. */
export function FormDialog({form, confirmLabel, destructive, onSubmit, onClose, children, ...dialog}) {
    const {t} = useTranslation();
    const {isSubmitting} = useFormState({control: form.control});
    const actions = [
        {label: t('cancel'), onPress: onClose},
        {label: confirmLabel ?? t('save'), onPress: onSubmit, primary: true, destructive, loading: isSubmitting},
    ];
    return (
        <Dialog onClose={onClose} actions={actions} {...dialog}>
            {children}
            <FormError form={form} />
        </Dialog>
    );
}
