import {router, useLocalSearchParams} from 'expo-router';
import {useDeferredValue, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState, Fab, Screen, SearchBar, SegmentedControl, space, SplitView, useWide} from '@/components/ui';
import {refreshContacts, refreshMailingLists} from '@/helpers/contacts/queries';
import {useAccount} from '@/hooks/useAccount';
import {useShortcuts} from '@/hooks/useShortcuts';
import ContactDetail from './ContactDetail';
import ContactFilters from './ContactFilters';
import ContactList from './ContactList';
import MailingListDetail from './MailingListDetail';
import MailingLists from './MailingLists';

/** The Contacts tab. Its place is kept in the route: `view`, the filters `book` and `label`, and `open`. */
export default function ContactsScreen() {
    const {t} = useTranslation('contacts');
    const account = useAccount();
    const wide = useWide();
    const {view = 'people', book: bookId, label: labelId, open: openId} = useLocalSearchParams();
    const [typed, setTyped] = useState('');
    const search = useDeferredValue(typed);
    const searchBar = useRef(null);

    const showsLists = view === 'lists';
    const newLabel = showsLists ? t('newList') : t('newContact');
    const create = () =>
        router.push(showsLists ? '/mailing-list/edit' : {pathname: '/contact/edit', params: {book: bookId}});
    const refresh = () => Promise.all([refreshContacts(account), refreshMailingLists(account)]);
    const open = (id) =>
        wide ? router.setParams({open: id}) : router.push(`/${showsLists ? 'mailing-list' : 'contact'}/${id}`);
    const shared = {search, selectedId: wide && openId, onOpen: open, onRefresh: refresh};
    const Detail = showsLists ? MailingListDetail : ContactDetail;

    useShortcuts([
        {keys: '/', label: t('search'), run: () => searchBar.current.focus()},
        {keys: 'c', label: newLabel, run: create},
    ]);

    const list = (
        <Screen
            large
            plain
            title={t('title')}
            actions={[
                wide && {icon: 'refresh', label: t('refresh'), onPress: refresh},
                {icon: 'library-outline', label: t('books.title'), onPress: () => router.push('/contact/books')},
            ]}
        >
            <View style={styles.controls}>
                <SearchBar
                    ref={searchBar}
                    value={typed}
                    onChange={setTyped}
                    placeholder={showsLists ? t('searchLists') : t('searchContacts')}
                />
                <SegmentedControl
                    label={t('show')}
                    value={view}
                    options={['people', 'lists'].map((value) => ({value, label: t(`views.${value}`)}))}
                    onChange={(value) => router.setParams({view: value, open: undefined})}
                />
            </View>
            {!showsLists && <ContactFilters bookId={bookId} labelId={labelId} onChange={router.setParams} />}
            {showsLists ? <MailingLists {...shared} /> : <ContactList {...shared} bookId={bookId} labelId={labelId} />}
            <Fab label={newLabel} onPress={create} />
        </Screen>
    );
    return (
        <SplitView
            list={list}
            detail={
                openId && (
                    <Detail key={openId} id={openId} back={false} onGone={() => router.setParams({open: undefined})} />
                )
            }
            placeholder={
                <EmptyState
                    icon={showsLists ? 'people-outline' : 'person-outline'}
                    title={t(`placeholder.${view}`)}
                    message={t('placeholder.message')}
                />
            }
        />
    );
}

const styles = StyleSheet.create({
    controls: {paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm, gap: space.sm},
});
