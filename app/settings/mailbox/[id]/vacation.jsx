export {default} from '@/components/mail/settings/VacationScreen';
