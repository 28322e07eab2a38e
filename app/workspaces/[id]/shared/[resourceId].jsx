import {useLocalSearchParams} from 'expo-router';
import ResourceScreen from '@/components/workspaces/ResourceScreen';

export default function Shared() {
    const {id, resourceId} = useLocalSearchParams();
    return <ResourceScreen workspaceId={id} resourceId={resourceId} />;
}
