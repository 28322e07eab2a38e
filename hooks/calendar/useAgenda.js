import {useQuery} from '@tanstack/react-query';
import {useIsFocused} from 'expo-router';
import {useCallback, useEffect, useRef} from 'react';
import {itemsOf} from '@/helpers/calendar/agenda';
import {spellMonth, startOfMonth} from '@/helpers/calendar/days';
import {agendaQuery, refreshCalendars} from '@/helpers/calendar/queries';
import {useAccount} from '../useAccount';
import {useAfterPaint} from './useAfterPaint';
import {useCalendars, useLayers} from './useCalendars';

const NONE = [];
const prepared = new WeakMap();

function prepare(pages, shown) {
    if (!pages) return NONE;
    const layers = shown.map(({id, color}) => id + color).join();
    if (prepared.get(pages)?.layers !== layers) prepared.set(pages, {layers, items: itemsOf(pages, shown)});
    return prepared.get(pages).items;
}

/** The items around the month of `day`, as far as `useAgenda` has loaded them. */
export function useItems(day) {
    const {data} = useQuery({...agendaQuery(useAccount(), spellMonth(day)), enabled: false});
    return prepare(data, useLayers().shown);
}

/** Loads the months beside that of `day`, and one further in the direction in which the user is turning. */
export function useLookAhead(day, isReady) {
    const account = useAccount();
    const month = useAfterPaint(startOfMonth(day), useIsFocused() && isReady);
    const previous = useRef(month);
    useEffect(() => {
        if (month === undefined) return;
        const direction = Math.sign(month - (previous.current ?? month));
        previous.current = month;
        for (const step of direction ? [direction, 2 * direction, -direction] : [1, -1]) {
            account.queryClient.prefetchQuery(agendaQuery(account, spellMonth(startOfMonth(month, step))));
        }
    }, [account, month]);
}

/** Loads the month of `day`. */
export function useAgenda(day) {
    const account = useAccount();
    const agenda = useQuery(agendaQuery(account, spellMonth(day)));
    const missing = [agenda, useCalendars()].filter(({data}) => !data);
    const isLoaded = missing.length === 0;

    const error = missing.find((query) => query.error)?.error;
    return {
        isLoading: !isLoaded && !error,
        error,
        refresh: useCallback(() => refreshCalendars(account), [account]),
    };
}
