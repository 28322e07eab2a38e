import {createStore} from 'zustand/vanilla';
import {MAX_METERED_INDEXING_BYTES} from '@/common/limits';
import {changedMessage} from '../effects';
import {newestFirst, revisionOf} from '../rows';
import {matcherFor} from '../search';
import {readForIndex} from './decrypting';
import {note, updateListing} from './listing';
import {openShards} from './shards';

const AT_ONCE = 4;
const SAVE_EVERY = 200;
const ROWS_IN_VIEW = 30;

const isLarge = ({size}) => size > MAX_METERED_INDEXING_BYTES;
const smallAndNewFirst = (one, other) => isLarge(one) - isLarge(other) || newestFirst(one, other);
const isPassing = (error) => error.code === 'keys_locked' || error.status === 0 || error.status >= 500;

/**
 * The subjects, snippets and words of an account's encrypted mail. It is in memory only between `open` and `close`,
 * which follow the lock. Its `state` has the progress of reading, and an `edition` that rises with each change.
 */
function createIndex(account) {
    const state = createStore(() => ({isOpen: false, edition: 0, done: 0, total: 0}));
    let session = null;
    let metered = false;

    const announce = (progress) => state.setState(({edition}) => ({edition: edition + 1, ...progress}));

    async function read({shards, unreadable}, summary) {
        try {
            const content = await readForIndex(account, summary);
            const current = shards.entries.get(summary.id)?.summary;
            if (current && revisionOf(current) === revisionOf(summary)) shards.set({summary: current, content});
        } catch (error) {
            if (isPassing(error)) throw error;
            // Opening the message says why. It is tried again after the next unlock, when its key may be there.
            unreadable.add(summary.id);
        }
    }

    /** Reads those of `entries` that are still to be read, until `mustYield()`. */
    async function readAll(current, entries, mustYield = () => false) {
        const {shards, unreadable} = current;
        const waiting = entries
            .filter(({summary, content}) => !content && !unreadable.has(summary.id) && !(metered && isLarge(summary)))
            .map(({summary}) => summary)
            .sort(smallAndNewFirst);

        for (let at = 0; at < waiting.length && session === current && !mustYield();) {
            const next = waiting.slice(at, at + AT_ONCE);
            const batch = next.some(isLarge) ? next.slice(0, 1) : next;
            await Promise.all(batch.map((summary) => read(current, summary)));
            at += batch.length;
            announce({done: entries.length - waiting.length + at, total: entries.length});
            if (at % SAVE_EVERY < batch.length) await shards.save();
        }
    }

    function takeShown({shards, shown}) {
        const rows = shown.splice(0).slice(-ROWS_IN_VIEW);
        for (const row of rows) if (!shards.entries.has(row.id)) note(shards, row);
        return [...new Set(rows.map(({id}) => shards.entries.get(id)))];
    }

    async function work(current) {
        try {
            current.shards ??= await openShards(account);
            while (session === current && current.hasNews) {
                current.hasNews = false;
                announce();
                await readAll(current, takeShown(current));
                if (current.isBehind) {
                    current.isBehind = false;
                    await updateListing(account, current.shards);
                }
                await readAll(current, [...current.shards.entries.values()], () => current.hasNews);
                await current.shards.save();
            }
        } catch {
            // Offline, locked meanwhile, or out of room: what is in memory serves, and the next wake goes on.
            current.isBehind = true;
        }
        current.working = null;
        announce({done: 0, total: 0});
    }

    function wake() {
        session.hasNews = true;
        session.working ??= Promise.resolve(session).then(work);
        return session.working;
    }

    const previewOf = (row) => session?.shards?.entries.get(row.id)?.content?.preview;

    return {
        state,
        previewOf,
        /** Settles once everything is read. */
        open() {
            session = {shards: null, unreadable: new Set(), shown: [], isBehind: true};
            announce({isOpen: true});
            return wake();
        },
        close() {
            session = null;
            announce({isOpen: false, done: 0, total: 0});
        },
        /** Looks for changes on the server. */
        update() {
            if (!session) return;
            session.isBehind = true;
            return wake();
        },
        /** On a metered network, large messages wait. */
        setMetered(isMetered) {
            metered = isMetered;
        },
        /** Reads a row that is on the screen before all others. */
        prefer(row) {
            if (!session || session.unreadable.has(row.id)) return;
            session.shown.push(row);
            wake();
        },
        showChange(ids, effect) {
            const entries = [...ids].map((id) => session?.shards?.entries.get(id)).filter(Boolean);
            for (const entry of entries) session.shards.set({...entry, summary: changedMessage(entry.summary, effect)});
            if (entries.length > 0) wake();
        },
        /** The summaries of a mailbox's messages that match what was typed. */
        search(mailboxId, typed) {
            const matches = matcherFor(typed);
            const found = [];
            for (const {summary, content} of session?.shards?.entries.values() ?? []) {
                if (content && summary.mailboxId === mailboxId && matches(summary, content.terms)) found.push(summary);
            }
            return found;
        },
    };
}

const indexes = new WeakMap();

export function encryptedIndexOf(account) {
    if (!indexes.has(account)) indexes.set(account, createIndex(account));
    return indexes.get(account);
}
