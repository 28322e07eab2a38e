import {StyleSheet} from 'react-native';
import {Text, Touchable} from '@/components/ui';

/** One line that can be pressed: a `title`, and perhaps an `aside` at its far end. */
export default function Bar({label, onPress, box, type, title, aside}) {
    return (
        <Touchable label={label} onPress={onPress} style={[styles.bar, box]}>
            <Text numberOfLines={1} style={[styles.title, type]}>
                {title}
            </Text>
            {aside && <Text style={type}>{aside}</Text>}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', alignItems: 'center'},
    title: {flex: 1},
});
