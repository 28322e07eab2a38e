import {useNavigation} from 'expo-router';
import {useEffect} from 'react';

/** Names the browser's tab while the screen is in front. Browsers keep titles in their history: pass nothing secret. */
export function usePageTitle(title) {
    const navigation = useNavigation();
    // `useFocusEffect` would draw every screen a second time before it shows.
    useEffect(() => {
        if (!title) return;
        const nameTab = () => (document.title = `${title} – Letterlock`);
        if (navigation.isFocused()) nameTab();
        return navigation.addListener('focus', nameTab);
    }, [navigation, title]);
}
