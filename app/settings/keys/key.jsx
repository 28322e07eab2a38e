import {useLocalSearchParams} from 'expo-router';
import KeyScreen from '@/components/keys/KeyScreen';

export default function KeyRoute() {
    const {address = ''} = useLocalSearchParams();
    return <KeyScreen address={String(address)} />;
}
