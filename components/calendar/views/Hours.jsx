import {memo, use, useCallback, useLayoutEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {HOUR} from '@/common/units';
import {fonts, HAIRLINE, useColors} from '@/components/ui';
import {formatShortClock} from '@/helpers/calendar/wording';
import {GridText} from './gridParts';
import {typeAt} from './gridType';
import {PageShows} from './pageContext';

const HOURS = Array.from({length: 24}, (_, hour) => hour);

const Ruler = memo(function Ruler({gutter, hourHeight, scale}) {
    // The clock follows the language.
    useTranslation();
    const colors = useColors();
    const type = typeAt(scale, 11, 16);
    const clock = {
        ...styles.clock,
        ...type,
        color: colors.muted,
        top: -type.lineHeight / 2,
        left: -gutter,
        width: gutter - 6,
    };
    const line = [styles.hour, {height: hourHeight, borderColor: colors.divider}];
    return (
        <View aria-hidden style={{marginLeft: gutter}}>
            {HOURS.map((hour) => (
                <View key={hour} style={line}>
                    {hour > 0 && <GridText style={clock}>{formatShortClock(hour * HOUR)}</GridText>}
                </View>
            ))}
        </View>
    );
});

/** The scrolling hours behind days' columns. `topHourRef` carries the scroll position from page to page. */
export default function Hours({gutter, hourHeight, scale, footSpace, topHourRef, children}) {
    const shows = use(PageShows);
    const grid = useRef(null);
    const ownTopHour = useRef(null);

    const restoreScroll = useCallback(() => {
        ownTopHour.current = topHourRef.current;
        grid.current?.scrollTo({y: topHourRef.current * hourHeight, animated: false});
    }, [hourHeight, topHourRef]);
    useLayoutEffect(() => {
        if (shows && ownTopHour.current !== topHourRef.current) restoreScroll();
    }, [shows, restoreScroll, topHourRef]);

    function noteScroll({nativeEvent: {contentOffset, layoutMeasurement}}) {
        if (shows && layoutMeasurement.height > 0)
            ownTopHour.current = topHourRef.current = contentOffset.y / hourHeight;
    }

    return (
        <ScrollView
            ref={grid}
            tabIndex={-1}
            showsVerticalScrollIndicator={false}
            scrollEventThrottle={50}
            onScroll={noteScroll}
            onContentSizeChange={restoreScroll}
            style={[styles.grid, {borderColor: useColors().divider}]}
            contentContainerStyle={{paddingBottom: footSpace}}
        >
            <Ruler {...{gutter, hourHeight, scale}} />
            <View style={[styles.columns, {left: gutter}]}>{children}</View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    // Without this a browser keeps sideways drags on the grid from the pager.
    grid: {flex: 1, marginTop: 2, borderTopWidth: HAIRLINE, touchAction: 'pan-y pinch-zoom'},
    hour: {borderBottomWidth: HAIRLINE},
    clock: {position: 'absolute', fontFamily: fonts.regular, textAlign: 'right'},
    columns: {position: 'absolute', top: 0, flexDirection: 'row'},
});
