import {Image, StyleSheet} from 'react-native';
import {PALETTE} from '@/common/palette';
import {Box} from './elements';
import {Icon} from './Icon';
import {Text} from './Text';
import {useTint} from './theme';

function initialsOf(name) {
    const words = name.replace(/@.*|\(.*/, '').match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’-]*/gu) ?? [];
    const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
    return ends.map(([letter]) => letter.toUpperCase()).join('');
}

function colorOf(name) {
    const sum = [...name].reduce((total, letter) => (total * 31 + letter.codePointAt(0)) % 9973, 0);
    return PALETTE[sum % PALETTE.length];
}

/** A photo, an `icon`, or initials in a colour that stays with the name. */
export function Avatar({name, uri, icon, size = 40, style}) {
    const tint = useTint(colorOf(name ?? ''));
    const initials = icon ? '' : initialsOf(name ?? '');
    const shape = {width: size, height: size, borderRadius: size / 2};

    return (
        <Box aria-hidden style={[styles.avatar, shape, {backgroundColor: tint.soft}, style]}>
            {initials ? (
                <Text
                    weight="semibold"
                    color={tint.text}
                    allowFontScaling={false}
                    style={{fontSize: size * 0.38, lineHeight: size * 0.5}}
                >
                    {initials}
                </Text>
            ) : (
                <Icon name={icon ?? 'person'} size={size / 2} color={tint.text} />
            )}
            {Boolean(uri) && <Image source={{uri}} style={[styles.photo, shape]} />}
        </Box>
    );
}

const styles = StyleSheet.create({
    avatar: {alignItems: 'center', justifyContent: 'center'},
    photo: {position: 'absolute'},
});
