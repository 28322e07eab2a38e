import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from './Button';
import {Text} from './Text';
import {space} from './theme';

export function SheetHeader({title, onClose}) {
    const {t} = useTranslation();
    return (
        <View style={styles.header}>
            <Text heading={Boolean(title)} variant="headline" numberOfLines={2} style={styles.title}>
                {title}
            </Text>
            <IconButton icon="close" label={t('close')} color="muted" onPress={() => onClose()} />
        </View>
    );
}

const styles = StyleSheet.create({
    header: {flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.lg},
    title: {flex: 1, minWidth: 0, fontSize: 17.5},
});
