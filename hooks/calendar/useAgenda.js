import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {itemsOf} from '@/helpers/calendar/agenda';
import {spellMonth, startOfMonth} from '@/helpers/calendar/days';
import {agendaQuery, refreshCalendars} from '@/helpers/calendar/queries';
import {useAccount} from '../useAccount';
import {useCalendars, useLayers} from './useCalendars';

const NONE = [];
const LOOK_AHEAD_DELAY = 150;
const prepared = new WeakMap();

function prepare(pages, shown) {
    if (!pages) return NONE;
    const layers = shown.map(({id, color}) => id + color).join();
    if (prepared.get(pages)?.layers !== layers) prepared.set(pages, {layers, items: itemsOf(pages, shown)});
    return prepared.get(pages).items;
}

/** The items around the month of `day`. */
export function useItems(day) {
    const {data} = useQuery(agendaQuery(useAccount(), spellMonth(day)));
    return prepare(data, useLayers().shown);
}

/** Loads the month of `day`, and then those beside it, so that turning to them is instant. */
export function useAgenda(day) {
    const account = useAccount();
    const {shown} = useLayers();
    const first = startOfMonth(day);
    const agenda = useQuery(agendaQuery(account, spellMonth(first)));
    const missing = [agenda, useCalendars()].filter(({data}) => !data);
    const isLoaded = missing.length === 0;

    useEffect(() => {
        if (!isLoaded) return;
        const timer = setTimeout(async () => {
            for (const step of [1, -1]) {
                const query = agendaQuery(account, spellMonth(startOfMonth(first, step)));
                await account.queryClient.prefetchQuery(query);
                prepare(account.queryClient.getQueryData(query.queryKey), shown);
            }
        }, LOOK_AHEAD_DELAY);
        return () => clearTimeout(timer);
    }, [account, first, isLoaded, shown]);

    const error = missing.find((query) => query.error)?.error;
    return {
        isLoading: !isLoaded && !error,
        error,
        refresh: () => refreshCalendars(account),
    };
}
