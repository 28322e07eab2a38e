export {default} from '@/components/settings/RecoveryScreen';
