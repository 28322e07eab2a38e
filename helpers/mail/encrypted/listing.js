import {MAX_MESSAGE_PAGE} from '@/common/limits';
import {messageSummary} from '@/common/mail/schemas';
import {mailboxesQuery} from '../queries';
import {isSealed, revisionOf} from '../rows';

const SUMMARY_FIELDS = Object.keys(messageSummary.omit({thread: true}).shape);

/** Notes a message in the index. What was read of it stays, unless its bytes have changed. */
export function note(shards, message) {
    const summary = Object.fromEntries(SUMMARY_FIELDS.map((field) => [field, message[field]]));
    if (!isSealed(summary)) return shards.remove(summary.id);
    const known = shards.entries.get(summary.id);
    const isSame = known && revisionOf(known.summary) === revisionOf(summary);
    shards.set({summary, content: isSame ? known.content : undefined});
}

function removeWhere(shards, isGone) {
    for (const {summary} of shards.entries.values()) if (isGone(summary)) shards.remove(summary.id);
}

async function listAfresh({api}, shards, mailboxId) {
    const listed = new Set();
    let cursor;
    do {
        const params = {encrypted: true, limit: MAX_MESSAGE_PAGE, cursor};
        const page = await api.get(`/mailboxes/${mailboxId}/messages`, {params});
        for (const summary of page.items) {
            note(shards, summary);
            listed.add(summary.id);
        }
        cursor = page.nextCursor;
    } while (cursor);
    removeWhere(shards, (summary) => summary.mailboxId === mailboxId && !listed.has(summary.id));
}

/** Brings the index's list of encrypted messages up to date with every mailbox that the account may read. */
export async function updateListing(account, shards) {
    const mailboxIds = (await account.queryClient.fetchQuery(mailboxesQuery(account))).map(({id}) => id);
    removeWhere(shards, ({mailboxId}) => !mailboxIds.includes(mailboxId));
    for (const id of Object.keys(shards.places)) if (!mailboxIds.includes(id)) delete shards.places[id];

    for (const id of mailboxIds) {
        const since = shards.places[id];
        const changes = await account.api.get(`/mailboxes/${id}/changes`, {params: {since}});
        for (const removedId of changes.removedIds) shards.remove(removedId);
        for (const summary of changes.changed) note(shards, summary);
        if (!since || changes.reset) await listAfresh(account, shards, id);
        shards.places[id] = changes.state;
    }
}
