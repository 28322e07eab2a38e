export {default} from '@/components/calendar/settings/CalendarSettingsScreen';
