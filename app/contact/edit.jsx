import {useLocalSearchParams} from 'expo-router';
import ContactEditor from '@/components/contacts/ContactEditor';
import WhenLoaded from '@/components/contacts/WhenLoaded';
import {useBooks, useContact, useWritableBooks} from '@/hooks/contacts/useContacts';

/** Edits the contact `id`, or makes one in `book` with `name` and `email` filled in. */
export default function EditContactRoute() {
    const {id, ...fields} = useLocalSearchParams();
    return id ? <Existing id={id} /> : <New {...fields} />;
}

function Existing({id}) {
    return <WhenLoaded query={useContact(id)}>{(contact) => <ContactEditor contact={contact} />}</WhenLoaded>;
}

function New({book, name, email = ''}) {
    const wanted = useWritableBooks().find(({id}) => id === book);
    return (
        <WhenLoaded query={useBooks()}>
            {([personal]) => <ContactEditor contact={{bookId: (wanted ?? personal).id, name, emails: [email]}} />}
        </WhenLoaded>
    );
}
