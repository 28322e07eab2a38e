import {useLocalSearchParams} from 'expo-router';
import MessageScreen from '@/components/mail/message/MessageScreen';

export default function Message() {
    const {id, account} = useLocalSearchParams();
    return <MessageScreen key={id} id={id} accountId={account} />;
}
