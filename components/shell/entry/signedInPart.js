// A browser fetches all this as one file, after the sign-in. Whatever two such files share, the bundler moves
// before the sign-in, so import() a heavy library through one module only.
import '@/helpers/accounts/traces';

export {default as AccountServices} from '../AccountServices';

export const allRoutes = require.context('../../../app', true, /\.jsx$/);
