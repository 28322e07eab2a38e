import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable from '@/components/mail/Swipeable';
import {Loading} from '@/components/ui';

/**
 * Swipes between periods. `children(steps, size)` draws the one that many turns from `page`;
 * the one beside it exists only while a drag uncovers it.
 */
export default function Pager({page, onTurn, busy, children}) {
    const [size, setSize] = useState(null);
    const [drag, setDrag] = useState(null);
    if (drag && drag.page !== page) setDrag(null);

    // A screen further back is laid out with no size, and keeps what it drew.
    const measure = ({nativeEvent: {layout}}) => layout.width > 0 && setSize(layout);

    return (
        <View testID="periods" aria-busy={busy} onLayout={measure} style={styles.frame}>
            {size && (
                <Swipeable
                    page={{id: page, width: size.width}}
                    onDrag={(direction) => setDrag(direction === 0 ? null : {page, steps: -direction})}
                    onSwipeLeft={() => onTurn(1)}
                    onSwipeRight={() => onTurn(-1)}
                    style={styles.fill}
                >
                    {children(0, size)}
                    {drag && (
                        <View aria-hidden style={[styles.beside, {width: size.width, left: drag.steps * size.width}]}>
                            {children(drag.steps, size)}
                        </View>
                    )}
                </Swipeable>
            )}
            {busy && <Loading style={[StyleSheet.absoluteFill, styles.untouchable]} />}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {flex: 1, overflow: 'hidden'},
    fill: {flex: 1},
    beside: {position: 'absolute', top: 0, bottom: 0},
    untouchable: {pointerEvents: 'none'},
});
