import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {allows} from '@/common/workspaces/rights';
import {calendarsQuery} from '@/helpers/calendar/queries';
import {useAccount} from '../useAccount';
import {useStored} from '../useStored';

const NONE = [];

export const useCalendars = () => useQuery(calendarsQuery(useAccount()));

export const isWritable = (calendar) => allows(calendar?.right, 'write');

/** Which calendars this device overlays. The hidden ones are remembered, so that a new one shows. */
export function useLayers() {
    const calendars = useCalendars().data ?? NONE;
    const [hiddenIds, setHiddenIds] = useStored('calendar.hidden.v1', NONE);
    const shown = useMemo(() => calendars.filter(({id}) => !hiddenIds.includes(id)), [calendars, hiddenIds]);
    const setShown = (id, on) => setHiddenIds([...hiddenIds.filter((other) => other !== id), ...(on ? [] : [id])]);
    return {calendars, shown, setShown};
}
