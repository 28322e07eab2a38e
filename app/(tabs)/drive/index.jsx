export {default} from '@/components/drive/DriveScreen';
