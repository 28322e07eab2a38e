import {useId, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {IconButton} from './Button';
import {FieldFrame, useFieldBox} from './FieldFrame';
import {scaledText} from './fontScale';
import {fonts, space, useColors} from './theme';

/** For addresses, codes and secrets, which a keyboard must neither correct nor learn. */
export const VERBATIM = {autoCapitalize: 'none', autoCorrect: false, spellCheck: false};

/** A text input in the theme's type and colours, with no outline of its own. */
export function BareInput({label, onChange, style, ...props}) {
    const colors = useColors();
    return (
        <TextInput
            aria-label={label}
            onChangeText={onChange}
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            style={scaledText([styles.bare, {color: colors.text}, style])}
            {...props}
        />
    );
}

export function TextField({label, value, error, hint, secret, right, onFocus, onBlur, style, inputStyle, ...props}) {
    const {t} = useTranslation();
    const noteId = useId();
    const [focused, setFocused] = useState(false);
    const [revealed, setRevealed] = useState(false);

    return (
        <FieldFrame label={label} error={error} hint={hint} noteId={noteId} style={style}>
            <View style={useFieldBox({error, focused})}>
                <BareInput
                    label={label}
                    value={value ?? ''}
                    aria-invalid={Boolean(error)}
                    aria-describedby={error || hint ? noteId : undefined}
                    {...(secret && {...VERBATIM, secureTextEntry: !revealed})}
                    onFocus={(event) => {
                        setFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setFocused(false);
                        onBlur?.(event);
                    }}
                    style={[styles.input, props.multiline && styles.multiline, inputStyle]}
                    {...props}
                />
                {secret && (
                    <IconButton
                        icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                        label={revealed ? t('hideTyping') : t('showTyping')}
                        color="muted"
                        size={20}
                        onPress={() => setRevealed(!revealed)}
                    />
                )}
                {right}
            </View>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    bare: {flex: 1, minWidth: 0, fontFamily: fonts.regular, fontSize: 16, letterSpacing: -0.2},
    input: {alignSelf: 'stretch', paddingHorizontal: space.md, paddingVertical: space.md},
    multiline: {minHeight: 104, textAlignVertical: 'top'},
});
