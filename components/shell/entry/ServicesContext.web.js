import {createContext} from 'react';

/** WebApp provides it with the signed-in part. React.lazy would mount it well after the screens that rely on it. */
export default createContext(() => null);
