import assert from 'node:assert/strict';
import path from 'node:path';
import {after, test} from 'node:test';
import {runner} from 'node-pg-migrate';
import pg from 'pg';
import PostalMime from 'postal-mime';
import {SEND_RETRY_DELAYS} from '../../../common/limits.js';
import {MINUTE} from '../../../common/units.js';
import {shareLocale} from '../../../helpers/accounts/mailLocale.js';
import {setLocale} from '../../../helpers/format.js';
import {ics, listEvents, receiveMeetingMail, vevent} from '../../support/calendar.js';
import {openDeviceAccount} from '../../support/deviceAccount.js';
import {encryptTo, mailBytes, signUpForMail} from '../../support/mail.js';
import {startTestServer} from '../../support/server.js';
import {connectSubmission} from '../../support/submission.js';
import {createSurroundings} from '../../support/surroundings.js';

const server = await startTestServer();
after(() => server.stop());

const MEETING = {title: 'Tee', start: '2040-03-05T13:00:00Z', end: '2040-03-05T14:00:00Z', timeZone: 'Europe/Berlin'};

const takeMail = async (address) => PostalMime.parse((await server.relay.takeMailTo(address)).raw);

/** Lets the first attempt at what `cause` sends fail, and has the account change to English before the second. */
async function changeLocaleBeforeRetry({api}, cause) {
    server.relay.refuse = () => ({responseCode: 451, message: 'Try later'});
    await cause();
    await server.advance(0);
    await api.patch('/account', {locale: 'en'});
    server.relay.refuse = null;
    await server.advance(MINUTE);
}

test('the locale is optional, checked, and changed apart from the name', async () => {
    const {api, locale} = await server.signUp('ada');
    assert.equal(locale, null);
    assert.equal((await api.patch('/account', {locale: 'de-CH'})).displayName, 'Ada');
    assert.equal((await api.patch('/account', {displayName: ''})).locale, 'de-CH');
    for (const wrong of ['es', 'de_CH', 'de-CH-x', '']) {
        assert.equal((await api.request('PATCH', '/account', {locale: wrong})).status, 400);
    }
});

test('a device tells its language when the account has none or it changes, and overrules no other', async () => {
    const ben = await server.signUp('ben');
    async function localeAfter(device, locale) {
        setLocale(locale);
        await device.refreshUser();
        await shareLocale(device);
        return (await ben.api.get('/account')).locale;
    }
    const [phone, desktop] = [await openDeviceAccount(server, ben), await openDeviceAccount(server, ben)];
    assert.equal(await localeAfter(phone, 'fr-CH'), 'fr-CH');
    assert.equal(await localeAfter(desktop, 'en-US'), 'fr-CH');
    assert.equal(await localeAfter(desktop, 'de-US'), 'de-US');
    assert.equal(await localeAfter(phone, 'fr-CH'), 'de-US');
});

test('a code comes in the language that the account had when it asked', async () => {
    const cleo = await server.signUp('cleo', {locale: 'fr-FR'});
    const address = 'cleo@outside.example';
    await changeLocaleBeforeRetry(cleo, () => cleo.api.post('/account/recovery', {address, password: cleo.password}));
    const {subject, text} = await takeMail(address);
    assert.equal(subject, 'Confirmez votre adresse de récupération');
    assert.match(text, /de cleo@letterlock\.test\s:\s+\d{8}\s+Il est valable une seule fois, pendant \d+ minutes/);
});

test('each guest is invited in their own language, and an outside one in that of the organiser', async () => {
    const dora = await server.signUp('dora', {locale: 'de-DE'});
    const emil = await signUpForMail(server, 'emil', {locale: 'fr'});
    const fay = await signUpForMail(server, 'fay', {locale: 'en-US'});
    const emails = ['emil+work@letterlock.test', fay.address, 'guest@outside.example'];
    const attendees = emails.map((email) => ({email}));
    const location = '$t(reminder) {{value}} $& <b>';
    await changeLocaleBeforeRetry(dora, () => dora.api.post('/events', {...MEETING, location, attendees}));

    assert.match((await emil.subjects())[0], /^Invitation\s: Tee, lun\. 5 mars 2040, 14:00\s–\s15:00/);
    assert.match((await fay.subjects())[0], /^Invitation: Tee, Mon, Mar 5, 2040, 0?2:00/);
    const {subject, text} = await takeMail('guest@outside.example');
    assert.match(subject, /^Einladung: Tee, Mo\., 5\. März 2040, 14:00–15:00/);
    assert.match(text, /^Dora lädt Sie zu diesem Termin ein\./);
    assert.ok(text.includes(`Wo: ${location}`), text);
});

test('an outside organiser is answered in the language of the guest', async () => {
    const gus = await server.signUp('gus', {locale: 'de'});
    const from = 'organiser@outside.example';
    const people = [`ORGANIZER:mailto:${from}`, `ATTENDEE:mailto:${gus.address}`];
    const event = vevent('UID:weekly', 'DTSTART:20400305T130000Z', 'RRULE:FREQ=WEEKLY;COUNT=2', people);
    await receiveMeetingMail(server, {from, to: gus.address, method: 'REQUEST'}, event);
    await gus.api.delete(`/events/${(await listEvents(gus))[0].id}`);
    const {subject, text} = await takeMail(from);
    assert.match(subject, /^Abgelehnt: Termin ohne Titel/);
    assert.match(text, /^Gus hat die Einladung zu diesem Serientermin abgelehnt\./);
});

test('a reminder keeps the language of its first attempt', async () => {
    const hal = await signUpForMail(server, 'hal', {locale: 'de'});
    const start = new Date(Number(server.clock.now()) + 10 * MINUTE);
    await changeLocaleBeforeRetry(hal, () => hal.api.post('/events', {title: 'Arzt', start, reminderMinutes: 15}));
    assert.match(String(await hal.subjects()), /^Erinnerung: Arzt, /);
});

test('a protected notice is in the language that the request names, or else that of the sender', async () => {
    const ida = await signUpForMail(server, 'ida', {locale: 'de-AT'});
    async function noticeIn(language) {
        const file = {name: 'mail', bytes: await encryptTo([ida], 'Hello')};
        const ciphertext = await ida.api.upload('/attachments', file, {mailboxId: ida.mailboxId});
        const proof = Buffer.alloc(32).toString('base64');
        const protection = {version: 1, hint: 'Hint', salt: proof, proof, wrappedKey: proof, language};
        await ida.api.post('/messages', {to: ['friend@outside.example'], ciphertext, protection});
        return takeMail('friend@outside.example');
    }
    assert.match((await noticeIn()).text, /Der Link gilt bis zum \d+\. \p{L}+ \d{4}\./u);
    assert.equal((await noticeIn('fr')).subject, 'Ida vous a envoyé un message protégé');
});

test('a mail client learns of a failure in the language of the account', async () => {
    const jon = await signUpForMail(server, 'jon', {locale: 'de'});
    server.relay.refuse = () => ({responseCode: 451, message: 'Try later'});
    const smtp = await connectSubmission(server.ports.submission, jon);
    await smtp.submit('lost@outside.example', String(mailBytes({from: jon.address, to: 'lost@outside.example'})));
    await smtp.ask('QUIT');
    for (const delay of [0, ...SEND_RETRY_DELAYS]) await server.advance(delay);
    server.relay.refuse = null;
    assert.deepEqual(await jon.subjects(), ['Nicht zugestellt']);
});

test('mail that waited in a database of release 1.0.0 leaves in the words that it had', async (t) => {
    const old = await createSurroundings();
    const {DATABASE_URL} = old.environment;
    const dbClient = new pg.Client(DATABASE_URL);
    await dbClient.connect();
    const dir = path.join(import.meta.dirname, '../../../server/storage/migrations');
    await runner({dbClient, dir, migrationsTable: 'migrations', direction: 'up', count: 9, log() {}});
    const from = {name: 'Kim', address: 'kim@letterlock.test'};
    const text = ics('METHOD:CANCEL', vevent('UID:tea', 'DTSTART:20400305T130000Z', 'SUMMARY:Tea'));
    await dbClient.query(
        `with kim as (
            insert into users (address, display_name, public_key, encrypted_private_key, created_at)
            values ($1, 'Kim', '', '', now()) returning id)
        insert into meeting_participants (address, role, sender_id, unsent, send_at)
        select 'old@outside.example', 'attendee', id, $2, now() from kim`,
        [from.address, JSON.stringify([{id: 'tea', news: 'cancellation', text, from, date: new Date()}])],
    );
    await dbClient.end();

    const upgraded = await startTestServer({DATABASE_URL});
    t.after(() => upgraded.stop().then(old.remove));
    await upgraded.advance(0);
    const {subject} = await PostalMime.parse((await upgraded.relay.takeMailTo('old@outside.example')).raw);
    assert.match(subject, /^Cancelled: Tea, Mon,? 5 Mar 2040, 13:00 \(UTC\)$/);
});
