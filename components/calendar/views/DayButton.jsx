import {fonts} from '@/components/ui';
import {dayOfMonth} from '@/helpers/calendar/days';
import {formatDay} from '@/helpers/calendar/wording';
import {GridButton, GridText} from './gridParts';

function lookOf({isToday, isChosen, isFaint}, colors) {
    if (isToday) return {color: colors.onFill, backgroundColor: colors.primaryFill, fontFamily: fonts.semibold};
    if (isChosen) return {color: colors.primary, backgroundColor: colors.primarySoft, fontFamily: fonts.semibold};
    return isFaint ? {color: colors.muted, fontFamily: fonts.regular} : {color: colors.text, fontFamily: fonts.medium};
}

/** A day's number, on a disc of `size` if it is today or chosen. A screen reader hears `note` after the date. */
export default function DayButton({day, note, size, fontSize, colors, onChoose, tabIndex, style, ...marks}) {
    const disc = {width: size, lineHeight: size, borderRadius: size / 2, textAlign: 'center'};
    return (
        <GridButton
            label={note ? `${formatDay(day)}, ${note}` : formatDay(day)}
            tabIndex={tabIndex}
            onPress={() => onChoose(day)}
            style={{alignItems: 'center', ...style}}
        >
            <GridText ellipsizeMode="clip" style={{fontSize, ...disc, ...lookOf(marks, colors)}}>
                {dayOfMonth(day)}
            </GridText>
        </GridButton>
    );
}
