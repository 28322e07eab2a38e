import {useLocalSearchParams} from 'expo-router';
import WorkspaceScreen from '@/components/workspaces/WorkspaceScreen';

export default function Workspace() {
    return <WorkspaceScreen id={useLocalSearchParams().id} />;
}
