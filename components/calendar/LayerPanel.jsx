import {useQuery} from '@tanstack/react-query';
import {router} from 'expo-router';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Checkbox, IconButton, ListRow, SectionTitle, space} from '@/components/ui';
import {workspacesQuery} from '@/helpers/workspaces/queries';
import {useLayers} from '@/hooks/calendar/useCalendars';
import {useAccount} from '@/hooks/useAccount';

/** A checkbox in its colour for each calendar, by owner. `onLeave` is called before it opens another screen. */
function LayerPanel({onLeave, onRefresh}) {
    const {t} = useTranslation('calendar');
    const {calendars, shown, setShown} = useLayers();
    const workspaces = useQuery(workspacesQuery(useAccount())).data;
    const owners = [...new Set(calendars.map(({workspaceId}) => workspaceId))];
    const ownerName = (id) =>
        id ? (workspaces?.find((workspace) => workspace.id === id)?.name ?? t('shared')) : t('mine');

    function open(href) {
        onLeave?.();
        router.push(href);
    }

    const layer = (calendar) => (
        <View key={calendar.id} style={styles.layer}>
            <Checkbox
                label={calendar.name}
                hint={calendar.publicUrl && t('published')}
                color={calendar.color}
                value={shown.includes(calendar)}
                onChange={(on) => setShown(calendar.id, on)}
                style={styles.checkbox}
            />
            <IconButton
                icon="ellipsis-horizontal"
                size={18}
                color="muted"
                label={t('settingsOf', {name: calendar.name})}
                onPress={() => open(`/calendars/${calendar.id}`)}
            />
        </View>
    );

    return (
        <>
            {owners.map((owner) => (
                <View key={owner} style={styles.group}>
                    <SectionTitle style={styles.title}>{ownerName(owner)}</SectionTitle>
                    {calendars.filter(({workspaceId}) => workspaceId === owner).map(layer)}
                </View>
            ))}
            <ListRow icon="add" title={t('newCalendar')} onPress={() => open('/calendars/new')} />
            {onRefresh && (
                <ListRow icon="refresh-outline" title={t('refresh')} onPress={() => onRefresh().then(onLeave)} />
            )}
        </>
    );
}

export default memo(LayerPanel);

const styles = StyleSheet.create({
    group: {paddingTop: space.sm, paddingBottom: space.xs},
    title: {paddingHorizontal: space.lg, paddingBottom: space.xs},
    layer: {flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: space.xs},
    checkbox: {flex: 1, minWidth: 0},
});
