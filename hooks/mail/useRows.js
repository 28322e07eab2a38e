import {useMemo} from 'react';
import {useStore} from 'zustand';
import {encryptedIndexOf} from '@/helpers/mail/encrypted/encryptedIndex';
import {fits, folderFilter, mergeLists, ofAccount} from '@/helpers/mail/rows';
import {cachedFolders} from '@/helpers/mail/queries';
import {searchCachedLists, utcOffset} from '@/helpers/mail/search';
import {useOutbox} from '@/hooks/compose/useOutbox';
import {useAccount} from '@/hooks/useAccount';
import {useLists} from './useLists';
import {useEveryMailbox} from './useMailboxes';
import {useConversationsSetting} from './usePreferences';
import {useUnsentRows} from './useUnsentRows';

function searchOnDevice({account, mailboxId, filter}, withCachedLists) {
    const folders = cachedFolders(account, mailboxId);
    const found = [
        ...encryptedIndexOf(account).search(mailboxId, filter.q),
        ...(withCachedLists ? searchCachedLists(account, mailboxId, filter.q) : []),
    ];
    return {
        rows: ofAccount(
            account,
            found.filter((summary) => fits(summary, filter, folders)),
        ),
        hasMore: false,
    };
}

/**
 * The rows of a place: the server's, merged with what only the device has.
 * @param {{typed: string, everywhere: boolean}} search
 */
export function useRows(place, {typed, everywhere}) {
    const account = useAccount();
    const everyMailbox = useEveryMailbox();
    const [conversations] = useConversationsSetting();

    const mailboxes = {inboxes: everyMailbox, outbox: []}[place.view] ?? [{account, mailbox: place.mailbox}];
    const here = {folder: place.view === 'inboxes' ? 'inbox' : place.key, labelId: place.label?.id};
    const served = useLists(
        mailboxes.map((source) => [source.account.id, source.mailbox.id]),
        typed
            ? {...(everywhere ? {folder: 'all'} : here), q: typed, utcOffset: utcOffset()}
            : {...here, ...folderFilter(here.folder, conversations)},
    );
    const unsent = useUnsentRows(typed ? null : place.view, place.mailbox.id);
    const outbox = useOutbox();
    const index = useStore(encryptedIndexOf(account).state, (state) => (typed ? state : null));

    const rows = useMemo(() => {
        // Until the server answers, and when it cannot, the rows at hand stand in for its results.
        const withCachedLists = served.isPending || served.error?.status === 0;
        const found = index ? served.lists.map((list) => searchOnDevice(list, withCachedLists)) : [];
        const merged = mergeLists([...(unsent.length > 0 ? [{rows: unsent}] : []), ...served.lists, ...found]);
        // The server keeps a draft until its send has come through the queue.
        return merged.filter((row) => row.status !== 'draft' || !outbox.some(({id}) => id === row.id));
    }, [served, unsent, outbox, index]);
    return {...served, rows, hasMore: served.lists.some(({hasMore}) => hasMore)};
}
