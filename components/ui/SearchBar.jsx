import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from './Button';
import {Icon} from './Icon';
import {BareInput, VERBATIM} from './TextField';
import {space, TOUCH, useColors} from './theme';

export function SearchBar({value, onChange, placeholder, onFocus, onBlur, style, ...props}) {
    const {t} = useTranslation();
    const colors = useColors();
    const [focused, setFocused] = useState(false);
    const name = placeholder ?? t('search');
    const follow = (isFocused, listener) => (event) => {
        setFocused(isFocused);
        listener?.(event);
    };

    return (
        <View
            style={[
                styles.bar,
                {backgroundColor: colors.fill, borderColor: focused ? colors.accent : colors.fill},
                style,
            ]}
        >
            <Icon name="search" size={18} color="muted" />
            <BareInput
                role="searchbox"
                label={name}
                placeholder={name}
                value={value}
                onChange={onChange}
                onFocus={follow(true, onFocus)}
                onBlur={follow(false, onBlur)}
                onKeyPress={({nativeEvent}) => nativeEvent.key === 'Escape' && onChange('')}
                enterKeyHint="search"
                style={styles.input}
                {...VERBATIM}
                {...props}
            />
            {Boolean(value) && (
                <IconButton
                    icon="close-circle"
                    label={t('clear')}
                    color="muted"
                    size={18}
                    onPress={() => onChange('')}
                    style={styles.clear}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        minHeight: TOUCH,
        paddingLeft: space.md,
        borderRadius: 10,
        borderWidth: 2,
        flexDirection: 'row',
        alignItems: 'center',
    },
    input: {alignSelf: 'stretch', padding: space.sm},
    clear: {margin: -2},
});
