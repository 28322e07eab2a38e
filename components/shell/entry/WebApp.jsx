import {ExpoRoot} from 'expo-router';
import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {accountsState} from '@/helpers/accounts/accounts';
import {useStart} from '@/hooks/useStart';
import CrashScreen from '../CrashScreen';
import ServicesContext from './ServicesContext';

// Any other address is not found among these, and so asks for a sign-in.
const openRoutes = require.context(
    '../../../app',
    false,
    /\/(_layout|index|\+not-found|sign-in|sign-up|reset-password|privacy)\.jsx$/,
);

/** Spares the start a pass through the route that only leads to the Inbox. */
function firstPlace() {
    const here = new URL(window.location);
    return here.pathname === `${process.env.EXPO_BASE_URL ?? ''}/` ? new URL('mail', here) : here;
}

/**
 * The web client comes in two parts: what leads to a sign-in, and the rest. Expo's async routes would put all that
 * any two screens share before the sign-in, and make each screen wait the first time it is opened.
 */
export function WebApp() {
    const starting = useStart() === 'pending';
    const signedIn = useStore(accountsState, ({current, isOpening}) => isOpening || Boolean(current));
    const [whole, setWhole] = useState(null);
    const waiting = signedIn && !whole;

    useEffect(() => {
        if (!waiting) return;
        import('./signedInPart').then(
            ({allRoutes, AccountServices}) =>
                setWhole(
                    <ServicesContext value={AccountServices}>
                        <ExpoRoot context={allRoutes} location={firstPlace()} />
                    </ServicesContext>,
                ),
            () => setWhole(<CrashScreen />),
        );
    }, [waiting]);

    return starting || waiting ? null : (whole ?? <ExpoRoot context={openRoutes} />);
}
