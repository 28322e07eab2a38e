import {router} from 'expo-router';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {allows} from '@/common/workspaces/rights';
import {openOutboxRow} from '@/components/compose/outboxActions';
import SendingProgress from '@/components/compose/SendingProgress';
import {Fab, List, Screen, useWide} from '@/components/ui';
import {idsOf} from '@/helpers/mail/rows';
import {useMailSelection} from '@/hooks/mail/useMailSelection';
import {useSwipeSetting} from '@/hooks/mail/usePreferences';
import {useDestinationsAhead} from '@/hooks/mail/useReadAhead';
import {useRows} from '@/hooks/mail/useRows';
import {useStepping} from '@/hooks/mail/useStepping';
import {useAccount} from '@/hooks/useAccount';
import {useAndroidBack} from '@/hooks/useAndroidBack';
import {useDebounced} from '@/hooks/useDebounced';
import {useShortcuts} from '@/hooks/useShortcuts';
import {compose, goToList} from '../navigation';
import {browsingHeader, selectingHeader} from './headers';
import ListNotices from './ListNotices';
import {ListEnd, NoRows} from './ListStates';
import MailSearch from './MailSearch';
import MessageRow from './MessageRow';
import SelectionBar from './SelectionBar';

const SEARCH_DELAY = 150;
const keyOf = (row) => row.id;

/** `openId` is the message that is open beside the list, on a wide screen. */
export default function MessageList({place, openId, onOpenDrawer}) {
    const {t} = useTranslation('mail');
    const account = useAccount();
    const wide = useWide();
    const [swipeSetting] = useSwipeSetting();
    const isInbox = place.view === 'inbox' || place.view === 'inboxes';
    const [search, setSearch] = useState({text: '', everywhere: isInbox});
    const typed = useDebounced(search.text.trim(), SEARCH_DELAY);
    const listing = useRows(place, {typed, everywhere: search.everywhere});
    const {rows} = listing;
    useDestinationsAhead(isInbox && !typed ? rows[0] : null);
    const selection = useMailSelection(listing);
    const listRef = useRef(null);
    const searchRef = useRef(null);
    const canWrite = allows(place.mailbox.right, 'write');

    const open = useCallback(
        (row) => {
            if (row.status === 'draft' && canWrite) return compose(row.account, {draft: row.id});
            if (row.onDevice) return openOutboxRow(row.account, row);
            const owner = {account: row.account === account ? undefined : row.account.id};
            const id = idsOf(row).includes(row.id) ? row.id : idsOf(row).at(-1);
            if (wide) router.navigate({pathname: '/mail', params: {...place.params, message: id, ...owner}});
            else router.navigate({pathname: '/message/[id]', params: {id, ...owner}});
        },
        [account, wide, canWrite, place.params],
    );
    const write = () => compose(account, {mailbox: place.mailbox.id});

    const step = useStepping(rows, openId, (index) => {
        open(rows[index]);
        listRef.current.scrollToIndex({index, viewPosition: 0.5});
    });
    useShortcuts([
        canWrite && {keys: 'c', label: t('compose'), run: write},
        {keys: '/', label: t('searchMail'), run: () => searchRef.current?.focus()},
        wide && {keys: 'j', label: t('shortcuts.older'), run: () => step(1)},
        wide && {keys: 'k', label: t('shortcuts.newer'), run: () => step(-1)},
        canWrite && {keys: 'x', label: t('select'), run: selection.ids ? selection.end : selection.selectNone},
    ]);

    const {ids: tickedIds, toggle} = selection;
    const toInbox = place.view !== 'inbox' && (() => goToList(account, {mailbox: place.mailbox.id}));
    useAndroidBack(tickedIds ? selection.end : search.text ? () => setSearch({...search, text: ''}) : toInbox);

    const renderItem = useCallback(
        ({item}) => (
            <MessageRow
                row={item}
                isOpen={Boolean(openId) && idsOf(item).includes(openId)}
                ticked={tickedIds?.has(item.id)}
                swipeSetting={swipeSetting}
                onOpen={open}
                onTick={toggle}
            />
        ),
        [openId, tickedIds, swipeSetting, open, toggle],
    );

    const header = tickedIds
        ? selectingHeader(selection)
        : browsingHeader({account, place, listing, selection, onOpenDrawer});
    return (
        <Screen large plain {...header} footer={tickedIds && <SelectionBar selection={selection} />}>
            {place.view !== 'outbox' && (
                <MailSearch ref={searchRef} place={place} search={search} onChange={setSearch} />
            )}
            <SendingProgress />
            <List
                key={typed ? 'found' : 'all'}
                ref={listRef}
                data={rows}
                renderItem={renderItem}
                keyExtractor={keyOf}
                onRefresh={listing.refresh}
                onEndReached={listing.loadMore}
                onEndReachedThreshold={3}
                ListHeaderComponent={typed ? null : <ListNotices place={place} />}
                ListFooterComponent={<ListEnd listing={listing} />}
                empty={<NoRows listing={listing} place={place} typed={typed} />}
                fabSpace
            />
            {canWrite && !tickedIds && <Fab icon="create-outline" label={t('compose')} onPress={write} />}
        </Screen>
    );
}
