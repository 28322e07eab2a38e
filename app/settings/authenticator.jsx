export {default} from '@/components/settings/AuthenticatorScreen';
