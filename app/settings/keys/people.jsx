export {default} from '@/components/keys/PeopleScreen';
