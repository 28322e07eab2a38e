import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {Button, Checkbox, Field, FormDialog, showSnackbar} from '@/components/ui';
import {hasBiometrics} from '@/helpers/keys/biometrics';
import {answerUnlockRequests, unlock} from '@/helpers/keys/lock';
import {forgetUnlock, REMEMBERED, rememberUnlock, unlockRemembered} from '@/helpers/keys/remembered';
import {useOwnKeys} from '@/hooks/keys/useKeyLists';
import {useAccount} from '@/hooks/useAccount';
import {useSubmit, useZodForm} from '@/hooks/useForm';
import NewPassphraseDialog from './NewPassphraseDialog';

const schema = z.object({passphrase: z.string(), remember: z.boolean()});

export default function UnlockDialog() {
    const {t} = useTranslation('keys');
    const account = useAccount();
    const [remembered] = useState(() => hasBiometrics() && Boolean(account.store.get(REMEMBERED)));
    const [recovering, setRecovering] = useState(false);
    const isUnprotected = useOwnKeys().data?.isProtected === false;
    const close = () => answerUnlockRequests(account);
    const title = t('unlock.title');

    useEffect(() => {
        // The passphrase may have been changed on another device.
        account.checkIn();
        // Whatever goes wrong here, the dialog is still there to type in.
        if (remembered) Promise.allSettled([unlockRemembered(account, title)]);
    }, [account, remembered, title]);

    async function open({passphrase, remember}) {
        await unlock(account, {passphrase});
        if (remember) await rememberUnlock(account, title).catch(() => showSnackbar(t('unlock.notRemembered')));
        else if (remembered) await forgetUnlock(account);
    }
    const form = useZodForm(schema, {passphrase: '', remember: remembered});
    const submit = useSubmit(form, open, {wrong_passphrase: 'passphrase'});

    if (recovering)
        return <NewPassphraseDialog account={account} proof="recoveryCode" onDone={() => setRecovering(false)} />;
    return (
        <FormDialog
            form={form}
            title={title}
            message={isUnprotected ? t('unlock.unprotected') : account.address}
            confirmLabel={t('unlock.action')}
            onSubmit={submit}
            onClose={close}
        >
            <Field
                form={form}
                name="passphrase"
                label={t('passphrase')}
                secret
                autoFocus
                autoComplete="off"
                onSubmitEditing={submit}
            />
            {hasBiometrics() && <Field form={form} name="remember" as={Checkbox} label={t('unlock.remember')} />}
            {Boolean(account.user.keyring?.recovery) && (
                <Button small variant="plain" title={t('unlock.useRecovery')} onPress={() => setRecovering(true)} />
            )}
        </FormDialog>
    );
}
