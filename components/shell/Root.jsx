import {useFonts} from 'expo-font';
import {SplashScreen} from 'expo-router';
import {StatusBar} from 'expo-status-bar';
import {createElement, useContext, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {EmptyState} from '@/components/ui/states';
import {KeyboardProvider} from '@/components/ui/keyboard';
import {dismissPresented, Presenter} from '@/components/ui/Presenter';
import {Snackbar} from '@/components/ui/Snackbar';
import {accountsState} from '@/helpers/accounts/accounts';
import {useAccounts} from '@/hooks/useAccount';
import {start, useStart} from '@/hooks/useStart';
import AccountScope from './AccountScope';
import ServicesContext from './entry/ServicesContext';
import {FONTS} from './fonts';
import GestureRoot from './GestureRoot';
import RootStack from './RootStack';

SplashScreen.preventAutoHideAsync();

export default function Root() {
    const {t} = useTranslation();
    const accounts = useAccounts();
    const status = useStart();
    const services = useContext(ServicesContext);
    const [fontsLoaded, fontError] = useFonts(FONTS);
    // A browser swaps a font in when it arrives, and a phone does not.
    const ready = status !== 'pending' && (Platform.OS === 'web' || fontsLoaded || Boolean(fontError));

    // A question that one account was asked is not another's to answer.
    useEffect(() => accountsState.subscribe((now, before) => now.current !== before.current && dismissPresented()), []);

    useEffect(() => {
        if (ready) SplashScreen.hideAsync();
    }, [ready]);

    if (!ready) return null;
    if (status === 'failed') {
        const retry = {label: t('retry'), onPress: start};
        return (
            <EmptyState
                icon="alert-circle-outline"
                title={t('noStorage.title')}
                message={t('noStorage.message')}
                action={retry}
            />
        );
    }
    return (
        <GestureRoot>
            <KeyboardProvider>
                <StatusBar style="auto" />
                <RootStack />
                {accounts.map((account) => (
                    <AccountScope key={account.id} account={account}>
                        {createElement(services)}
                    </AccountScope>
                ))}
                <Presenter />
                <Snackbar />
            </KeyboardProvider>
        </GestureRoot>
    );
}
