// Moving in. Imported mail keeps its dates, runs through no rule, and notifies nobody.
import {setImmediate as letOthersRun} from 'node:timers/promises';
import sql from 'sql-template-tag';
import {invalid, Refusal} from '../../../common/errors.js';
import {MB} from '../../../common/units.js';
import {storageOfResource} from '../../accounts/quota.js';
import {transact} from '../../storage/database.js';
import {tellUser} from '../../storage/feed.js';
import {pickFolder, readFolders, requireMailbox} from '../mailboxes/lookup.js';
import {analyse, toWireForm} from '../parsing/offload.js';
import {messageTooLarge} from '../sending/queue.js';
import {lockFolders} from '../store/locks.js';
import {relocate} from '../store/transfer.js';
import {storeBatch} from './batches.js';
import {importFile, sniff} from './files.js';
import {readFiling} from './filing.js';
import {createPlaces} from './places.js';
import {withSpooledZip} from './spool.js';
import {importZip} from './zip.js';

const BATCH_MESSAGES = 250;
const BATCH_BYTES = 8 * MB;
const REPORTED_PROBLEMS = 100;

/** Gathers messages into batches, and reads the next batch while the last one is being stored. */
class Importer {
    report = {imported: 0, skipped: 0, failed: 0, problems: []};
    /** The runs of UIDs that went into `home`. */
    homeRuns = [];
    #batch = [];
    #batchBytes = 0;
    #storing;

    /** @param home the folder for mail that the file places nowhere, or in the Inbox */
    constructor(ctx, actor, places, home) {
        Object.assign(this, {ctx, actor, places, home});
    }

    #note(name, {code, message}) {
        if (this.report.problems.length < REPORTED_PROBLEMS) this.report.problems.push({name, code, reason: message});
    }

    fail(name, refusal) {
        this.report.failed++;
        this.#note(name, refusal);
    }

    addFolder(path) {
        return this.places.folderAt(path);
    }

    async #labelIdsOf(name, labels) {
        const ids = [];
        for (const wanted of labels) {
            const label = await this.places.label(wanted);
            if (label) ids.push(label.id);
            else this.#note(name, invalid('too_many_labels', `There is no room for the label "${wanted.name}".`));
        }
        return ids;
    }

    async #read({name, path, date, raw: bytes}) {
        if (!bytes) throw messageTooLarge();
        const {raw, filing} = readFiling(await toWireForm(this.ctx, bytes));
        if (filing.erased) return null;
        const analysis = await analyse(this.ctx, raw);
        const named = await this.places.folderAt(filing.path ?? path ?? []);
        const now = this.ctx.clock.now();
        return {
            raw,
            analysis,
            folder: named && named.system !== 'inbox' ? named : this.home,
            flags: filing.flags,
            labelIds: await this.#labelIdsOf(name, filing.labels),
            receivedAt: [filing.receivedAt, analysis.envelope.date, date, now].find((time) => time && time <= now),
            copies: filing.copies,
        };
    }

    /** @param {{name: string, raw: Buffer | null, date?: Date, path?: string[]}} found */
    async add(found) {
        await letOthersRun();
        try {
            const message = await this.#read(found);
            if (!message) return void this.report.skipped++;
            this.#batch.push(message);
            this.#batchBytes += message.raw.length;
        } catch (error) {
            if (!(error instanceof Refusal && [400, 413].includes(error.status))) throw error;
            this.fail(found.name, error);
        }
        if (this.#batch.length >= BATCH_MESSAGES || this.#batchBytes >= BATCH_BYTES) await this.#flush();
    }

    async #store(batch) {
        const {ctx, actor, home, report} = this;
        const runs = await storeBatch(ctx, actor, home.mailboxId, batch);
        const added = runs.reduce((sum, {first, last}) => sum + last - first + 1, 0);
        this.homeRuns.push(...runs.filter(({folderId}) => folderId === home.id));
        report.imported += added;
        report.skipped += batch.length - added;
        const {problems, ...counts} = report;
        tellUser(ctx, actor.id, 'mail:import', {mailboxId: home.mailboxId, ...counts});
    }

    async #flush() {
        await this.#storing;
        this.#batchBytes = 0;
        this.#storing = this.#store(this.#batch.splice(0));
        // Its failure is thrown by whoever waits for it next.
        this.#storing.catch(() => {});
    }

    async finish() {
        await this.#flush();
        await this.#storing;
    }
}

function moveRuns(ctx, actor, runs, toFolderId) {
    return transact(ctx, async (ctx) => {
        for (const {folderId, first, last} of runs) {
            const [from, to] = await lockFolders(ctx, actor, [folderId, 'write'], [toFolderId, 'write']);
            await relocate(ctx, from, sql`uid between ${first} and ${last}`, to);
        }
    });
}

/** Neither a zip nor the mail in it may be larger than the whole storage, which bounds the work of unpacking it. */
async function importSpooled(ctx, importer, {chunks}) {
    const {quotaBytes} = await storageOfResource(ctx, importer.home.mailboxId);
    function checkSize(size) {
        if (size > quotaBytes) throw new Refusal(507, 'quota_exceeded', 'This zip holds more than your storage can.');
    }
    await withSpooledZip(ctx, chunks, checkSize, (openZip) => importZip(importer, openZip, checkSize));
}

/**
 * Imports an mbox, an .eml file or a zip of them, in constant memory. What came before a failure stays.
 * @param {{name: string, chunks: AsyncIterable<Buffer>, fields: () => {folder: string}}} upload
 */
export async function importMail(ctx, actor, mailboxId, upload) {
    const mailbox = await requireMailbox(ctx, actor, mailboxId, 'write');
    const folders = await readFolders(ctx, actor, mailboxId);
    const chosenFolder = () => pickFolder(folders, upload.fields().folder);
    const file = await sniff(upload.chunks);
    const importer = new Importer(ctx, actor, await createPlaces(ctx, actor, mailbox), chosenFolder());

    try {
        await (file.kind === 'zip' ? importSpooled(ctx, importer, file) : importFile(importer, upload.name, file));
    } finally {
        await importer.finish();
    }
    // A client may name the folder only after the file.
    if (chosenFolder() !== importer.home) await moveRuns(ctx, actor, importer.homeRuns, chosenFolder().id);
    return importer.report;
}
