import {useRoute} from 'expo-router/react-navigation';
import ComposeScreen from '@/components/compose/ComposeScreen';

// Not useLocalSearchParams: it decodes a second time, which cuts a mailto: link's text off at an escaped "&".
export default function ComposeRoute() {
    return <ComposeScreen params={useRoute().params ?? {}} />;
}
