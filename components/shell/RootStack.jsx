import {DarkTheme, DefaultTheme, Stack, ThemeProvider, useIsFocused} from 'expo-router';
import {useMemo} from 'react';
import SignInScreen from '@/components/auth/SignInScreen';
import {useColors} from '@/components/ui/theme';
import {useCurrentAccount} from '@/hooks/useAccount';
import AccountScope from './AccountScope';
import {OPEN_ROUTES} from './navigation';
import RailFrame from './RailFrame';

// Each screen draws its own flat header, so that it also serves as a pane of a split view.
const OPTIONS = {headerShown: false};

const guard = ({route, children}) => (OPEN_ROUTES.has(route.name) ? children : <SignedIn>{children}</SignedIn>);

/** Sign-in takes the screen's place, so a link that was followed while signed out opens right after it. */
function SignedIn({children}) {
    const account = useCurrentAccount();
    const focused = useIsFocused();
    if (account) return <AccountScope account={account}>{children}</AccountScope>;
    return focused ? <SignInScreen /> : null;
}

export default function RootStack() {
    const colors = useColors();
    const theme = useMemo(() => {
        const base = colors.isDark ? DarkTheme : DefaultTheme;
        return {...base, colors: {...base.colors, background: colors.background}};
    }, [colors]);

    return (
        <ThemeProvider value={theme}>
            <RailFrame>
                <Stack screenOptions={OPTIONS} screenLayout={guard} />
            </RailFrame>
        </ThemeProvider>
    );
}
