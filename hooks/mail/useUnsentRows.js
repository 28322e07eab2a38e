import {useMemo} from 'react';
import {useLocalDrafts} from '@/hooks/compose/useLocalDrafts';
import {useOutbox} from '@/hooks/compose/useOutbox';
import {useAccount} from '@/hooks/useAccount';

/** The mail of a view that the server does not have, or cannot read. `onDevice` tells such rows from the others. */
export function useUnsentRows(view, mailboxId) {
    const account = useAccount();
    const outbox = useOutbox();
    const drafts = useLocalDrafts();
    const unsent = {outbox, sent: outbox, drafts}[view];
    return useMemo(
        () =>
            (unsent ?? [])
                .filter((row) => view === 'outbox' || row.mailboxId === mailboxId)
                .map((row) => ({names: {}, labelIds: [], ...row, account, onDevice: true})),
        [unsent, view, mailboxId, account],
    );
}
