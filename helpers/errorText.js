import i18next from 'i18next';
import * as limits from '@/common/limits';

/**
 * What to tell the user about an error or an error code: `errors.<code>` of any namespace, which may name the
 * error's details and any limit. A refusal that has no text of ours shows the server's own words.
 */
export function errorText(error) {
    const {code, details, status, message} = typeof error === 'string' ? {code: error} : (error ?? {});
    const ns = i18next.options.ns;
    const values = {...limits, ...details};
    if (/^\w+$/.test(code) && i18next.exists(`errors.${code}`, {ns, count: values.count})) {
        return i18next.t(`errors.${code}`, {ns, count: values.count, replace: values});
    }
    if (typeof error === 'string') return error;
    if (error?.name === 'QuotaExceededError') return i18next.t('errors.device_full');
    return status && message ? message : i18next.t('errors.unexpected');
}
