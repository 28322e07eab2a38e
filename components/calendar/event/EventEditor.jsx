import {router} from 'expo-router';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import RecipientField from '@/components/compose/RecipientField';
import {Banner, Field, FormError, goBack, Screen, Section, Select, showSnackbar, SwitchRow} from '@/components/ui';
import {changesIn, eventForm, fromForm} from '@/helpers/calendar/eventForm';
import {dayHref} from '@/helpers/calendar/links';
import {refreshEvents} from '@/helpers/calendar/queries';
import {titleOf} from '@/helpers/calendar/wording';
import {isWritable, useLayers} from '@/hooks/calendar/useCalendars';
import {useAccount} from '@/hooks/useAccount';
import {useSubmit, useZodForm} from '@/hooks/useForm';
import {useLeaveGuard} from '@/components/forms/useLeaveGuard';
import {useShortcuts} from '@/hooks/useShortcuts';
import {askScope, isGuest, prepareForReminders} from './eventActions';
import ReminderField from './ReminderField';
import TimeFields from './TimeFields';

const BLAMED = {too_many_attendees: 'attendees', attendee_invalid: 'attendees', event_ends_early: 'end'};

/** Edits `event`, or without one creates an event. `initial` are the form's first values. */
export default function EventEditor({event, initial}) {
    const {t} = useTranslation('calendar');
    const account = useAccount();
    const {calendars, setShown} = useLayers();
    const [newId] = useState(() => crypto.randomUUID());
    const form = useZodForm(eventForm, initial);
    const allDay = useWatch({control: form.control, name: 'allDay'});
    const leave = useLeaveGuard(form.formState.isDirty);
    const calendarWith = (wanted) => calendars.find(({id}) => id === wanted);
    const asGuest = event && isGuest(event, calendarWith(event.calendarId));

    async function update(values) {
        const changes = changesIn(values, event);
        if (Object.keys(changes).length === 0) return void leave(() => goBack('/calendar'));
        const isOfSeries = 'repeat' in changes || 'calendarId' in changes;
        const scope = await askScope(event, {title: t('scope.change'), without: isOfSeries && 'this'});
        return scope && account.api.patch(`/events/${event.id}`, {...changes, scope, recurrenceId: event.recurrenceId});
    }

    async function store(values) {
        const fields = fromForm(values);
        if (fields.reminderMinutes !== null) await prepareForReminders(account, calendarWith(fields.calendarId));
        const saved = await (event ? update(values) : account.api.post('/events', {...fields, id: newId}));
        if (!saved) return;
        setShown(saved.calendarId, true);
        refreshEvents(account);
        showSnackbar(t('saved'));
        leave(() => router.dismissTo(dayHref(fields.start)));
    }
    const save = useSubmit(form, store, BLAMED);
    useShortcuts([{keys: 'mod+enter', label: t('save'), run: save}]);

    const choices = calendars
        .filter(isWritable)
        .map(({id, name, color, workspaceId}) => ({value: id, label: name, color, hint: workspaceId && t('shared')}));
    return (
        <Screen
            scroll
            back="/calendar"
            title={t(event ? 'editEvent' : 'newEvent')}
            actions={[{label: t('save'), primary: true, onPress: save}]}
            footer={<FormError form={form} />}
        >
            {asGuest ? (
                <Banner rounded title={titleOf(event)} message={t('guestHint')} />
            ) : (
                <>
                    <Field form={form} name="title" label={t('fields.title')} autoFocus={!event} />
                    <TimeFields form={form} />
                    <Field form={form} name="location" label={t('fields.location')} />
                    <Section title={t('fields.attendees')} footer={t('attendeesHint')}>
                        <Field form={form} name="attendees" as={RecipientField} label={t('addAttendees')} standalone />
                    </Section>
                </>
            )}
            <Section>
                <Field
                    form={form}
                    name="reminderMinutes"
                    as={ReminderField}
                    icon="notifications-outline"
                    allDay={allDay}
                />
                <Field
                    form={form}
                    name="calendarId"
                    as={Select}
                    row
                    icon="calendar-outline"
                    label={t('fields.calendar')}
                    options={choices}
                />
                <Field
                    form={form}
                    name="private"
                    as={SwitchRow}
                    icon="eye-off-outline"
                    title={t('fields.private')}
                    subtitle={t('privateHint')}
                />
            </Section>
            {!asGuest && <Field form={form} name="description" label={t('fields.description')} multiline />}
        </Screen>
    );
}
