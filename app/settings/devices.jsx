export {default} from '@/components/settings/DevicesScreen';
