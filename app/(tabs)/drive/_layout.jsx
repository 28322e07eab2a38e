export {default} from '@/components/drive/DriveLayout';
