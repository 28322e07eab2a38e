import {useTranslation} from 'react-i18next';
import {fonts, useColors} from '@/components/ui';
import {isBand} from '@/helpers/calendar/agenda';
import {formatDay, formatShortClock, titleOf} from '@/helpers/calendar/wording';
import {showDayList} from './DayList';
import {GridButton, GridText} from './gridParts';
import {labelOf, lookOf, openItem} from './itemLook';

const GAP = 2;
const ROOMY = 96;
const FITS_TIME = 175;

export const laneHeightFor = (columnWidth, fontScale) => Math.round((columnWidth < ROOMY ? 14 : 17) * fontScale) + 5;

/** The result of `layOutBars`, drawn over a row of days from `top` down. */
export default function Bars({layout: {bars, hidden}, days, items, lanes, top, columnWidth, laneHeight}) {
    const {t} = useTranslation('calendar');
    const colors = useColors();
    const isRoomy = columnWidth >= ROOMY;
    const shape = {
        position: 'absolute',
        flexDirection: 'row',
        alignItems: 'center',
        height: laneHeight - GAP,
        borderRadius: 4,
        gap: 4,
        paddingLeft: isRoomy ? 6 : 3,
        paddingRight: isRoomy ? 4 : 2,
    };
    const type = {
        fontFamily: fonts.medium,
        ...(isRoomy ? {fontSize: 12, lineHeight: 16} : {fontSize: 10.5, lineHeight: 14, letterSpacing: -0.2}),
    };

    // Keyed by place, so that turning the page changes the bars instead of making them anew.
    function draw({lane, first, last}, look, {title, aside, ...props}) {
        const place = {
            top: top + lane * laneHeight,
            left: first * columnWidth + GAP,
            width: (last - first + 1) * columnWidth - GAP - 1,
        };
        const ink = {color: look.ink, ...type, ...look.title};
        return (
            <GridButton key={`${lane} ${first}`} style={{...shape, ...place, ...look.box}} {...props}>
                <GridText ellipsizeMode={isRoomy ? 'tail' : 'clip'} style={{flex: 1, ...ink}}>
                    {title}
                </GridText>
                {aside && <GridText style={ink}>{aside}</GridText>}
            </GridButton>
        );
    }

    function drawItem(bar) {
        const {item} = bar;
        const aside = columnWidth >= FITS_TIME && !isBand(item) && formatShortClock(item.from);
        const label = labelOf(item, aside ? [aside] : []);
        return draw(bar, lookOf(item, colors), {
            label,
            title: titleOf(item.event),
            aside,
            onPress: () => openItem(item),
        });
    }

    function drawCount(count, place) {
        if (count === 0) return null;
        const more = t('moreEvents', {count});
        return draw(
            {lane: lanes - 1, first: place, last: place},
            {ink: colors.muted},
            {
                label: `${more}, ${formatDay(days[place])}`,
                title: isRoomy ? more : `+${count}`,
                onPress: () => showDayList(days[place], items),
            },
        );
    }

    return [...bars.map(drawItem), ...hidden.map(drawCount)];
}
