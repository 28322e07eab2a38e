import {DAY} from '@/common/units';
import {spellDay, startOfMonth, WEEK} from './days';

// The weeks that reach into a month, in whichever zone the device is.
const AROUND_MONTH = WEEK + DAY;

export const calendarsQuery = ({api}) => ({
    queryKey: ['calendars'],
    queryFn: async ({signal}) => (await api.get('/calendars', {signal})).items,
});

/** All that the day, week and month views of a month (`2027-03`) show, so that seeing one keeps all for offline. */
export const agendaQuery = ({api}, month) => ({
    queryKey: ['events', 'agenda', month],
    // Comparing thousands of rows takes longer than drawing the few that show.
    structuralSharing: false,
    async queryFn() {
        const first = Date.parse(`${month}-01`);
        const params = {from: spellDay(first - AROUND_MONTH), to: spellDay(startOfMonth(first, 1) + AROUND_MONTH)};
        const pages = [];
        do pages.push(await api.get('/agenda', {params: {...params, cursor: pages.at(-1)?.nextCursor}}));
        while (pages.at(-1).nextCursor);
        return pages;
    },
});

export const eventQuery = ({api}, id, recurrenceId = null) => ({
    queryKey: ['events', 'one', id, recurrenceId],
    queryFn: ({signal}) => api.get(`/events/${encodeURIComponent(id)}`, {params: {recurrenceId}, signal}),
});

/** The user's own copy of the event that a mail is about, or null. */
export const copyQuery = ({api}, {uid, recurrenceId}) => ({
    queryKey: ['events', 'copy', uid, recurrenceId],
    queryFn: () =>
        api
            .get('/invitations/event', {params: {uid, recurrenceId}})
            .catch((error) => (error.status === 404 ? null : Promise.reject(error))),
});

export const remindersQuery = ({api}) => ({
    queryKey: ['events', 'reminders'],
    queryFn: async () => (await api.get('/reminders')).items,
});

export const refreshEvents = ({queryClient}) => queryClient.invalidateQueries({queryKey: ['events']});

export function refreshCalendars(account) {
    refreshEvents(account);
    return account.queryClient.invalidateQueries({queryKey: ['calendars']});
}
