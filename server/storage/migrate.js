import path from 'node:path';
import {runner} from 'node-pg-migrate';
import pg from 'pg';
import {StartupError} from './startupError.js';

/** Brings the schema up to date. Processes that start together take turns, so each migration runs once. */
export async function migrate(databaseUrl) {
    const client = new pg.Client({connectionString: databaseUrl, connectionTimeoutMillis: 15_000});
    try {
        await client.connect();
    } catch (error) {
        throw new StartupError(`Cannot reach PostgreSQL at DATABASE_URL: ${error.message || error.code}.`);
    }
    try {
        await runner({
            dbClient: client,
            dir: path.join(import.meta.dirname, 'migrations'),
            migrationsTable: 'migrations',
            direction: 'up',
            singleTransaction: true,
            advisoryLockMode: 'wait',
            log: () => {},
        });
    } finally {
        await client.end();
    }
}
