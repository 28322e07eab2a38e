import {useIsFocused} from 'expo-router';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable from '@/components/mail/Swipeable';
import {Loading, useColors} from '@/components/ui';
import {useAfterPaint} from '@/hooks/calendar/useAfterPaint';
import {PageShows, PageTakesFocus} from './pageContext';

const SLOTS = [0, 1, 2];
const slotOf = (page) => ((page % SLOTS.length) + SLOTS.length) % SLOTS.length;

/** The pages on both sides are drawn ahead, out of sight, so a turn only moves them. Each reuses a slot's views. */
function Pages({page, size, uncovered, busy, draw}) {
    const isInFront = useIsFocused();
    const wasPainted = useAfterPaint(isInFront);
    const middle = useAfterPaint(page, isInFront && !busy);
    // Handing the Tab key over redraws two pages' buttons, so it comes last.
    const settled = useAfterPaint(useAfterPaint(page)) ?? page;
    const backgroundColor = useColors().surface;
    const ready = middle === undefined ? [] : [middle - 1, middle, middle + 1];
    return SLOTS.map((slot) => {
        const held = [page, page + uncovered, ...ready].find((each) => slotOf(each) === slot);
        if (held === undefined) return null;
        const shows = held === page || held === page + uncovered;
        const place = {backgroundColor, transform: [{translateX: Math.sign(held - page) * size.width}]};
        return (
            <View
                key={slot}
                testID={held === page ? 'period' : undefined}
                aria-hidden={held !== page}
                style={[StyleSheet.absoluteFill, styles.page, place, !shows && !wasPainted && styles.skipped]}
            >
                <PageShows value={shows}>
                    <PageTakesFocus value={held === settled}>{draw(held, size)}</PageTakesFocus>
                </PageShows>
            </View>
        );
    });
}

/** Swipes between the numbered pages of one `kind`, which `children(page, size)` draws. */
export default function Pager({kind, page, onTurn, busy, children}) {
    const [size, setSize] = useState(null);
    const [drag, setDrag] = useState(null);
    if (drag && drag.page !== page) setDrag(null);

    function measure({nativeEvent: {layout}}) {
        // A screen further back is laid out with no size, and keeps what it drew.
        if (layout.width > 0 && (layout.width !== size?.width || layout.height !== size.height)) setSize(layout);
    }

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
                    <Pages key={kind} uncovered={drag?.steps ?? 0} draw={children} {...{page, size, busy}} />
                </Swipeable>
            )}
            {busy && <Loading style={[StyleSheet.absoluteFill, styles.untouchable]} />}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {flex: 1, overflow: 'hidden'},
    fill: {flex: 1},
    // A browser then paints it ahead too.
    page: {willChange: 'transform'},
    // Coming back to the screen paints only the page that shows.
    skipped: {contentVisibility: 'hidden'},
    untouchable: {pointerEvents: 'none'},
});
