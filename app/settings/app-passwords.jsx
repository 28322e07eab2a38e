export {default} from '@/components/settings/AppPasswordsScreen';
