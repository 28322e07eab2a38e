import {useSyncExternalStore} from 'react';
import {DAY, MINUTE, SECOND} from '@/common/units';
import {wallOf} from '@/helpers/calendar/days';

function everyFewSeconds(tick) {
    const timer = setInterval(tick, 5 * SECOND);
    return () => clearInterval(timer);
}

const useWallClock = (step) =>
    useSyncExternalStore(everyFewSeconds, () => Math.floor(wallOf(new Date()) / step) * step);

export const useToday = () => useWallClock(DAY);
export const useThisMinute = () => useWallClock(MINUTE);
