import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {HOUR} from '@/common/units';
import {fonts, HAIRLINE, useColors} from '@/components/ui';
import {usualStart, wallOf} from '@/helpers/calendar/days';
import {layOutDay} from '@/helpers/calendar/layout';
import {newEventHref} from '@/helpers/calendar/links';
import {describeSpan, formatDay, titleOf} from '@/helpers/calendar/wording';
import {useThisMinute} from '@/hooks/calendar/useClock';
import {showDayList} from './DayList';
import {GridButton, GridText} from './gridParts';
import {typeAt} from './gridType';
import {labelOf, lookOf, openItem} from './itemLook';

const NARROWEST = 44;
const FITS_DETAILS = 64;

const smallType = (scale) => ({...typeAt(scale, 10.5, 13), fontFamily: fonts.medium, letterSpacing: -0.2});

function Block({item, frame, scale, colors}) {
    const look = lookOf(item, colors);
    const isRoomy = frame.width >= FITS_DETAILS * scale;
    const type = isRoomy ? {...typeAt(scale, 12, 15), fontFamily: fonts.semibold} : smallType(scale);
    const lines = Math.max(1, Math.floor((frame.height - 4) / type.lineHeight));
    const details = isRoomy
        ? [describeSpan(item)[1], item.event.location].filter(Boolean).slice(0, Math.floor(lines / 2))
        : [];
    const edge = look.edge && {borderLeftWidth: 3, borderColor: look.edge};
    return (
        <GridButton
            label={labelOf(item, details)}
            onPress={() => openItem(item)}
            style={{...styles.block, ...frame, ...look.box, ...(isRoomy && {...styles.roomy, ...edge})}}
        >
            <GridText
                lines={lines - details.length}
                ellipsizeMode={isRoomy ? 'tail' : 'clip'}
                style={{color: look.ink, ...type, ...look.title}}
            >
                {titleOf(item.event)}
            </GridText>
            {details.map((detail, place) => (
                <GridText key={place} style={{color: look.ink, fontFamily: fonts.regular, ...typeAt(scale, 11, 15)}}>
                    {detail}
                </GridText>
            ))}
        </GridButton>
    );
}

function NowLine({day, hourHeight}) {
    const backgroundColor = useColors().errorFill;
    const top = ((useThisMinute() - day) / HOUR) * hourHeight - 1;
    return (
        <View testID="now-line" style={[styles.now, {top, backgroundColor}]}>
            <View style={[styles.nowDot, {backgroundColor}]} />
        </View>
    );
}

export default function DayColumn({day, items, isToday, width, hourHeight, scale}) {
    const {t} = useTranslation('calendar');
    const colors = useColors();

    // A press by keyboard has no place.
    function addEventAt({nativeEvent}) {
        const y = nativeEvent.locationY ?? (nativeEvent.detail > 0 ? nativeEvent.offsetY : null);
        const halfHour = Math.floor((2 * y) / hourHeight) / 2;
        router.push(newEventHref(y === null ? usualStart(day, wallOf(new Date())) : day + halfHour * HOUR));
    }

    function draw(block, place) {
        const frame = {
            top: (block.top / HOUR) * hourHeight,
            height: ((block.bottom - block.top) / HOUR) * hourHeight - 2,
            left: block.left * (width - 3) + 1,
            width: block.width * (width - 3) - 1,
        };
        if (block.item) return <Block key={place} item={block.item} {...{frame, scale, colors}} />;
        return (
            <GridText
                key={place}
                label={`${t('moreEvents', {count: block.hidden})}, ${formatDay(day)}`}
                onPress={() => showDayList(day, items)}
                ellipsizeMode="clip"
                style={{
                    ...styles.count,
                    ...frame,
                    ...smallType(scale),
                    color: colors.muted,
                    backgroundColor: colors.fill,
                }}
            >
                {`+${block.hidden}`}
            </GridText>
        );
    }

    return (
        <View style={[styles.column, {width, height: 24 * hourHeight, borderColor: colors.divider}]}>
            <GridButton label={t('addOn', {day: formatDay(day)})} onPress={addEventAt} style={styles.free} />
            {layOutDay(items, day, Math.max(2, Math.floor(width / scale / NARROWEST))).map(draw)}
            {isToday && <NowLine day={day} hourHeight={hourHeight} />}
        </View>
    );
}

const styles = StyleSheet.create({
    column: {borderLeftWidth: HAIRLINE},
    block: {position: 'absolute', paddingLeft: 3, paddingTop: 2, borderRadius: 5},
    roomy: {paddingLeft: 5, paddingRight: 3, paddingTop: 3},
    count: {position: 'absolute', borderRadius: 5, textAlign: 'center'},
    free: {width: '100%', height: '100%'},
    now: {position: 'absolute', left: 0, right: 0, height: 2, pointerEvents: 'none'},
    nowDot: {position: 'absolute', left: -5, top: -4, width: 10, height: 10, borderRadius: 5},
});
