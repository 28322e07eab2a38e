import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {HOUR} from '@/common/units';
import {HAIRLINE, Text, Touchable, useColors, useFontScale} from '@/components/ui';
import {usualStart, wallOf} from '@/helpers/calendar/days';
import {layOutDay} from '@/helpers/calendar/layout';
import {newEventHref} from '@/helpers/calendar/links';
import {describeSpan, formatDay, titleOf} from '@/helpers/calendar/wording';
import {useThisMinute} from '@/hooks/calendar/useClock';
import {showDayList} from './DayList';
import {labelOf, lookOf, openItem} from './itemLook';

const NARROWEST = 44;
const FITS_DETAILS = 64;
const LINE_HEIGHT = 15;

function Block({item, frame}) {
    const look = lookOf(item, useColors());
    const lines = Math.max(1, Math.floor((frame.height - 4) / (LINE_HEIGHT * useFontScale())));
    const isRoomy = frame.width >= FITS_DETAILS;
    const details = isRoomy
        ? [describeSpan(item)[1], item.event.location].filter(Boolean).slice(0, Math.floor(lines / 2))
        : [];
    return (
        <Touchable
            label={labelOf(item, details)}
            onPress={() => openItem(item)}
            style={[styles.block, isRoomy && styles.roomy, frame, look.box]}
        >
            {look.edge && isRoomy && <View style={[styles.edge, {backgroundColor: look.edge}]} />}
            <Text
                variant="caption"
                weight={isRoomy ? 'semibold' : 'medium'}
                color={look.ink}
                numberOfLines={lines - details.length}
                style={[styles.line, !isRoomy && styles.small, look.title]}
            >
                {titleOf(item.event)}
            </Text>
            {details.map((detail, place) => (
                <Text
                    key={place}
                    variant="caption"
                    color={look.ink}
                    numberOfLines={1}
                    style={[styles.line, styles.detail]}
                >
                    {detail}
                </Text>
            ))}
        </Touchable>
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

export default function DayColumn({day, items, isToday, width, hourHeight}) {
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
        if (block.item) return <Block key={place} item={block.item} frame={frame} />;
        return (
            <Touchable
                key={place}
                label={`${t('moreEvents', {count: block.hidden})}, ${formatDay(day)}`}
                onPress={() => showDayList(day, items)}
                style={[styles.block, styles.count, frame, {backgroundColor: colors.fill}]}
            >
                <Text variant="caption" weight="medium" color="muted" center style={styles.small}>
                    {`+${block.hidden}`}
                </Text>
            </Touchable>
        );
    }

    return (
        <View style={[styles.column, {width, height: 24 * hourHeight, borderColor: colors.divider}]}>
            <Pressable
                role="button"
                aria-label={t('addOn', {day: formatDay(day)})}
                onPress={addEventAt}
                style={({pressed}) => [StyleSheet.absoluteFill, pressed && {backgroundColor: colors.hover}]}
            />
            {layOutDay(items, day, Math.max(2, Math.floor(width / NARROWEST))).map(draw)}
            {isToday && <NowLine day={day} hourHeight={hourHeight} />}
        </View>
    );
}

const styles = StyleSheet.create({
    column: {borderLeftWidth: HAIRLINE},
    block: {position: 'absolute', paddingLeft: 3, paddingTop: 2, borderRadius: 5, overflow: 'hidden'},
    roomy: {paddingLeft: 8, paddingRight: 3, paddingTop: 3},
    count: {paddingLeft: 0},
    edge: {position: 'absolute', left: 0, top: 0, bottom: 0, width: 3},
    line: {lineHeight: LINE_HEIGHT, textAlign: 'left'},
    detail: {fontSize: 11},
    small: {fontSize: 10.5, lineHeight: 13, letterSpacing: -0.2, wordWrap: 'normal'},
    now: {position: 'absolute', left: 0, right: 0, height: 2, pointerEvents: 'none'},
    nowDot: {position: 'absolute', left: -5, top: -4, width: 10, height: 10, borderRadius: 5},
});
