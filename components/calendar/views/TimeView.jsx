import {StyleSheet, View} from 'react-native';
import {radius, TOUCH, useColors, useFontScale} from '@/components/ui';
import {isBand, touches} from '@/helpers/calendar/agenda';
import {weekOf} from '@/helpers/calendar/days';
import AllDayBand from './AllDayBand';
import {barSizes} from './Bars';
import DayButton from './DayButton';
import DayColumn from './DayColumn';
import {scaleIn} from './gridType';
import Hours from './Hours';
import WeekdayNames from './WeekdayNames';

const GUTTER = 46;
const HOUR_HEIGHT = 54;
const DISC = 32;

/** A day or a week on a time grid. */
export default function TimeView({
    view,
    first,
    items: all,
    size,
    footSpace,
    firstWeekday,
    today,
    topHourRef,
    onOpenDay,
}) {
    const colors = useColors();
    const fontScale = useFontScale();
    const week = weekOf(first, firstWeekday);
    const days = view === 'week' ? week : [first];
    const items = all.filter((item) => touches(item, days[0], days.at(-1)));
    const timed = items.filter((item) => !isBand(item));

    const scale = scaleIn(size.width / week.length, fontScale);
    const gutter = GUTTER * scale;
    const sizes = barSizes((size.width - gutter) / days.length, fontScale);
    const hourHeight = Math.round(HOUR_HEIGHT * Math.max(1, sizes.scale));
    const disc = Math.min(DISC * scale, sizes.columnWidth);
    const indent = view === 'week' && {paddingLeft: gutter};

    return (
        <>
            <WeekdayNames week={week} scale={scale} style={indent} />
            <View style={[styles.row, indent]}>
                {week.map((day, place) => (
                    <DayButton
                        key={place}
                        day={day}
                        size={disc}
                        fontSize={16 * scale}
                        isToday={day === today}
                        isChosen={view === 'day' && day === first}
                        colors={colors}
                        onChoose={onOpenDay}
                        style={{...styles.heading, height: Math.max(TOUCH, disc + 4)}}
                    />
                ))}
            </View>
            <AllDayBand style={{marginLeft: gutter}} {...{days, items, sizes}} />
            <Hours {...{gutter, hourHeight, scale, footSpace, topHourRef}}>
                {days.map((day, place) => (
                    <DayColumn
                        key={place}
                        day={day}
                        items={timed}
                        isToday={day === today}
                        width={sizes.columnWidth}
                        hourHeight={hourHeight}
                        scale={sizes.scale}
                    />
                ))}
            </Hours>
        </>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row'},
    heading: {flex: 1, justifyContent: 'center', borderRadius: radius.control},
});
