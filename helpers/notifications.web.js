import {createEmitter} from '@/helpers/emitter';

const taps = createEmitter();
const shown = new Set();
// Safari on phones has notifications only for pages on the home screen.
const {Notification} = globalThis;

const stateOf = (permission = 'unavailable') => (permission === 'default' ? 'undetermined' : permission);

export const notificationPermission = async () => stateOf(Notification?.permission);

export const requestNotificationPermission = async () => stateOf(await Notification?.requestPermission());

export async function showNotification({id, title, body, data}) {
    if (Notification?.permission !== 'granted') return;
    const options = {body, tag: id, data};
    try {
        const notification = new Notification(title, options);
        shown.add(notification);
        notification.onclose = () => shown.delete(notification);
        notification.onclick = () => {
            window.focus();
            notification.close();
            taps.emit(data);
        };
    } catch {
        // Browsers on phones show notifications only through the service worker, which posts a tap back.
        await (await navigator.serviceWorker.getRegistration())?.showNotification(title, options);
    }
}

globalThis.navigator?.serviceWorker?.addEventListener('message', ({data}) => data.tapped && taps.emit(data.tapped));

export const onNotificationTap = taps.subscribe;

export async function withdrawNotifications(accountId) {
    const ofWorker = await (await navigator.serviceWorker?.getRegistration())?.getNotifications?.();
    for (const notification of [...shown, ...(ofWorker ?? [])]) {
        if (notification.data?.accountId === accountId) notification.close();
    }
}
