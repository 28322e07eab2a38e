// Stand-ins for the native code that jest-expo does not replace itself.
import 'react-native-gesture-handler/jestSetup';
import './globals';
import './network';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({__esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock')}));
jest.mock('react-native-webview', () => ({__esModule: true, default: 'WebView', WebView: 'WebView'}));
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: {open: jest.fn()},
}));
jest.mock('react-native-quick-crypto', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-intent-launcher', () => ({startActivityAsync: jest.fn(async () => {})}));
jest.mock('expo-network', () => ({
    addNetworkStateListener: jest.fn(),
    useNetworkState: () => ({type: 'WIFI', isConnected: true}),
    NetworkStateType: {CELLULAR: 'CELLULAR'},
}));

jest.mock('expo-notifications', () => ({
    AndroidImportance: {},
    AndroidNotificationVisibility: {},
    SchedulableTriggerInputTypes: {DATE: 'date'},
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => {}),
    getPermissionsAsync: jest.fn(async () => ({granted: true, status: 'granted'})),
    requestPermissionsAsync: jest.fn(async () => ({granted: true, status: 'granted'})),
    getAllScheduledNotificationsAsync: jest.fn(async () => []),
    scheduleNotificationAsync: jest.fn(async () => {}),
    cancelScheduledNotificationAsync: jest.fn(async () => {}),
    getPresentedNotificationsAsync: jest.fn(async () => []),
    dismissNotificationAsync: jest.fn(async () => {}),
    addNotificationResponseReceivedListener: jest.fn(() => ({remove() {}})),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
}));

jest.mock('expo-constants', () => {
    const actual = jest.requireActual('expo-constants');
    const expoConfig = {scheme: 'letterlock', version: '1.0.0', extra: {serverUrl: 'https://letterlock.test'}};
    return {...actual, __esModule: true, default: {...actual.default, expoConfig}};
});

jest.mock('expo-secure-store', () => {
    const keychain = new Map();
    return {
        ...jest.requireActual('expo-secure-store'),
        keychain,
        canUseBiometricAuthentication: jest.fn(() => false),
        getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
        setItemAsync: jest.fn(async (key, value) => {
            if (!/^[\w.-]+$/.test(key) || value.length > 2048) throw new Error(`The keychain would refuse ${key}.`);
            keychain.set(key, value);
        }),
        deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
    };
});

// Without sizes FlashList never stops measuring.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({x: 0, y: 0, width: 390, height: 800}),
    measureFirstChildLayout: () => ({x: 0, y: 0, width: 390, height: 800}),
    measureItemLayout: () => ({x: 0, y: 0, width: 390, height: 60}),
}));

jest.mock('@/helpers/api/realtime', () => ({createRealtime: () => ({on: () => () => {}, close() {}})}));
