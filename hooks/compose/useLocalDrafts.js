import {useMemo, useSyncExternalStore} from 'react';
import {draftRecords} from '@/helpers/compose/localDrafts';
import {useAccount} from '@/hooks/useAccount';

const rowsOf = (account) =>
    draftRecords(account).flatMap(({place, row}) => (row ? {id: place.id, ...row, status: 'draft'} : []));

/** The drafts that this device has a copy of, as rows of a list, under their ids on the server. */
export function useLocalDrafts() {
    const account = useAccount();
    // As text, which stays equal while other things in the store change.
    const rows = useSyncExternalStore(account.store.subscribe, () => JSON.stringify(rowsOf(account)));
    return useMemo(() => JSON.parse(rows), [rows]);
}
