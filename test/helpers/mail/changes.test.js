import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {onlineManager} from '@tanstack/react-query';
import fc from 'fast-check';
import * as actions from '../../../helpers/mail/actions.js';
import {catchUp} from '../../../helpers/mail/catchUp.js';
import {cachedFolders, foldersQuery, listQuery, messageQuery, refreshMail} from '../../../helpers/mail/queries.js';
import {mergeLists, ofAccount} from '../../../helpers/mail/rows.js';
import {snoozeTimes} from '../../../helpers/mail/snoozeTimes.js';
import {DOMAINS} from '../../support/accounts.js';
import {openDeviceAccount} from '../../support/deviceAccount.js';
import {mailBytes, OUTSIDER, signUpForMail} from '../../support/mail.js';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

const server = await startTestServer();
after(() => server.stop());

async function openMailbox(local) {
    const person = await signUpForMail(server, local);
    const account = await openDeviceAccount(server, person);
    const queryOf = (filter) => ({...listQuery(account, person.mailboxId, filter), staleTime: 0});
    const cached = (filter) =>
        ofAccount(account, account.queryClient.getQueryData(queryOf(filter).queryKey).pages[0].items);
    const fetched = (filter) => account.queryClient.fetchInfiniteQuery(queryOf(filter)).then(() => cached(filter));
    return {person, account, cached, fetched};
}

test('what the lists show after changes made offline is what the server says once it has them', async () => {
    const {person, account, cached, fetched} = await openMailbox('ana');
    for (const subject of ['A', 'B', 'C', 'D']) await person.receive({subject});
    const label = await person.api.post('/labels', {name: 'Work', scope: 'mail'});
    const filters = [
        ...['inbox', 'archive', 'trash', 'spam', 'starred'].map((folder) => ({folder})),
        {folder: 'all', labelId: label.id},
    ];

    const fetchAll = () =>
        Promise.all([
            ...filters.map(fetched),
            account.queryClient.refetchQueries(foldersQuery(account, person.mailboxId)),
        ]);
    const shown = () => ({
        lists: filters.map((filter) =>
            cached(filter).map(({subject, read, starred, labelIds}) => [subject, read, starred, labelIds]),
        ),
        counts: cachedFolders(account, person.mailboxId).map(({system, total, unread}) => [system, total, unread]),
    });
    const action = fc.constantFrom(
        ...['inbox', 'archive', 'trash', 'spam'].map((folder) => (rows) => actions.move(rows, folder)),
        (rows) => actions.move(rows, 'trash').then((undo) => undo()),
        ...[true, false].flatMap((on) => [
            (rows) => actions.markRead(rows, on),
            (rows) => actions.star(rows, on),
            (rows) => actions.label(rows, label.id, on),
        ]),
    );
    const steps = fc.array(fc.tuple(action, fc.subarray(['A', 'B', 'C', 'D'])), {minLength: 3, maxLength: 6});

    await fetchAll();
    const property = fc.asyncProperty(steps, async (sequence) => {
        onlineManager.setOnline(false);
        for (const [act, subjects] of sequence) {
            await act(
                filters
                    .slice(0, 4)
                    .flatMap(cached)
                    .filter(({subject}) => subjects.includes(subject)),
            );
        }
        const offline = shown();
        onlineManager.setOnline(true);
        await account.queue.flush();
        await fetchAll();
        assert.deepEqual(offline, shown());
    });
    await fc.assert(property, {seed: 22, numRuns: 15});
});

test('a conversation moves as one, and a list that is fetched before the server knows already shows it', async () => {
    const {person, account, fetched} = await openMailbox('ben');
    await person.receive({subject: 'Plan', messageId: '<plan@outside.example>'});
    await person.receive({subject: 'Re: Plan', references: ['<plan@outside.example>']});
    const inbox = {folder: 'inbox', threads: true};
    const rows = await fetched(inbox);

    const {patch} = account.api;
    let release;
    const held = new Promise((resolve) => (release = resolve));
    account.api.patch = (...request) => held.then(() => patch(...request));
    await actions.move(rows, 'archive');
    assert.deepEqual(await fetched(inbox), []);

    release();
    await account.queue.flush();
    assert.deepEqual(await person.subjects('archive'), ['Re: Plan', 'Plan']);
});

test('offline, a message that was deleted from a conversation no longer moves with it, until Undo', async () => {
    const {person, account, cached, fetched} = await openMailbox('cleo');
    await person.receive({subject: 'Plan', messageId: '<plan@outside.example>'});
    for (const subject of ['Re: Plan', 'Re: Re: Plan'])
        await person.receive({subject, references: ['<plan@outside.example>']});
    const inbox = {folder: 'inbox', threads: true};
    await fetched(inbox);
    const [, second, first] = await fetched({folder: 'inbox'});

    onlineManager.setOnline(false);
    await actions.move([first], 'trash');
    await actions.move([second], 'trash').then((undo) => undo());
    await actions.move(cached(inbox), 'archive');
    onlineManager.setOnline(true);
    await account.queue.flush();
    assert.deepEqual(await person.subjects('trash'), ['Plan']);
    assert.deepEqual(await person.subjects('archive'), ['Re: Re: Plan', 'Re: Plan']);
});

test('a slow refresh does not bring back a row that was filed meanwhile', async () => {
    const {person, account, cached, fetched} = await openMailbox('dan');
    await person.receive();
    const rows = await fetched({folder: 'inbox'});
    const outdated = await person.api.get(`${person.path}/messages?folder=inbox`);

    let answer;
    account.api.get = () => new Promise((resolve) => (answer = resolve));
    const refresh = Promise.allSettled([fetched({folder: 'inbox'})]);
    await actions.move(rows, 'archive');
    await account.queue.flush();
    answer(outdated);
    await refresh;
    assert.deepEqual(cached({folder: 'inbox'}), []);
});

test('a device keeps nothing of a mailbox that is no longer shared with it', async () => {
    const {person, account} = await openMailbox('eva');
    const admin = await server.signUp('finn');
    const team = await createTeam(admin, [person]);
    const desk = await admin.api.post('/mailboxes', {
        workspaceId: team.id,
        local: 'desk',
        domain: DOMAINS[0],
        name: 'Desk',
    });
    await team.grant(person, desk.id, 'read');
    await server.receive({from: OUTSIDER, to: [desk.address], raw: mailBytes({subject: 'A booking'})});

    const {queryClient} = account;
    const {pages} = await queryClient.fetchInfiniteQuery(listQuery(account, desk.id, {folder: 'inbox'}));
    await queryClient.fetchQuery(messageQuery(account, pages[0].items[0].id));
    const kept = () =>
        refreshMail(account)
            .then(() => catchUp(account))
            .then(() => JSON.stringify(queryClient.getQueriesData({})));
    assert.match(await kept(), /A booking/);
    await team.remove(person);
    assert.doesNotMatch(await kept(), /A booking/);
});

test('merged lists stop where one of them has more to come', () => {
    const rows = (...days) => days.map((day) => ({id: day, listedAt: `2027-01-0${day}`}));
    const merged = (hasMore) => mergeLists([{rows: rows(9, 5), hasMore}, {rows: rows(7, 5, 2)}]).map(({id}) => id);
    assert.deepEqual(merged(true), [9, 7, 5]);
    assert.deepEqual(merged(false), [9, 7, 5, 2]);
});

test('the times offered for snoozing lie ahead, in order', () => {
    const property = fc.property(
        fc.date({min: new Date(2027, 0), max: new Date(2028, 0), noInvalidDate: true}),
        (now) => {
            const dates = [now, ...snoozeTimes(now).map(({date}) => date)];
            assert.ok(dates.length > 1 && dates.every((date, index) => index === 0 || date > dates[index - 1]));
        },
    );
    fc.assert(property, {seed: 23});
});
