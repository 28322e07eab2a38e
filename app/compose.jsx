import {useRoute} from 'expo-router/react-navigation';
import ComposeScreen from '@/components/compose/ComposeScreen';

// Not useLocalSearchParams: it decodes a second time, which cuts a mailto: link's text off at an escaped "&".
export default function ComposeRoute() {
    const {key, params} = useRoute();
    return <ComposeScreen params={{unsaved: key, ...params}} />;
}
