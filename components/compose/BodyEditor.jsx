import {
    BlockquoteBridge,
    BoldBridge,
    BulletListBridge,
    CodeBridge,
    CoreBridge,
    HardBreakBridge,
    HeadingBridge,
    HistoryBridge,
    ItalicBridge,
    LinkBridge,
    ListItemBridge,
    OrderedListBridge,
    PlaceholderBridge,
    RichText,
    StrikeBridge,
    UnderlineBridge,
    useBridgeState,
    useEditorBridge,
} from '@10play/tentap-editor';
import {useEffect, useEffectEvent, useMemo, useReducer, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors, useFontScale} from '@/components/ui';
import {editorCss, FORMATS} from './formats';

// There is none for images, so nothing that is pasted makes a request.
const BRIDGES = [
    CoreBridge,
    HistoryBridge,
    HardBreakBridge,
    BoldBridge,
    ItalicBridge,
    UnderlineBridge,
    StrikeBridge,
    CodeBridge,
    HeadingBridge,
    BulletListBridge,
    OrderedListBridge,
    ListItemBridge,
    BlockquoteBridge,
    LinkBridge,
];
const THEME = {webview: {backgroundColor: 'transparent'}, webviewContainer: {flex: 0}};

export function useBodyEditor({html, label, autoFocus, onChange}) {
    const bridgeExtensions = useMemo(
        () => [...BRIDGES, PlaceholderBridge.configureExtension({placeholder: label})],
        [label],
    );
    const editor = useEditorBridge({
        bridgeExtensions,
        initialContent: html,
        autofocus: autoFocus,
        dynamicHeight: true,
        theme: THEME,
        onChange: () => editor.getHTML().then(onChange),
    });
    return editor;
}

/** Which formats are on at the cursor, and the address of the `link` there. TenTap links only selected text. */
export function useFormats(editor) {
    const state = useBridgeState(editor);
    return {
        ...Object.fromEntries(FORMATS.map(({name, flag}) => [name, Boolean(state[flag])])),
        link: state.activeLink,
        canLink: Boolean(state.canSetLink || state.activeLink),
    };
}

export const applyFormat = (editor, command) => editor[command]();
export const setLink = (editor, href) => editor.setLink(href);
export const setContent = (editor, html) => editor.setContent(html);
export const focusEditor = (editor) => editor.focus('end');

/** `onGrow` gets the height of each new line. The scroll view around cannot see the cursor, and must follow it. */
export default function BodyEditor({editor, label, minHeight, onGrow}) {
    const fontScale = useFontScale();
    const css = editorCss(useColors(), {font: `${16 * fontScale}px/1.5 system-ui, sans-serif`, minHeight});
    const height = useRef(0);
    // The system may end a web view's process while the app is in the background.
    const [generation, restart] = useReducer((count) => count + 1, 0);

    const restyle = useEffectEvent(() => editor.injectCSS(css));
    useEffect(() => restyle(), [css]);

    function follow({nativeEvent: {layout}}) {
        const growth = layout.height - height.current;
        if (height.current >= minHeight && growth > 0 && editor.getEditorState().isFocused) onGrow(growth);
        height.current = layout.height;
    }

    return (
        <View onLayout={follow} style={[styles.editor, {minHeight}]}>
            <RichText
                key={generation}
                onContentProcessDidTerminate={restart}
                onRenderProcessGone={restart}
                editor={editor}
                aria-label={label}
                textZoom={100}
                onLoad={() => editor.injectCSS(css)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    editor: {flexShrink: 0},
});
