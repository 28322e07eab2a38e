import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, IconButton, SegmentedControl, space} from '@/components/ui';

const VIEWS = ['day', 'week', 'month'];

function Switcher({view, onView, style}) {
    const {t} = useTranslation('calendar');
    const options = VIEWS.map((value) => ({value, label: t(`views.${value}`)}));
    return <SegmentedControl label={t('view')} value={view} options={options} onChange={onView} style={style} />;
}

function BetweenArrows({view, onTurn, children}) {
    const {t} = useTranslation('calendar');
    return (
        <>
            <IconButton icon="chevron-back" label={t(`previous.${view}`)} onPress={() => onTurn(-1)} />
            {children}
            <IconButton icon="chevron-forward" label={t(`next.${view}`)} onPress={() => onTurn(1)} />
        </>
    );
}

export const WideActions = memo(function WideActions({view, onView, onTurn, onToday, onRefresh}) {
    const {t} = useTranslation('calendar');
    return (
        <>
            <IconButton icon="refresh-outline" label={t('refresh')} onPress={onRefresh} />
            <BetweenArrows view={view} onTurn={onTurn}>
                <Button small variant="plain" title={t('today')} onPress={onToday} />
            </BetweenArrows>
            <Switcher view={view} onView={onView} style={styles.wideSwitcher} />
        </>
    );
});

export const NarrowActions = memo(function NarrowActions({onToday, onLayers}) {
    const {t} = useTranslation('calendar');
    return (
        <>
            <IconButton icon="today-outline" label={t('today')} onPress={onToday} />
            <IconButton icon="layers-outline" label={t('calendars')} onPress={onLayers} />
        </>
    );
});

/** What a narrow header has no room for. */
export const Toolbar = memo(function Toolbar({view, onView, onTurn}) {
    return (
        <View style={styles.toolbar}>
            <BetweenArrows view={view} onTurn={onTurn}>
                <Switcher view={view} onView={onView} style={styles.fill} />
            </BetweenArrows>
        </View>
    );
});

export function useViewShortcuts({view, onView, onTurn, onToday}) {
    const {t} = useTranslation('calendar');
    return useMemo(
        () => [
            {keys: 't', label: t('today'), run: onToday},
            {keys: 'k', label: t(`previous.${view}`), run: () => onTurn(-1)},
            {keys: 'j', label: t(`next.${view}`), run: () => onTurn(1)},
            ...VIEWS.map((name) => ({keys: name[0], label: t(`views.${name}`), run: () => onView(name)})),
        ],
        [t, view, onView, onTurn, onToday],
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
    toolbar: {flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingBottom: space.sm},
    wideSwitcher: {minWidth: 260, marginHorizontal: space.md},
});
