import accounts from './accounts/feature.js';
import calendar from './calendar/feature.js';
import contacts from './contacts/feature.js';
import drive from './drive/feature.js';
import keys from './keys/feature.js';
import mail from './mail/feature.js';
import {openDatabase} from './storage/database.js';
import {openDiskBlobs} from './storage/diskBlobs.js';
import storage from './storage/feature.js';
import {openFeed} from './storage/feed.js';
import {migrate} from './storage/migrate.js';
import {openS3Blobs} from './storage/s3Blobs.js';
import {createSecrets} from './storage/secrets.js';
import {createTimedWork} from './storage/timedWork.js';

const FEATURES = [storage, accounts, mail, keys, drive, calendar, contacts];

/** Calls one hook of every feature that has it, in turn. docs/architecture.md lists the hooks. */
async function callHooks(hook, ...args) {
    const results = [];
    for (const feature of FEATURES) {
        if (feature[hook]) results.push(await feature[hook](...args));
    }
    return results;
}

/** Migrates and opens the storage, and returns `ctx`: the first argument of every feature function. */
export async function openContext({settings, clock, resolver, log}) {
    await migrate(settings.databaseUrl);
    const ctx = {settings, clock, resolver, log, callHooks};
    ctx.secrets = createSecrets(settings.secretKey);
    ctx.blobs = settings.s3Url ? openS3Blobs(settings) : await openDiskBlobs(settings.dataDir);
    ctx.db = openDatabase(settings, log);
    ctx.feed = await openFeed(settings.databaseUrl, log);
    ctx.timedWork = createTimedWork(
        ctx,
        FEATURES.flatMap((feature) => feature.timedWork ?? []),
    );

    const made = new Map();
    /** The one value that `make(ctx)` gives for this server: a cache or a pool. Its `close` is called at the end. */
    ctx.once = (make) => {
        if (!made.has(make)) made.set(make, make(ctx));
        return made.get(make);
    };

    ctx.close = async () => {
        await ctx.timedWork.stop();
        await Promise.all([...made.values()].map((value) => value.close?.()));
        await ctx.feed.close();
        await ctx.db.close();
    };
    return ctx;
}
