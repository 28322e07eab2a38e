import {fonts} from '@/components/ui';
import {dayOfMonth} from '@/helpers/calendar/days';
import {formatDay} from '@/helpers/calendar/wording';
import {GridButton, GridText} from './gridParts';

// Seven days must fit side by side on the smallest phone.
export const MOST_GRID_SCALE = 1.3;

function lookOf({isToday, isChosen, isFaint}, colors) {
    if (isToday) return {color: colors.onFill, backgroundColor: colors.primaryFill, fontFamily: fonts.semibold};
    if (isChosen) return {color: colors.primary, backgroundColor: colors.primarySoft, fontFamily: fonts.semibold};
    return isFaint ? {color: colors.muted, fontFamily: fonts.regular} : {color: colors.text, fontFamily: fonts.medium};
}

/** A day's number, on a disc of `size` if it is today or chosen. */
export default function DayButton({day, size, colors, onChoose, tabIndex, style, ...marks}) {
    const disc = {minWidth: size, lineHeight: size, borderRadius: size / 2, overflow: 'hidden', textAlign: 'center'};
    return (
        <GridButton
            label={formatDay(day)}
            tabIndex={tabIndex}
            onPress={() => onChoose(day)}
            style={{alignItems: 'center', ...style}}
        >
            <GridText
                mostScale={MOST_GRID_SCALE}
                style={{fontSize: size > 30 ? 16 : 13, ...disc, ...lookOf(marks, colors)}}
            >
                {dayOfMonth(day)}
            </GridText>
        </GridButton>
    );
}
