import {useIsFocused} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOnline} from '@/hooks/useOnline';
import {Icon} from './Icon';
import {Text} from './Text';
import {space, useColors} from './theme';

export function OfflineBanner() {
    const {t} = useTranslation();
    const colors = useColors();
    const online = useOnline();
    if (!useIsFocused() || online) return null;

    return (
        <View role="status" aria-live="polite" style={[styles.strip, {backgroundColor: colors.warningSoft}]}>
            <Icon name="cloud-offline-outline" size={16} color="warning" />
            <Text variant="footnote" weight="semibold" color="warning">
                {t('offline')}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    strip: {
        padding: 6,
        marginBottom: space.sm,
        gap: 6,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
    },
});
