import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LabelEditor} from '@/components/labels';
import {ListRow, present, QueryState, Screen, Section} from '@/components/ui';
import {workspacesQuery} from '@/helpers/workspaces/queries';
import {useBooks, useContacts} from '@/hooks/contacts/useContacts';
import {useLabels} from '@/hooks/labels/useLabels';
import {useAccount} from '@/hooks/useAccount';
import {bookIcon, showBookActions} from './bookActions';
import NewBookDialog from './NewBookDialog';

/** Address books, with import and export, and the labels that go on contacts. */
export default function BooksScreen() {
    const {t} = useTranslation('contacts');
    const account = useAccount();
    const query = useBooks();
    const contacts = useContacts().data;
    const labels = useLabels('contact');
    const workspaces = useQuery(workspacesQuery(account)).data ?? [];
    const [editing, setEditing] = useState(null);

    const workspaceName = ({workspaceId}) => workspaces.find(({id}) => id === workspaceId)?.name;
    function describe(book) {
        const size = contacts && t('books.size', {count: contacts.filter(({bookId}) => bookId === book.id).length});
        return [size, workspaceName(book), book.right === 'read' && t('books.readOnly')].filter(Boolean).join(' · ');
    }

    return (
        <Screen scroll back="/contacts" title={t('books.title')}>
            <QueryState query={query}>
                {(books) => (
                    <>
                        <Section title={t('books.heading')} footer={t('books.footer')}>
                            {books.map((book) => (
                                <ListRow
                                    key={book.id}
                                    icon={bookIcon(book)}
                                    title={book.name}
                                    subtitle={describe(book)}
                                    lines={2}
                                    mark="ellipsis-horizontal"
                                    onPress={() => showBookActions(account, book)}
                                />
                            ))}
                            <ListRow
                                adds
                                icon="add"
                                title={t('books.new')}
                                onPress={() => present(NewBookDialog, {account, workspaces})}
                            />
                        </Section>
                        <Section title={t('labels')}>
                            {labels.map((label) => (
                                <ListRow
                                    key={label.id}
                                    icon="pricetag"
                                    iconColor={label.color}
                                    title={label.name}
                                    subtitle={workspaceName(label)}
                                    lines={1}
                                    onPress={label.editable ? () => setEditing({label}) : undefined}
                                />
                            ))}
                            <ListRow adds icon="add" title={t('newLabel')} onPress={() => setEditing({})} />
                        </Section>
                        {editing && (
                            <LabelEditor
                                visible
                                scope="contact"
                                resource={books[0]}
                                label={editing.label}
                                onClose={() => setEditing(null)}
                            />
                        )}
                    </>
                )}
            </QueryState>
        </Screen>
    );
}
