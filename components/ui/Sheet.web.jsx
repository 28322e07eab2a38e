import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Overlay} from './Overlay';
import {SheetHeader} from './SheetHeader';
import {FLOATING_SHADOW, radius, SHEET_WIDTH, space, useColors, useWide} from './theme';

export function Sheet({visible = true, title, tall, onClose, children}) {
    const {t} = useTranslation();
    const colors = useColors();
    const wide = useWide();
    if (!visible) return null;

    return (
        <Overlay label={title ?? t('actions')} onClose={onClose}>
            <View
                style={[
                    styles.sheet,
                    wide ? styles.centred : styles.docked,
                    tall && styles.tall,
                    {backgroundColor: colors.surface},
                ]}
            >
                <SheetHeader title={title} onClose={onClose} />
                <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
            </View>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    sheet: {
        width: '100%',
        maxHeight: '86%',
        margin: 'auto',
        paddingTop: space.xs,
        borderRadius: radius.dialog,
        boxShadow: FLOATING_SHADOW,
        overflow: 'hidden',
        animationKeyframes: [{from: {transform: 'translateY(24px)'}}],
        animationDuration: '160ms',
        animationTimingFunction: 'ease-out',
    },
    centred: {maxWidth: 440},
    docked: {maxWidth: SHEET_WIDTH, marginBottom: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
    tall: {height: 640},
    content: {paddingBottom: space.md},
});
