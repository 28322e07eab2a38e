import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {after, test} from 'node:test';
import {namedZone, toWall} from '../../../common/calendar/zones.js';
import {MINUTE} from '../../../common/units.js';
import {button, expectAccessible, field, openTab, readyForOffline, signIn, text} from '../../support/app.js';
import {DESKTOP, launchBrowser, newDevice, PHONE} from '../../support/browser.js';
import {ics, listEvents, receiveMeetingMail, takeMeetingMail, vevent} from '../../support/calendar.js';
import {eventually} from '../../support/eventually.js';
import {signUpForMail} from '../../support/mail.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

const ZONE = 'America/Los_Angeles';
const OLGA = 'olga@outside.example';

const [server, browser] = await Promise.all([startTestServer(), launchBrowser()]);
const ada = await signUpForMail(server, 'ada');
const page = await newDevice(browser, server, {timezoneId: ZONE});
await signIn(page, ada);
after(async () => {
    await Promise.all([browser.close(), server.stop()]);
    assert.deepEqual(page.errors, []);
});

const item = (name) => page.getByRole('button', {name: new RegExp(`^${name}`)});
const period = page.getByTestId('period');
const choose = (name) => page.getByRole('radio', {name, exact: true}).click();

async function select(label, option) {
    await item(`${label}:`).click();
    await choose(option);
}

/** On a phone, a month's day lists its events. */
async function openFromMonth(day, title) {
    await item(day).click();
    await page.getByRole('dialog').getByRole('button', {name: title}).click();
}

async function showMonth(date) {
    await page.goto(`/app/calendar?date=${date}`);
    await choose('Month');
}

test('acceptance check 10: one reminder email arrives five minutes before the start', async () => {
    await openTab(page, 'Calendar');
    await button(page, 'New event').click();
    const start = Math.ceil(server.clock.now() / MINUTE + 10) * MINUTE;
    await field(page, 'Title').fill('Call the harbour');
    await field(page, 'Start').fill(new Date(toWall(namedZone(ZONE), start)).toISOString().slice(0, 16));
    await select('Reminder', '5 minutes before');
    await expectAccessible(page);
    await button(page, 'Save').click();
    await text(period, 'Call the harbour').waitFor();

    await server.advance(start - 5.5 * MINUTE - server.clock.now());
    assert.deepEqual(await ada.list(), []);
    for (const minutes of [0.5, 4]) {
        await server.advance(minutes * MINUTE);
        assert.deepEqual(
            (await ada.list()).map(({subject}) => subject.split(',')[0]),
            ['Reminder: Call the harbour'],
        );
    }
});

test('a repeating meeting is made, changed for one day, and ended early', async () => {
    await showMonth('2031-03-03');
    await button(page, 'New event').click();
    await field(page, 'Title').fill('Planning');
    await select('Repeat', 'Custom…');
    await button(page, 'Thursday').click();
    await button(page, 'Done').click();
    await field(page, 'Add attendees').fill(OLGA);
    await button(page, 'Save').click();
    assert.equal((await takeMeetingMail(server, OLGA)).method, 'REQUEST');

    await openFromMonth('Monday, March 10, 2031, 1 event', /^Planning.*9:00/);
    await text(page, 'Weekly on Mon, Thu').waitFor();
    await expectAccessible(page);
    await button(page, 'Edit').click();
    await field(page, 'Start').fill('2031-03-11T14:00');
    await button(page, 'Save').click();
    await button(page, 'This event').click();

    await openFromMonth('Thursday, March 13', 'Planning');
    await button(page, 'Delete event').click();
    await button(page, 'This and following events').click();
    await eventually(async () => (await period.getByText('Planning').count()) === 3);
    assert.deepEqual(
        (await listEvents(ada, {from: '2031-01-01'})).map(({start}) => start),
        ['2031-03-03T17:00:00Z', '2031-03-06T17:00:00Z', '2031-03-11T21:00:00Z'],
    );
    await expectAccessible(page);
    await server.advance(0);
    server.relay.outside.length = 0;
});

test('the week shows overlaps side by side and all-day dates unshifted, and turns by a swipe', async () => {
    await ada.api.post('/events', {title: 'Holiday', start: '2031-03-04'});
    await ada.api.post('/events', {title: 'Clash', start: '2031-03-03T17:30Z'});
    await page.goto('/app/calendar?date=2031-03-03');
    await choose('Week');
    await item('Holiday, Tuesday, March 4').waitFor();
    const [first, second] = [await item('Planning, Monday').boundingBox(), await item('Clash').boundingBox()];
    assert.ok(first.x + first.width <= second.x && first.y < second.y);
    await expectAccessible(page);

    await page.mouse.move(second.x + 5, second.y + 5);
    await page.mouse.down();
    await page.mouse.move(second.x + 200, second.y + 5, {steps: 8});
    await page.mouse.up();
    await page.waitForURL(/calendar\?date=2031-02-24/);
    const evening = period.getByText(/^11\sPM$/);
    await evening.scrollIntoViewIfNeeded();
    const place = await evening.boundingBox();
    await button(page, 'Previous week').click();
    await item('Monday, February 17').waitFor();
    assert.deepEqual(await evening.boundingBox(), place);
    await button(page, 'Today').click();
    await period.getByTestId('now-line').waitFor();
});

test('on a phone the day is what is pressed, and the button for a new event covers none', async () => {
    await showMonth('2031-03-03');
    await item('Monday, March 3, 2031, 2 events').waitFor();
    const fab = await button(page, 'New event').boundingBox();
    const targets = await period
        .getByRole('button')
        .evaluateAll((all) => all.map((one) => one.getBoundingClientRect()));
    assert.equal(targets.length, 42);
    assert.ok(targets.every(({width, height, bottom}) => width >= 44 && height >= 44 && bottom <= fab.y));

    const bar = await text(period, 'Holiday').boundingBox();
    await page.mouse.click(bar.x + 5, bar.y + 5);
    await page.getByRole('dialog', {name: 'Tuesday, March 4, 2031'}).waitFor();
    await page.keyboard.press('Escape');
});

test('on a desktop the keyboard reaches the events of the month that shows, and of no other', async (t) => {
    await page.setViewportSize(DESKTOP);
    t.after(() => page.setViewportSize(PHONE));
    await showMonth('2031-02-10');
    await item('Monday, February 10').waitFor();
    await page.keyboard.press('j');
    await item('Holiday, Tuesday, March 4').waitFor();
    const stopsIn = (scope) => scope.locator('button:not([tabindex="-1"])').count();
    await eventually(async () => (await stopsIn(page.getByTestId('periods'))) === (await stopsIn(period)));
    await item('Clash').focus();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
    await page.getByRole('heading', {name: 'Holiday'}).waitFor();
});

test('a shared calendar is a layer that can be hidden, and read rights hide its write actions', async () => {
    const ben = await server.signUp('ben');
    const team = await createTeam(ben, [ada]);
    const {id} = await ben.api.post('/calendars', {name: 'Studio', workspaceId: team.id});
    await showMonth('2031-05-05');
    await team.grant(ada, id, 'read');
    await ben.api.post('/events', {calendarId: id, title: 'Open day', start: '2031-05-06'});

    await openFromMonth('Tuesday, May 6, 2031, 1 event', 'Open day');
    await text(page, 'Read only').waitFor();
    assert.equal(await button(page, 'Edit').or(button(page, 'Delete event')).count(), 0);
    await button(page, 'Back').click();
    await button(page, 'Calendars').click();
    await page.getByRole('checkbox', {name: 'Studio'}).click();
    await expectAccessible(page);
    await period.getByText('Open day').waitFor({state: 'detached'});
});

test('a new calendar takes an import, exports it, and is published and revoked', async () => {
    await showMonth('2031-07-01');
    await button(page, 'Calendars').click();
    await button(page, 'New calendar').click();
    await field(page, 'Name').fill('Choir');
    await button(page, 'Create').click();
    await button(page, 'Calendars').click();
    await button(page, 'Settings of Choir').click();

    const buffer = Buffer.from(
        ics(
            vevent('UID:1', 'DTSTART:20310704T020000Z', 'SUMMARY:Concert', 'DESCRIPTION:Wear black'),
            vevent('UID:2', 'SUMMARY:Undated'),
        ),
    );
    const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        button(page, 'Import an .ics file').click(),
    ]);
    await chooser.setFiles({name: 'choir.ics', mimeType: 'text/calendar', buffer});
    await text(page, '1 item added').waitFor();
    await page.getByText(/^Undated: /).waitFor();
    await button(page, 'Done').click();
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        button(page, 'Export as an .ics file').click(),
    ]);
    assert.match(await readFile(await download.path(), 'utf8'), /SUMMARY:Concert/);

    await page.getByRole('switch', {name: 'Publish publicly'}).click();
    const link = await page.getByText(/\/published\/[\w-]{32}$/).innerText();
    await expectAccessible(page);
    const visitor = await newDevice(browser, server);
    await visitor.goto(link);
    await text(visitor, 'Concert').waitFor();
    await expectAccessible(visitor);
    await page.getByRole('switch', {name: 'Publish publicly'}).click();
    await page.getByText(link, {exact: true}).waitFor({state: 'detached'});
    assert.equal((await visitor.reload()).status(), 404);
});

async function openInvitation(uid) {
    const known = (await ada.list()).map(({id}) => id);
    const event = vevent(
        `UID:${uid}`,
        'DTSTART:20310902T170000Z',
        `SUMMARY:${uid}`,
        `ORGANIZER;CN=Olga:mailto:${OLGA}`,
        `ATTENDEE:mailto:${ada.address}`,
    );
    await receiveMeetingMail(server, {from: OLGA, to: ada.address, method: 'REQUEST'}, event);
    await page.goto(`/app/message/${(await ada.list()).find(({id}) => !known.includes(id)).id}`);
}

test('an invitation is answered in its message, and again in the calendar', async () => {
    await openInvitation('Visit');
    await text(page, 'Invitation from Olga').waitFor();
    await expectAccessible(page);
    await button(page, 'Accept').click();
    assert.match((await takeMeetingMail(server, OLGA)).subject, /^Accepted: Visit/);
    await button(page, 'Show in calendar').click();
    await button(page, 'Delete event').waitFor();
    await button(page, 'Tentative').click();
    assert.match((await takeMeetingMail(server, OLGA)).subject, /^Tentative: Visit/);
});

test('nothing of an encrypted invitation leaves the device before it is accepted', async () => {
    await ada.api.patch(`/mailboxes/${ada.mailboxId}`, {encryptIncoming: true});
    const sent = [];
    page.on('request', (request) => sent.push(request.url(), request.postData()));
    await openInvitation('Confidential');
    await field(page, 'Passphrase').fill(ada.passphrase);
    await button(page, 'Unlock').click();
    await text(page, 'Confidential').waitFor();
    assert.doesNotMatch(sent.join() + JSON.stringify(await listEvents(ada)), /Confidential/);

    await button(page, 'Accept').click();
    await button(page, 'Show in calendar').waitFor();
    assert.equal((await listEvents(ada)).find(({title}) => title === 'Confidential').myStatus, 'accepted');
});

test('a month that was viewed stays readable offline, down to its events', async (t) => {
    await showMonth('2031-07-01');
    await text(period, 'Concert').waitFor();
    await readyForOffline(page);
    await page.context().setOffline(true);
    t.after(() => page.context().setOffline(false));
    await openFromMonth('Thursday, July 3,', 'Concert');
    await text(page, 'Wear black').waitFor();

    await page.goto('/app/calendar?date=2031-03-03');
    await text(period, 'Holiday').waitFor();
    await page.goto('/app/calendar?date=2040-01-01');
    await text(page, 'This month is not on this device yet').waitFor();
});

test("the week's first day and the clock follow the locale", async () => {
    const british = await newDevice(browser, server, {locale: 'en-GB'});
    await signIn(british, ada);
    for (const [device, firstDay, hour] of [
        [page, /^Sunday/, /^1\sPM$/],
        [british, /^Monday/, /^13:00$/],
    ]) {
        await device.goto('/app/calendar?date=2031-03-05');
        await device.getByRole('radio', {name: 'Week'}).click();
        await device.getByTestId('period').getByText(hour).waitFor();
        assert.match(await device.getByRole('button', {name: /2031$/}).first().getAttribute('aria-label'), firstDay);
    }
});
