export {default} from '@/components/mail/settings/RuleScreen';
