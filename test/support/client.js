export {createClient} from '../../dev/client.js';
