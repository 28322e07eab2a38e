const APP_ID = process.env.LETTERLOCK_APP_ID ?? 'org.letterlock.app';
const BLUE = '#007AFF';
const FACE_ID = 'Letterlock uses Face ID to unlock your encrypted mail without your passphrase.';
const SHARED_AT_ONCE = 20;

export default ({config}) => ({
    ...config,
    name: 'Letterlock',
    slug: 'letterlock',
    scheme: 'letterlock',
    icon: './assets/images/icon.png',
    userInterfaceStyle: 'automatic',
    ios: {bundleIdentifier: APP_ID, supportsTablet: true, scheme: 'mailto'},
    android: {
        package: APP_ID,
        // Nothing on the device is of use without its keystore, and all of it comes back from the server.
        allowBackup: false,
        // Without these an event's reminder may ring late.
        permissions: ['SCHEDULE_EXACT_ALARM', 'USE_EXACT_ALARM'],
        intentFilters: ['VIEW', 'SENDTO'].map((action) => ({
            action,
            data: {scheme: 'mailto'},
            category: ['DEFAULT', 'BROWSABLE'],
        })),
        adaptiveIcon: {
            foregroundImage: './assets/images/mark.png',
            monochromeImage: './assets/images/mark.png',
            backgroundColor: BLUE,
        },
    },
    web: {output: 'single', favicon: './assets/images/logo.png'},
    plugins: [
        ['expo-router', {sitemap: false}],
        [
            'expo-splash-screen',
            {
                image: './assets/images/logo.png',
                imageWidth: 112,
                backgroundColor: '#F2F2F7',
                dark: {backgroundColor: '#000000'},
            },
        ],
        ['expo-localization', {supportedLocales: ['en', 'fr', 'de']}],
        ['expo-secure-store', {faceIDPermission: FACE_ID}],
        ['expo-local-authentication', {faceIDPermission: FACE_ID}],
        [
            'expo-image-picker',
            {
                photosPermission: 'Letterlock reads only the photos that you pick to attach or upload.',
                cameraPermission: false,
                microphonePermission: false,
            },
        ],
        ['expo-notifications', {icon: './assets/images/notification.png', color: BLUE}],
        'expo-background-task',
        [
            'expo-share-intent',
            {
                iosActivationRules: {
                    NSExtensionActivationSupportsText: true,
                    NSExtensionActivationSupportsWebURLWithMaxCount: 1,
                    NSExtensionActivationSupportsImageWithMaxCount: SHARED_AT_ONCE,
                    NSExtensionActivationSupportsMovieWithMaxCount: SHARED_AT_ONCE,
                    NSExtensionActivationSupportsFileWithMaxCount: SHARED_AT_ONCE,
                },
                androidIntentFilters: ['*/*'],
                androidMultiIntentFilters: ['*/*'],
            },
        ],
        '@react-native-community/datetimepicker',
    ],
    // Only web/build.js sets it: a phone's assets and links have no such prefix.
    experiments: {baseUrl: process.env.LETTERLOCK_WEB_PATH},
    extra: {serverUrl: process.env.LETTERLOCK_SERVER_URL},
});
