export {default} from '@/components/shell/Tabs';
