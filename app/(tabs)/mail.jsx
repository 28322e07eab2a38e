export {default} from '@/components/mail/MailScreen';
