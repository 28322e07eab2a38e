import {useSegments} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {HAIRLINE, space, useColors, useWide} from '@/components/ui/theme';
import {useCurrentAccount} from '@/hooks/useAccount';
import AccountButton from './AccountButton';
import Logo from './Logo';
import {OPEN_ROUTES, tabOf, useGoToTab} from './navigation';
import TabButtons from './TabButtons';

/** On a wide screen the tabs are a rail, which stays beside every screen. */
export default function RailFrame({children}) {
    const signedIn = Boolean(useCurrentAccount());
    return (
        <View style={styles.frame}>
            {useWide() && signedIn && <Rail />}
            <View role="main" style={styles.fill}>
                <SafeAreaProvider>{children}</SafeAreaProvider>
            </View>
        </View>
    );
}

function Rail() {
    const {t} = useTranslation();
    const colors = useColors();
    const segments = useSegments();
    const goToTab = useGoToTab();
    if (OPEN_ROUTES.has(segments[0]) && !tabOf(segments)) return null;

    return (
        <SafeAreaView
            role="navigation"
            aria-label={t('tabs.label')}
            edges={['top', 'bottom', 'left']}
            style={[styles.rail, {backgroundColor: colors.background, borderColor: colors.divider}]}
        >
            <ScrollView contentContainerStyle={styles.content}>
                <Logo size={36} />
                <TabButtons inRail current={tabOf(segments)} onPress={goToTab} style={styles.tabs} />
                <AccountButton />
            </ScrollView>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    frame: {flex: 1, flexDirection: 'row'},
    fill: {flex: 1},
    rail: {borderRightWidth: HAIRLINE},
    content: {flexGrow: 1, alignItems: 'center', paddingHorizontal: 6, paddingVertical: space.md, gap: space.lg},
    tabs: {flexGrow: 1, gap: space.xs},
});
