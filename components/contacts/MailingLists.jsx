import {useTranslation} from 'react-i18next';
import {foldText} from '@/common/mail/words';
import {Avatar, Divider, EmptyState, List, ListRow, QueryState} from '@/components/ui';
import {useMailingLists} from '@/hooks/contacts/useContacts';

const MEMBERS_IN_ROW = 8;

export default function MailingLists({search, selectedId, onOpen, onRefresh}) {
    const {t} = useTranslation('contacts');
    const query = useMailingLists();
    const wanted = foldText(search.trim());
    const isWanted = ({name, memberEmails}) => foldText([name, ...memberEmails].join('\n')).includes(wanted);

    const renderList = ({item: {id, name, memberEmails}}) => (
        <ListRow
            left={<Avatar name={name} icon="people" />}
            title={name}
            subtitle={[
                t('lists.members', {count: memberEmails.length}),
                memberEmails.slice(0, MEMBERS_IN_ROW).join(', '),
            ]
                .filter(Boolean)
                .join(' · ')}
            lines={2}
            selected={id === selectedId}
            onPress={() => onOpen(id)}
        />
    );
    const empty = wanted ? (
        <EmptyState icon="search-outline" title={t('empty.noListMatch')} message={t('empty.noListMatchHint')} />
    ) : (
        <EmptyState icon="people-outline" title={t('empty.noLists')} message={t('empty.noListsHint')} />
    );
    return (
        <QueryState query={query}>
            {(lists) => (
                <List
                    fabSpace
                    data={lists.filter(isWanted)}
                    keyExtractor={({id}) => id}
                    renderItem={renderList}
                    ItemSeparatorComponent={Separator}
                    onRefresh={onRefresh}
                    empty={empty}
                />
            )}
        </QueryState>
    );
}

const Separator = () => <Divider inset={68} />;
