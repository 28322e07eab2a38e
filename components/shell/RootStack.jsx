import {DarkTheme, DefaultTheme, Stack, ThemeProvider} from 'expo-router';
import {useMemo} from 'react';
import {useColors} from '@/components/ui/theme';
import {useCurrentAccount} from '@/hooks/useAccount';
import AccountScope from './AccountScope';
import {Layer, LAYER_OPTIONS} from './Layer';
import {OPEN_ROUTES} from './navigation';
import RailFrame from './RailFrame';
import {SignInInstead} from './SignInInstead';

// Each screen draws its own flat header, so that it also serves as a pane of a split view.
const OPTIONS = {headerShown: false, ...LAYER_OPTIONS};

const guard = ({route, children}) => (
    <Layer>{OPEN_ROUTES.has(route.name) ? children : <SignedIn>{children}</SignedIn>}</Layer>
);

function SignedIn({children}) {
    const account = useCurrentAccount();
    return account ? <AccountScope account={account}>{children}</AccountScope> : <SignInInstead />;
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
