import {showNotification} from '../notifications';

const LONGEST_TIMEOUT = 2 ** 31 - 1;
const timers = new Map();

/** A browser cannot schedule a notification, so these show while the page is open. */
export function setAlarms(group, alarms) {
    timers.get(group)?.forEach(clearTimeout);
    const near = alarms.filter(({at}) => at - Date.now() < LONGEST_TIMEOUT);
    const start = ({key, at, ...content}) => setTimeout(() => showNotification({id: key, ...content}), at - Date.now());
    timers.set(group, near.map(start));
}
