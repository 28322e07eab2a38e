import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {Button, Dialog, Field, FormDialog, VERBATIM} from '@/components/ui';
import {openLatestKeys} from '@/helpers/keys/ownKeys';
import {useAccount} from '@/hooks/useAccount';
import {useSubmit, useZodForm} from '@/hooks/useForm';
import {createRecoveryCode} from './ownKeyActions';

const schema = z.object({recoveryCode: z.string()});

/** Has the user show that they hold their recovery code, or make one, before they come to depend on it. */
export default function ConfirmRecoveryDialog({visible, ...props}) {
    return visible ? <Confirmation {...props} /> : null;
}

function Confirmation({onConfirmed, onClose}) {
    const {t} = useTranslation('keys');
    const account = useAccount();
    const [creating, setCreating] = useState(false);
    const form = useZodForm(schema, {recoveryCode: ''});
    const check = (typed) => openLatestKeys(account, typed).then(() => onConfirmed());
    const submit = useSubmit(form, check, {wrong_recovery_code: 'recoveryCode'});

    async function create() {
        setCreating(true);
        await ((await createRecoveryCode(account)) ? onConfirmed() : onClose());
    }

    if (creating) return null;
    if (!account.user.keyring?.recovery) {
        const actions = [
            {label: t('cancel'), onPress: onClose},
            {label: t('continue'), onPress: create, primary: true},
        ];
        return (
            <Dialog
                title={t('recovery.needed.title')}
                message={t('recovery.needed.message')}
                actions={actions}
                onClose={onClose}
            />
        );
    }
    return (
        <FormDialog
            form={form}
            title={t('recovery.confirm.title')}
            message={t('recovery.needed.message')}
            confirmLabel={t('continue')}
            onSubmit={submit}
            onClose={onClose}
        >
            <Field
                form={form}
                name="recoveryCode"
                label={t('recovery.code')}
                autoFocus
                autoComplete="off"
                onSubmitEditing={submit}
                {...VERBATIM}
            />
            <Button small variant="plain" title={t('recovery.lost')} onPress={create} />
        </FormDialog>
    );
}
