export {default} from '@/components/settings/ImportMailScreen';
