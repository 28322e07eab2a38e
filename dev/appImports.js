// Lets Node load the app's helpers as Metro does for the browser: `node --import ./dev/appImports.js`.
import {register} from 'node:module';

register('./appImportHooks.js', import.meta.url);
