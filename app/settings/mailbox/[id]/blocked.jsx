export {default} from '@/components/mail/settings/BlockedScreen';
