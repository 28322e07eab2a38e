import {createTeam} from '../../dev/team.js';
import {DOMAINS} from './accounts.js';
import {deliver} from './mailScreens.js';

export const LONG = 'Donaudampfschifffahrtsgesellschaftskapitänsanwärterin Maximiliane von Hohenzollern';
const ARABIC = 'عبد الرحمن بن محمد بن خلدون الحضرمي، مدير قسم العلاقات الدولية';
const OUTSIDE = 'maximiliane.von.hohenzollern@donaudampfschifffahrtsgesellschaft.example';

/** Makes an account in which everything has a long or right-to-left name, and lists an address for each screen. */
export async function accountWithLongNames(server) {
    const [owner, member] = await Promise.all([
        server.signUp('maximiliane.von.hohenzollern-s', {displayName: LONG}),
        server.signUp('abd-ar-rahman.ibn.khaldun', {displayName: ARABIC}),
    ]);
    const {api} = owner;
    const team = await createTeam(owner, [member], LONG);
    const shared = {name: LONG, workspaceId: team.id};
    const label = async (scope, resourceId) =>
        (await api.post('/labels', {scope, resourceId, name: LONG.slice(0, 40)})).id;

    const [mailbox] = (await api.get('/mailboxes')).items;
    await api.post('/mailboxes', {...shared, local: 'donaudampfschifffahrt.vorstand', domain: DOMAINS[0]});
    const mailFolder = await api.post(`/mailboxes/${mailbox.id}/folders`, {name: LONG});
    const rule = await api.post(`/mailboxes/${mailbox.id}/rules`, {
        name: LONG,
        conditions: [{field: 'subject', value: OUTSIDE}],
        actions: {folderId: mailFolder.id, markRead: true},
    });
    await deliver(server, owner, {from: {name: ARABIC, address: OUTSIDE}, subject: ARABIC, text: ARABIC});
    const bytes = Buffer.from(`${LONG}\n${ARABIC}`);
    const message = await deliver(server, owner, {from: {name: LONG, address: OUTSIDE}, subject: LONG, text: LONG});
    await api.patch(`/messages/${message.id}`, {starred: true, labelIds: [await label('mail')]});

    const folder = await api.post('/drive/folders', shared);
    await api.post('/drive/folders', {name: ARABIC});
    const file = await api.upload('/files', {name: `${LONG}.txt`, mime: 'text/plain', bytes});
    await api.put(`/files/${file.id}/labels/${await label('drive')}`);
    await api.post(`/files/${file.id}/public`);

    const calendar = await api.post('/calendars', shared);
    const event = await api.post('/events', {
        ...{calendarId: calendar.id, title: LONG, location: ARABIC, description: ARABIC},
        ...{start: '2020-09-23T10:00', end: '2020-09-24T11:30', timeZone: 'America/Argentina/Buenos_Aires'},
        attendees: [{email: OUTSIDE, name: ARABIC}],
    });

    const book = await api.post('/address-books', shared);
    await api.post('/contacts', {bookId: book.id, name: ARABIC, emails: [OUTSIDE]});
    const contact = await api.post('/contacts', {
        ...{bookId: book.id, name: LONG, company: LONG, comment: ARABIC, publicKey: member.publicKey},
        ...{emails: [member.address, OUTSIDE], phones: ['+49 30 23125 418'], birthday: '1958-09-22'},
        addresses: [{type: 'work', street: LONG, city: ARABIC}],
        labelIds: [await label('contact', book.id)],
    });
    const list = await api.post('/mailing-lists', {name: LONG, memberEmails: [OUTSIDE, member.address]});

    const below = (start, ends) => ends.map((end) => start + end);
    const screens = [
        ...['/mail', `/mail?folder=${mailFolder.id}`, `/message/${message.id}`, '/compose'],
        ...below('/drive', ['', `?folder=${folder.id}`, `?file=${file.id}`, '?view=trash']),
        ...['/calendar', '/calendars/new', `/calendars/${calendar.id}`],
        ...below('/event/', ['new', event.id, `${event.id}/edit`]),
        ...['/contacts', '/contacts?view=lists'],
        ...below('/contact/', [contact.id, `edit?id=${contact.id}`, 'books']),
        ...below('/mailing-list/', [list.id, `edit?id=${list.id}`]),
        ...below('/settings', ['', '/app-passwords', '/authenticator', '/clients', '/deletion', '/devices']),
        ...below('/settings', ['/import', '/recovery', '/two-step']),
        ...below('/settings/keys', ['', '/check', '/people', `/key?address=${member.address}`]),
        ...below(`/settings/mailbox/${mailbox.id}`, ['', '/blocked', '/rules', `/rule?rule=${rule.id}`, '/vacation']),
        '/workspaces',
        ...below(`/workspaces/${team.id}`, ['', `/members/${member.id}`, `/shared/${folder.id}`]),
        ...['/privacy', '/sign-in', '/sign-up', '/reset-password', '/nowhere'],
    ];
    return {...owner, screens};
}
