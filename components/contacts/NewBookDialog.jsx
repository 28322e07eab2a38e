import {useTranslation} from 'react-i18next';
import {newAddressBook} from '@/common/contacts/schemas';
import {Field, FormDialog, Select} from '@/components/ui';
import {refreshContacts} from '@/helpers/contacts/queries';
import {useSubmit, useZodForm} from '@/hooks/useForm';

export default function NewBookDialog({account, workspaces, onDone}) {
    const {t} = useTranslation('contacts');
    const form = useZodForm(newAddressBook, {name: '', workspaceId: null});
    const submit = useSubmit(form, async (book) => {
        await account.api.post('/address-books', book);
        await refreshContacts(account);
        onDone();
    });
    const joined = workspaces.filter(({joined}) => joined).map(({id, name}) => ({value: id, label: name}));

    return (
        <FormDialog form={form} title={t('books.new')} confirmLabel={t('create')} onSubmit={submit} onClose={onDone}>
            <Field form={form} name="name" label={t('name')} autoFocus onSubmitEditing={submit} />
            {joined.length > 0 && (
                <Field
                    form={form}
                    name="workspaceId"
                    as={Select}
                    label={t('books.owner')}
                    options={[{value: null, label: t('books.private')}, ...joined]}
                />
            )}
        </FormDialog>
    );
}
