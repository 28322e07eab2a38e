import {publicApi} from '../api/server';
import {deviceName} from '../device';
import {addAccount} from './accounts';

/** Starts a sign-in by one of the routes that answer with one, and adds its account to the device. */
export async function enterBy(route, request) {
    return addAccount(await publicApi.post(route, {...request, deviceName: deviceName()}));
}

export const signIn = (credentials) => enterBy('/auth/login', credentials);
