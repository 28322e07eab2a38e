import {useEffect} from 'react';
import {AT_REST, noteDrawn} from '@/helpers/mail/ahead';
import {listQuery} from '@/helpers/mail/queries';
import {folderFilter} from '@/helpers/mail/rows';
import {useConversationsSetting} from './usePreferences';

/** Fetches the message of a row that stays on the screen, so that it opens at once, and offline too. */
export function useReadAhead(row) {
    useEffect(() => noteDrawn(row), [row]);
}

/** Fetches the Archive and Trash beside a row. Mail that is filed offline can only show in a list that the device has. */
export function useDestinationsAhead(row) {
    const [conversations] = useConversationsSetting();
    const {account, mailboxId} = row ?? {};
    useEffect(() => {
        if (!account) return;
        const fetchList = (folder) =>
            account.queryClient.ensureInfiniteQueryData(
                listQuery(account, mailboxId, folderFilter(folder, conversations)),
            );
        const timer = setTimeout(() => Promise.allSettled(['archive', 'trash'].map(fetchList)), AT_REST);
        return () => clearTimeout(timer);
    }, [account, mailboxId, conversations]);
}
