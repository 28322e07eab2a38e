import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import * as english from '@/assets/locales/en';
import {deviceLocales} from './device';
import {setLocale} from './format';

/** The device store's key for the language that the user chose; without one the app follows the device. */
export const CHOSEN_LANGUAGE = 'language';

export const LANGUAGES = {
    en: {name: 'English', load: async () => english},
    fr: {name: 'Français', load: () => import('@/assets/locales/fr')},
    de: {name: 'Deutsch', load: () => import('@/assets/locales/de')},
};

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** A right-to-left name would otherwise turn the sentence around it. */
const isolate = (value) => (RIGHT_TO_LEFT.test(value) ? `\u200e\u2068${value}\u2069` : value);

i18next.use(initReactI18next).init({
    resources: {en: {...english}},
    lng: 'en',
    fallbackLng: 'en',
    ns: [...new Set(['common', ...Object.keys(english)])],
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    // React Native never reads text as markup, so nothing else needs escaping.
    interpolation: {escape: isolate},
});

export async function applyLanguage(chosen) {
    const wanted = deviceLocales();
    const language = [chosen, ...wanted.map(({languageCode}) => languageCode), 'en'].find((code) => code in LANGUAGES);
    const texts = await LANGUAGES[language].load();
    const missing = i18next.options.ns.filter((namespace) => !i18next.hasResourceBundle(language, namespace));
    for (const namespace of missing) i18next.addResourceBundle(language, namespace, texts[namespace]);

    // The device's region sets the clock and the order of a date, whichever language names the months.
    const {regionCode} = wanted.find(({languageCode}) => languageCode === language) ?? wanted[0];
    setLocale(/^[A-Z]{2}$/.test(regionCode) ? `${language}-${regionCode}` : language);
    await i18next.changeLanguage(language);
}
