import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Box, fonts, useColors} from '@/components/ui';
import {isBand} from '@/helpers/calendar/agenda';
import {formatDay, formatShortClock, titleOf} from '@/helpers/calendar/wording';
import {showDayList} from './DayList';
import {GridText, HAS_MOUSE} from './gridParts';
import {scaleIn} from './gridType';
import {labelOf, lookOf, openItem} from './itemLook';

const GAP = 2;
const ROOMY = 96;
const FITS_TIME = 175;
const TIME_WIDTH = 62;

/** How bars are drawn in columns of this width. A finger cannot tell them apart, so it presses their day instead. */
export function barSizes(columnWidth, fontScale) {
    const scale = scaleIn(columnWidth, fontScale);
    const isRoomy = columnWidth >= ROOMY;
    const laneHeight = Math.round((isRoomy ? 17 : 14) * scale) + 5;
    return {columnWidth, laneHeight, scale, isRoomy, arePressable: isRoomy && HAS_MOUSE};
}

/** The result of `layOutBars`, drawn over a row of days from `top` down. */
export default function Bars({layout: {bars, hidden}, days, items, lanes, top, sizes}) {
    const {t} = useTranslation('calendar');
    const colors = useColors();
    const {columnWidth, laneHeight, scale, isRoomy, arePressable} = sizes;
    const height = laneHeight - GAP;
    const shape = {
        position: 'absolute',
        height,
        borderRadius: 4,
        paddingLeft: isRoomy ? 6 : 3,
        paddingRight: isRoomy ? 4 : 2,
        fontFamily: fonts.medium,
        fontSize: (isRoomy ? 12 : 10.5) * scale,
        ...(!isRoomy && {letterSpacing: -0.2}),
    };

    const styleOf = ({lane, first, last}, {ink, box, title}) => ({
        ...shape,
        top: top + lane * laneHeight,
        left: first * columnWidth + GAP,
        width: (last - first + 1) * columnWidth - GAP - 1,
        lineHeight: height - 2 * (box?.borderTopWidth ?? 0),
        color: ink,
        ...box,
        ...title,
    });

    // Keyed by place, so that another period changes the bars instead of making them anew.
    function draw(key, text, style, button) {
        return (
            <GridText
                key={key}
                ellipsizeMode={isRoomy ? 'tail' : 'clip'}
                style={style}
                {...(button || {isSilent: true})}
            >
                {text}
            </GridText>
        );
    }

    function drawItem(bar) {
        const {item, lane, first} = bar;
        const key = `${lane} ${first}`;
        const style = styleOf(bar, lookOf(item, colors));
        const time = columnWidth >= FITS_TIME * scale && !isBand(item) && formatShortClock(item.from);
        const button = arePressable && {label: labelOf(item), onPress: () => openItem(item)};
        if (!time) return draw(key, titleOf(item.event), style, button);
        return [
            draw(key, titleOf(item.event), {...style, paddingRight: TIME_WIDTH * scale}, button),
            draw(`${key} time`, time, {...styleOf(bar, {ink: style.color}), textAlign: 'right', pointerEvents: 'none'}),
        ];
    }

    function drawCount(count, place) {
        if (count === 0) return null;
        const more = isRoomy ? t('moreEvents', {count}) : `+${count}`;
        const style = styleOf({lane: lanes - 1, first: place, last: place}, {ink: colors.muted});
        const button = arePressable && {
            label: `${more}, ${formatDay(days[place])}`,
            onPress: () => showDayList(days[place], items),
        };
        return draw(`${lanes - 1} ${place}`, more, style, button);
    }

    // Day by day, which is the order in which the keyboard reaches them.
    const drawn = days.flatMap((_, place) => [
        ...bars.filter(({first}) => first === place).flatMap(drawItem),
        drawCount(hidden[place], place),
    ]);
    // On Android only a view can let a touch through, and a text cannot.
    return arePressable ? drawn : <Box style={[StyleSheet.absoluteFill, styles.untouchable]}>{drawn}</Box>;
}

const styles = StyleSheet.create({untouchable: {pointerEvents: 'none'}});
