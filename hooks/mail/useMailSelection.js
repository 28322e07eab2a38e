import {useEffect, useState} from 'react';
import {showError} from '@/helpers/notices';
import {useSelection} from '@/hooks/useSelection';

/** A selection whose `selectAll` also takes the rows that were not loaded yet, ticking them as they come. */
export function useMailSelection({rows, hasMore, loadAll}) {
    const selection = useSelection(rows);
    // `stage` goes from 'loading' through 'loaded' to 'ticked'. Another search has another `loadAll`.
    const [whole, setWhole] = useState(null);
    const isWanted = whole?.loadAll === loadAll && selection.ids?.size > 0;
    const isGrowing = isWanted && whole.stage !== 'ticked';

    if (whole && !isWanted) setWhole(null);
    if (isGrowing && selection.rows.length < rows.length) selection.selectAll();
    if (isGrowing && whole.stage === 'loaded') setWhole({loadAll, stage: 'ticked'});

    useEffect(() => {
        if (!isWanted) return;
        const stopper = new AbortController();
        const settle = (state) => stopper.signal.aborted || setWhole(state);
        loadAll(stopper.signal).then(
            () => settle({loadAll, stage: 'loaded'}),
            (error) => {
                showError(error);
                settle(null);
            },
        );
        return () => stopper.abort();
    }, [isWanted, loadAll]);

    return {
        ...selection,
        isGrowing,
        /** Whether the list is longer than can be selected at once. */
        isCut: isWanted && !isGrowing && hasMore,
        hasAll: selection.rows.length === rows.length && (isWanted || !hasMore),
        selectAll() {
            selection.selectAll();
            if (hasMore && !isWanted) setWhole({loadAll, stage: 'loading'});
        },
    };
}
