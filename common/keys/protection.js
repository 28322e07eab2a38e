import {MAX_HINT_LENGTH, MIN_PASSPHRASE_LENGTH} from '../limits.js';

const comparable = (text) => text.normalize('NFKC').toLowerCase().replace(/\s/g, '');

/** What is wrong with the password and hint of a protected message, as `{field, code}`; null if nothing. */
export function protectionFault({password = '', hint = ''}) {
    if ([...password.trim()].length < MIN_PASSPHRASE_LENGTH) return {field: 'password', code: 'protection_too_short'};
    if (!hint.trim()) return {field: 'hint', code: 'hint_missing'};
    if (hint.trim().length > MAX_HINT_LENGTH) return {field: 'hint', code: 'hint_too_long'};
    if (comparable(hint).includes(comparable(password))) return {field: 'hint', code: 'hint_has_password'};
    return null;
}
