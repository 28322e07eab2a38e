import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import fc from 'fast-check';
import {MAX_DAV_PROPERTY_BYTES, MAX_DAV_XML_BYTES, MAX_DAV_XML_DEPTH} from '../../../common/limits.js';
import {revokeCredentials} from '../../../server/accounts/credentials.js';
import {parseIfHeader} from '../../../server/dav/conditions.js';
import {parseXml} from '../../../server/dav/parseXml.js';
import {encodeSegment, splitPath} from '../../../server/dav/paths.js';
import {escapeXml, href, serialize, tag, xmlDocument} from '../../../server/dav/xml.js';
import {createDavClient} from '../../support/dav.js';
import {startTestServer} from '../../support/server.js';

const SEEDED = {seed: 5, numRuns: 200};
let server, ada, dav, home;
let books = 0;

before(async () => {
    server = await startTestServer();
    ada = await server.signUp('ada');
    dav = createDavClient(server.url, ada);
    home = `/dav/contacts/${ada.address}/`;
});
after(() => server.stop());

const card = (uid, name = uid) =>
    `BEGIN:VCARD\r\nVERSION:3.0\r\nUID:${uid}\r\nFN:${name}\r\nN:${name};;;;\r\nEND:VCARD\r\n`;
const put = (path, body, headers) =>
    dav.request('PUT', path, {body, headers: {'content-type': 'text/vcard', ...headers}});
const NEW_BOOK = xmlDocument(
    'D:mkcol',
    '<D:set><D:prop><D:resourcetype><D:collection/><A:addressbook/></D:resourcetype></D:prop></D:set>',
);

async function newBook() {
    const path = `${home}book-${++books}/`;
    assert.equal((await dav.request('MKCOL', path, {body: NEW_BOOK})).status, 201);
    return path;
}

test('given only the host, every address that iOS tries leads to the principal', async () => {
    const principal = `/dav/principals/${ada.address}/`;
    for (const start of ['/.well-known/caldav', '/.well-known/carddav', '/', '/principals/']) {
        const path = (await dav.request('PROPFIND', start)).headers.get('location') ?? start;
        const [{props}] = await dav.propfind(path, ['D:current-user-principal']);
        assert.equal(props['D:current-user-principal'], principal, start);
    }
    assert.match((await dav.request('OPTIONS', principal)).headers.get('dav'), /\baddressbook\b/);
    const [{props}] = await dav.propfind(principal, ['A:addressbook-home-set', 'D:displayname']);
    assert.deepEqual(props, {'A:addressbook-home-set': home, 'D:displayname': 'Ada'});
});

test('a name with @ is the same resource when it comes back as %40', async () => {
    const book = await newBook();
    await put(`${book}x@host.vcf`, card('x@host'));
    const spelled = `${book}x@host.vcf`.replaceAll('@', '%40');
    assert.equal((await dav.request('GET', spelled)).text, card('x@host'));

    const asked = tag('D:prop', tag('A:address-data')) + href(spelled) + href(`${book}gone.vcf`);
    const [found, missing] = await dav.report(book, 'A:addressbook-multiget', asked);
    assert.deepEqual([found.href, found.props['A:address-data'], missing.status], [spelled, card('x@host'), 404]);
});

test("a wrong password is challenged, and another user's home does not exist", async () => {
    const refused = await createDavClient(server.url, {...ada, password: 'wrong'}).request('PROPFIND', home);
    assert.deepEqual([refused.status, refused.headers.get('www-authenticate').split(' ')[0]], [401, 'Basic']);
    const ben = createDavClient(server.url, await server.signUp('ben'));
    assert.equal((await ben.request('PROPFIND', home)).status, 404);
});

test('a revoked password stops working on a connection that is already open', async () => {
    for (const [local, method, rest] of [
        ['cleo', 'PROPFIND', 'book/'],
        ['dora', 'MKCOL', 'new/'],
        ['emil', 'PROPFIND', ''],
    ]) {
        const user = await server.signUp(local);
        const client = createDavClient(server.url, user);
        const own = `/dav/contacts/${user.address}/`;
        await client.request('MKCOL', `${own}book/`, {body: NEW_BOOK});
        for (let each = 0; each < 3; each++) await client.propfind(`${own}book/`);
        await revokeCredentials(server.ctx, user.id);
        assert.equal((await client.request(method, own + rest)).status, 401);
    }
});

test('conditions guard a write', async () => {
    const path = `${await newBook()}a.vcf`;
    const first = await put(path, card('a'), {'if-none-match': '*'});
    assert.equal(first.status, 201);
    const etag = first.headers.get('etag');
    assert.equal((await put(path, card('a', 'B'), {'if-none-match': '*'})).status, 412);
    assert.equal((await dav.request('GET', path, {headers: {'if-none-match': etag}})).status, 304);

    const rivals = await Promise.all(['B', 'C', 'D'].map((name) => put(path, card('a', name), {'if-match': etag})));
    assert.deepEqual(rivals.map(({status}) => status).sort(), [204, 412, 412]);
    assert.equal((await dav.request('DELETE', path, {headers: {'if-match': etag}})).status, 412);
});

test('sync reports changes and removals, in pages if asked, and refuses a foreign token', async () => {
    const book = await newBook();
    for (const uid of 'abc') await put(`${book}${uid}.vcf`, card(uid));
    const limit = '<D:limit><D:nresults>2</D:nresults></D:limit>';
    const first = await dav.sync(book, '', limit);
    assert.deepEqual(
        first.map(({name, status}) => status ?? name),
        ['a.vcf', 'b.vcf', 507],
    );

    await put(`${book}a.vcf`, card('a', 'Edited between two pages'));
    await dav.request('DELETE', `${book}b.vcf`);
    const second = await dav.sync(book, first.syncToken, limit);
    assert.deepEqual(
        second.map(({name}) => name),
        ['c.vcf'],
    );
    const third = await dav.sync(book, second.syncToken);
    assert.deepEqual(
        third.map(({name, status}) => [name, status]),
        [
            ['a.vcf', undefined],
            ['b.vcf', 404],
        ],
    );
    assert.deepEqual(await dav.sync(book, third.syncToken), []);

    for (const token of [third.syncToken, 'nonsense']) {
        await assert.rejects(dav.sync(await newBook(), token), {status: 403, text: /valid-sync-token/});
    }
});

test('a PROPPATCH is carried out whole or not at all', async () => {
    const book = await newBook();
    const note = tag('{urn:example}note', 'kept');
    const [{statuses}] = await dav.proppatch(book, note + tag('D:sync-token', 'x'));
    assert.deepEqual(statuses, {'{urn:example}note': 424, 'D:sync-token': 403});
    const [large] = await dav.proppatch(book, tag('{urn:example}note', 'x'.repeat(MAX_DAV_PROPERTY_BYTES)));
    assert.deepEqual(large.statuses, {'{urn:example}note': 507});
    assert.deepEqual((await dav.propfind(book, ['{urn:example}note']))[0].props, {});

    await dav.proppatch(book, note + tag('D:displayname', 'Tom &amp; Jo'));
    const [{props}] = await dav.propfind(book, ['{urn:example}note', 'D:displayname']);
    assert.deepEqual(props, {'{urn:example}note': 'kept', 'D:displayname': 'Tom & Jo'});
});

test('XML within the limits is read, and past them refused', async () => {
    const statusOf = async (body) => (await dav.request('PROPFIND', home, {body, headers: {depth: '0'}})).status;
    const nested = (levels) => xmlDocument('D:propfind', '<a>'.repeat(levels - 1) + '</a>'.repeat(levels - 1));
    assert.equal(await statusOf(nested(MAX_DAV_XML_DEPTH)), 207);
    assert.equal(await statusOf(nested(MAX_DAV_XML_DEPTH + 1)), 413);
    assert.equal(await statusOf(xmlDocument('D:propfind', '<a/>'.repeat(200_000))), 413);
    assert.equal(await statusOf(xmlDocument('D:propfind', ' '.repeat(MAX_DAV_XML_BYTES))), 413);
    assert.equal(await statusOf('<!DOCTYPE a [<!ENTITY b "c">]><propfind xmlns="DAV:">&b;</propfind>'), 400);
    assert.equal(await statusOf(Buffer.from('\ufeff<propfind xmlns="DAV:"><allprop/></propfind>', 'utf16le')), 207);

    const book = await newBook();
    const many = Array.from({length: 20_000}, (_, at) => href(`${book}${at}.vcf`)).join('');
    assert.equal((await dav.report(book, 'A:addressbook-multiget', tag('D:prop') + many)).length, 20_000);
});

test('any text survives XML, and any name survives a path', () => {
    const text = fc.string({unit: fc.oneof(fc.constantFrom(...'<>&"\'\r\n\t%#+?@ '), fc.string({unit: 'grapheme'}))});
    const property = fc.property(text, (value) => {
        const written = tag('{urn:x}a', escapeXml(value), {'{urn:y}b': value});
        const [element] = parseXml(Buffer.from(xmlDocument('D:prop', written))).children;
        assert.deepEqual([element.text, element.attributes, serialize(element)], [value, {'{urn:y}b': value}, written]);
        assert.deepEqual(splitPath(`https://host/dav/${encodeSegment(`x${value}`)}?query`), ['dav', `x${value}`]);
    });
    fc.assert(property, SEEDED);
});

test('an If header is read or refused, whatever it holds', () => {
    assert.deepEqual(parseIfHeader('</a> (<urn:1> [W/"x]"]) (Not <DAV:no-lock>)'), [
        {
            resource: '/a',
            conditions: [
                {negated: false, token: 'urn:1'},
                {negated: false, etag: 'x]'},
            ],
        },
        {resource: '/a', conditions: [{negated: true, token: 'DAV:no-lock'}]},
    ]);
    const header = fc.string({unit: fc.constantFrom('(', ')', '<a>', '<', '["e"]', '[', 'Not', ' ', '(<t>)')});
    const property = fc.property(header, (given) => {
        try {
            return parseIfHeader(given).every(({conditions}) => conditions.length > 0);
        } catch (error) {
            return error.code === 'bad_if_header';
        }
    });
    fc.assert(property, SEEDED);
});
