import {useState} from 'react';
import {View} from 'react-native';
import {MINUTE} from '@/common/units';
import {FieldFrame, useFieldBox} from './FieldFrame';
import {fonts, space, useColors} from './theme';

// Each mode edits one part of "2027-01-31T09:30".
const MODES = {
    date: {type: 'date', from: 0, to: 10},
    time: {type: 'time', from: 11, to: 16},
    datetime: {type: 'datetime-local', from: 0, to: 16},
};
const LATEST = '9999-12-31T23:59';

const wallClock = (date) => new Date(date - date.getTimezoneOffset() * MINUTE).toISOString().slice(0, 16);

export function DateTimeField({
    ref,
    label,
    mode = 'datetime',
    value,
    onChange,
    minimumDate,
    error,
    hint,
    disabled,
    style,
}) {
    const colors = useColors();
    const [focused, setFocused] = useState(false);
    // What is half typed stays in the input until it makes a date.
    const [unfinished, setUnfinished] = useState(null);
    const {type, from, to} = MODES[mode];
    const partOf = (date) => (date ? wallClock(date).slice(from, to) : '');

    function change({target}) {
        const finished = target.value !== '' && (mode === 'time' || !target.value.startsWith('0'));
        setUnfinished(finished ? null : target.value);
        if (!finished) return;
        const before = wallClock(value ?? new Date());
        onChange(new Date(before.slice(0, from) + target.value + before.slice(to)));
    }

    return (
        <FieldFrame label={label} error={error} hint={hint} style={style}>
            <View style={[useFieldBox({error, focused}), {containerType: 'inline-size'}]}>
                <input
                    ref={ref}
                    type={type}
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    disabled={disabled}
                    value={unfinished ?? partOf(value)}
                    min={mode === 'time' ? undefined : partOf(minimumDate)}
                    max={LATEST.slice(from, to)}
                    onChange={change}
                    onFocus={() => setFocused(true)}
                    onBlur={() => {
                        setFocused(false);
                        setUnfinished(null);
                    }}
                    style={{...inputStyle, color: colors.text}}
                />
            </View>
        </FieldFrame>
    );
}

const inputStyle = {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: `0 ${space.md}px`,
    border: 0,
    background: 'none',
    fontFamily: fonts.regular,
    // The input cannot wrap, so large text grows only as far as it fits.
    fontSize: 'clamp(16px, 7cqw, 1rem)',
};
