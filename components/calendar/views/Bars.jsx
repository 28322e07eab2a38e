import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Text, Touchable, useColors} from '@/components/ui';
import {isBand} from '@/helpers/calendar/agenda';
import {formatDay, formatShortClock, titleOf} from '@/helpers/calendar/wording';
import {showDayList} from './DayList';
import {labelOf, lookOf, openItem} from './itemLook';

const GAP = 2;
const ROOMY = 96;
const FITS_TIME = 140;

export const laneHeightFor = (columnWidth, fontScale) => Math.round((columnWidth < ROOMY ? 14 : 17) * fontScale) + 5;

/** The result of `layOutBars`, drawn over a row of days from `top` down. */
export default function Bars({layout: {bars, hidden}, days, items, lanes, top, columnWidth, laneHeight}) {
    const {t} = useTranslation('calendar');
    const colors = useColors();
    const isRoomy = columnWidth >= ROOMY;
    const frame = ({lane, first, last}) => ({
        top: top + lane * laneHeight,
        left: first * columnWidth + GAP,
        width: (last - first + 1) * columnWidth - GAP - 1,
        height: laneHeight - GAP,
    });
    const shape = [styles.bar, isRoomy && styles.roomy];

    // Keyed by place, so that turning the page changes the bars instead of making them anew.
    function drawBar(bar) {
        const {item, lane, first} = bar;
        const look = lookOf(item, colors);
        const time = columnWidth >= FITS_TIME && !isBand(item) && formatShortClock(item.from);
        return (
            <Touchable
                key={`${lane} ${first}`}
                label={labelOf(item, time ? [time] : [])}
                onPress={() => openItem(item)}
                style={[shape, frame(bar), look.box]}
            >
                <Text
                    variant="caption"
                    weight="medium"
                    color={look.ink}
                    numberOfLines={1}
                    style={[!isRoomy && styles.small, look.title]}
                >
                    {titleOf(item.event)}
                </Text>
                {time && (
                    <Text variant="caption" color={look.ink} style={styles.time}>
                        {time}
                    </Text>
                )}
            </Touchable>
        );
    }

    const drawCount = (count, place) =>
        count > 0 && (
            <Touchable
                key={`${lanes - 1} ${place}`}
                label={`${t('moreEvents', {count})}, ${formatDay(days[place])}`}
                onPress={() => showDayList(days[place], items)}
                style={[shape, frame({lane: lanes - 1, first: place, last: place})]}
            >
                <Text
                    variant="caption"
                    weight="medium"
                    color="muted"
                    numberOfLines={1}
                    style={!isRoomy && styles.small}
                >
                    {isRoomy ? t('moreEvents', {count}) : `+${count}`}
                </Text>
            </Touchable>
        );

    return [...bars.map(drawBar), ...hidden.map(drawCount)];
}

const styles = StyleSheet.create({
    bar: {
        position: 'absolute',
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 3,
        borderRadius: 4,
        overflow: 'hidden',
    },
    roomy: {paddingLeft: 6, paddingRight: 4, gap: 4},
    small: {fontSize: 10.5, lineHeight: 14, letterSpacing: -0.2},
    time: {marginLeft: 'auto', flexShrink: 0, fontSize: 11},
});
