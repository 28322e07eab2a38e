// The words of the mail and the pages that the server writes itself.
import {readFileSync} from 'node:fs';
import {createInstance} from 'i18next';
import {language} from '../common/schemas.js';

const USUAL_LOCALE = 'en-GB';

function readTexts(code) {
    return JSON.parse(readFileSync(new URL(`../assets/locales/${code}/server.json`, import.meta.url)));
}

const i18n = createInstance();
i18n.init({
    resources: Object.fromEntries(language.options.map((code) => [code, {server: readTexts(code)}])),
    fallbackLng: 'en',
    ns: 'server',
    initAsync: false,
    // Mail is plain text, and a page escapes what it shows.
    interpolation: {escapeValue: false},
});

/** @returns {{t: Function, locale: string}} the texts of a locale such as `de-CH`, and the locale for dates */
export function wordingFor(wanted) {
    const locale = wanted ?? USUAL_LOCALE;
    return {t: i18n.getFixedT(locale), locale};
}
