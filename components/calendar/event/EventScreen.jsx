import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, goBack, Icon, ListRow, QueryState, Screen, Section, space} from '@/components/ui';
import {eventHref} from '@/helpers/calendar/links';
import {describeReminder} from '@/helpers/calendar/wording';
import {isWritable, useCalendars} from '@/hooks/calendar/useCalendars';
import {useRoutedEvent} from '@/hooks/calendar/useRoutedEvent';
import {useAccount} from '@/hooks/useAccount';
import {useShortcuts} from '@/hooks/useShortcuts';
import AnswerButtons from './AnswerButtons';
import Attendees from './Attendees';
import {answerEvent, deleteEvent, retryMail} from './eventActions';
import EventHeading from './EventHeading';
import LinkedText from './LinkedText';

function Place({icon, location}) {
    return (
        <View style={styles.place}>
            <Icon name={icon} color="primary" />
            <LinkedText text={location} style={styles.fill} />
        </View>
    );
}

function EventDetail({event, calendar}) {
    const {t} = useTranslation('calendar');
    const account = useAccount();
    const mayAnswer = event.myStatus && !event.cancelled && isWritable(calendar);
    return (
        <>
            {event.cancelled && <Banner rounded tone="warning" message={t('errors.event_cancelled')} />}
            {event.undelivered?.length > 0 && (
                <Banner
                    rounded
                    tone="error"
                    title={t('undelivered', {count: event.undelivered.length})}
                    action={isWritable(calendar) && {label: t('retry'), onPress: () => retryMail(account, event)}}
                />
            )}
            <Section padded>
                <EventHeading event={event} color={calendar?.color} cancelled={event.cancelled} />
                {mayAnswer && (
                    <AnswerButtons status={event.myStatus} onAnswer={(status) => answerEvent(account, event, status)} />
                )}
            </Section>
            <Section>
                {event.location && <Place icon="location-outline" location={event.location} />}
                {calendar && (
                    <ListRow
                        icon="calendar-outline"
                        title={calendar.name}
                        subtitle={!isWritable(calendar) && t('readOnly')}
                    />
                )}
                {event.reminderMinutes !== null && (
                    <ListRow
                        icon="notifications-outline"
                        title={describeReminder(event.reminderMinutes, event.allDay)}
                    />
                )}
                {event.private && (
                    <ListRow icon="eye-off-outline" title={t('fields.private')} subtitle={t('privateHint')} />
                )}
            </Section>
            {Boolean(event.description) && (
                <Section padded title={t('fields.description')}>
                    <LinkedText text={event.description} />
                </Section>
            )}
            <Attendees event={event} />
        </>
    );
}

export default function EventScreen() {
    const {t} = useTranslation('calendar');
    const account = useAccount();
    const query = useRoutedEvent();
    const event = query.data;
    const calendar = useCalendars().data?.find(({id}) => id === event?.calendarId);

    const edit = () => router.push(eventHref(event, '/edit'));
    const remove = async () => (await deleteEvent(account, event, calendar)) && goBack('/calendar');
    const mayEdit = isWritable(calendar) && !event.cancelled;
    useShortcuts([mayEdit && {keys: 'e', label: t('editEvent'), run: edit}]);
    const actions = [
        isWritable(calendar) && {icon: 'trash-outline', label: t('deleteEvent'), onPress: remove},
        mayEdit && {label: t('edit'), onPress: edit},
    ];

    return (
        <Screen scroll back="/calendar" title={t('event')} actions={actions}>
            <QueryState query={query}>{() => <EventDetail event={event} calendar={calendar} />}</QueryState>
        </Screen>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1, textAlign: 'left'},
    place: {flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingVertical: 13},
});
