import {existsSync} from 'node:fs';
import os from 'node:os';
import pg from 'pg';
import {StartupError} from '../server/storage/startupError.js';

const DEBIAN_SOCKETS = '/var/run/postgresql';
const NO_SUCH_DATABASE = '3D000';

const onMac = process.platform === 'darwin';
const asSuperuser = onMac ? '' : 'sudo -u postgres ';

/** The address of a database on the PostgreSQL that DATABASE_URL names, or else on a stock local one. */
export function databaseUrlFor(name) {
    // The socket needs no password; on a stock Debian, TCP does.
    const sockets = existsSync(DEBIAN_SOCKETS) ? DEBIAN_SOCKETS : '/tmp';
    const local = `postgres:///?${new URLSearchParams({host: sockets, user: os.userInfo().username})}`;
    return (process.env.DATABASE_URL || local).replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

function adviceFor(error, role) {
    if (error.code === '28000') return `Create your role with:\n  ${asSuperuser}createuser --createdb ${role}`;
    if (error.code === '42501') {
        return `Let your role create databases with:\n  ${asSuperuser}psql postgres -c 'alter role "${role}" createdb'`;
    }
    if (['ENOENT', 'ECONNREFUSED'].includes(error.code)) {
        return `Start it with:\n  ${onMac ? 'brew services start postgresql' : 'sudo service postgresql start'}`;
    }
    return 'Name a database and its login with:\n  export DATABASE_URL=postgres://user:password@localhost/letterlock';
}

async function withClient(databaseUrl, work) {
    const client = new pg.Client({connectionString: databaseUrl});
    try {
        await client.connect();
        return await work(client);
    } catch (cause) {
        const message = `PostgreSQL: ${cause.message || cause.code}\n${adviceFor(cause, client.user)}`;
        throw new StartupError(message, {cause});
    } finally {
        await client.end();
    }
}

const nameIn = (databaseUrl) => pg.escapeIdentifier(new pg.Client({connectionString: databaseUrl}).database);
const administer = (statement) => withClient(databaseUrlFor('postgres'), (client) => client.query(statement));

export async function createDatabaseIfMissing(databaseUrl) {
    try {
        await withClient(databaseUrl, () => {});
    } catch (error) {
        if (error.cause.code !== NO_SUCH_DATABASE) throw error;
        await administer(`create database ${nameIn(databaseUrl)} encoding 'UTF8' template template0`);
    }
}

export function dropDatabase(databaseUrl) {
    return administer(`drop database if exists ${nameIn(databaseUrl)} with (force)`);
}
