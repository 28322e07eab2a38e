import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {radius, space} from '@/components/ui/theme';
import {Touchable} from '@/components/ui/Touchable';
import {TABS} from './navigation';

export default function TabButtons({current, onPress, inRail, style}) {
    const {t} = useTranslation();
    return (
        <View role="tablist" style={style}>
            {TABS.map(({name, icon}) => {
                const selected = name === current;
                const color = selected ? 'primary' : 'muted';
                return (
                    <Touchable
                        key={name}
                        role="tab"
                        selected={selected}
                        onPress={() => onPress(name)}
                        style={[styles.tab, inRail ? styles.inRail : styles.inBar]}
                    >
                        <Icon name={selected ? icon : `${icon}-outline`} size={24} color={color} />
                        <Text
                            weight="medium"
                            color={color}
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.3}
                            style={styles.label}
                        >
                            {t(`tabs.${name}`)}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    tab: {alignItems: 'center', justifyContent: 'center', gap: 1},
    inBar: {flexGrow: 1, flexShrink: 1, minWidth: '17%', minHeight: 54, backgroundColor: 'transparent'},
    inRail: {minWidth: 68, minHeight: 58, paddingHorizontal: space.xs, borderRadius: radius.card},
    label: {fontSize: 11, lineHeight: 14, letterSpacing: 0},
});
