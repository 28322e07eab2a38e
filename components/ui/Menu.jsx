export {Sheet as Menu} from './Sheet';
