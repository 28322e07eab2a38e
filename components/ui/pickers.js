import {openSettings} from 'expo-linking';
import i18next from 'i18next';
import {chooseFiles, choosePhotos} from '@/helpers/files/choose';
import {confirm} from './questions';

const explainingDenial = (choose, subject) => async (options) => {
    try {
        return await choose(options);
    } catch (error) {
        // The system's own refusal has no code, only words such as Android's "Permission Denial".
        if (!/permission/i.test(`${error.code} ${error.message}`)) throw error;
        const wantsSettings = await confirm({
            title: i18next.t(`access.${subject}.title`),
            message: i18next.t(`access.${subject}.message`),
            confirmLabel: i18next.t('openSettings'),
        });
        if (wantsSettings) await openSettings();
        return [];
    }
};

/** Each takes `{multiple}`, and files also `{types}`. Nothing is picked if the user cancels or access is denied. */
export const pickFiles = explainingDenial(chooseFiles, 'files');
export const pickPhotos = explainingDenial(choosePhotos, 'photos');
