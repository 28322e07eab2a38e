// LOAD_SECONDS sets how long the users work; the documented figures are from 600.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import pLimit from 'p-limit';
import {fillFolder, mailMaker, wordOfRank} from '../../../bench/imap/mail.js';
import {seededRandom, summarize, timeOnce} from '../../../bench/measure.js';
import {MB, SECOND} from '../../../common/units.js';
import {runAdmin} from '../../support/admin.js';
import {connectImap} from '../../support/imap.js';
import {connectPop3} from '../../support/pop3.js';
import {startServerProcess} from '../../support/serverProcess.js';
import {connectSubmission} from '../../support/submission.js';
import {createSurroundings} from '../../support/surroundings.js';

const DURATION = Number(process.env.LOAD_SECONDS ?? 30) * SECOND;
const USERS = 100;
const IDLE_PER_USER = 20;
const MESSAGES_PER_USER = 100;
const LONGEST_PAUSE = 2 * SECOND;

const nextMail = mailMaker(1);
const random = seededRandom(1);
const upTo = (most) => Math.ceil(random() * most);
const pick = (list) => list[upTo(list.length) - 1];

const ACTIONS = {
    'IMAP: list the newest 50': ({imap}) => imap.ok(`FETCH ${MESSAGES_PER_USER - 49}:${MESSAGES_PER_USER} ALL`),
    'IMAP: read a message': ({imap}) => imap.ok(`FETCH ${upTo(MESSAGES_PER_USER)} BODY[]`),
    'IMAP: flag': ({imap}) => imap.ok(`STORE ${upTo(MESSAGES_PER_USER)} ${pick('+-')}FLAGS (\\Flagged)`),
    'IMAP: search': ({imap}) => imap.ok(`SEARCH TEXT ${wordOfRank(upTo(5000))}`),
    'IMAP: append': ({imap}) => imap.append('INBOX', nextMail()),
    'API: list the Inbox': ({api, mailboxId}) => api.get(`/mailboxes/${mailboxId}/messages?folder=inbox`),
    async 'POP3: sign in and list'(user, {ports}) {
        const pop = await connectPop3(ports.pop3, user);
        await pop.multiline('UIDL').finally(pop.close);
    },
    async 'SMTP: sign in and send to another user'(user, {ports, users}) {
        const smtp = await connectSubmission(ports.submission, user);
        await smtp.submit(pick(users).address, nextMail(user.address)).finally(smtp.close);
    },
};

async function prepareUser(server, number) {
    const account = await server.signUp(`user${number}`);
    async function openInbox() {
        const imap = await connectImap(server.ports.imap, account);
        await imap.ok('SELECT INBOX');
        return imap;
    }
    const imap = await openInbox();
    await fillFolder(imap, 'INBOX', MESSAGES_PER_USER, nextMail);
    const idlers = await Promise.all(Array.from({length: IDLE_PER_USER}, openInbox));
    for (const idler of idlers) await idler.ask('t IDLE');
    return {...account, imap, idlers, mailboxId: (await account.api.get('/mailboxes')).items[0].id};
}

test(`${USERS * IDLE_PER_USER} idle IMAP connections and ${USERS} active users`, async (t) => {
    const surroundings = await createSurroundings();
    const server = await startServerProcess(surroundings, {NODE_OPTIONS: '--max-old-space-size=512'});
    t.after(() => server.stop().then(surroundings.remove));
    const memory = {'at the start': (await server.memory()).current};
    const users = await pLimit(4).map([...Array(USERS).keys()], (number) => prepareUser(server, number));
    memory['with the idle connections'] = (await server.memory()).current;

    const results = Object.entries(ACTIONS).map(([name, act]) => ({name, act, times: [], errors: []}));
    const end = Date.now() + DURATION;
    async function work(user) {
        while (Date.now() < end) {
            await sleep(random() * LONGEST_PAUSE);
            const {act, times, errors} = pick(results);
            times.push(await timeOnce(() => act(user, {...server, users}).catch((error) => errors.push(error))));
        }
    }
    await Promise.all(users.map(work));
    const {current, peak} = await server.memory();
    Object.assign(memory, {'at the end': current, 'at its peak': peak});

    t.diagnostic('| Action | Count | Median, ms | 95th percentile, ms | Errors |');
    for (const {name, times, errors} of results) {
        const {median, p95} = summarize(times);
        t.diagnostic(`| ${name} | ${times.length} | ${median.toFixed(1)} | ${p95.toFixed(1)} | ${errors.length} |`);
    }
    for (const [when, bytes] of Object.entries(memory)) t.diagnostic(`Memory ${when}: ${Math.round(bytes / MB)} MB`);
    assert.deepEqual(
        results.flatMap(({errors}) => errors),
        [],
    );

    // One more message each shows that every idle connection is still listening.
    for (const {imap, idlers} of users) {
        const count = parseInt((await imap.append('INBOX', nextMail())).at(-1).slice(2));
        for (const idler of idlers) while (!(/^\* (\d+) EXISTS/.exec((await idler.line()).trim())?.[1] >= count));
    }
    assert.equal((await runAdmin(surroundings.environment, 'audit')).status, 0);
});
