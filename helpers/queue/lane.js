import {onlineManager} from '@tanstack/react-query';
import {MAX_QUEUE_SERVER_FAILURES} from '@/common/limits';
import {backoff} from '../api/backoff';
import {discardFile} from '../files/files';
import {showError} from '../notices';
import {handlerOf} from './handlers';

// No answer, an expired sign-in, or a server that is away: none of them says anything about the work itself.
const WORTH_WAITING = new Set([0, 401, 503]);

export const laneOf = ({kind}) => kind.split(':')[0];

/** Works through one lane's entries, oldest first and one at a time, in whichever tab gets there first. */
export function createLane(name, {account, space, entries, onChange}) {
    let running = null;
    let nextRound = null;
    let retryTimer;
    let stopped = false;
    let failures = [];

    function mayPassLater({status}) {
        if (status !== 500) return WORTH_WAITING.has(status);
        return failures.filter((earlier) => earlier.status === 500).length < MAX_QUEUE_SERVER_FAILURES;
    }

    async function giveUp(entry, handler, error) {
        const {status, code, message, details} = error;
        if (handler.keepFailed) {
            await entries.setError(entry, {status, code, message, details});
        } else {
            await entries.remove(entry);
            showError(error);
        }
        await handler.onFailed?.(account, entry.payload, error);
    }

    async function run(entry, handler) {
        const attempt = {entry, progress: 0, stopper: new AbortController()};
        const onProgress = (progress) => {
            attempt.progress = progress;
            onChange();
        };
        running = attempt;
        onChange();
        let parts = {};
        try {
            parts = await entries.readParts(entry);
            if (!entries.isCurrent(entry)) return;
            await handler.run(account, entry.payload, {
                id: entry.id,
                parts,
                signal: attempt.stopper.signal,
                onProgress,
            });
        } finally {
            running = null;
            for (const {name, file} of entry.parts) if (file && parts[name]) discardFile(parts[name]);
        }
    }

    async function drain() {
        nextRound = null;
        if (onlineManager.isOnline()) await space.store.refresh();
        while (!stopped && onlineManager.isOnline()) {
            const entry = entries.all().find((each) => laneOf(each) === name && !each.error);
            const handler = entry && handlerOf(entry.kind);
            if (!handler || stopped) return;
            try {
                await run(entry, handler);
                if (entries.isCurrent(entry)) await entries.remove(entry);
            } catch (error) {
                onChange();
                if (stopped || !entries.isCurrent(entry)) continue;
                failures.push(error);
                if (mayPassLater(error)) {
                    clearTimeout(retryTimer);
                    retryTimer = setTimeout(wake, backoff(failures.length));
                    return;
                }
                await giveUp(entry, handler, error);
            }
            failures = [];
        }
    }

    function wake() {
        nextRound ??= space.exclusively(name, drain).catch(showError);
        return nextRound;
    }

    return {
        wake,
        /** @returns {number | undefined} how far `entry` has come, if it is being worked on */
        progressOf: (entry) => (running?.entry.revision === entry.revision ? running.progress : undefined),
        cancelIfRemoved() {
            if (running && !entries.get(running.entry.id)) running.stopper.abort();
        },
        stop() {
            stopped = true;
            clearTimeout(retryTimer);
            running?.stopper.abort();
        },
    };
}
