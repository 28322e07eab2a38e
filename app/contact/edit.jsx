import {useLocalSearchParams} from 'expo-router';
import {useTranslation} from 'react-i18next';
import ContactEditor from '@/components/contacts/ContactEditor';
import WhenLoaded from '@/components/forms/WhenLoaded';
import {useBooks, useContact, useWritableBooks} from '@/hooks/contacts/useContacts';

/** Edits the contact `id`, or makes one in `book` with `name` and `email` filled in. */
export default function EditContactRoute() {
    const {id, ...fields} = useLocalSearchParams();
    return id ? <Existing id={id} /> : <New {...fields} />;
}

function Existing({id}) {
    const {t} = useTranslation('contacts');
    return (
        <WhenLoaded query={useContact(id)} title={t('title')} back="/contacts">
            {(contact) => <ContactEditor contact={contact} />}
        </WhenLoaded>
    );
}

function New({book, name, email = ''}) {
    const {t} = useTranslation('contacts');
    const wanted = useWritableBooks().find(({id}) => id === book);
    return (
        <WhenLoaded query={useBooks()} title={t('title')} back="/contacts">
            {([personal]) => <ContactEditor contact={{bookId: (wanted ?? personal).id, name, emails: [email]}} />}
        </WhenLoaded>
    );
}
