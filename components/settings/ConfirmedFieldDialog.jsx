import {Field, FormDialog} from '@/components/ui';
import {useSubmit, useZodForm} from '@/hooks/useForm';
import PasswordField from './PasswordField';

/** For `present`: asks for one `field` and the password, and ends with what `save(values)` returns. */
export default function ConfirmedFieldDialog({schema, field, save, onDone, ...dialog}) {
    const form = useZodForm(schema, {[field.name]: '', password: ''});
    const submit = useSubmit(form, async (values) => onDone(await save(values)), {wrong_password: 'password'});

    return (
        <FormDialog form={form} onSubmit={submit} onClose={onDone} {...dialog}>
            <Field form={form} autoFocus onSubmitEditing={() => form.setFocus('password')} {...field} />
            <PasswordField form={form} onSubmitEditing={submit} />
        </FormDialog>
    );
}
