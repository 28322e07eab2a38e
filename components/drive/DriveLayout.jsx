import {Stack} from 'expo-router';
import {StyleSheet, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {useWide} from '@/components/ui';
import Sidebar from './browse/Sidebar';
import Pane from './Pane';

const OPTIONS = {headerShown: false};

/** Folders open in a stack of their own, so that Back leads out of them and the tabs stay. */
export default function DriveLayout() {
    return (
        <View style={styles.panes}>
            {useWide() && (
                <Pane side="left" width={256}>
                    <Sidebar />
                </Pane>
            )}
            <SafeAreaProvider>
                <Stack screenOptions={OPTIONS} />
            </SafeAreaProvider>
        </View>
    );
}

const styles = StyleSheet.create({
    panes: {flex: 1, flexDirection: 'row'},
});
