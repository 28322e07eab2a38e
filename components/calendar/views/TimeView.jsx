import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {HOUR} from '@/common/units';
import {FAB_SPACE, HAIRLINE, radius, space, Text, TOUCH, useColors, useFontScale} from '@/components/ui';
import {isBand, touches} from '@/helpers/calendar/agenda';
import {weekOf} from '@/helpers/calendar/days';
import {firstWeekday} from '@/helpers/calendar/firstWeekday';
import {layOutBars} from '@/helpers/calendar/layout';
import {formatShortClock} from '@/helpers/calendar/wording';
import {useToday} from '@/hooks/calendar/useClock';
import Bars, {laneHeightFor} from './Bars';
import DayColumn from './DayColumn';
import DayButton, {MOST_GRID_SCALE} from './DayButton';
import WeekdayNames from './WeekdayNames';

const HOURS = Array.from({length: 24}, (_, hour) => hour);
const BAND_LANES = 3;

/** A day or a week on a time grid. `topHourRef` carries the scroll position from page to page. */
export default function TimeView({view, day: chosen, items: all, size, topHourRef, onOpenDay}) {
    const {t} = useTranslation('calendar');
    const colors = useColors();
    const today = useToday();
    const fontScale = useFontScale();
    const week = weekOf(chosen, firstWeekday());
    const days = view === 'week' ? week : [chosen];
    const items = all.filter((item) => touches(item, days[0], days.at(-1)));

    const gutter = 46 * Math.min(fontScale, MOST_GRID_SCALE);
    const hourHeight = Math.round(54 * Math.max(1, fontScale));
    const columnWidth = (size.width - gutter) / days.length;
    const laneHeight = laneHeightFor(columnWidth, fontScale) + space.xs;
    const band = layOutBars(items.filter(isBand), days, BAND_LANES);
    const bandLanes = band.hidden.some(Boolean) ? BAND_LANES : Math.max(0, ...band.bars.map(({lane}) => lane + 1));
    const timed = items.filter((item) => !isBand(item));
    const indent = view === 'week' && {paddingLeft: gutter};
    const ruled = {borderColor: colors.divider};

    const grid = useRef(null);
    const restoreScroll = () => grid.current?.scrollTo({y: topHourRef.current * hourHeight, animated: false});
    function noteScroll({nativeEvent: {contentOffset, layoutMeasurement}}) {
        if (layoutMeasurement.height > 0) topHourRef.current = contentOffset.y / hourHeight;
    }

    return (
        <>
            <WeekdayNames week={week} style={indent} />
            <View style={[styles.row, indent]}>
                {week.map((day, place) => (
                    <DayButton
                        key={place}
                        day={day}
                        size={32}
                        isToday={day === today}
                        isChosen={view === 'day' && day === chosen}
                        colors={colors}
                        onChoose={onOpenDay}
                        style={styles.heading}
                    />
                ))}
            </View>
            <View
                role="group"
                aria-label={t('allDay')}
                style={{marginLeft: gutter, height: bandLanes * laneHeight + 2}}
            >
                <Bars layout={band} top={0} lanes={BAND_LANES} {...{days, items, columnWidth, laneHeight}} />
            </View>
            <ScrollView
                ref={grid}
                showsVerticalScrollIndicator={false}
                scrollEventThrottle={50}
                onScroll={noteScroll}
                onContentSizeChange={restoreScroll}
                style={[styles.grid, ruled]}
                contentContainerStyle={styles.hours}
            >
                {HOURS.map((hour) => (
                    <View key={hour} aria-hidden style={[styles.hour, ruled, {height: hourHeight, marginLeft: gutter}]}>
                        <Text
                            variant="caption"
                            color="muted"
                            maxFontSizeMultiplier={MOST_GRID_SCALE}
                            style={[styles.clock, {left: -gutter, width: gutter - 6}]}
                        >
                            {hour > 0 && formatShortClock(hour * HOUR)}
                        </Text>
                    </View>
                ))}
                <View style={[styles.row, styles.columns, {left: gutter}]}>
                    {days.map((day, place) => (
                        <DayColumn
                            key={place}
                            day={day}
                            items={timed}
                            isToday={day === today}
                            width={columnWidth}
                            hourHeight={hourHeight}
                        />
                    ))}
                </View>
            </ScrollView>
        </>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row'},
    heading: {flex: 1, justifyContent: 'center', minHeight: TOUCH, borderRadius: radius.control},
    // Without this a browser keeps sideways drags on the grid from the pager.
    grid: {flex: 1, borderTopWidth: HAIRLINE, touchAction: 'pan-y pinch-zoom'},
    hours: {paddingBottom: FAB_SPACE},
    hour: {borderBottomWidth: HAIRLINE},
    clock: {position: 'absolute', top: -8, fontSize: 11, textAlign: 'right'},
    columns: {position: 'absolute', top: 0},
});
