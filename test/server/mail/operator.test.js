import assert from 'node:assert/strict';
import {after, afterEach, before, test} from 'node:test';
import sql from 'sql-template-tag';
import {MAX_OPERATOR_MAIL_BYTES} from '../../../common/limits.js';
import {HOUR} from '../../../common/units.js';
import {checkOperator} from '../../../server/mail/arrival/operator.js';
import {checkRecipient} from '../../../server/mail/arrival/receive.js';
import {findLeaks, readServerPlaces} from '../../support/leaks.js';
import {auditAndStop, mailBytes, OUTSIDER, signUpForMail} from '../../support/mail.js';
import {startTestServer} from '../../support/server.js';

let server;
const setOperator = (address) => (server.ctx.settings.operatorEmail = address);
const deliver = (to, raw = mailBytes()) => server.receive({from: OUTSIDER, to, raw});

before(async () => (server = await startTestServer()));
afterEach(() => setOperator(undefined));
after(() => auditAndStop(server));

test('mail for postmaster and abuse is kept sealed until the operator has a mailbox, and arrives once', async () => {
    const firstComer = await signUpForMail(server, 'first');
    const raw = mailBytes({subject: 'A complaint'});
    await deliver(['Postmaster@letterlock.test', 'abuse@sealed.test'], raw);
    await deliver(['postmaster@letterlock.test'], raw);
    assert.deepEqual(findLeaks(await readServerPlaces(server), ['A complaint']), []);
    await assert.rejects(checkOperator(server.ctx), /OPERATOR_EMAIL is not set.*1 waiting/);

    setOperator('ops@sealed.test');
    await server.advance(0);
    await assert.rejects(checkOperator(server.ctx), /has no mailbox.*1 waiting/);

    const operator = await signUpForMail(server, 'ops', {domain: 'sealed.test'});
    await server.advance(0);
    assert.deepEqual([await operator.subjects(), await firstComer.subjects()], [['A complaint'], []]);
    assert.equal((await operator.list())[0].deliveredTo, operator.address);
    assert.match(await checkOperator(server.ctx), /0 waiting/);
});

test('an operator elsewhere gets it without our signature, also after the relay has failed', async () => {
    setOperator('ops@outside.example');
    server.relay.refuse = () => ({responseCode: 451, message: 'Busy'});
    await deliver(['abuse@letterlock.test'], mailBytes({from: 'ada@letterlock.test'}));
    await server.advance(0);
    server.relay.refuse = null;
    await server.advance(HOUR);
    assert.equal(server.relay.outside.length, 1);
    assert.doesNotMatch(String(server.relay.outside[0].raw), /^DKIM-Signature/im);
});

test('the postmaster needs no domain, and no other name goes without one', async () => {
    await checkRecipient(server.ctx, 'Postmaster', 0);
    await assert.rejects(checkRecipient(server.ctx, 'abuse', 0), {code: 'relaying_denied'});
    await assert.rejects(deliver(['postmaster@outside.example']), {responseCode: 550});
});

test('once too much is waiting, senders are asked to try again', async () => {
    await deliver(['abuse@letterlock.test']);
    await server.ctx.db.run(sql`update operator_mail set size = ${MAX_OPERATOR_MAIL_BYTES}`);
    await assert.rejects(deliver(['abuse@letterlock.test']), {responseCode: 452});
});
