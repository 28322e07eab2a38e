import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {copyText, ListRow, Sheet, space, Text} from '@/components/ui';

export default function HeadersSheet({headers, onDone}) {
    const {t} = useTranslation('mail');
    return (
        <Sheet title={t('headers')} onClose={onDone}>
            <ListRow icon="copy-outline" title={t('copy')} onPress={() => copyText(headers)} />
            <Text variant="mono" selectable style={styles.headers}>
                {headers.replaceAll('\r', '').trim()}
            </Text>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    headers: {padding: space.lg, paddingTop: space.sm, fontSize: 12, lineHeight: 18},
});
