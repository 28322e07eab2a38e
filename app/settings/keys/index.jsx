export {default} from '@/components/keys/KeysScreen';
