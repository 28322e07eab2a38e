export {IconButton as default} from '@/components/ui';
