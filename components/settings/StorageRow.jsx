import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListRow, ProgressBar, space} from '@/components/ui';
import {formatSize} from '@/helpers/format';
import {useAccountSettings} from '@/hooks/settings/useAccountSettings';

const NEARLY_FULL = 0.9;

export default function StorageRow() {
    const {t} = useTranslation('settings');
    const {data} = useAccountSettings('storage');
    const share = data ? data.usedBytes / data.quotaBytes : 0;
    const used = data && t('storage.used', {used: formatSize(data.usedBytes), quota: formatSize(data.quotaBytes)});

    return (
        <View>
            <ListRow icon="server-outline" title={t('storage.title')} value={used} />
            <ProgressBar
                value={share}
                label={t('storage.title')}
                color={share > NEARLY_FULL ? 'error' : 'accent'}
                style={styles.bar}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {marginLeft: 50, marginRight: space.lg, marginBottom: space.lg},
});
