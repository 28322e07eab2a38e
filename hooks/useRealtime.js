import {useEffect, useEffectEvent} from 'react';
import {useAccount} from './useAccount';

export function useRealtime(event, handler) {
    const {realtime} = useAccount();
    const handle = useEffectEvent(handler);
    useEffect(() => realtime.on(event, (payload) => handle(payload)), [realtime, event]);
}
