import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {test} from 'node:test';
import fc from 'fast-check';
import {bodyHtml} from '../../../common/html/body.js';
import {bodyText} from '../../../common/html/toText.js';
import {MAX_HEADER_BYTES, MAX_MIME_DEPTH, MAX_MIME_PARTS, MAX_SHOWN_TEXT_BYTES} from '../../../common/limits.js';
import {splitMessage} from '../../../common/mime/parts.js';
import {readMessage} from '../../../common/mime/read.js';
import {MB} from '../../../common/units.js';

const SEEDED = {seed: 20, numRuns: 150};

const read = (text, encoding) => readMessage(Buffer.from(text, encoding));
const part = (type, body, ...headers) => [`Content-Type: ${type}`, ...headers, '', body].join('\r\n');
const multipart = (kind, parts, boundary = kind) =>
    part(
        `multipart/${kind}; boundary="${boundary}"`,
        `${parts.map((each) => `--${boundary}\r\n${each}\r\n`).join('')}--${boundary}--\r\n`,
    );
const file = (encoding, body) => part('application/octet-stream', body, `Content-Transfer-Encoding: ${encoding}`);
const nameOf = async (parameters) =>
    (await read(part('application/pdf', 'x', `Content-Disposition: attachment;\r\n ${parameters}`))).attachments[0]
        .name;

test('a file name split over filename*0* and filename*1* is whole, even when cut inside a character', async () => {
    assert.equal(
        await nameOf("filename*0*=utf-8''Gr%C3%BC%C3;\r\n filename*1*=%9Fe_2%20final.pdf"),
        'Grüße_2 final.pdf',
    );
    assert.equal(await nameOf(`filename*1=" 100%25?.pdf"; filename*0*=iso-8859-1'fr'%E9t%E9`), 'été 100%25?.pdf');
    assert.equal(await nameOf(`filename="fallback.pdf"; filename*=utf-8''%E6%97%A5.pdf`), '日.pdf');
    assert.equal(await nameOf('filename="=?utf-8?B?w6Q=?= =?utf-8?Q?.pdf?="'), 'ä.pdf');
    assert.equal(await nameOf('filename=Report (2).pdf; size=1'), 'Report (2).pdf');
    assert.equal(await nameOf('filename="a \\"b\\"; c=d.pdf"'), 'a "b"; c=d.pdf');
});

test('a file name names no folder and cannot disguise its extension', async () => {
    assert.equal(await nameOf('filename="../../etc/passwd"'), '.._.._etc_passwd');
    assert.equal(await nameOf("filename*=utf-8''a%E2%80%AEgpj.exe%0D%0A"), 'agpj.exe');
    assert.equal(await nameOf('filename=".."'), 'attachment.pdf');
});

test("Apple Mail's HTML, image, HTML, document, HTML gives every text in order and both files", async () => {
    const message = await read(
        multipart('alternative', [
            part('text/plain', 'Plain'),
            multipart('mixed', [
                part('text/html', '<html><body>First</body></html>'),
                part('image/png; name=sea.png', 'png', 'Content-Disposition: inline'),
                part('text/html', '<html><body>Second</body></html>'),
                part('application/pdf; name=plan.pdf', 'pdf', 'Content-Disposition: inline'),
                part('text/html', '<html><body>Third</body></html>'),
            ]),
        ]),
    );
    assert.match(bodyHtml(message), /First.*<img src="cid:part-2\.2".*Second.*Third/s);
    assert.equal(bodyText(message), 'First\n\nSecond\n\nThird');
    assert.deepEqual(
        message.attachments.map(({id, name, inline}) => [id, name, inline]),
        [
            ['2.2', 'sea.png', false],
            ['2.4', 'plan.pdf', false],
        ],
    );
});

test('HTML that cleans to nothing gives way to the text part', async () => {
    const blanks = ['', '<script>write("Hi")</script>', '<div>&nbsp;<br></div>', '<style>p{color:red}', '<!-- Hi'];
    for (const html of [...blanks, '<p style="display:none">Hi</p>', '<img src="https://example.org/all.png">']) {
        const message = await read(
            multipart('alternative', [part('text/plain', 'The words'), part('text/html', html)]),
        );
        assert.match(bodyHtml(message), /The words/, html);
        assert.equal(bodyText(message), 'The words', html);
    }
});

test('a tag left open in one part does not swallow the next', async () => {
    const parts = [
        part('text/html', '<img src="https://example.org/'),
        part('text/plain', 'Secret'),
        part('text/html', '">'),
    ];
    const html = bodyHtml(await read(multipart('mixed', parts)));
    assert.match(html, />Secret/);
    assert.doesNotMatch(html, /example\.org/);
});

test('a picture that the HTML places is shown once, and not listed', async () => {
    const parts = [
        part('text/html', '<img src="cid:logo%40here">'),
        part('image/png', 'png', 'Content-ID: <logo@here>'),
    ];
    const message = await read(multipart('related', parts));
    assert.equal(bodyHtml(message).match(/<img/g).length, 1);
    assert.equal(message.attachments[0].inline, true);
});

test('mail as it is saved, or carelessly written, reads like clean mail', async () => {
    const clean = 'From: Ana <ana@example.org>\r\nSubject: Hello\r\n\r\nGrüße';
    const forms = [
        clean.replaceAll('\r', ''),
        `\ufeff${clean}`,
        `From ana@example.org Mon Jan  4 10:00:00 2027\n${clean}`,
        clean.replace('\r\n\r\n', '\r\n'),
        `Content-Type: text/plain; charset=us-ascii\r\n${clean}`,
        `Content-Type: text/plain; charset=unheard-of\r\n${clean}`,
        `Content-Type: multipart/mixed; boundary=absent\r\n${clean}`,
    ];
    for (const form of forms) {
        const message = await read(form);
        assert.deepEqual(
            [message.from.address, message.subject, bodyText(message)],
            ['ana@example.org', 'Hello', 'Grüße'],
        );
    }
});

test('the envelope flattens groups and holds no control characters', async () => {
    const message = await read(
        'To: Team: a@example.org, "B, C" <b@example.org>;, Nobody:;\r\nSubject: =?utf-8?Q?a=0D=0Ab=00c?=\r\n' +
            'References: <1@x>\r\n <2@x>\r\nDate: whenever\r\n\r\n',
    );
    assert.deepEqual(message.to, [
        {name: '', address: 'a@example.org'},
        {name: 'B, C', address: 'b@example.org'},
    ]);
    assert.deepEqual([message.subject, message.references, message.date], ['a b c', ['<1@x>', '<2@x>'], null]);
});

test('an unquoted name may hold an @, but no address is ever taken from inside a name', async () => {
    const from = async (value) => (await read(`From: ${value}\r\n\r\n`)).from;
    assert.deepEqual(await from('jo@corp.example via List <list@example.org>'), {
        name: 'jo@corp.example via List',
        address: 'list@example.org',
    });
    assert.deepEqual(await from('ana@example.org <ana@example.org>'), {
        name: '',
        address: 'ana@example.org',
    });
    for (const disguise of ['"Boss <boss@example.org>"', '=?utf-8?Q?Boss_=3Cboss=40example.org=3E?=']) {
        assert.equal((await from(disguise)).address, '');
    }
    const {to} = await read('To: a@example.org, b@example.org <b@example.org>, "C@D, E" <c@example.org>\r\n\r\n');
    assert.deepEqual(
        to.map(({address}) => address),
        ['a@example.org', 'b@example.org', 'c@example.org'],
    );
});

test('dates are read with the zones that programs write, and nonsense is no date', async () => {
    const hours = {
        'Tue, 3 Mar 2020 10:00:00 +0100 (CET)': 9,
        '3 Mar 2020 10:00:00 +0100 CET': 9,
        '3 Mar 2020 10:00:00 CEST': 8,
        '3 Mar 20 10:00 EST': 15,
        '3 Mar 2020 10:00:00 XYZ': 10,
        'Tue Mar  3 10:00:00 2020': 10,
        'March 3, 2020 10:00 PM': 22,
        '2020-03-03T10:00:00+02:00': 8,
        'Tue Mar 03 2020 10:30:00 GMT-0330': 14,
        'Tue Mar 3 10:00:00 PST 2020': 18,
        'Tue,3 Mar 2020 9:0:0 +0100': 8,
        'Tuesday, 03-Mar-20 12:00:00 AM': 0,
    };
    for (const [value, hour] of Object.entries(hours)) {
        assert.deepEqual((await read(`Date: ${value}\r\n\r\n`)).date, new Date(Date.UTC(2020, 2, 3, hour)), value);
    }
    assert.equal((await read('Date: foo 1\r\n\r\n')).date, null);
});

test('unencoded headers that are not UTF-8 are read in the charset of the text', async () => {
    const raw = `Subject: \xf0\xd2\xc9\xd7\xc5\xd4\r\n${multipart('mixed', [part('text/plain; charset=koi8-r', 'x')])}`;
    assert.equal((await read(raw, 'latin1')).subject, 'Привет');
});

test('any bytes survive each transfer encoding', async () => {
    const encoders = {
        base64: (bytes) => bytes.toString('base64').replace(/.{19}/g, '$&\r\n'),
        'quoted-printable': (bytes) =>
            bytes
                .toString('hex')
                .replace(/../g, '=$&')
                .replace(/.{30}(?=.)/g, '$&=\r\n'),
        binary: (bytes) => bytes.toString('latin1'),
    };
    const property = fc.asyncProperty(fc.uint8Array({maxLength: 200}), async (array) => {
        const bytes = Buffer.from(array);
        const parts = Object.entries(encoders).map(([encoding, encode]) => file(encoding, encode(bytes)));
        const {attachments} = await read(multipart('mixed', parts), 'latin1');
        assert.deepEqual(
            attachments.map((each) => Buffer.from(each.bytes)),
            [bytes, bytes, bytes],
        );
    });
    await fc.assert(property, SEEDED);
});

test('base64 is read when it is large, padded on every line, or not padded at all', async () => {
    const decoded = async (body) => Buffer.from((await read(file('base64', body))).attachments[0].bytes);
    const large = randomBytes(3 * MB + 1);
    assert.ok(large.equals(await decoded(large.toString('base64').replace(/.{76}/g, '$&\r\n'))));
    assert.equal(String(await decoded('YQ==\r\nYmM=\r\nZA')), 'abcd');
});

test('each part keeps its exact bytes, whatever lines it holds', async () => {
    const line = fc.constantFrom('', '-', '--', '--mixe', '--mixed2', '--mixed--x', ' --mixed', 'text \t');
    const bodies = fc.array(
        fc.array(line).map((lines) => part('text/plain', lines.join('\r\n'))),
        {minLength: 1},
    );
    const property = fc.asyncProperty(bodies, async (parts) => {
        const {children} = await splitMessage(Buffer.from(multipart('mixed', parts)));
        assert.deepEqual(
            children.map((child) => String(child.bytes)),
            parts,
        );
    });
    await fc.assert(property, SEEDED);
});

test('damaged mail is still read', async () => {
    const whole = multipart('mixed', [
        multipart('alternative', [
            part('text/plain; charset=koi8-r; format=flowed', 'a \r\nb'),
            part('text/html', '<p>c'),
        ]),
        part("image/png; name*0*=utf-8''%C3; name*1*=%A4", 'AAEC', 'Content-Transfer-Encoding: base64'),
        file('quoted-printable', '=C3=\r\n=A4'),
    ]);
    const place = fc.nat(whole.length);
    const property = fc.asyncProperty(place, place, fc.string({unit: 'binary'}), async (from, to, noise) => {
        const message = await read(whole.slice(0, from) + noise + whole.slice(to));
        assert.doesNotMatch(bodyHtml(message) + bodyText(message) + message.subject, /\0/);
    });
    await fc.assert(property, SEEDED);
});

test('mail at each limit is read, and past it refused', async () => {
    const nested = (depth) =>
        depth ? multipart('mixed', [nested(depth - 1)], `b${depth}`) : part('text/plain', 'Deep');
    const wide = (count) => multipart('mixed', Array(count).fill(file('7bit', 'x')));
    const headed = (size) => `X-Long: ${'x'.repeat(size)}\r\n\r\nBody`;

    assert.equal(bodyText(await read(nested(MAX_MIME_DEPTH))), 'Deep');
    assert.equal((await read(wide(MAX_MIME_PARTS))).attachments.length, MAX_MIME_PARTS);
    assert.equal(bodyText(await read(headed(MAX_HEADER_BYTES - 20))), 'Body');
    await assert.rejects(read(nested(MAX_MIME_DEPTH + 1)), {code: 'mime_too_deep'});
    await assert.rejects(read(wide(MAX_MIME_PARTS + 1)), {code: 'mime_too_many_parts'});
    await assert.rejects(read(headed(MAX_HEADER_BYTES)), {code: 'headers_too_large'});
    await assert.rejects(read('A: b\r\n'.repeat(100_000)), {code: 'headers_too_large'});
});

test('a body too long to show is also offered whole, as a file', async () => {
    const message = await read(part('text/plain', 'x'.repeat(MAX_SHOWN_TEXT_BYTES + 1)));
    assert.equal(bodyText(message).length, MAX_SHOWN_TEXT_BYTES);
    assert.deepEqual(
        message.attachments.map(({name, size}) => [name, size]),
        [['message.txt', MAX_SHOWN_TEXT_BYTES + 1]],
    );
});
