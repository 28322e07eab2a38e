export {default} from '@/components/calendar/event/EventScreen';
