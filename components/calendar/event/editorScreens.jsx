import {useLocalSearchParams} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {parseTime} from '@/common/calendar/times';
import WhenLoaded from '@/components/forms/WhenLoaded';
import {usualStart, wallOf} from '@/helpers/calendar/days';
import {blankForm, toForm} from '@/helpers/calendar/eventForm';
import {isWritable, useCalendars, useLayers} from '@/hooks/calendar/useCalendars';
import {useToday} from '@/hooks/calendar/useClock';
import {useRoutedEvent} from '@/hooks/calendar/useRoutedEvent';
import EventEditor from './EventEditor';

export function NewEventScreen() {
    const {t} = useTranslation('calendar');
    const {start = ''} = useLocalSearchParams();
    const today = useToday();
    const {shown} = useLayers();
    const wall = parseTime(start)?.wall ?? usualStart(today, wallOf(new Date()));
    return (
        <WhenLoaded query={useCalendars()} title={t('newEvent')} back="/calendar">
            {([personal]) => <EventEditor initial={blankForm((shown.find(isWritable) ?? personal).id, wall)} />}
        </WhenLoaded>
    );
}

/** The editor keeps the event as it was when it opened, so that what is typed survives whatever happens to it. */
export function EditEventScreen() {
    const {t} = useTranslation('calendar');
    const query = useRoutedEvent();
    const [opened, setOpened] = useState(query.data);
    if (!opened && query.data) setOpened(query.data);
    return (
        <WhenLoaded query={{...query, data: opened}} title={t('editEvent')} back="/calendar">
            {(event) => <EventEditor event={event} initial={toForm(event)} />}
        </WhenLoaded>
    );
}
