import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {createStore, useStore} from 'zustand';
import AccountScope from '@/components/shell/AccountScope';
import {Dialog, Loading, present, ProgressBar} from '@/components/ui';

// Work that ends sooner would only make the dialog flash.
const NOTICEABLE_WAIT = 400;

function InAccount({account, Component, ...props}) {
    return (
        <AccountScope account={account}>
            <Component {...props} />
        </AccountScope>
    );
}

/** As the kit's `present`, for a dialog that reads the account's data. */
export const presentFor = (account, Component, props) => present(InAccount, {account, Component, ...props});

function Progress({title, state, stopper, onDone}) {
    const {t} = useTranslation();
    const {progress, isOver} = useStore(state);
    useEffect(() => {
        if (isOver) onDone();
    }, [isOver, onDone]);

    return (
        <Dialog title={title} actions={[{label: t('cancel'), onPress: () => stopper.abort()}]}>
            {progress > 0 && progress < 1 ? <ProgressBar value={progress} label={title} /> : <Loading />}
        </Dialog>
    );
}

/** Runs `work({signal, onProgress})`, and shows its progress with a Cancel button if it takes a while. */
export async function withProgress(title, work) {
    const state = createStore(() => ({progress: 0, isOver: false}));
    const stopper = new AbortController();
    const timer = setTimeout(() => present(Progress, {title, state, stopper}), NOTICEABLE_WAIT);
    try {
        return await work({signal: stopper.signal, onProgress: (progress) => state.setState({progress})});
    } finally {
        clearTimeout(timer);
        state.setState({isOver: true});
    }
}
