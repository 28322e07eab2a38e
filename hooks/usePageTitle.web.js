import {useFocusEffect} from 'expo-router';
import {useCallback} from 'react';

/** Names the browser's tab while the screen is in front. Browsers keep titles in their history: pass nothing secret. */
export function usePageTitle(title) {
    useFocusEffect(
        useCallback(() => {
            if (title) document.title = `${title} – Letterlock`;
        }, [title]),
    );
}
