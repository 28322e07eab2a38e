import i18next from 'i18next';
import {currentPassword} from '@/common/accounts/schemas';
import {CURRENT_PASSWORD} from '@/components/auth/fields';
import {prompt} from '@/components/ui';

/** Asks for the password until `onSubmit(password)` accepts it, or the user gives up. */
export function askPassword(question) {
    return prompt({
        label: i18next.t('settings:yourPassword'),
        schema: currentPassword,
        ...CURRENT_PASSWORD,
        ...question,
    });
}
