import sql from 'sql-template-tag';
import yazl from 'yazl';
import {notFound} from '../../common/errors.js';
import {MINUTE} from '../../common/units.js';
import {stillSignedInSql} from '../workspaces/rights.js';
import {countAttempt} from './attempts.js';

const TICKET_LIFETIME = 2 * MINUTE;
// Everything else is a drive file, and most of those are compressed already.
const TEXT_FILE = /\.(mbox|ics|vcf|asc|json|txt|csv)$/i;

/** A zip of all that the user owns. It is written as it is read, one file at a time. */
export function exportAccount(ctx, actor) {
    const zip = new yazl.ZipFile();
    const {outputStream} = zip;
    // A zip that lacks something must not look finished.
    const fail = (error) => outputStream.destroy(error);
    let source;

    async function addFiles() {
        for (const files of await ctx.callHooks('exportFiles', ctx, actor)) {
            for await (const {path, modifiedAt, open} of files) {
                if (outputStream.destroyed) return;
                const mtime = modifiedAt ?? ctx.clock.now();
                if (!open) {
                    zip.addEmptyDirectory(path, {mtime});
                    continue;
                }
                zip.addReadStreamLazy(path, {mtime, compressionLevel: TEXT_FILE.test(path) ? 1 : 0}, (opened) => {
                    source = open().on('error', fail);
                    opened(null, source);
                });
            }
        }
        zip.end();
    }

    zip.on('error', fail);
    outputStream.on('close', () => source?.destroy());
    addFiles().catch(fail);
    return outputStream;
}

/** A browser can stream a download to disk only from a plain link, which carries this in place of a token. */
export function createExportTicket(ctx, actor) {
    const expiresAt = ctx.clock.now().getTime() + TICKET_LIFETIME;
    return ctx.secrets.seal('export ticket', JSON.stringify({actor, expiresAt})).toString('base64url');
}

/** @returns the actor that the ticket was made for; it works once */
export async function redeemExportTicket(ctx, ticket) {
    const spent = () => notFound('This link was used or has expired. Start the export again.');
    const sealed = Buffer.from(ticket, 'base64url');
    let actor, expiresAt;
    try {
        ({actor, expiresAt} = JSON.parse(ctx.secrets.unseal('export ticket', sealed)));
    } catch {
        throw spent();
    }
    const {count} = await countAttempt(ctx, ['export', sealed.toString('hex')], {window: TICKET_LIFETIME});
    const signedIn = await ctx.db.value(sql`select ${stillSignedInSql(actor)}`);
    if (count > 1 || expiresAt < ctx.clock.now() || !signedIn) throw spent();
    return actor;
}
