import {StyleSheet} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {HAIRLINE, useColors} from '@/components/ui';
import {SidePane} from '@/components/ui/Screen';

/** A pane of fixed width beside the list of files, which takes the rest. */
export default function Pane({side, width, children}) {
    return (
        <SafeAreaProvider style={[styles.pane, styles[side], {flexBasis: width, borderColor: useColors().divider}]}>
            <SidePane value>{children}</SidePane>
        </SafeAreaProvider>
    );
}

const styles = StyleSheet.create({
    pane: {flexGrow: 0, flexShrink: 0},
    left: {borderRightWidth: HAIRLINE},
    right: {borderLeftWidth: HAIRLINE},
});
