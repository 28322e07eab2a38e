import {router} from 'expo-router';
import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState, List, QueryState, SectionTitle, space, useColors} from '@/components/ui';
import {listRows} from '@/helpers/contacts/rows';
import {useBooks, useContacts, useWritableBooks} from '@/hooks/contacts/useContacts';
import {useAccount} from '@/hooks/useAccount';
import {importInto} from './bookActions';
import ContactRow from './ContactRow';
import LetterIndex from './LetterIndex';

const INDEXED_FROM = 40;

const idOf = ({id}) => id;
const typeOf = ({contact}) => (contact ? 'contact' : 'initial');

export default function ContactList(props) {
    const query = useContacts();
    return <QueryState query={query}>{(contacts) => <SortedList contacts={contacts} {...props} />}</QueryState>;
}

function SortedList({contacts, search, bookId, labelId, selectedId, onOpen, onRefresh}) {
    const {surface} = useColors();
    const books = useBooks().data;
    const list = useRef(null);
    const {rows, sections} = useMemo(
        () => listRows(contacts, {search, bookId, labelId}),
        [contacts, search, bookId, labelId],
    );
    const indexed = rows.length >= INDEXED_FROM;

    useEffect(() => {
        list.current?.scrollToOffset({offset: 0, animated: false});
    }, [search, bookId, labelId]);

    function renderRow({item: {contact, initial}}) {
        if (!contact)
            return <SectionTitle style={[styles.initial, {backgroundColor: surface}]}>{initial}</SectionTitle>;
        const bookName = books?.find(({id}) => id === contact.bookId)?.name ?? contact.bookName;
        return <ContactRow {...{contact, bookName, indexed, onOpen}} selected={contact.id === selectedId} />;
    }

    return (
        <View style={styles.fill}>
            <List
                ref={list}
                fabSpace
                data={rows}
                keyExtractor={idOf}
                getItemType={typeOf}
                renderItem={renderRow}
                onRefresh={onRefresh}
                empty={<NoContacts search={search} bookId={bookId} labelId={labelId} />}
            />
            {indexed && (
                <LetterIndex
                    letters={sections.map(({initial}) => initial)}
                    onChoose={(position) =>
                        list.current.scrollToIndex({index: sections[position].index, animated: false})
                    }
                />
            )}
        </View>
    );
}

function NoContacts({search, bookId, labelId}) {
    const {t} = useTranslation('contacts');
    const account = useAccount();
    const book = useWritableBooks().find(({id}) => !bookId || id === bookId);

    if (search.trim() || labelId) {
        const showAll = {
            label: t('empty.clearFilters'),
            onPress: () => router.setParams({book: undefined, label: undefined}),
        };
        return (
            <EmptyState
                icon="search-outline"
                title={t('empty.noMatch')}
                message={t('empty.noMatchHint')}
                action={(bookId || labelId) && showAll}
            />
        );
    }
    return (
        <EmptyState
            icon="person-outline"
            title={t('empty.noContacts')}
            message={book && t('empty.noContactsHint')}
            action={book && {label: t('books.import'), onPress: () => importInto(account, book)}}
        />
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
    initial: {paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs},
});
