import {useLocalSearchParams} from 'expo-router';
import MemberScreen from '@/components/workspaces/MemberScreen';

export default function Member() {
    const {id, userId} = useLocalSearchParams();
    return <MemberScreen workspaceId={id} userId={userId} />;
}
