import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {newPassphrase} from '@/common/keys/schemas';
import {Field, FormDialog, showSnackbar, VERBATIM} from '@/components/ui';
import {changePassphrase} from '@/helpers/keys/ownKeys';
import {useSubmit, useZodForm} from '@/hooks/useForm';

const schema = z
    .object({current: z.string(), next: newPassphrase, again: z.string()})
    .refine(({next, again}) => next === again, {path: ['again'], message: 'passphrases_differ'});

/** @param {'passphrase' | 'recoveryCode' | 'none'} props.proof what opens the keys as they are now */
export default function NewPassphraseDialog({account, proof, onDone}) {
    const {t} = useTranslation('keys');

    async function save({current, next}) {
        await changePassphrase(
            account,
            proof === 'recoveryCode' ? {recoveryCode: current} : {passphrase: current},
            next,
        );
        showSnackbar(t('newPassphrase.saved'));
        onDone(next);
    }
    const form = useZodForm(schema, {current: '', next: '', again: ''});
    const submit = useSubmit(form, save, {wrong_passphrase: 'current', wrong_recovery_code: 'current'});
    const fresh = {form, secret: true, autoComplete: 'new-password'};

    return (
        <FormDialog
            form={form}
            title={t(`newPassphrase.title.${proof}`)}
            message={t('newPassphrase.message')}
            onSubmit={submit}
            onClose={() => onDone(null)}
        >
            {proof !== 'none' && (
                <Field
                    form={form}
                    name="current"
                    label={proof === 'passphrase' ? t('newPassphrase.current') : t('recovery.code')}
                    secret={proof === 'passphrase'}
                    autoFocus
                    autoComplete="off"
                    {...VERBATIM}
                />
            )}
            <Field {...fresh} name="next" label={t('newPassphrase.next')} autoFocus={proof === 'none'} />
            <Field {...fresh} name="again" label={t('newPassphrase.again')} onSubmitEditing={submit} />
        </FormDialog>
    );
}
