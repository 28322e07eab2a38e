import {useNavigation} from 'expo-router';
import {usePreventRemove} from 'expo-router/react-navigation';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {confirm} from '@/components/ui';

/**
 * Asks before a screen with unsaved changes is left, by any kind of Back.
 * @returns `leave(go)`, which runs a navigation without the question, for after saving
 */
export function useLeaveGuard(isDirty) {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const saved = useRef(false);

    usePreventRemove(isDirty, async ({data}) => {
        const question = {
            title: t('leaving.title'),
            confirmLabel: t('leaving.discard'),
            cancelLabel: t('leaving.stay'),
            destructive: true,
        };
        if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
    });

    return (go) => {
        saved.current = true;
        go();
    };
}
