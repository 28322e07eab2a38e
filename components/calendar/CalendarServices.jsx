import {useQuery} from '@tanstack/react-query';
import {router} from 'expo-router';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {showError, showSnackbar} from '@/components/ui';
import {refreshCalendars, refreshEvents, remindersQuery} from '@/helpers/calendar/queries';
import {announceReminders} from '@/helpers/calendar/reminders';
import {useAccount, useIsCurrentAccount} from '@/hooks/useAccount';
import {useRealtime} from '@/hooks/useRealtime';

/** Keeps an account's calendars current, and its reminders scheduled on the device. */
export default function CalendarServices() {
    const {t} = useTranslation('calendar');
    const account = useAccount();
    const isCurrent = useIsCurrentAccount();

    useRealtime('connect', () => refreshCalendars(account));
    useRealtime('resources:changed', ({kind}) => kind === 'calendar' && refreshCalendars(account));
    useRealtime('changed', ({kind}) => kind === 'calendar' && refreshEvents(account));
    useRealtime('event:invite', ({eventId}) => {
        const action = {label: t('open'), onPress: () => router.push(`/event/${eventId}`)};
        if (isCurrent) showSnackbar(t('invitation.arrived'), {action});
    });

    // Scheduled again with each answer, even an unchanged one: notifications may have been allowed meanwhile.
    const {data: reminders, dataUpdatedAt} = useQuery(remindersQuery(account));
    useEffect(() => {
        if (reminders) announceReminders(account, reminders).catch(showError);
    }, [account, reminders, dataUpdatedAt]);
    return null;
}
