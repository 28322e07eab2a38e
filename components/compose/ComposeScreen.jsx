import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState, goBack, Loading, Screen} from '@/components/ui';
import {beginDraft} from '@/helpers/compose/begin';
import {useAccount} from '@/hooks/useAccount';
import ComposeForm from './ComposeForm';

/** Opens the draft that `params` ask for. They are read once: the route changes when the draft is first saved. */
export default function ComposeScreen({params}) {
    const {t} = useTranslation('compose');
    const account = useAccount();
    const [attempt, setAttempt] = useState(1);
    const [{begun, error}, setState] = useState({});

    const begin = useEffectEvent(() =>
        beginDraft(account, params).then(
            (begun) => setState({begun}),
            (error) => (error.code === 'cancelled' ? goBack() : setState({error})),
        ),
    );
    useEffect(() => void begin(), [attempt]);

    function retry() {
        setState({});
        setAttempt(attempt + 1);
    }

    if (begun) return <ComposeForm {...begun} />;
    return (
        <Screen plain pageTitle={t('titles.new')}>
            {error ? <ErrorState error={error} onRetry={retry} /> : <Loading />}
        </Screen>
    );
}
