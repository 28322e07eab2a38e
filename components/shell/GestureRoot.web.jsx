// Gestures need no root view in a browser, so their library loads with the first screen that has any.
export {Fragment as default} from 'react';
