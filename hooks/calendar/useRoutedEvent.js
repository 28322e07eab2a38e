import {useQuery} from '@tanstack/react-query';
import {useLocalSearchParams} from 'expo-router';
import {useMemo} from 'react';
import {isGone} from '@/helpers/api/errors';
import {findInAgenda} from '@/helpers/calendar/agenda';
import {agendaQuery, eventQuery} from '@/helpers/calendar/queries';
import {useAccount} from '../useAccount';

/** The occurrence that the route names, as a query. Its month's agenda stands in while that is the newer answer. */
export function useRoutedEvent() {
    const {id, recurrenceId, month} = useLocalSearchParams();
    const account = useAccount();
    const {data, dataUpdatedAt, error, refetch} = useQuery(eventQuery(account, id, recurrenceId));
    const agenda = useQuery({...agendaQuery(account, month), enabled: false});
    const isBehind = agenda.dataUpdatedAt > dataUpdatedAt && !isGone(error);

    const event = useMemo(() => {
        const listed = isBehind && findInAgenda(agenda.data, id, recurrenceId);
        return listed ? {...data, ...listed, cancelled: false} : data;
    }, [agenda.data, data, id, isBehind, recurrenceId]);
    return {data: event, error, refetch};
}
