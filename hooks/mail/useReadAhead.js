import {useEffect} from 'react';
import {useStore} from 'zustand';
import {lockState} from '@/helpers/keys/lock';
import {fetchAhead} from '@/helpers/mail/content';
import {prepareFrame} from '@/helpers/mail/frames';
import {listQuery} from '@/helpers/mail/queries';
import {folderFilter} from '@/helpers/mail/rows';
import {useConversationsSetting} from './usePreferences';

const FIRST_SCREEN = 10;
const AFTER_DRAWING = 600;

/** Mail that is archived or deleted offline can only show in a list that the device has. */
function fetchDestinations({account, mailboxId}, conversations) {
    const queries = ['archive', 'trash'].map((folder) =>
        listQuery(account, mailboxId, folderFilter(folder, conversations)),
    );
    return Promise.allSettled(queries.map((query) => account.queryClient.ensureInfiniteQueryData(query)));
}

/** Fetches the messages at the top of a list, so that they open at once, and offline too. */
export function useReadAhead(rows, enabled) {
    const [conversations] = useConversationsSetting();
    const unlockedIds = useStore(lockState, (state) => state.unlockedIds);
    useEffect(() => {
        if (!enabled || rows.length === 0) return;
        const timer = setTimeout(async () => {
            prepareFrame();
            for (const row of rows.slice(0, FIRST_SCREEN)) await fetchAhead(row);
            await fetchDestinations(rows[0], conversations);
        }, AFTER_DRAWING);
        return () => clearTimeout(timer);
    }, [rows, enabled, conversations, unlockedIds]);
}
