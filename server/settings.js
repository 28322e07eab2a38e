import {readFileSync} from 'node:fs';
import path from 'node:path';
import ipaddr from 'ipaddr.js';
import * as z from 'zod';
import {isEmailAddress} from '../common/addresses.js';
import {GB} from '../common/units.js';
import {inCamelCase} from './storage/database.js';
import {StartupError} from './storage/startupError.js';

const list = (item) =>
    z
        .string()
        .transform((text) => text.split(',').map((entry) => entry.trim()))
        .pipe(z.array(item));
const url = (protocol) => z.url({protocol});
const count = (fallback) => [z.coerce.number().int().positive().default(fallback), 'a whole number above zero'];
const port = (fallback) => [z.coerce.number().int().min(0).max(65535).default(fallback), 'a port from 0 to 65535'];
const text = (fallback) => [z.string().default(fallback), 'text'];
const host = [z.literal('localhost').or(z.ipv4()).or(z.ipv6()).default('127.0.0.1'), 'an IP address'];
const domain = z.string().toLowerCase().regex(z.regexes.domain);
const isNetwork = (entry) => ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry);
const networks = (fallback) => [
    list(z.string().refine(isNetwork)).default(fallback),
    'IP addresses or ranges, separated by commas',
];

function isDnsServer(entry) {
    return ipaddr.isValid(URL.parse(`dns://${entry}`)?.hostname.replace(/[[\]]/g, '') ?? '');
}

function isReadable(file) {
    try {
        return readFileSync(file).length > 0;
    } catch {
        return false;
    }
}

const pemFile = [z.string().refine(isReadable).optional(), 'the path of a readable PEM file'];

/** Each setting's rule, and the words that complete "It must be …". docs/operations.md explains them. */
const SETTINGS = {
    DATABASE_URL: [z.string().regex(/^postgres(ql)?:\/\//), 'an address like postgres://user:password@host/database'],
    DATABASE_CONNECTIONS: count(10),
    MAIL_DOMAINS: [
        list(domain).refine((domains) => domains.length === 2 && domains[0] !== domains[1]),
        'two different domains, separated by a comma',
    ],
    PUBLIC_URL: [
        url(/^https?$/)
            .refine((address) => URL.parse(address)?.pathname === '/')
            .transform((address) => new URL(address).origin),
        'an address without a path, like https://mail.example.com',
    ],
    SMTP_RELAY_URL: [url(/^smtps?$/), 'an address like smtp://127.0.0.1:25 or smtps://user:password@host'],
    SECRET_KEY: [z.hex().length(64), '64 hex digits (make them with: openssl rand -hex 32)'],
    DATA_DIR: [
        z
            .string()
            .default('data')
            .transform((folder) => path.resolve(folder)),
        'a folder',
    ],
    LISTEN_HOST: host,
    HTTP_PORT: port(8080),
    SMTP_PORT: port(2525),
    SUBMISSION_PORT: port(2587),
    SUBMISSION_TLS_PORT: port(2465),
    IMAP_PORT: port(2143),
    IMAP_TLS_PORT: port(2993),
    POP3_PORT: port(2110),
    POP3_TLS_PORT: port(2995),
    METRICS_HOST: host,
    METRICS_PORT: port(undefined),
    TLS_CERT_FILE: pemFile,
    TLS_KEY_FILE: pemFile,
    DNS_SERVERS: [list(z.string().refine(isDnsServer)).optional(), 'address:port pairs, separated by commas'],
    TRUSTED_PROXIES: networks([]),
    TRUSTED_RELAYS: networks(['127.0.0.1', '::1']),
    SIGN_UP: [z.enum(['open', 'invitation']).default('open'), 'open or invitation'],
    SIGN_UPS_PER_HOUR: count(20),
    QUOTA_GB: [z.coerce.number().positive().default(10), 'a number above zero'],
    DAILY_RECIPIENTS: count(2000),
    OPERATOR_NAME: text(undefined),
    OPERATOR_COUNTRY: text(undefined),
    OPERATOR_STATEMENT: text(undefined),
    OPERATOR_EMAIL: [z.string().toLowerCase().refine(isEmailAddress).optional(), 'an email address'],
    S3_URL: [url(/^https?$/).optional(), 'a bucket address like https://KEY:SECRET@host/bucket'],
    S3_REGION: text('us-east-1'),
};

export function isLoopback(host) {
    return host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback');
}

/**
 * Checks the environment and returns the settings in camel case: `HTTP_PORT` becomes `httpPort`.
 * Messages never repeat a value, which may be a secret.
 */
export function readSettings(environment) {
    const settings = {};
    for (const [name, [rule, expected]] of Object.entries(SETTINGS)) {
        const given = environment[name]?.trim() || undefined;
        const {success, data} = rule.safeParse(given);
        if (!success) throw new StartupError(`${name} is ${given ? 'wrong' : 'missing'}: it must be ${expected}.`);
        settings[inCamelCase(name.toLowerCase())] = data;
    }

    const loopbackOnly = isLoopback(settings.listenHost);
    if (Boolean(settings.tlsCertFile) !== Boolean(settings.tlsKeyFile)) {
        throw new StartupError('TLS_CERT_FILE and TLS_KEY_FILE must be set together.');
    }
    if (!loopbackOnly && !settings.tlsCertFile) {
        throw new StartupError('TLS_CERT_FILE and TLS_KEY_FILE are required unless LISTEN_HOST is loopback.');
    }
    return {...settings, loopbackOnly, quotaBytes: Math.round(settings.quotaGb * GB)};
}
