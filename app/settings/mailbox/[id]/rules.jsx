export {default} from '@/components/mail/settings/RulesScreen';
