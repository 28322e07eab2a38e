import {useIsFocused} from 'expo-router';
import {StyleSheet, View} from 'react-native';

// Under any other presentation the stack gives a covered screen `display: none`, which throws its layout away.
export const LAYER_OPTIONS = {presentation: 'transparentModal'};

/** A screen of the stack. While covered it is hidden but keeps its layout, so that leaving and returning are quick. */
export function Layer({children}) {
    return <View style={[styles.layer, !useIsFocused() && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({
    layer: {flex: 1, contain: 'strict'},
    covered: CSS.supports('content-visibility', 'hidden') ? {contentVisibility: 'hidden'} : {display: 'none'},
});
