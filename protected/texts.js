// The app's i18next would take a tenth of what this page may weigh.
import de from '@/assets/locales/de/protected.json';
import en from '@/assets/locales/en/protected.json';
import fr from '@/assets/locales/fr/protected.json';

const TEXTS = {de, en, fr};

export const locale = navigator.languages.find((tag) => tag.split('-')[0] in TEXTS) ?? 'en';

const textAt = (key) => key.split('.').reduce((group, name) => group?.[name], TEXTS[locale.split('-')[0]]);

export const t = (key, values) => textAt(key).replace(/{{(\w+)}}/g, (_, name) => values[name]);

export const errorText = (error) =>
    t(textAt(`problems.${error.code}`) ? `problems.${error.code}` : 'problems.other', error);

export const personText = ({name, address}) => (name ? `${name} (${address})` : address);
