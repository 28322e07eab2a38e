// CardDAV (RFC 6352), as a configuration of the homes that it shares with CalDAV.
import {makeProperty, parseCard, writeCard} from '../../../common/contacts/vcard/syntax.js';
import {MAX_CARD_BYTES} from '../../../common/limits.js';
import {createBook, deleteBook, KIND, renameBook} from '../../contacts/books.js';
import {putClientCard, removeCard} from '../../contacts/cards.js';
import {moveCard} from '../../contacts/editing.js';
import {COLLATIONS} from '../../contacts/query.js';
import {childrenNamed, tag} from '../xml.js';
import {addressBookQuery} from './query.js';

/** §10.4: a client may ask for some properties only, and for some of those without their values. */
function shapeData(element) {
    const asked = childrenNamed(element, 'A:prop').map(({attributes}) => [attributes.name?.toUpperCase(), attributes]);
    if (asked.length === 0) return undefined;
    const wanted = new Map([...asked, ...['BEGIN', 'VERSION', 'END'].map((name) => [name, {}])]);
    function shape(property) {
        const wish = wanted.get(property.name) ?? wanted.get(`${property.group}.${property.name}`.toUpperCase());
        if (!wish) return [];
        return wish.novalue === 'yes' ? makeProperty({...property, value: ''}) : property;
    }
    return ({text}) => writeCard(parseCard(text).flatMap(shape));
}

export default {
    segment: 'contacts',
    kind: KIND,
    compliance: ['addressbook'],
    mediaType: 'text/vcard',
    maxObjectBytes: MAX_CARD_BYTES,
    names: {
        prefix: 'A',
        homeSet: 'A:addressbook-home-set',
        collection: 'A:addressbook',
        data: 'A:address-data',
        multiget: 'A:addressbook-multiget',
        validData: 'A:valid-address-data',
    },
    collectionProperties: {
        // Version 4.0 is stored too. Naming it would have Android write cards that Apple's clients misread.
        'A:supported-address-data': () =>
            tag('A:address-data-type', '', {'content-type': 'text/vcard', version: '3.0'}),
        'A:supported-collation-set': () =>
            [...COLLATIONS.keys()].map((name) => tag('A:supported-collation', name)).join(''),
    },
    create: createBook,
    update: (ctx, actor, book, {name}) => renameBook(ctx, actor, book.id, name),
    destroy: (ctx, actor, book) => deleteBook(ctx, actor, book.id),
    put: (ctx, _actor, book, given) => putClientCard(ctx, book, given),
    remove: (ctx, _actor, book, {name, precondition}) => removeCard(ctx, book, {name, precondition}),
    move: (ctx, _actor, from, to, which) => moveCard(ctx, from, to, which),
    shapeData,
    reports: {'A:addressbook-query': addressBookQuery},
};
