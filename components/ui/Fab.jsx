import {StyleSheet} from 'react-native';
import {IconButton} from './Button';
import {showActions} from './questions';
import {space, useColors} from './theme';

const SIZE = 56;
/** What a list leaves free below its last row. */
export const FAB_SPACE = SIZE + 2 * space.lg;

/** The screen's main action, or a menu of `actions`. */
export function Fab({icon = 'add', label, onPress, actions, style, ...props}) {
    return (
        <IconButton
            icon={icon}
            label={label}
            size={26}
            color="onFill"
            onPress={actions ? () => showActions({title: label, actions}) : onPress}
            style={[styles.fab, {backgroundColor: useColors().primaryFill}, style]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    fab: {
        position: 'absolute',
        right: space.lg,
        bottom: space.lg,
        width: SIZE,
        height: SIZE,
        boxShadow: '0 4px 14px rgba(0, 60, 140, 0.35)',
    },
});
