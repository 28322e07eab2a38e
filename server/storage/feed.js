import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import pg from 'pg';

const CHANNEL = 'letterlock';
const RECONNECT_DELAY = 500;
// A client's burst of commands is answered first, and its changes share one statement.
const GATHER_TIME = 10;

/**
 * Wake-up calls within and between server processes, over LISTEN/NOTIFY.
 * They can be late or lost, so whoever is woken reads the truth from the change counters.
 */
export async function openFeed(databaseUrl, log) {
    const origin = randomUUID();
    const subscribers = new Map();
    const unsent = new Set();
    let client, sending, closed;

    function deliver(topic, payload) {
        for (const subscriber of subscribers.get(topic) ?? []) {
            (async () => subscriber(payload))().catch((err) => log.error({err}, 'a feed subscriber failed'));
        }
    }

    async function connect() {
        const next = new pg.Client({connectionString: databaseUrl, keepAlive: true});
        next.on('error', (err) => log.warn({err}, 'lost the change feed'));
        next.on('notification', (notice) => {
            const [sender, topic, payload] = JSON.parse(notice.payload);
            if (sender !== origin) deliver(topic, payload);
        });
        await next.connect();
        await next.query(`listen ${CHANNEL}`);
        if (closed) return next.end();
        next.once('end', reconnect);
        client = next;
    }

    async function reconnect() {
        while (!closed) {
            try {
                await connect();
                return deliver('reconnected');
            } catch {
                await sleep(RECONNECT_DELAY);
            }
        }
    }

    // Sent after the commit, not inside it: NOTIFY takes a lock that would make all commits wait in line.
    async function send() {
        while (unsent.size > 0) {
            await sleep(GATHER_TIME);
            const notices = [...unsent];
            unsent.clear();
            await client
                .query(`select pg_notify('${CHANNEL}', notice) from unnest($1::text[]) notice`, [notices])
                .catch((err) => log.warn({err}, 'could not wake the other processes'));
        }
        sending = null;
    }

    await connect();
    return {
        /** `payload` is JSON under 7 KB: ids and numbers, never content. */
        publish(topic, payload) {
            if (subscribers.has(topic)) setImmediate(deliver, topic, payload);
            unsent.add(JSON.stringify([origin, topic, payload]));
            sending ??= send();
        },
        /** @returns {() => void} ends the subscription */
        subscribe(topic, subscriber) {
            if (!subscribers.has(topic)) subscribers.set(topic, new Set());
            subscribers.get(topic).add(subscriber);
            return () => {
                subscribers.get(topic)?.delete(subscriber);
                if (subscribers.get(topic)?.size === 0) subscribers.delete(topic);
            };
        },
        async close() {
            closed = true;
            await sending;
            await client.end();
        },
    };
}

/** Publishes once the transaction that `ctx` is in has committed. */
export function publish(ctx, topic, payload) {
    ctx.db.afterCommit(() => ctx.feed.publish(topic, payload));
}

/** Sends a socket.io event to the apps of everyone who may read the resource. */
export function tellReaders(ctx, resourceId, event, payload) {
    publish(ctx, 'readers', {resourceId, event, payload});
}

/** Sends a socket.io event to the apps of one user. */
export function tellUser(ctx, userId, event, payload) {
    publish(ctx, 'user', {userId, event, payload});
}
