import {Platform, Pressable, StyleSheet, View} from 'react-native';
import {reportFailure} from '@/helpers/notices';
import {useColors} from './theme';

// Browsers give the space bar to real buttons only.
const PRESSED_BY_SPACE = new Set(['checkbox', 'switch', 'radio', 'tab', 'menuitem', 'option']);
const SELECTABLE = new Set(['tab', 'option', 'row', 'treeitem']);

/** Whatever can be pressed. It shows hover and press, and tells the user when an async `onPress` fails. */
export function Touchable({role = 'button', label, selected, checked, disabled, onPress, style, children, ...props}) {
    const colors = useColors();
    const press = onPress && ((event) => reportFailure(() => onPress(event)));
    const selection = Platform.OS !== 'web' || SELECTABLE.has(role) ? 'aria-selected' : 'aria-current';

    function pressOnSpace(event) {
        if (event.key !== ' ' || disabled || event.target !== event.currentTarget) return;
        event.preventDefault();
        press?.(event);
    }

    return (
        <Pressable
            role={role}
            aria-label={label}
            aria-checked={checked}
            {...{[selection]: selected}}
            disabled={disabled}
            onPress={press}
            onKeyDown={PRESSED_BY_SPACE.has(role) ? pressOnSpace : undefined}
            style={[selected && {backgroundColor: colors.primarySoft}, style, disabled && styles.disabled]}
            {...props}
        >
            {({pressed, hovered}) => (
                <>
                    {children}
                    {(pressed || hovered) && <Wash color={pressed ? colors.pressed : colors.hover} over={style} />}
                </>
            )}
        </Pressable>
    );
}

/** The props of a Touchable that is a checkbox while its list is selecting, and a button while `checked` is undefined. */
export function tickable(checked) {
    const role = checked === undefined ? 'button' : 'checkbox';
    // Another `role` prop would replace a browser's element, which then loses the focus and never hears its press end.
    return Platform.OS === 'web' ? {checked, ref: (element) => element?.setAttribute('role', role)} : {checked, role};
}

function Wash({color, over}) {
    const {borderRadius} = StyleSheet.flatten([over]);
    return <View style={[StyleSheet.absoluteFill, styles.wash, {backgroundColor: color, borderRadius}]} />;
}

const styles = StyleSheet.create({
    disabled: {opacity: 0.4},
    wash: {pointerEvents: 'none'},
});
