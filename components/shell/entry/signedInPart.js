export {default} from '../AccountServices';
