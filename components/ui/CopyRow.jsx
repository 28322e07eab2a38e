import {setStringAsync} from 'expo-clipboard';
import i18next from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {showSnackbar} from '@/helpers/notices';
import {IconButton} from './Button';
import {Text} from './Text';
import {space} from './theme';

export async function copyText(text) {
    showSnackbar((await setStringAsync(text)) ? i18next.t('copied') : i18next.t('notCopied'));
}

export function CopyRow({title, value, mono}) {
    const {t} = useTranslation();
    return (
        <View style={styles.row}>
            <View style={styles.texts}>
                <Text variant="footnote" color="muted">
                    {title}
                </Text>
                <Text selectable variant={mono ? 'mono' : 'body'}>
                    {value}
                </Text>
            </View>
            <IconButton
                icon="copy-outline"
                size={20}
                label={t('copyNamed', {name: title})}
                onPress={() => copyText(String(value))}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: space.lg,
        paddingRight: space.xs,
        paddingVertical: space.sm,
    },
    texts: {flex: 1},
});
