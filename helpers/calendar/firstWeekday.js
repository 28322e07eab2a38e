import {getCalendars} from 'expo-localization';

/** 0 for Sunday, as the device's settings have it. */
export const firstWeekday = () => (getCalendars()[0].firstWeekday ?? 2) - 1;
