import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {readCard} from '@/common/contacts/vcard/read';
import {parseCard} from '@/common/contacts/vcard/syntax';
import BooksScreen from '@/components/contacts/BooksScreen';
import ContactDetail from '@/components/contacts/ContactDetail';
import ContactEditor from '@/components/contacts/ContactEditor';
import ContactsScreen from '@/components/contacts/ContactsScreen';
import MailingListDetail from '@/components/contacts/MailingListDetail';
import {renderScreen} from './support/render';

const page = (...items) => ({items, nextCursor: null});
const contact = (id, card) => ({
    id,
    bookId: 'book',
    bookName: 'Personal',
    version: '1',
    labelIds: [],
    ...readCard(parseCard(card)),
});
const ANA = contact('ana', 'FN:Ana Test\nEMAIL:ana@x.org\nTEL:+49 (0)30 1234\nBDAY:1604-03-14');
const routes = {
    'GET /address-books': page({id: 'book', name: 'Personal', right: 'manage', workspaceId: null, change: 2}),
    'GET /address-books/book/changes': {
        change: 2,
        whole: true,
        items: [ANA, contact('olof', 'FN:Olof')],
        removedIds: [],
    },
    'GET /contacts/ana': ANA,
    'PATCH /contacts/ana': ANA,
    'GET /mailing-lists': page({id: 'list', name: 'Choir', memberEmails: ['ana@x.org']}),
};

test('the list is searched on the device', async () => {
    await renderScreen(<ContactsScreen />, {routes});
    await screen.findByText('Olof');
    fireEvent.changeText(screen.getByLabelText('Search contacts'), '030 1234');
    await waitFor(() => expect(screen.queryByText('Olof')).toBeNull());
    expect(screen.getByText('Ana Test')).toBeOnTheScreen();
});

test('a contact shows a birthday without a year, and a tap calls', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderScreen(<ContactDetail id="ana" />, {routes});
    await screen.findByText('March 14');
    fireEvent.press(screen.getByRole('button', {name: 'Call'}));
    await waitFor(() => expect(openURL).toHaveBeenCalledWith('tel:+49301234'));
});

test('the editor names the version that it changed', async () => {
    const {requests} = await renderScreen(<ContactEditor contact={ANA} />, {routes});
    fireEvent.changeText(screen.getByLabelText('Company'), 'Acme');
    fireEvent.press(screen.getByRole('button', {name: 'Save'}));
    const saved = () => requests.find(({route}) => route === 'PATCH /contacts/ana')?.body;
    await waitFor(() => expect(saved()).toMatchObject({company: 'Acme', birthday: '--03-14', version: '1'}));
});

test('books show their sizes', async () => {
    await renderScreen(<BooksScreen />, {routes});
    expect(await screen.findByText('2 contacts')).toBeOnTheScreen();
});

test("a mailing list shows its members' names", async () => {
    await renderScreen(<MailingListDetail id="list" />, {routes});
    expect(await screen.findByText('Ana Test')).toBeOnTheScreen();
});
