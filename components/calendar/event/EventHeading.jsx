import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {namedZone, toWall} from '@/common/calendar/zones';
import {space, Text, useTint} from '@/components/ui';
import {localWall} from '@/helpers/calendar/days';
import {zoneNameOf} from '@/helpers/calendar/eventForm';
import {describeRepeat, describeSpan, formatClock, titleOf} from '@/helpers/calendar/wording';

function Times({event}) {
    const {t} = useTranslation('calendar');
    const from = localWall(event.start);
    const zone = !event.allDay && zoneNameOf(event) && namedZone(zoneNameOf(event));
    const ownStart = zone ? toWall(zone, Date.parse(event.start)) : from;
    const notes = [
        ownStart !== from &&
            t('startsThere', {time: formatClock(ownStart), place: zone.name.split('/').at(-1).replaceAll('_', ' ')}),
        event.repeat && describeRepeat(event.repeat, ownStart, zone),
    ];
    return (
        <>
            <Text>{describeSpan({from, to: localWall(event.end)}, event.allDay).join('\n')}</Text>
            {notes.filter(Boolean).map((note) => (
                <Text key={note} variant="callout" color="muted">
                    {note}
                </Text>
            ))}
        </>
    );
}

/** An event's title and times, beside its calendar's colour. */
export default function EventHeading({event, color, cancelled, variant = 'title', children}) {
    return (
        <View style={styles.heading}>
            <View style={[styles.edge, {backgroundColor: useTint(color).solid}]} />
            <View style={styles.texts}>
                <Text heading selectable variant={variant} style={[styles.title, cancelled && styles.struck]}>
                    {titleOf(event)}
                </Text>
                {event.start && <Times event={event} />}
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: {flexDirection: 'row', gap: space.md},
    edge: {width: 4, borderRadius: 2},
    texts: {flex: 1, gap: space.xs},
    title: {textAlign: 'left'},
    struck: {textDecorationLine: 'line-through'},
});
