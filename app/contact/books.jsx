export {default} from '@/components/contacts/BooksScreen';
