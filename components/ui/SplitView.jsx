import {StyleSheet, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {SidePane} from './Screen';
import {HAIRLINE, useColors, useWide} from './theme';

const NARROWEST_PANE = 320;

/** On a wide screen: `sidebar`, `list`, and `detail` or else `placeholder`. On a narrow one: only the list. */
export function SplitView({sidebar, list, detail, placeholder, sidebarWidth = 256, listWidth = 380}) {
    const colors = useColors();
    const wide = useWide();
    const column = (width) => [styles.column, {flexBasis: width, borderColor: colors.divider}];

    // Each pane measures its own safe area, so that only those at an edge keep clear of it.
    return (
        <View style={[styles.panes, {backgroundColor: colors.background}]}>
            {wide && sidebar && (
                <SafeAreaProvider style={column(sidebarWidth)}>
                    <SidePane value>{sidebar}</SidePane>
                </SafeAreaProvider>
            )}
            <SafeAreaProvider style={wide && [column(listWidth), styles.list]}>{list}</SafeAreaProvider>
            {wide && (
                <SafeAreaProvider style={styles.detail}>
                    <SidePane value>{detail || placeholder}</SidePane>
                </SafeAreaProvider>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    panes: {flex: 1, flexDirection: 'row'},
    column: {flexGrow: 0, flexShrink: 1, borderRightWidth: HAIRLINE},
    list: {minWidth: NARROWEST_PANE, maxWidth: '43%'},
    detail: {minWidth: NARROWEST_PANE},
});
