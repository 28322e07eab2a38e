import {invalid} from '../../common/errors.js';
import {GB} from '../../common/units.js';
import * as accounts from '../accounts/administration.js';
import {createInvitationCode} from '../accounts/invitationCodes.js';
import {checkSetup} from './checkSetup.js';
import {printDnsRecords} from './dnsRecords.js';

const day = (date) => date.toISOString().slice(0, 10);
const gigabytes = (bytes) => (bytes / GB).toFixed(2);

function amount(word, pattern, unit) {
    if (word === 'default') return null;
    if (!pattern.test(word)) throw invalid('invalid_request', `"${word}" is neither a plain number nor "default".`);
    return Math.round(word * unit);
}

async function printAccounts(ctx) {
    console.log(['address', 'state', 'created', 'used GB', 'quota GB', 'recipients a day'].join('\t'));
    for await (const {address, state, createdAt, usedBytes, quotaBytes, dailyRecipients} of accounts.listAccounts(
        ctx,
    )) {
        console.log(
            [address, state, day(createdAt), gigabytes(usedBytes), gigabytes(quotaBytes), dailyRecipients].join('\t'),
        );
    }
}

async function printResetCode(ctx, address) {
    const code = await accounts.issueResetCode(ctx, address);
    console.log(`${code}\nFor one day, ${address} can enter this code under "Forgot password".`);
}

async function printInvitationCode(ctx) {
    const {code, expiresAt} = await createInvitationCode(ctx);
    console.log(`${code}\nThis code allows one sign-up, until ${day(expiresAt)}.`);
}

async function audit(ctx) {
    const faults = (await ctx.callHooks('audit', ctx)).flat();
    console.log(faults.join('\n') || 'The store is consistent.');
    return faults.length === 0;
}

const confirming =
    (change) =>
    async (...args) => {
        await change(...args);
        console.log('Done.');
    };

/** `run` resolves to false where the command should end with a failure status. */
export const COMMANDS = [
    {usage: 'dns', summary: 'Print the DNS records to publish', run: printDnsRecords},
    {usage: 'check', summary: 'Check the database, blob store, relay, certificate and OPERATOR_EMAIL', run: checkSetup},
    {usage: 'audit', summary: 'Check counters, UIDs and blobs against each other', run: audit},
    {
        usage: 'after-restore',
        summary: 'Have every client sync afresh from a restored backup',
        run: confirming((ctx) => ctx.callHooks('onRestored', ctx)),
    },
    {usage: 'accounts', summary: 'List all accounts', run: printAccounts},
    {usage: 'invite', summary: 'Make an invitation code', run: printInvitationCode},
    {usage: 'reset-password ADDRESS', summary: 'Make a password reset code', run: printResetCode},
    {
        usage: 'suspend ADDRESS',
        summary: 'Shut an account out of every protocol',
        run: confirming(accounts.suspendAccount),
    },
    {
        usage: 'restore ADDRESS',
        summary: 'Lift a suspension, or call off a deletion',
        run: confirming(accounts.restoreAccount),
    },
    {
        usage: 'quota ADDRESS GB|default',
        summary: "Set an account's storage",
        run: confirming((ctx, address, word) => accounts.setQuota(ctx, address, amount(word, /^\d{1,6}(\.\d+)?$/, GB))),
    },
    {
        usage: 'daily-limit ADDRESS COUNT|default',
        summary: 'Set how many recipients it may mail in a day',
        run: confirming((ctx, address, word) =>
            accounts.setDailyRecipients(ctx, address, amount(word, /^\d{1,9}$/, 1)),
        ),
    },
];
