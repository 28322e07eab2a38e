export {default} from '@/components/settings/PrivacyScreen';
