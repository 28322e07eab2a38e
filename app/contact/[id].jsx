import {useLocalSearchParams} from 'expo-router';
import ContactDetail from '@/components/contacts/ContactDetail';

export default function ContactRoute() {
    const {id} = useLocalSearchParams();
    return <ContactDetail id={id} />;
}
