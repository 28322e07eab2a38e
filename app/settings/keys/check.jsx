export {default} from '@/components/keys/EncryptionCheckScreen';
