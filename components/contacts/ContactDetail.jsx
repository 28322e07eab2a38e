import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {confirm, goBack, ListRow, QueryState, Screen, Section, showActions, showSnackbar} from '@/components/ui';
import {refreshContacts} from '@/helpers/contacts/queries';
import {canShare, saveFile, shareFile} from '@/helpers/files/handOver';
import {useContact, useWritableBooks} from '@/hooks/contacts/useContacts';
import {useAccount} from '@/hooks/useAccount';
import {bookIcon} from './bookActions';
import ContactFacts from './ContactFacts';
import ContactHeading from './ContactHeading';

export default function ContactDetail({id, back = '/contacts', onGone = () => goBack('/contacts')}) {
    const {t} = useTranslation('contacts');
    const account = useAccount();
    const query = useContact(id);
    const contact = query.data;
    const books = useWritableBooks();
    const writable = books.some((book) => book.id === contact?.bookId);

    async function share() {
        const file = await account.api.download(`/contacts/${id}/vcard`, {
            name: `${contact.name}.vcf`,
            mime: 'text/vcard',
        });
        await (canShare ? shareFile : saveFile)(file);
    }

    async function moveTo(book) {
        await account.api.patch(`/contacts/${id}`, {bookId: book.id});
        showSnackbar(t('moved', {book: book.name}));
        await refreshContacts(account);
    }

    function move() {
        const others = books.filter((book) => book.id !== contact.bookId);
        const actions = others.map((book) => ({icon: bookIcon(book), label: book.name, onPress: () => moveTo(book)}));
        showActions({title: t('moveTo'), actions});
    }

    async function remove() {
        const question = {
            title: t('deleteTitle', {name: contact.name}),
            message: t('deleteMessage', {book: contact.bookName}),
        };
        if (!(await confirm({...question, confirmLabel: t('delete'), destructive: true}))) return;
        await account.api.delete(`/contacts/${id}`);
        onGone();
        await refreshContacts(account);
    }

    const edit = {label: t('edit'), onPress: () => router.push({pathname: '/contact/edit', params: {id}})};
    return (
        <Screen scroll back={back} pageTitle={contact?.name ?? t('title')} actions={[writable && edit]}>
            <QueryState query={query}>
                {() => (
                    <>
                        <ContactHeading contact={contact} />
                        <ContactFacts contact={contact} />
                        <Section>
                            <ListRow
                                icon="share-outline"
                                title={canShare ? t('shareContact') : t('books.export')}
                                onPress={share}
                            />
                            {writable && books.length > 1 && (
                                <ListRow icon="arrow-redo-outline" title={t('moveTo')} onPress={move} />
                            )}
                            {writable && (
                                <ListRow destructive icon="trash-outline" title={t('deleteContact')} onPress={remove} />
                            )}
                        </Section>
                    </>
                )}
            </QueryState>
        </Screen>
    );
}
