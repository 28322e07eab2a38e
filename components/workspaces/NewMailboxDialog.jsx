import {useTranslation} from 'react-i18next';
import {newSharedMailbox} from '@/common/mail/schemas';
import AddressFields, {useNewAddress} from '@/components/auth/AddressFields';
import {Field, FormDialog} from '@/components/ui';
import {useSubmit, useZodForm} from '@/hooks/useForm';

const schema = newSharedMailbox.omit({workspaceId: true});

export default function NewMailboxDialog({domains, create, onDone}) {
    const {t} = useTranslation('workspaces');
    const form = useZodForm(schema, {name: '', local: '', domain: domains[0]});
    const choice = useNewAddress(form);
    const submit = useSubmit(form, (fields) => create(fields).then(onDone), {address_taken: 'local'});

    return (
        <FormDialog
            form={form}
            title={t('newShared.mailbox')}
            confirmLabel={t('create')}
            onSubmit={submit}
            onClose={onDone}
        >
            <Field
                form={form}
                name="name"
                label={t('name')}
                hint={t('mailboxNameHint')}
                autoFocus
                onSubmitEditing={() => form.setFocus('local')}
            />
            <AddressFields form={form} domains={domains} choice={choice} onSubmitEditing={submit} />
        </FormDialog>
    );
}
