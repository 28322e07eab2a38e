import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {Platform, ScrollView, StyleSheet} from 'react-native';
import {reportFailure} from '@/helpers/notices';
import {FAB_SPACE} from './Fab';
import {RefreshControl} from './RefreshControl';

const KEYBOARD = {
    keyboardShouldPersistTaps: 'handled',
    // In a browser every scroll counts as a drag, also the one that comes from typing a search.
    keyboardDismissMode: Platform.select({web: 'none', default: 'on-drag'}),
};
// By default FlashList holds the first row in place, which hides new rows above it.
const FOLLOW_TOP = {disabled: true};

const asElement = (Part) => (typeof Part === 'function' ? <Part /> : Part);

/** A FlashList with pull to refresh, and an `empty` state that fills its place. */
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
                {asElement(props.ListHeaderComponent)}
                {empty}
            </ScrollView>
        );
    }
    return (
        <FlashList
            {...KEYBOARD}
            refreshControl={refreshControl}
            maintainVisibleContentPosition={FOLLOW_TOP}
            contentContainerStyle={StyleSheet.flatten([fabSpace && styles.aboveFab, contentContainerStyle])}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    empty: {flexGrow: 1},
    aboveFab: {paddingBottom: FAB_SPACE},
});
