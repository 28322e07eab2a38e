import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {HAIRLINE, Icon, showActions, space, Text, TOUCH, Touchable, useColors} from '@/components/ui';
import {useSortOrder} from '@/hooks/drive/useDrive';
import {columns, NAME_INSET} from './ItemRow';

/** The ways to sort. Choosing the current one turns it round; dates and sizes start with the newest and largest. */
function useSortChoices() {
    const {t} = useTranslation('drive');
    const [order, setOrder] = useSortOrder();
    return ['name', 'date', 'size'].map((by) => {
        const selected = by === order.by;
        const descending = selected ? order.descending : by !== 'name';
        const onPress = () => setOrder({by, descending: descending !== selected});
        return {by, label: t(by), selected, icon: descending ? 'arrow-down' : 'arrow-up', onPress};
    });
}

export function useSortAction() {
    const {t} = useTranslation('drive');
    const actions = useSortChoices().map(({by, ...action}) => action);
    return {icon: 'swap-vertical-outline', label: t('sort'), onPress: () => showActions({title: t('sort'), actions})};
}

export function ColumnHeadings() {
    const {t} = useTranslation('drive');
    return (
        <View style={[styles.headings, {borderColor: useColors().divider}]}>
            {useSortChoices().map(({by, label, selected, icon, onPress}) => (
                <Touchable
                    key={by}
                    label={t('sortBy', {name: label})}
                    onPress={onPress}
                    style={[styles.heading, columns[by] ?? styles.name]}
                >
                    <Text variant="footnote" weight="medium" color={selected ? 'text' : 'muted'}>
                        {label}
                    </Text>
                    {selected && <Icon name={icon} size={14} />}
                </Touchable>
            ))}
            <View style={columns.buttons} />
        </View>
    );
}

const styles = StyleSheet.create({
    headings: {flexDirection: 'row', paddingRight: space.xs, borderBottomWidth: HAIRLINE},
    heading: {minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.xs},
    name: {flex: 1, paddingLeft: NAME_INSET},
});
