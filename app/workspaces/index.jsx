export {default} from '@/components/workspaces/WorkspacesScreen';
