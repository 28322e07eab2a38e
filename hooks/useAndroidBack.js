import {useFocusEffect} from 'expo-router';
import {useCallback} from 'react';
import {BackHandler, Platform} from 'react-native';

function useBackButton(onBack) {
    useFocusEffect(
        useCallback(() => {
            if (!onBack) return;
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                onBack();
                return true;
            });
            return () => subscription.remove();
        }, [onBack]),
    );
}

/**
 * While the screen is in front and there is an `onBack`, Android's Back calls it instead of leaving.
 * Other systems are spared `useFocusEffect`, which draws its screen a second time.
 */
export const useAndroidBack = Platform.OS === 'android' ? useBackButton : () => {};
