import Constants from 'expo-constants';
import {createApi} from './client';

/** From the app's config; a web client that was built without one talks to the server that served it. */
export const serverUrl = Constants.expoConfig.extra?.serverUrl ?? globalThis.location?.origin;

/** For the routes that need no sign-in. */
export const publicApi = createApi({serverUrl});
