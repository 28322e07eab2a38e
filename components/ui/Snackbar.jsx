import {useEffect} from 'react';
import {AccessibilityInfo, Platform, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {dismissNotice, notices} from '@/helpers/notices';
import {useOverlays} from '@/hooks/useOverlays';
import {KeyboardStickyView} from './keyboard';
import {Text} from './Text';
import {CONTROL_HEIGHT, FLOATING_SHADOW, radius, space, useColors, useWide} from './theme';
import {Touchable} from './Touchable';

const ABOVE_FAB = 84;
const TAB_BAR = 56;

/** The root has one and so has each overlay; the topmost shows the notice. */
export function Snackbar({overlayId}) {
    const {notice} = useStore(notices);
    const topmost = useOverlays(({ids}) => ids.at(-1) === overlayId);
    const insets = useSafeAreaInsets();
    const bottom = insets.bottom + ABOVE_FAB + (useWide() ? 0 : TAB_BAR);
    const status = {role: 'status', 'aria-live': 'polite', children: topmost && notice && <Notice notice={notice} />};

    // Sheets and dialogs have their buttons at the bottom.
    if (overlayId) return <View {...status} style={[styles.place, {top: insets.top + space.lg}]} />;
    return <KeyboardStickyView {...status} offset={{opened: bottom - space.lg}} style={[styles.place, {bottom}]} />;
}

function Notice({notice}) {
    const colors = useColors();
    const {text, action} = notice;

    useEffect(() => {
        // VoiceOver has no live regions.
        if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(notice.text);
        const timer = setTimeout(() => dismissNotice(notice), notice.duration);
        return () => clearTimeout(timer);
    }, [notice]);

    function act() {
        dismissNotice(notice);
        return action.onPress();
    }

    return (
        <View style={[styles.bar, {backgroundColor: colors.snackbar}]}>
            <Text variant="callout" color="onFill" style={styles.text}>
                {text}
            </Text>
            {action && (
                <Touchable onPress={act} style={styles.action}>
                    <Text variant="callout" weight="semibold" color="snackbarAction">
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    place: {
        position: 'absolute',
        left: space.lg,
        right: space.lg,
        zIndex: 2,
        alignItems: 'center',
        pointerEvents: 'box-none',
    },
    bar: {
        maxWidth: '100%',
        minHeight: CONTROL_HEIGHT,
        borderRadius: radius.card,
        boxShadow: FLOATING_SHADOW,
        flexDirection: 'row',
        pointerEvents: 'box-none',
    },
    text: {
        flexShrink: 1,
        maxWidth: 480,
        alignSelf: 'center',
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        pointerEvents: 'none',
    },
    action: {paddingHorizontal: space.lg, borderRadius: radius.card, justifyContent: 'center'},
});
