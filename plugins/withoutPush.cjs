const {AndroidConfig, withAndroidManifest, withEntitlementsPlist} = require('expo/config-plugins');

/**
 * Notifications are local, but expo-notifications also prepares for Apple's and Google's push services.
 * This drops the push entitlement, and the provider through which Firebase starts itself with the app.
 */
module.exports = function withoutPush(config) {
    const withoutEntitlement = withEntitlementsPlist(config, (ios) => {
        delete ios.modResults['aps-environment'];
        return ios;
    });

    return withAndroidManifest(withoutEntitlement, (android) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
        const name = 'com.google.firebase.provider.FirebaseInitProvider';
        const others = (application.provider ?? []).filter(({$}) => $['android:name'] !== name);
        application.provider = [
            ...others,
            {
                $: {
                    'android:name': name,
                    'android:authorities': '${applicationId}.firebaseinitprovider',
                    'tools:node': 'remove',
                },
            },
        ];
        return android;
    });
};
