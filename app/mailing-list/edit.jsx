import {useLocalSearchParams} from 'expo-router';
import MailingListEditor from '@/components/contacts/MailingListEditor';
import WhenLoaded from '@/components/contacts/WhenLoaded';
import {useMailingList} from '@/hooks/contacts/useContacts';

export default function EditMailingListRoute() {
    const {id} = useLocalSearchParams();
    const query = useMailingList(id);
    return id ? (
        <WhenLoaded query={query}>{(list) => <MailingListEditor list={list} />}</WhenLoaded>
    ) : (
        <MailingListEditor />
    );
}
