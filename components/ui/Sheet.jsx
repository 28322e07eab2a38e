import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useEffect, useRef} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KeyboardAvoidingView} from './keyboard';
import {Overlay} from './Overlay';
import {SheetHeader} from './SheetHeader';
import {radius, SHEET_WIDTH, space, useColors} from './theme';

const FULL_HEIGHT = ['100%'];

/** As high as its content; a `tall` one keeps its height while a search narrows that content. */
export function Sheet({visible = true, ...props}) {
    const sheet = useRef(null);
    if (!visible) return null;
    const slideAway = () => sheet.current.close();

    return (
        <Overlay label={props.title} onClose={slideAway}>
            <KeyboardAvoidingView behavior="padding" style={styles.column}>
                {/* The sheet is placed absolutely, so it would ignore its parent's padding. */}
                <View style={styles.column}>
                    <Panel ref={sheet} slideAway={slideAway} {...props} />
                </View>
            </KeyboardAvoidingView>
        </Overlay>
    );
}

function Panel({ref, title, tall, slideAway, onClose, children}) {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    useEffect(() => Keyboard.dismiss(), []);

    return (
        <BottomSheet
            ref={ref}
            accessible={false}
            enablePanDownToClose
            enableDynamicSizing={!tall}
            snapPoints={tall ? FULL_HEIGHT : undefined}
            topInset={insets.top + space.xl}
            onClose={onClose}
            backgroundStyle={{backgroundColor: colors.surface, borderRadius: radius.dialog}}
            handleIndicatorStyle={{backgroundColor: colors.border}}
        >
            <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{paddingBottom: insets.bottom + space.sm}}
            >
                <SheetHeader title={title} onClose={slideAway} />
                {children}
            </BottomSheetScrollView>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    column: {flex: 1, width: '100%', maxWidth: SHEET_WIDTH, alignSelf: 'center', pointerEvents: 'box-none'},
});
