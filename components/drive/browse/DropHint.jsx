import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, radius, space, Text, useColors} from '@/components/ui';

export default function DropHint({name}) {
    const {t} = useTranslation('drive');
    const colors = useColors();
    return (
        <View
            style={[
                StyleSheet.absoluteFill,
                styles.hint,
                {backgroundColor: colors.primarySoft, borderColor: colors.accent},
            ]}
        >
            <Icon name="cloud-upload-outline" size={48} color="primary" />
            <Text variant="headline" color="primary" center>
                {t('drop', {name})}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    hint: {
        margin: space.sm,
        padding: space.xl,
        gap: space.sm,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.card,
        borderWidth: 2,
        borderStyle: 'dashed',
        opacity: 0.96,
        pointerEvents: 'none',
    },
});
