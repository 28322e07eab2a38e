import {createStore} from 'zustand/vanilla';
import {openSpace} from '../storage/space';
import {createTurns} from '../turns';
import {openAccount, USER} from './account';

const RECORD = 'account:';
const LAST_USED = 'lastUsedAccount';

/**
 * The accounts on this device. The device's store has a record of each, and every tab follows those records.
 * In `state`, `expired` lists the accounts whose sign-in ended by itself, and whose queue waits for the next one.
 * `isOpening` tells at the start, before any is open, that there are accounts.
 */
export function createRegistry({serverUrl, openDisk}) {
    const state = createStore(() => ({deviceStore: null, accounts: [], current: null, expired: [], isOpening: false}));
    const spaces = new Map();
    const inTurn = createTurns();
    let loading;
    let device;
    let stopFollowing;

    async function spaceOf(name) {
        if (spaces.get(name)?.disk.isWiped() !== false) {
            const disk = await openDisk(`letterlock.${name}`);
            spaces.set(name, {disk, space: await openSpace(disk)});
        }
        return spaces.get(name).space;
    }
    const spacesOf = (id) => Promise.all([spaceOf(`account.${id}`), spaceOf(`queue.${id}`)]);

    async function open({id, signInId}) {
        const [space, queueSpace] = await spacesOf(id);
        const token = await space.token.get();
        if (!token || !space.store.get(USER)) return null;
        return openAccount({serverUrl, token, signInId, space, queueSpace, onExpired: expire});
    }

    async function followRecords(wantedId = state.getState().current?.id ?? device.get(LAST_USED)) {
        const records = device
            .keys(RECORD)
            .map(device.get)
            .sort((one, other) => one.addedAt - other.addedAt);
        const before = state.getState().accounts;
        const find = (record) => before.find(({signInId}) => signInId === record.signInId) ?? open(record);
        const accounts = (await Promise.all(records.filter(({signInId}) => signInId).map(find))).filter(Boolean);

        state.setState({
            deviceStore: device,
            isOpening: false,
            accounts,
            current: accounts.find(({id}) => id === wantedId) ?? accounts[0] ?? null,
            expired: records.filter((record) => !accounts.some(({id}) => id === record.id)),
        });
        for (const account of before) if (!accounts.includes(account)) account.close();
    }

    // The wipe comes before the record changes, so that a crash between them leaves nothing unlisted behind.
    async function wipe(id, record) {
        const [space, queueSpace] = await spacesOf(id);
        await Promise.all([space.wipe(), record ?? queueSpace.wipe()]);
        await device.set(RECORD + id, record);
        await followRecords();
    }

    // One tab at a time, and on what the others have written: a sign-out in one shows as a 401 in the next.
    const changeRecords = (change) =>
        inTurn(async () => (await spaceOf('device')).exclusively(RECORD, () => device.refresh().then(change)));

    const expire = (account) =>
        changeRecords(async () => {
            const record = device.get(RECORD + account.id);
            if (record?.signInId === account.signInId) await wipe(account.id, {...record, signInId: null});
        });

    /** Removes all that the device holds of an account, signed in or expired, its unsent work included. */
    const forget = (id) => changeRecords(() => wipe(id));

    async function load() {
        device = (await spaceOf('device')).store;
        const describeRecords = () => JSON.stringify(device.keys(RECORD).map(device.get));
        let followed = describeRecords();
        stopFollowing = device.subscribe(() => {
            if (followed !== describeRecords()) inTurn(() => followRecords());
            followed = describeRecords();
        });
        state.setState({isOpening: device.keys(RECORD).some((key) => device.get(key).signInId)});
        await followRecords();
    }

    // Without a network the token cannot be revoked, but its only copy is destroyed.
    const revoke = (account) => account?.api.post('/auth/logout').catch(() => {});

    return {
        state,
        forget,

        async loadAccounts() {
            await (loading ??= inTurn(load).catch((error) => {
                loading = null;
                throw error;
            }));
            return state.getState().accounts;
        },

        /** Takes the server's answer to a sign-in or sign-up, and makes that account the current one. */
        addAccount: ({token, user}) =>
            changeRecords(async () => {
                const {id, address} = user;
                const replaced = state.getState().accounts.find((account) => account.id === id);
                const [space] = await spacesOf(id);
                await Promise.all([space.token.set(token), space.store.set(USER, user), device.set(LAST_USED, id)]);
                const addedAt = device.get(RECORD + id)?.addedAt ?? Date.now();
                await device.set(RECORD + id, {version: 1, id, address, addedAt, signInId: crypto.randomUUID()});
                await followRecords(id);
                revoke(replaced);
                return state.getState().current;
            }),

        switchAccount(id) {
            const current = state.getState().accounts.find((account) => account.id === id);
            if (!current) return;
            state.setState({current});
            device.set(LAST_USED, id);
        },

        /** @returns a promise of the wipe; the server is told meanwhile */
        signOut(account) {
            revoke(account);
            return forget(account.id);
        },

        /** Stops all work, and leaves the storage as it is. */
        close() {
            stopFollowing?.();
            return inTurn(() => state.getState().accounts.forEach((account) => account.close()));
        },

        /** How much queued work an account has, signed in or not. */
        countUnsent: (id) => inTurn(async () => (await spaceOf(`queue.${id}`)).store.keys().length),
    };
}
