import {onlineManager} from '@tanstack/react-query';
import {createEmitter} from '../emitter';
import {showError} from '../notices';
import {createEntries} from './entries';
import {onHandlerRegistered} from './handlers';
import {createLane, laneOf} from './lane';

/** An account's durable list of work for the server. See handlers.js for how each kind of work is done. */
export function createQueue(account, space) {
    const entries = createEntries(space);
    const changes = createEmitter();
    const lanes = new Map();
    // Neither a small entry nor another tab's sweep may overtake an entry whose parts are still being stored.
    const inTurn = (work) => space.exclusively(':entries', work);
    let listing = null;
    let stopped = false;

    function onChange() {
        listing = null;
        changes.emit();
    }

    function wakeLane(name) {
        if (stopped) return;
        if (!lanes.has(name)) lanes.set(name, createLane(name, {account, space, entries, onChange}));
        return lanes.get(name).wake();
    }

    const flush = () => Promise.all([...new Set(entries.all().map(laneOf))].map(wakeLane));

    function describe(entry) {
        const {id, kind, payload, createdAt, error} = entry;
        const progress = lanes.get(laneOf(entry))?.progressOf(entry);
        const status = error ? 'failed' : progress === undefined ? 'waiting' : 'running';
        return {id, kind, payload, createdAt, status, progress: progress ?? 0, error};
    }

    inTurn(entries.sweep).catch(showError);

    const subscriptions = [
        onlineManager.subscribe(flush),
        onHandlerRegistered(flush),
        space.store.subscribe(() => {
            for (const lane of lanes.values()) lane.cancelIfRemoved();
            onChange();
            flush();
        }),
    ];

    return {
        /**
         * Settles with the entry's id once the work is safely stored. An entry with the same `id` is replaced.
         * @param options.parts bytes and files that go with the JSON `payload`, by name
         */
        async add(kind, payload, {id = crypto.randomUUID(), parts = {}} = {}) {
            await inTurn(() => entries.add({id, kind, payload, parts}));
            return id;
        },
        /** Also cancels the work if it is under way. */
        remove: (id) => inTurn(() => entries.get(id) && entries.remove(entries.get(id))),
        retry: (id) => inTurn(() => entries.get(id) && entries.setError(entries.get(id), undefined)),
        readParts: (id) => entries.readParts(entries.get(id)),
        entries(prefix) {
            listing ??= entries.all().map(describe);
            return prefix ? listing.filter(({kind}) => kind.startsWith(prefix)) : listing;
        },
        subscribe: changes.subscribe,
        /** Settles once all that can be done now is done. */
        flush,
        stop() {
            stopped = true;
            for (const unsubscribe of subscriptions) unsubscribe();
            for (const lane of lanes.values()) lane.stop();
        },
    };
}
