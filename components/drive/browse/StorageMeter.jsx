import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ProgressBar, space, Text} from '@/components/ui';
import {storageQuery} from '@/helpers/drive/queries';
import {formatSize} from '@/helpers/format';
import {useAccount} from '@/hooks/useAccount';

const NEARLY_FULL = 0.9;

export default function StorageMeter() {
    const {t} = useTranslation('drive');
    const {data} = useQuery(storageQuery(useAccount()));
    if (!data) return null;
    const share = data.usedBytes / data.quotaBytes;
    const text = t('storage', {used: formatSize(data.usedBytes), total: formatSize(data.quotaBytes)});

    return (
        <View style={styles.meter}>
            <ProgressBar value={share} label={text} color={share > NEARLY_FULL ? 'error' : 'accent'} />
            <Text variant="footnote" color="muted">
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    meter: {padding: space.lg, paddingTop: space.xl, gap: space.sm},
});
