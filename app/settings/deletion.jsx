export {default} from '@/components/settings/DeletionScreen';
