import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {errorText} from '@/helpers/errorText';
import {withdrawError} from '@/helpers/notices';

/** A form that is checked by the schema that the server also uses. */
export function useZodForm(schema, defaultValues, options) {
    return useForm({resolver: zodResolver(schema), defaultValues, ...options});
}

/**
 * The function that submits `form`. What `save` throws is shown in the form, which keeps what was typed.
 * @param {Record<string, string>} fieldOfCode the field to blame for each error code
 */
export function useSubmit(form, save, fieldOfCode = {}) {
    const underWay = useRef(null);

    async function saveOrExplain(values) {
        try {
            await save(values);
        } catch (error) {
            if (error.code === 'cancelled') return;
            withdrawError(error);
            form.setError(fieldOfCode[error.code] ?? 'root', {message: errorText(error)}, {shouldFocus: true});
        }
    }

    return () => {
        underWay.current ??= form
            .handleSubmit(saveOrExplain)()
            .finally(() => (underWay.current = null));
        return underWay.current;
    };
}
