// Name, email address, phone number, label, and whatever else is known.
const FRIENDS = [
    [
        'Amara Okafor',
        'amara@okafor.example',
        '+44 7700 900214',
        'Friends',
        {birthday: '--03-14', comment: 'Has our spare key.'},
    ],
    ['Björn Lindqvist', 'bjorn@skargard.example', '+46 70 174 06 21', 'Sailing'],
    ['Chloé Marchand', 'chloe.marchand@courrier.example', '+33 6 39 98 12 40', 'Friends'],
    [
        'Daniel Reyes',
        'dan@reyes.example',
        '+1 415 555 0142',
        'Sailing',
        {comment: 'Crews on Wednesdays. No shellfish.'},
    ],
    [
        'Eleanor Whitfield',
        'eleanor@whitfield.example',
        '+44 1632 960118',
        'Family',
        {
            birthday: '1958-09-02',
            addresses: [
                {
                    type: 'home',
                    street: '7 Orchard Rise',
                    city: 'Lewes',
                    postalCode: 'BN7 1QT',
                    country: 'United Kingdom',
                },
            ],
        },
    ],
    ['Hana Sato', 'hana@sato.example', '+44 7700 900377', 'Friends'],
    ['Oliver Whitfield', 'olly@whitfield.example', '+44 7700 900561', 'Family', {birthday: '1991-06-23'}],
    ['Quayside Dental', 'desk@quayside-dental.example', '+44 117 496 0733'],
];

const CLIENTS = [
    [
        'Ana Ferreira',
        'ana@marealta.example',
        '+351 21 000 4417',
        'Client',
        {
            company: 'Maré Alta Hotels',
            jobTitle: 'Head of Brand',
            comment: 'Prefers calls before noon. Invoices go to her, with the order number in the subject.',
            addresses: [
                {type: 'work', street: 'Rua do Cais 18', city: 'Lisboa', postalCode: '1200-109', country: 'Portugal'},
            ],
        },
    ],
    ['Callum Reid', 'callum@reidprint.example', '+44 131 496 0250', 'Supplier', {company: 'Reid & Daughters Print'}],
    [
        'Farah Haddad',
        'farah@northlight.example',
        '+44 20 7946 0829',
        'Client',
        {company: 'Northlight Books', jobTitle: 'Publisher'},
    ],
    ['Greta Müller', 'greta@papierwerk.example', '+49 30 23125 418', 'Supplier', {company: 'Papierwerk'}],
    ['Marcus Bell', 'marcus@tidalcoffee.example', '+44 117 496 0194', 'Client', {company: 'Tidal Coffee'}],
    ['Priya Nair', 'priya@ledgerly.example', '+44 161 496 0402', null, {jobTitle: 'Accountant'}],
];

async function fill(api, book, rows, emailType) {
    const labels = {};
    for (const [name, email, phone, label, more] of rows) {
        if (label) labels[label] ??= await api.post('/labels', {name: label, scope: 'contact', resourceId: book.id});
        const reach = {
            emails: [email],
            emailTypes: [emailType],
            phones: [phone],
            phoneTypes: [emailType === 'work' ? 'work' : 'mobile'],
        };
        await api.post('/contacts', {
            bookId: book.id,
            name,
            ...reach,
            labelIds: label ? [labels[label].id] : [],
            ...more,
        });
    }
}

export default async function contacts({people, workspace}) {
    const {ada, ben, cleo} = people;
    const [personal] = (await ada.api.get('/address-books')).items;
    const shared = await ada.api.post('/address-books', {name: 'Studio', workspaceId: workspace.id});
    await workspace.grant(ben, shared.id, 'write');
    await workspace.grant(cleo, shared.id, 'read');
    await fill(ada.api, personal, FRIENDS, 'home');
    await fill(ada.api, shared, CLIENTS, 'work');

    for (const {displayName: name, address, publicKey} of Object.values(people)) {
        await ada.api.post('/contacts', {
            bookId: shared.id,
            name,
            company: 'Harbour Studio',
            emails: [address],
            emailTypes: ['work'],
            publicKey,
        });
    }
    const crew = FRIENDS.filter(([, , , label]) => label === 'Sailing').map(([, email]) => email);
    await ada.api.post('/mailing-lists', {name: 'Studio team', memberEmails: [ben.address, cleo.address]});
    await ada.api.post('/mailing-lists', {name: 'Wednesday crew', memberEmails: [...crew, ben.address]});
}
