import {useNavigation} from 'expo-router';
import {startTransition, useEffect, useState} from 'react';

/** Like `useIsFocused`, but the caller is drawn again in the background, so that the next screen does not wait for it. */
export function useIsInFront() {
    const navigation = useNavigation();
    const [inFront, setInFront] = useState(() => navigation.isFocused());
    useEffect(() => {
        const follow = () => startTransition(() => setInFront(navigation.isFocused()));
        const stops = ['focus', 'blur'].map((name) => navigation.addListener(name, follow));
        return () => stops.forEach((stop) => stop());
    }, [navigation]);
    return inFront;
}
