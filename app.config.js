const APP_ID = process.env.LETTERLOCK_APP_ID ?? 'org.letterlock.app';
const BLUE = '#007AFF';
const SHARED_AT_ONCE = 20;

const PERMISSION_TEXTS = {
    en: {
        NSFaceIDUsageDescription: 'Letterlock uses Face ID to unlock your encrypted mail without your passphrase.',
        NSPhotoLibraryUsageDescription: 'Letterlock reads only the photos that you pick to attach or upload.',
        NSPhotoLibraryAddUsageDescription: 'Letterlock adds only the pictures that you choose to save.',
    },
    fr: {
        NSFaceIDUsageDescription: 'Letterlock utilise Face ID pour ouvrir votre courrier chiffré sans phrase secrète.',
        NSPhotoLibraryUsageDescription: 'Letterlock ne lit que les photos que vous choisissez de joindre ou d’envoyer.',
        NSPhotoLibraryAddUsageDescription: 'Letterlock n’ajoute que les images que vous choisissez d’enregistrer.',
    },
    de: {
        NSFaceIDUsageDescription: 'Letterlock nutzt Face ID, um verschlüsselte Mails ohne Passphrase zu öffnen.',
        NSPhotoLibraryUsageDescription: 'Letterlock liest nur Fotos, die Sie zum Anhängen oder Hochladen auswählen.',
        NSPhotoLibraryAddUsageDescription: 'Letterlock fügt nur Bilder hinzu, die Sie sichern möchten.',
    },
};

export default ({config}) => ({
    ...config,
    name: 'Letterlock',
    slug: 'letterlock',
    scheme: 'letterlock',
    icon: './assets/images/icon.png',
    userInterfaceStyle: 'automatic',
    locales: Object.fromEntries(Object.entries(PERMISSION_TEXTS).map(([language, ios]) => [language, {ios}])),
    ios: {
        bundleIdentifier: APP_ID,
        supportsTablet: true,
        scheme: 'mailto',
        infoPlist: {
            ...PERMISSION_TEXTS.en,
            NSAppTransportSecurity: {NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true},
        },
    },
    android: {
        package: APP_ID,
        // Nothing on the device is of use without its keystore, and all of it comes back from the server.
        allowBackup: false,
        // Without these an event's reminder may ring late.
        permissions: ['SCHEDULE_EXACT_ALARM', 'USE_EXACT_ALARM'],
        // Libraries ask for these, and the app uses none of them.
        blockedPermissions: [
            'android.permission.SYSTEM_ALERT_WINDOW',
            'com.google.android.c2dm.permission.RECEIVE',
            'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
        ],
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
        // The first plugin has the last word on a native file.
        './plugins/withoutPush.cjs',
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
        ['expo-localization', {supportedLocales: Object.keys(PERMISSION_TEXTS), supportsRTL: false}],
        'expo-secure-store',
        ['expo-image-picker', {cameraPermission: false, microphonePermission: false}],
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
        'react-native-quick-crypto',
    ],
    // Only web/build.js sets it: a phone's assets and links have no such prefix.
    experiments: {baseUrl: process.env.LETTERLOCK_WEB_PATH},
    extra: {serverUrl: process.env.LETTERLOCK_SERVER_URL},
});
