import {useEffect, useId} from 'react';
import {create} from 'zustand';

/** The ids of the open dialogs and sheets, lowest first. */
export const useOverlays = create(() => ({ids: []}));

/** Counts the caller as an open overlay while it is mounted. */
export function useOverlayId() {
    const id = useId();
    useEffect(() => {
        useOverlays.setState(({ids}) => ({ids: [...ids, id]}));
        return () => useOverlays.setState(({ids}) => ({ids: ids.filter((other) => other !== id)}));
    }, [id]);
    return id;
}
