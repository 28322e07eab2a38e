import {createContext, use} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useFocusPane} from '@/hooks/useFocusPane';
import {usePageTitle} from '@/hooks/usePageTitle';
import {Header} from './Header';
import {KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView} from './keyboard';
import {OfflineBanner} from './OfflineBanner';
import {COLUMN_WIDTH, space, useColors} from './theme';

// Leaves a field's error, and a toolbar that rides on the keyboard, in view.
const ABOVE_KEYBOARD = 88;

/** True in the side panes of a split view, which leave the banner to the list. */
export const SidePane = createContext(false);

/** The edges at which a screen keeps clear of the system's bars, if not all. */
export const SafeEdges = createContext();

/**
 * A whole screen, or one pane of a split view: safe areas, header, the Offline banner and the page's title.
 * With `scroll` its content is a padded column that keeps clear of the keyboard; with `plain` it lies on the surface.
 * `column` gives the same readable width to content that scrolls by itself.
 */
export function Screen({
    large,
    back = !large,
    scroll,
    column = scroll,
    plain,
    footer,
    pageTitle,
    contentStyle,
    children,
    ...header
}) {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const inSidePane = use(SidePane);
    usePageTitle(inSidePane ? null : (pageTitle ?? header.title));

    return (
        <SafeAreaView
            {...useFocusPane()}
            edges={use(SafeEdges)}
            style={[styles.fill, {backgroundColor: plain ? colors.surface : colors.background}]}
        >
            <View style={column && styles.column}>
                <Header large={large} back={back} {...header} />
            </View>
            {!inSidePane && <OfflineBanner />}
            {scroll ? (
                <>
                    <KeyboardAwareScrollView
                        bottomOffset={ABOVE_KEYBOARD}
                        keyboardShouldPersistTaps="handled"
                        tabIndex={0}
                        style={styles.fill}
                        contentContainerStyle={[styles.column, styles.content, contentStyle]}
                    >
                        {children}
                    </KeyboardAwareScrollView>
                    <KeyboardStickyView offset={{opened: insets.bottom}} style={styles.column}>
                        {footer}
                    </KeyboardStickyView>
                </>
            ) : (
                <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                    <View style={[styles.fill, column && styles.column, contentStyle]}>{children}</View>
                    {footer}
                </KeyboardAvoidingView>
            )}
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
    column: {width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center'},
    content: {flexGrow: 1, padding: space.lg, paddingTop: space.sm, paddingBottom: space.xxl, gap: space.lg},
});
