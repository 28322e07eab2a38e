export {default} from '@/components/mail/settings/MailboxScreen';
