import assert from 'node:assert/strict';
import axe from 'axe-core';
import {LONGEST_SAVE_DELAY} from '../../helpers/accounts/offlineCache.js';
import {DOMAINS, PASSPHRASE, PASSWORD} from './accounts.js';

// Screens further back stay in the page, hidden, so these look only at what shows.
export const button = (scope, name) => scope.getByRole('button', {name, exact: true});
export const field = (scope, label) => scope.getByLabel(label, {exact: true}).filter({visible: true});
export const text = (scope, words) => scope.getByText(words, {exact: true}).filter({visible: true}).first();

export const openTab = (page, name) => page.getByRole('tab', {name, exact: true}).click();
export const inboxShown = (page) => page.getByRole('tab', {name: 'Mail', exact: true, selected: true}).waitFor();

/** Fills in and submits the sign-in form that is on the page. */
export async function submitSignIn(page, {address, password = PASSWORD}) {
    await field(page, 'Email').fill(address);
    await field(page, 'Password').fill(password);
    await button(page, 'Sign in').click();
}

/** Signs in through the app's screens, as a first or a further account, and waits for the Inbox. */
export async function signIn(page, account) {
    await page.goto('/app/sign-in');
    await submitSignIn(page, account);
    await inboxShown(page);
}

export async function fillSignUp(
    page,
    {local, domain = DOMAINS[0], displayName = '', password = PASSWORD, passphrase = PASSPHRASE},
) {
    await field(page, 'Your name').fill(displayName);
    await field(page, 'Address').fill(local);
    await page.getByRole('radio', {name: `@${domain}`}).click();
    await field(page, 'Password').fill(password);
    await field(page, 'Passphrase').fill(passphrase);
    await field(page, 'Confirm passphrase').fill(passphrase);
    return {address: `${local}@${domain}`, displayName, password, passphrase};
}

/** Creates an account through the app's screens, and waits for the Inbox. */
export async function signUpInApp(page, {invitationCode, ...fields}) {
    await page.goto('/app/sign-up');
    const account = await fillSignUp(page, fields);
    if (invitationCode) await field(page, 'Invitation code').fill(invitationCode);
    await button(page, 'Create account').click();
    await inboxShown(page);
    return account;
}

/** Waits until the page could be loaded again with no network, and show what it shows now. */
export function readyForOffline(page) {
    return page.evaluate(async (saveDelay) => {
        const pause = (time) => new Promise((resolve) => setTimeout(resolve, time));
        await Promise.all([navigator.serviceWorker.ready, pause(saveDelay)]);
        const isSaving = async () =>
            (await navigator.locks.query()).held.some(({name}) => name.includes('offlineCache'));
        do await pause(25);
        while (await isSaving());
    }, LONGEST_SAVE_DELAY);
}

/** Fails on every serious or critical fault that axe-core finds on the page. */
export async function expectAccessible(page) {
    await page.evaluate(axe.source);
    const {violations} = await page.evaluate(() => window.axe.run({iframes: false, resultTypes: ['violations']}));
    const faults = violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .flatMap(({id, nodes}) =>
            nodes.map(({html, failureSummary}) => `${id}: ${html.slice(0, 240)}\n${failureSummary}`),
        );
    assert.deepEqual(faults, []);
}
