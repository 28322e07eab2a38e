import {rm} from 'node:fs/promises';
import path from 'node:path';
import {StartupError} from '../server/storage/startupError.js';
import {databaseUrlFor, dropDatabase} from './postgres.js';

export const ROOT = path.join(import.meta.dirname, '..');
export const DEV_DIR = path.join(ROOT, '.dev');

const OWN_DATABASE = 'letterlock_dev';

/** The development settings; the environment overrides any but the relay. */
export function devEnvironment(host) {
    return {
        DATA_DIR: DEV_DIR,
        MAIL_DOMAINS: 'letterlock.test,sealed.test',
        PUBLIC_URL: `http://${host}:${process.env.HTTP_PORT ?? 8080}`,
        // Fixed, because the database outlives a clone.
        SECRET_KEY: 'de'.repeat(32),
        SIGN_UPS_PER_HOUR: '1000',
        OPERATOR_NAME: 'Letterlock development server',
        OPERATOR_COUNTRY: 'Belgium',
        OPERATOR_EMAIL: 'ada@letterlock.test',
        ...process.env,
        DATABASE_URL: process.env.DATABASE_URL || databaseUrlFor(OWN_DATABASE),
        SMTP_RELAY_URL: 'smtp://127.0.0.1',
    };
}

export async function forgetEverything() {
    if (process.env.DATABASE_URL) {
        throw new StartupError(`--reset drops only ${OWN_DATABASE}. Drop the database at DATABASE_URL yourself.`);
    }
    await dropDatabase(databaseUrlFor(OWN_DATABASE));
    await rm(DEV_DIR, {recursive: true, force: true});
}
