import {Fragment, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Icon, radius, space, Text, TOUCH, Touchable} from '@/components/ui';
import {goTo} from '../places';

export default function Breadcrumbs({path}) {
    const {t} = useTranslation('drive');
    const scroller = useRef(null);
    return (
        <ScrollView
            ref={scroller}
            horizontal
            role="navigation"
            aria-label={t('path')}
            showsHorizontalScrollIndicator={false}
            onContentSizeChange={() => scroller.current?.scrollToEnd({animated: false})}
            style={styles.bar}
            contentContainerStyle={styles.crumbs}
        >
            {path.slice(0, -1).map(({id, name, place}) => (
                <Fragment key={id}>
                    <Touchable onPress={() => goTo(place)} style={[styles.crumb, styles.pressable]}>
                        <Text variant="callout" color="primary" numberOfLines={1}>
                            {name}
                        </Text>
                    </Touchable>
                    <Icon name="chevron-forward" size={13} color="faint" />
                </Fragment>
            ))}
            <Text variant="callout" color="muted" numberOfLines={1} style={styles.crumb}>
                {path.at(-1).name}
            </Text>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    bar: {flexGrow: 0, flexShrink: 0, marginTop: -space.xs},
    crumbs: {alignItems: 'center', paddingHorizontal: space.sm},
    crumb: {maxWidth: 200, paddingHorizontal: space.sm},
    pressable: {
        minHeight: TOUCH,
        minWidth: TOUCH,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.control,
    },
});
