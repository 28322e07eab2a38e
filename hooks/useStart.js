import {useEffect} from 'react';
import {create} from 'zustand';
import {startApp} from '@/helpers/start';

const useStartState = create(() => ({status: null}));

export function start() {
    useStartState.setState({status: 'pending'});
    startApp().then(
        () => useStartState.setState({status: 'done'}),
        () => useStartState.setState({status: 'failed'}),
    );
}

/** Starts the app once. @returns {'pending' | 'done' | 'failed'} */
export function useStart() {
    useEffect(() => {
        if (!useStartState.getState().status) start();
    }, []);
    return useStartState().status ?? 'pending';
}
