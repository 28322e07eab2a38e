import {router, useNavigation} from 'expo-router';
import {useRoute} from 'expo-router/react-navigation';
import {useEffect, useEffectEvent, useState, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {SECOND} from '@/common/units';
import {accountsState} from '@/helpers/accounts/accounts';
import {createAutosave} from '@/helpers/compose/autosave';
import {guardPage} from '@/helpers/compose/guardPage';
import {draftRecord, restorePlace} from '@/helpers/compose/localDrafts';
import {holdUnsaved} from '@/helpers/compose/shared';
import {errorText} from '@/helpers/errorText';
import {reportFailure, showSnackbar} from '@/helpers/notices';
import {useAccount} from '@/hooks/useAccount';

const SAVE_EVERY = 10 * SECOND;

/** Saves the form's draft every ten seconds, when the app goes to the background, and on leaving. */
export function useAutosave(form, {files, isUnsaved}) {
    const {t} = useTranslation('compose');
    const account = useAccount();
    const navigation = useNavigation();
    const routeKey = useRoute().key;
    const [autosave] = useState(() => createAutosave(account, form.getValues, {files, isUnsaved}));
    const readRecord = () => draftRecord(account, form.getValues('id'));
    const record = useSyncExternalStore(account.store.subscribe, readRecord);

    const saveOnLeaving = useEffectEvent(async () => {
        const unsaved = {draft: form.getValues(), files, place: record?.place};
        const hasExpired = accountsState.getState().expired.some(({id}) => id === account.id);
        try {
            if (hasExpired) {
                // Signing in again leads back to this route.
                holdUnsaved(account, routeKey, unsaved);
                await restorePlace(account, unsaved.draft.id, unsaved.place);
            }
            await autosave.save();
            if (readRecord()?.row) showSnackbar(t('draftSaved'));
        } catch (error) {
            holdUnsaved(account, routeKey, unsaved);
            if (error.status === 401) return;
            const reopen = () => router.push({pathname: '/compose', params: {unsaved: routeKey}});
            showSnackbar(t('draftNotSaved', {reason: errorText(error)}), {
                action: {label: t('reopen'), onPress: reopen},
                duration: 30 * SECOND,
            });
        }
    });

    useEffect(() => {
        const save = () => reportFailure(autosave.save);
        const timer = setInterval(save, SAVE_EVERY);
        const watching = AppState.addEventListener('change', (state) => state !== 'active' && save());
        const stopGuarding = guardPage(autosave);
        return () => {
            stopGuarding();
            clearInterval(timer);
            watching.remove();
            saveOnLeaving();
        };
    }, [autosave]);

    // So that a reload comes back to this draft.
    const draftId = record?.row && record.place.id;
    useEffect(() => {
        if (draftId) navigation.replaceParams({draft: draftId});
    }, [navigation, draftId]);

    return {autosave, record};
}
