import {useImperativeHandle, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, Pressable, StyleSheet} from 'react-native';
import {BareInput, Chip, space, TOUCH, VERBATIM} from '@/components/ui';
import {
    afterTyping,
    describeRecipient,
    isDeliverable,
    parseRecipients,
    recipientField,
    recipientsIn,
} from '@/helpers/compose/recipients';
import {useCombobox} from '@/hooks/compose/useCombobox';
import {useHasKey} from '@/hooks/compose/useHasKey';
import {usePastedText} from '@/hooks/compose/usePastedText';
import {useSuggestions} from '@/hooks/compose/useSuggestions';
import HeaderLine from './HeaderLine';
import RecipientChip from './RecipientChip';
import Suggestions from './Suggestions';

const CHIPS_UNFOLDED = 12;
const KEY_PAUSE = 120;
// A browser's email field drops the space within a name as it is typed.
const INPUT_MODE = Platform.select({web: 'text', default: 'email'});

/**
 * Addresses as chips, with suggestions for the one being typed. Its value is made by `recipientField`.
 * With `needsKeys` it marks those who have none; `standalone` is for use outside a message.
 */
export default function RecipientField({
    label,
    value,
    onChange,
    error,
    needsKeys,
    standalone,
    autoFocus,
    right,
    onNext,
    ref,
}) {
    const {t} = useTranslation('compose');
    const input = useRef(null);
    const lastKeyAt = useRef(0);
    useImperativeHandle(ref, () => input.current);
    const [focused, setFocused] = useState(false);
    const [unfolded, setUnfolded] = useState(false);
    const {chosen, typed} = value;
    const shown = unfolded ? chosen : chosen.slice(-CHIPS_UNFOLDED);
    const hasKey = useHasKey(standalone ? [] : shown);

    const suggestions = useSuggestions(value, focused);
    const isWhole = parseRecipients(typed).every(isDeliverable);
    // A whole address is taken as typed, however like it a suggestion may be.
    const combobox = useCombobox(suggestions, {preselect: !isWhole});
    const choose = ({recipients}) => onChange(recipientField([...chosen, ...recipients]));
    const commit = () => onChange(recipientField(recipientsIn(value)));
    const without = (recipient, all = chosen) => all.filter((other) => other !== recipient);
    usePastedText(input, (text) => choose({recipients: parseRecipients(typed + text)}));

    function type(text) {
        lastKeyAt.current = Date.now();
        onChange(afterTyping(value, text));
    }

    function submit() {
        if (combobox.highlighted) choose(combobox.highlighted);
        else if (typed.trim()) commit();
        else onNext?.();
    }

    function onKeyPress(event) {
        const {key, shiftKey, isComposing} = event.nativeEvent;
        if (isComposing) return;
        if (key === 'Tab' && !shiftKey && combobox.highlighted) {
            event.preventDefault();
            submit();
        } else if (key === 'Backspace' && !typed) {
            // Android reports the key after the character that it removed, and a held key should stop here too.
            if (Date.now() - lastKeyAt.current > KEY_PAUSE) onChange(recipientField(chosen.slice(0, -1)));
            lastKeyAt.current = Date.now();
        } else {
            combobox.onKeyPress(event);
        }
    }

    function leave() {
        setFocused(false);
        if (typed) commit();
    }

    function edit(recipient) {
        onChange({chosen: without(recipient, recipientsIn(value)), typed: describeRecipient(recipient)});
        // Once the menu has closed and given the focus back.
        requestAnimationFrame(() => input.current?.focus());
    }

    return (
        <>
            <HeaderLine label={!standalone && label} {...{error, focused, right}}>
                <Pressable accessible={false} tabIndex={-1} onPress={() => input.current.focus()} style={styles.chips}>
                    {shown.length < chosen.length && (
                        <Chip
                            label={t('moreRecipients', {count: chosen.length - shown.length})}
                            onPress={() => setUnfolded(true)}
                        />
                    )}
                    {shown.map((recipient) => (
                        <RecipientChip
                            key={recipient.address}
                            recipient={recipient}
                            hasKey={hasKey(recipient)}
                            needsKey={needsKeys}
                            onEdit={() => edit(recipient)}
                            onRemove={() => onChange({typed, chosen: without(recipient)})}
                        />
                    ))}
                    <BareInput
                        ref={input}
                        label={label}
                        placeholder={standalone ? label : undefined}
                        value={typed}
                        onChange={type}
                        onKeyPress={onKeyPress}
                        onSubmitEditing={submit}
                        onFocus={() => setFocused(true)}
                        onBlur={leave}
                        autoFocus={autoFocus}
                        submitBehavior="submit"
                        blurOnSubmit={false}
                        enterKeyHint="next"
                        autoComplete="off"
                        inputMode={INPUT_MODE}
                        style={[styles.input, typed && styles.inUse, standalone && styles.withPlaceholder]}
                        {...VERBATIM}
                        {...combobox.inputProps}
                    />
                </Pressable>
            </HeaderLine>
            <Suggestions combobox={combobox} onChoose={choose} />
        </>
    );
}

const styles = StyleSheet.create({
    chips: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 6,
        paddingVertical: space.sm,
        cursor: 'auto',
    },
    input: {flexBasis: 12, minHeight: TOUCH, marginVertical: -6, padding: 0},
    inUse: {flexBasis: 150},
    withPlaceholder: {flexBasis: 200},
});
