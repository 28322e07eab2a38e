export {NewEventScreen as default} from '@/components/calendar/event/editorScreens';
