export {default} from '@/components/clients/ClientSettingsScreen';
