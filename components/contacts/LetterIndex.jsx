import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FAB_SPACE, Text} from '@/components/ui';

const LETTER_HEIGHT = 15;

/** The letters beside a long list, to tap or slide along. Screen readers and keyboards have its headings and search. */
export default function LetterIndex({letters, onChoose}) {
    const [room, setRoom] = useState(0);
    const step = Math.ceil((letters.length * LETTER_HEIGHT) / room);
    const shown = room > 0 ? letters.filter((_, position) => position % step === 0) : [];

    function follow({nativeEvent}) {
        const position = Math.floor((nativeEvent.locationY / LETTER_HEIGHT) * step);
        onChoose(Math.max(0, Math.min(letters.length - 1, position)));
    }

    return (
        <View aria-hidden style={styles.side} onLayout={({nativeEvent}) => setRoom(nativeEvent.layout.height)}>
            <View
                style={styles.letters}
                onStartShouldSetResponder={() => true}
                onResponderGrant={follow}
                onResponderMove={follow}
            >
                <Text center weight="semibold" color="primary" allowFontScaling={false} style={styles.letter}>
                    {shown.join('\n')}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    side: {
        position: 'absolute',
        top: 0,
        right: 0,
        bottom: FAB_SPACE,
        justifyContent: 'center',
        pointerEvents: 'box-none',
    },
    letters: {width: 28, pointerEvents: 'box-only', cursor: 'pointer', userSelect: 'none'},
    letter: {fontSize: 11, lineHeight: LETTER_HEIGHT},
});
