import {onlineManager} from '@tanstack/react-query';
import i18next from 'i18next';

// In each list an earlier name's user agent also holds the later ones.
const BROWSERS = {Edge: /Edg/, Opera: /OPR/, Firefox: /Firefox|FxiOS/, Chrome: /Chrome|CriOS/, Safari: /Safari/};
const SYSTEMS = {
    Android: /Android/,
    iOS: /iPhone|iPad/,
    Windows: /Windows/,
    macOS: /Mac/,
    ChromeOS: /CrOS/,
    Linux: /Linux/,
};

export function deviceName() {
    const find = (patterns) => Object.keys(patterns).find((name) => patterns[name].test(navigator.userAgent));
    return [find(BROWSERS) ?? 'Web', find(SYSTEMS)].filter(Boolean).join(', ');
}

/** expo-localization would also work out each one's number format, which is slow at a page's start. */
export const deviceLocales = () =>
    [navigator.language, ...navigator.languages].map((tag) => ({
        languageCode: tag.split('-')[0],
        regionCode: /-([A-Z]{2})\b/.exec(tag)?.[1],
    }));

export function attachToDevice() {
    onlineManager.setOnline(navigator.onLine);
    i18next.on('languageChanged', (language) => (document.documentElement.lang = language));
}
