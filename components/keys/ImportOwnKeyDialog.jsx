import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {KeyError} from '@/common/pgp/errors';
import {Checkbox, Field, FormDialog, showSnackbar, Text} from '@/components/ui';
import {addKeys} from '@/helpers/keys/ownKeys';
import {useSubmit, useZodForm} from '@/hooks/useForm';
import Fingerprint from './Fingerprint';

const schema = z.object({theirs: z.string(), ours: z.string(), useForNewMail: z.boolean()});

/** @param props.found from `readPrivateKeys` */
export default function ImportOwnKeyDialog({account, found, onDone}) {
    const {t} = useTranslation('keys');
    const {name, addresses, fingerprint, status} = found.key;

    async function save({theirs, ours, useForNewMail}) {
        const keys = await found.open(theirs).catch((error) => {
            throw error.code === 'wrong_passphrase' ? new KeyError('wrong_key_passphrase') : error;
        });
        await addKeys(account, ours, keys, {useForNewMail});
        showSnackbar(t('importOwn.done'));
        onDone();
    }
    const form = useZodForm(schema, {theirs: '', ours: '', useForNewMail: false});
    const submit = useSubmit(form, save, {wrong_key_passphrase: 'theirs', wrong_passphrase: 'ours'});
    const secret = {form, secret: true, autoComplete: 'off'};

    return (
        <FormDialog
            form={form}
            title={t('importOwn.title')}
            message={[name, ...addresses].filter(Boolean).join(' · ')}
            confirmLabel={t('import')}
            onSubmit={submit}
            onClose={onDone}
        >
            <Fingerprint value={fingerprint} center />
            {found.isProtected && <Field {...secret} name="theirs" label={t('importOwn.theirs')} autoFocus />}
            <Field {...secret} name="ours" label={t('importOwn.ours')} onSubmitEditing={submit} />
            {status === 'ok' ? (
                <Field form={form} name="useForNewMail" as={Checkbox} label={t('importOwn.useForNewMail')} />
            ) : (
                <Text variant="footnote" color="muted">
                    {t('importOwn.oldMailOnly')}
                </Text>
            )}
        </FormDialog>
    );
}
