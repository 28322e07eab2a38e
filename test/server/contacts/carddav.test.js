import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {MAX_CARD_BYTES, MAX_CARD_FILTER_TESTS, MAX_CARD_PROPERTIES} from '../../../common/limits.js';
import {tag, xmlDocument} from '../../../server/dav/xml.js';
import {vcard} from '../../support/contacts.js';
import {createDavClient} from '../../support/dav.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

const CARDS = {
    zoe: vcard('VERSION:3.0', 'UID:zoe', 'FN:Zoë Brandt', 'a.EMAIL;TYPE=WORK:zoe@firm.example', 'X-PET:Cat'),
    max: vcard('VERSION:4.0', 'UID:max', 'FN:Max Brandt\\, Jr.', 'EMAIL;TYPE=home:max@home.example', 'TEL:1'),
    ida: vcard('VERSION:3.0', 'UID:ida', 'FN:Ida Lund', 'CATEGORIES:Choir,Board', 'NOTE:Alto'),
};

let server, ada, dav, home, book;
const put = (name, body, headers) =>
    dav.request('PUT', `${book}${name}.vcf`, {body, headers: {'content-type': 'text/vcard', ...headers}});
const find = async (q) => (await ada.api.get(`/contacts?q=${q}`)).items[0];

before(async () => {
    server = await startTestServer();
    ada = await server.signUp('ada');
    dav = createDavClient(server.url, ada);
    home = `/dav/contacts/${ada.address}/`;
    book = `${home}band/`;
    const properties = tag('D:resourcetype', tag('D:collection') + tag('A:addressbook')) + tag('D:displayname', 'Band');
    await dav.request('MKCOL', book, {
        body: xmlDocument('D:mkcol', tag('D:set', tag('D:prop', properties))),
        headers: {'content-type': 'application/xml'},
    });
    for (const [name, card] of Object.entries(CARDS)) await put(name, card);
});
after(() => server.stop());

test('macOS Contacts finds the personal book first, and a getctag that follows changes', async () => {
    const list = async () =>
        (await dav.propfind(home, ['D:displayname', 'CS:getctag'], 1)).slice(1).map(({props}) => props);
    const [personal, band] = await list();
    assert.deepEqual([personal['D:displayname'], band['D:displayname']], ['Personal', 'Band']);
    await ada.api.post('/contacts', {name: 'New'});
    assert.notEqual((await list())[0]['CS:getctag'], personal['CS:getctag']);
    assert.deepEqual((await list())[1], band);
});

const query = (filter, {test = 'anyof', data = '', more = ''} = {}) =>
    dav.report(
        book,
        'A:addressbook-query',
        tag('D:prop', tag('A:address-data', data)) + tag('A:filter', filter, {test}) + more,
    );
const property = (name, inner = '', attributes) => tag('A:prop-filter', inner, {name, ...attributes});
const text = (words, attributes) => tag('A:text-match', words, attributes);
const ofType = (type) => tag('A:param-filter', text(type), {name: 'TYPE'});

test('a query matches by text, parameter and presence', async () => {
    for (const [filter, expected, options] of [
        ['', 'ida max zoe'],
        [property('FN', text('BRANDT')), 'max zoe'],
        [property('fn', text('ZOE\u0308')), 'zoe'],
        [property('FN', text('brandt', {collation: 'i;octet'})), ''],
        [property('FN', text('brandt', {'match-type': 'ends-with'})), 'zoe'],
        [property('FN', text('max brandt, jr.', {'match-type': 'equals'})), 'max'],
        [property('FN', text('brandt', {'negate-condition': 'yes'})), 'ida'],
        [property('CATEGORIES', text('board', {'match-type': 'equals'})), 'ida'],
        [property('TEL'), 'max'],
        [property('EMAIL', tag('A:is-not-defined')), 'ida'],
        [property('a.EMAIL'), 'zoe'],
        [property('EMAIL', text('max') + ofType('work')), 'max zoe'],
        [property('EMAIL', text('example') + ofType('work'), {test: 'allof'}), 'zoe'],
        [property('X-PET', text('cat')) + property('NOTE'), 'ida zoe'],
        [property('X-PET', text('cat')) + property('NOTE'), '', {test: 'allof'}],
    ]) {
        const names = (await query(filter, options)).map(({name}) => name.replace('.vcf', ''));
        assert.equal(names.sort().join(' '), expected, filter);
    }
    await assert.rejects(query(property('FN', text('a', {collation: 'i;klingon'}))), {
        status: 403,
        text: /supported-collation/,
    });
    await assert.rejects(query(property('FN').repeat(MAX_CARD_FILTER_TESTS + 1)), {
        status: 403,
        text: /supported-filter/,
    });
});

test('a query can ask for some properties, and for some results', async () => {
    const data = tag('A:prop', '', {name: 'FN'}) + tag('A:prop', '', {name: 'EMAIL', novalue: 'yes'});
    const [{props}] = await query(property('X-PET'), {data});
    assert.equal(
        props['A:address-data'].replace(/\r?\n/g, '\r\n'),
        vcard('VERSION:3.0', 'FN:Zoë Brandt', 'a.EMAIL;TYPE=WORK:'),
    );
    const limited = await query('', {more: tag('A:limit', tag('A:nresults', '2'))});
    assert.deepEqual(limited.map(({status}) => status).sort(), [507, undefined, undefined]);
});

test('labels, comment and key are CATEGORIES, NOTE and KEY, and a stale copy wins on neither side', async () => {
    const ida = await find('ida');
    const {items: labels} = await ada.api.get('/labels?scope=contact');
    assert.deepEqual(
        ida.labelIds.map((labelId) => labels.find(({id}) => id === labelId).name),
        ['Choir', 'Board'],
    );
    const synced = await dav.request('GET', `${book}ida.vcf`);
    assert.equal(synced.text, CARDS.ida);

    const changes = {comment: 'Soprano', labelIds: ida.labelIds.slice(1), publicKey: ada.publicKey};
    const edited = await ada.api.patch(`/contacts/${ida.id}`, {...changes, version: ida.version});
    assert.equal((await put('ida', CARDS.ida, {'if-match': synced.headers.get('etag')})).status, 412);
    const {text: card} = await dav.request('GET', `${book}ida.vcf`);
    assert.match(card, /\r\nCATEGORIES:Board\r\nNOTE:Soprano\r\nKEY;TYPE=PGP;ENCODING=b:/);

    await put('ida', card.replace('Soprano', 'Mezzo'));
    await assert.rejects(ada.api.patch(`/contacts/${ida.id}`, {comment: 'Late', version: edited.version}), {
        status: 409,
    });
});

test('what a client stored as an email address may stay through an edit, but the app adds only addresses', async () => {
    await put('exchange', vcard('VERSION:3.0', 'FN:Xavier', 'EMAIL:/o=Firm/cn=xavier'));
    const {id, emails} = await find('xavier');
    const adding = (address) => ada.api.patch(`/contacts/${id}`, {emails: [...emails, address]});
    await assert.rejects(adding('xavier@'), {status: 400, code: 'contact_email_format'});
    assert.deepEqual((await adding('x@firm.example')).emails, ['/o=Firm/cn=xavier', 'x@firm.example']);
});

test('a card in version 2.1 or without a UID is taken; anything but one card within the limits is refused', async () => {
    assert.equal((await put('old', vcard('VERSION:2.1', 'FN;ENCODING=QUOTED-PRINTABLE:Ren=C3=A9'))).status, 201);
    assert.equal((await find('rene')).name, 'René');
    for (const body of [
        '',
        'FN:Loose',
        CARDS.zoe + CARDS.max,
        'BEGIN:VCARD\r\nFN:Open\r\n',
        `\0${vcard('VERSION:2.1')}`,
        `a.${CARDS.max}`,
        vcard('just words'),
    ]) {
        assert.match((await put('bad', body)).text, /valid-address-data/);
    }
    assert.match((await put('twin', CARDS.zoe)).text, /no-uid-conflict/);

    const lines = (count) => vcard('FN:Long', ...Array(count - 3).fill('X-A:b'));
    assert.equal((await put('long', lines(MAX_CARD_PROPERTIES))).status, 201);
    assert.ok((await put('longer', lines(MAX_CARD_PROPERTIES + 1))).status >= 400);
    assert.equal((await put('large', vcard('FN:Large', `X-A:${'a'.repeat(MAX_CARD_BYTES - 100)}`))).status, 201);
});

test('a shared book shows the privileges of the moment', async () => {
    const ben = await server.signUp('ben');
    const bens = createDavClient(server.url, ben);
    const team = await createTeam(ada, [ben]);
    const {id} = await ada.api.post('/address-books', {name: 'Clients', workspaceId: team.id});
    const path = `/dav/contacts/${encodeURIComponent(ben.address)}/${id}/`;
    const write = async () => (await bens.request('PUT', `${path}z.vcf`, {body: CARDS.zoe})).status;
    const mayBind = async () =>
        JSON.stringify(await bens.propfind(path, ['D:current-user-privilege-set'])).includes('D:bind');

    await team.grant(ben, id, 'read');
    assert.deepEqual([await mayBind(), await write()], [false, 403]);
    await team.grant(ben, id, 'write');
    assert.deepEqual([await mayBind(), await write()], [true, 201]);
    assert.equal((await bens.request('DELETE', path)).status, 403);
    await team.grant(ben, id, null);
    await assert.rejects(mayBind(), {status: 404});
});
