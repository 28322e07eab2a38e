import {useFocusEffect} from 'expo-router';
import {useCallback} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While the screen is in front and there is an `onBack`, Android's Back calls it instead of leaving. */
export function useAndroidBack(onBack) {
    useFocusEffect(
        useCallback(() => {
            if (Platform.OS !== 'android' || !onBack) return;
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                onBack();
                return true;
            });
            return () => subscription.remove();
        }, [onBack]),
    );
}
