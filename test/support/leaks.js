import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import sql, {raw} from 'sql-template-tag';

/** The secret as it would stand in text, in a byte column, in a search index, or at any offset in base64. */
function spellingsOf(secret) {
    const inBase64 = [0, 1, 2].map((skip) => Buffer.from(secret.slice(skip)).toString('base64').slice(0, -4));
    return [secret, secret.toLowerCase(), Buffer.from(secret).toString('hex'), ...inBase64];
}

/** @param {Record<string, Buffer | string>} places @returns {string[]} a sentence for each secret in each place */
export function findLeaks(places, secrets) {
    return Object.entries(places).flatMap(([place, content]) =>
        secrets
            .filter((secret) => spellingsOf(secret).some((spelling) => content.includes(spelling)))
            .map((secret) => `${secret} is in ${place}`),
    );
}

/** Every table, every blob and the log. */
export async function readServerPlaces({ctx, logLines}) {
    const places = {log: logLines.join('')};
    for (const table of await ctx.db.column(
        sql`select quote_ident(tablename) from pg_tables where schemaname = 'public'`,
    )) {
        places[`table ${table}`] = (await ctx.db.column(sql`select whole::text from ${raw(table)} whole`)).join('\n');
    }
    for (const entry of await readdir(ctx.settings.dataDir, {recursive: true, withFileTypes: true})) {
        if (entry.isFile()) places[`blob ${entry.name}`] = await readFile(path.join(entry.parentPath, entry.name));
    }
    return places;
}

/** Records every byte that arrives at a port of this process. A browser's own record leaves out uploaded files. */
export function recordTraffic(port) {
    const streams = [];
    function record({socket}) {
        if (socket.localPort !== port) return;
        const chunks = [];
        streams.push(chunks);
        socket.on('data', (chunk) => chunks.push(chunk));
    }
    subscribe('net.server.socket', record);
    return {read: () => Buffer.concat(streams.flat()), stop: () => unsubscribe('net.server.socket', record)};
}

/** All that a page keeps, as far as it opens without the passphrase: with the keys that lie beside it. */
export function readDeviceStorage(page) {
    return page.evaluate(async () => {
        const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const values = [];
        for (const {name} of await indexedDB.databases()) {
            const database = await result(indexedDB.open(name));
            for (const store of database.objectStoreNames) {
                const read = (method) => result(database.transaction(store).objectStore(store)[method]());
                values.push(...(await read('getAllKeys')), ...(await read('getAll')));
            }
            database.close();
        }

        const texts = [JSON.stringify([localStorage, sessionStorage, history.state, location.href])];
        // As helpers/storage/sealing.js marks a value that fits in one piece.
        const additionalData = new TextEncoder().encode('0/1');
        const keys = values.filter((value) => value instanceof CryptoKey);
        for (const value of values.filter((value) => !keys.includes(value))) {
            const bytes = new Uint8Array(await new Blob([value]).arrayBuffer());
            const unseal = (key) =>
                crypto.subtle.decrypt({name: 'AES-GCM', iv: bytes.slice(1, 13), additionalData}, key, bytes.slice(13));
            texts.push(
                typeof value === 'string'
                    ? value
                    : new TextDecoder().decode(await Promise.any(keys.map(unseal)).catch(() => bytes)),
            );
        }
        return texts.join('\n');
    });
}
