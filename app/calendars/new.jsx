export {default} from '@/components/calendar/settings/NewCalendarScreen';
