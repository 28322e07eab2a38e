import {ExpoRoot} from 'expo-router';
import {useEffect, useState} from 'react';
import {useCurrentAccount} from '@/hooks/useAccount';
import CrashScreen from '../CrashScreen';

// Any other address is not found among these, and so asks for a sign-in.
const openRoutes = require.context(
    '../../../app',
    false,
    /\/(_layout|index|\+not-found|sign-in|sign-up|reset-password|privacy)\.jsx$/,
);

/**
 * The web client comes in two parts: what leads to a sign-in, and the rest. Expo's async routes would put all that
 * any two screens share before the sign-in, and make each screen wait the first time it is opened.
 */
export default function WebApp() {
    const signedIn = Boolean(useCurrentAccount());
    const [whole, setWhole] = useState(null);
    const waiting = signedIn && !whole;

    useEffect(() => {
        if (!waiting) return;
        import('./signedInPart').then(
            ({allRoutes}) => setWhole(<ExpoRoot key="whole" context={allRoutes} location={new URL(window.location)} />),
            () => setWhole(<CrashScreen />),
        );
    }, [waiting]);

    return waiting ? null : (whole ?? <ExpoRoot context={openRoutes} />);
}
