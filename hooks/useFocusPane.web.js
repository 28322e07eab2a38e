import {useNavigation} from 'expo-router';
import {useEffect} from 'react';
import {checkFocus} from '@/helpers/focusKeeper';

const PANE = {dataSet: {pane: ''}};

/** The props of a screen or of one pane of a split view, which then gets the keyboard's focus when that is lost. */
export function useFocusPane() {
    const navigation = useNavigation();
    useEffect(() => {
        checkFocus();
        return navigation.addListener('focus', () => checkFocus());
    }, [navigation]);
    return PANE;
}
