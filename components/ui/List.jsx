import {useState} from 'react';
import {Platform, ScrollView, StyleSheet} from 'react-native';
import {reportFailure} from '@/helpers/notices';
import {FAB_SPACE} from './Fab';
import {LongList} from './LongList';
import {RefreshControl} from './RefreshControl';

const KEYBOARD = {
    keyboardShouldPersistTaps: 'handled',
    // In a browser every scroll counts as a drag, also the one that comes from typing a search.
    keyboardDismissMode: Platform.select({web: 'none', default: 'on-drag'}),
};

/** Takes FlashList's props, with elements as header and footer. It adds pull to refresh and an `empty` state. */
export function List({onRefresh, empty, fabSpace, contentContainerStyle, ...props}) {
    const [refreshing, setRefreshing] = useState(false);

    async function refresh() {
        setRefreshing(true);
        await reportFailure(onRefresh);
        setRefreshing(false);
    }
    const refreshControl = onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} />;

    if (empty && !props.data?.length) {
        return (
            <ScrollView {...KEYBOARD} refreshControl={refreshControl} contentContainerStyle={styles.empty}>
                {props.ListHeaderComponent}
                {empty}
            </ScrollView>
        );
    }
    return (
        <LongList
            {...KEYBOARD}
            refreshControl={refreshControl}
            contentContainerStyle={StyleSheet.flatten([fabSpace && styles.aboveFab, contentContainerStyle])}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    empty: {flexGrow: 1},
    aboveFab: {paddingBottom: FAB_SPACE},
});
