import {useLocalSearchParams} from 'expo-router';
import MailingListDetail from '@/components/contacts/MailingListDetail';

export default function MailingListRoute() {
    const {id} = useLocalSearchParams();
    return <MailingListDetail id={id} />;
}
