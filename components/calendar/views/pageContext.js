import {createContext} from 'react';

/** False in a page that was drawn ahead, and lies out of sight. */
export const PageShows = createContext(true);

/** Whether the keyboard may enter the page. It follows a turn a moment later, since every button has to learn it. */
export const PageTakesFocus = createContext(true);
