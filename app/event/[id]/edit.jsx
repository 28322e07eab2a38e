export {EditEventScreen as default} from '@/components/calendar/event/editorScreens';
