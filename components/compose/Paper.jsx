import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, HAIRLINE, radius, space, useAtLeast, useColors} from '@/components/ui';
import {useFileDrop} from '@/hooks/drive/useFileDrop';

/** On a wide screen a message is written on a sheet as wide as reads well; on a narrow one it has all the room. */
export default function Paper({onFiles, children}) {
    const {t} = useTranslation('compose');
    const {background, divider} = useColors();
    const dragging = useFileDrop((dropped) => onFiles(dropped.flatMap(({file}) => file ?? [])));
    const wide = useAtLeast('laptop');
    return (
        <View style={[styles.fill, wide && styles.desk, {backgroundColor: background}]}>
            <View style={[styles.fill, wide && styles.sheet, {borderColor: divider}]}>
                {children}
                {dragging && <Banner icon="attach" title={t('attach.drop')} />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
    desk: {padding: space.xl, alignItems: 'center'},
    sheet: {width: '100%', maxWidth: 820, borderWidth: HAIRLINE, borderRadius: radius.dialog, overflow: 'hidden'},
});
