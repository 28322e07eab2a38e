// Local notifications only: no push token is ever asked for.
import * as Notifications from 'expo-notifications';
import i18next from 'i18next';
import {Platform} from 'react-native';

const CHANNEL = 'mail';

Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

// Android asks for the permission only once a channel exists.
async function ensureChannel() {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: i18next.t('mail:newMail'),
        importance: Notifications.AndroidImportance.HIGH,
        lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
    });
}

// Android reports "denied" before it has ever asked.
const stateOf = ({granted, canAskAgain}) => (granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied');

/** @returns {Promise<'granted' | 'denied' | 'undetermined'>} */
export const notificationPermission = async () => stateOf(await Notifications.getPermissionsAsync());

export async function requestNotificationPermission() {
    await ensureChannel();
    return stateOf(await Notifications.requestPermissionsAsync());
}

/** A notification replaces an earlier one with its `id`. `data` is `{accountId, href}`: what a tap opens. */
export async function showNotification({id, title, body, data}) {
    if ((await notificationPermission()) !== 'granted') return;
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {title, body, data, sound: true},
        trigger: Platform.OS === 'android' ? {channelId: CHANNEL} : null,
    });
}

/** Calls `listener(data)` for each tap, also the one that started the app. */
export function onNotificationTap(listener) {
    function take(response) {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
    }
    take(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    return () => subscription.remove();
}

/** Takes an account's notifications off the screen, for when it is signed out. */
export async function withdrawNotifications(accountId) {
    for (const {request} of await Notifications.getPresentedNotificationsAsync()) {
        if (request.content.data?.accountId === accountId)
            await Notifications.dismissNotificationAsync(request.identifier);
    }
}
