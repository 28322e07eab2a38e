import {router} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLeaveGuard} from '@/components/forms/useLeaveGuard';
import {Banner, Field, FormError, goBack, Screen, Select} from '@/components/ui';
import {contactForm, fromForm, reapplyEdits, toForm} from '@/helpers/contacts/form';
import {contactQuery, refreshContacts} from '@/helpers/contacts/queries';
import {useWritableBooks} from '@/hooks/contacts/useContacts';
import {useAccount} from '@/hooks/useAccount';
import {useSubmit, useZodForm} from '@/hooks/useForm';
import {useShortcuts} from '@/hooks/useShortcuts';
import AddressFields from './AddressFields';
import BirthdayField from './BirthdayField';
import KeyField from './KeyField';
import LabelsField from './LabelsField';
import TypedValueFields from './TypedValueFields';

/** Edits `contact`, or creates it from the few fields given if it has no id. */
export default function ContactEditor({contact}) {
    const {t} = useTranslation('contacts');
    const account = useAccount();
    const books = useWritableBooks();
    const [{base, overtaken}, setBase] = useState({base: contact});
    const form = useZodForm(contactForm(base), toForm(contact));
    const book = books.find(({id}) => id === form.watch('bookId'));
    const leave = useLeaveGuard(form.formState.isDirty);

    async function continueFromNewer(values) {
        const newer = await account.api.get(`/contacts/${base.id}`);
        form.reset(reapplyEdits(toForm(base), values, toForm(newer)), {keepDefaultValues: true});
        setBase({base: newer, overtaken: true});
    }

    async function store(values) {
        const saved = base.id
            ? await account.api.patch(`/contacts/${base.id}`, {...fromForm(values), version: base.version})
            : await account.api.post('/contacts', fromForm(values));
        account.queryClient.setQueryData(contactQuery(account, saved.id).queryKey, saved);
        refreshContacts(account);
        leave(() => (base.id ? goBack('/contacts') : router.replace(`/contact/${saved.id}`)));
    }

    const save = useSubmit(
        form,
        (values) =>
            store(values).catch((error) =>
                error.code === 'contact_changed' ? continueFromNewer(values) : Promise.reject(error),
            ),
        {contact_empty: 'name'},
    );
    useShortcuts([{keys: 'mod+enter', label: t('save'), run: save}]);

    function keepLabelsOfOwner(bookId) {
        if (books.find(({id}) => id === bookId).workspaceId !== book?.workspaceId) form.setValue('labelIds', []);
    }

    return (
        <Screen
            scroll
            back="/contacts"
            title={base.id ? t('editContact') : t('newContact')}
            actions={[{label: t('save'), primary: true, onPress: save}]}
            footer={
                <>
                    {overtaken && (
                        <Banner
                            role="alert"
                            tone="warning"
                            title={t('overtaken.title')}
                            message={t('overtaken.message')}
                        />
                    )}
                    <FormError form={form} />
                </>
            }
        >
            <Field
                form={form}
                name="name"
                label={t('name')}
                autoFocus={!base.id}
                autoCapitalize="words"
                autoCorrect={false}
            />
            <Field form={form} name="company" label={t('fields.company')} autoCapitalize="words" />
            <Field form={form} name="jobTitle" label={t('fields.jobTitle')} />
            {!base.id && books.length > 1 && (
                <Field
                    form={form}
                    name="bookId"
                    as={Select}
                    label={t('fields.book')}
                    options={books.map(({id, name}) => ({value: id, label: name}))}
                    onChange={keepLabelsOfOwner}
                />
            )}
            <TypedValueFields form={form} name="emails" />
            <TypedValueFields form={form} name="phones" />
            <AddressFields form={form} />
            <Field form={form} name="birthday" as={BirthdayField} />
            {book && <Field form={form} name="labelIds" as={LabelsField} book={book} />}
            <Field form={form} name="comment" label={t('fields.comment')} multiline />
            <Field form={form} name="publicKey" as={KeyField} />
        </Screen>
    );
}
