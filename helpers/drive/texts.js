import i18next from 'i18next';

/** The drive's texts, for code outside React. */
export const t = (key, values) => i18next.t(key, {ns: 'drive', ...values});
