import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {MAX_SIGNATURE_LENGTH} from '@/common/limits';
import {BareInput, IconButton, showSnackbar, space, Text, TOUCH, useColors} from '@/components/ui';

/** The mailbox's signature, to be changed or taken off for this one message. */
export default function Signature({form}) {
    const {t} = useTranslation('compose');
    const {muted} = useColors();
    const signature = useWatch({control: form.control, name: 'signature'});
    const [isFocused, setIsFocused] = useState(false);
    const setSignature = (text) => form.setValue('signature', text);

    function remove() {
        setSignature('');
        setIsFocused(false);
        showSnackbar(t('signatureRemoved'), {action: {label: t('undo'), onPress: () => setSignature(signature)}});
    }

    if (!signature && !isFocused) return null;
    return (
        <View style={styles.line}>
            <View style={styles.texts}>
                <Text aria-hidden color="muted">
                    --
                </Text>
                <BareInput
                    multiline
                    label={t('signature')}
                    value={signature}
                    maxLength={MAX_SIGNATURE_LENGTH}
                    onChange={setSignature}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    rows={Platform.select({web: signature.split('\n').length})}
                    style={[styles.input, {color: muted}]}
                />
            </View>
            <IconButton icon="close" size={18} color="muted" label={t('removeSignature')} onPress={remove} />
        </View>
    );
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: space.lg,
        paddingRight: space.xs,
        paddingBottom: space.md,
    },
    texts: {flex: 1},
    input: {
        minHeight: TOUCH,
        padding: 0,
        flexBasis: 'auto',
        textAlignVertical: 'top',
        ...Platform.select({web: {fieldSizing: 'content'}, default: {flex: 0}}),
    },
});
