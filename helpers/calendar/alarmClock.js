import * as Notifications from 'expo-notifications';
import i18next from 'i18next';
import {Platform} from 'react-native';

const CHANNEL = 'reminders';

/** Replaces a group's alarms, each `{key, at, title, body, data}`. The system shows them while the app is closed. */
export async function setAlarms(group, alarms) {
    for (const {identifier} of await Notifications.getAllScheduledNotificationsAsync()) {
        if (identifier.startsWith(group)) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    if (alarms.length === 0 || !(await Notifications.getPermissionsAsync()).granted) return;

    if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL, {
            name: i18next.t('calendar:reminder.channel'),
            importance: Notifications.AndroidImportance.HIGH,
        });
    }
    for (const {key, at, ...content} of alarms) {
        await Notifications.scheduleNotificationAsync({
            identifier: `${group} ${key}`,
            content: {...content, sound: true},
            trigger: {type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL},
        });
    }
}
