import {focusManager, onlineManager} from '@tanstack/react-query';
import {addNetworkStateListener} from 'expo-network';
import {AppState, Platform} from 'react-native';

export {getLocales as deviceLocales} from 'expo-localization';

/** How this device is listed among the account's sign-ins. */
export function deviceName() {
    if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
    return Platform.constants.Model || 'Android';
}

/** Ties the app to what the device reports: its network, and whether the app is in front. */
export function attachToDevice() {
    addNetworkStateListener(({isConnected}) => onlineManager.setOnline(Boolean(isConnected)));
    AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
