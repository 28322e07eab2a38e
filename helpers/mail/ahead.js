import debounce from 'lodash.debounce';
import {KB} from '@/common/units';
import {isUnlocked, onLockChange} from '@/helpers/keys/lock';
import {openedContentQuery, rawQuery, SMALL_MESSAGE} from './content';
import {prepareFrame} from './frames';
import {conversationQuery, messageQuery} from './queries';
import {isSealed, newestFirst} from './rows';

/** How long a list must stand still before it is read ahead. */
export const AT_REST = 400;
// Most rows are never opened, and a phone may pay for each byte.
const LARGEST_UNASKED = 150 * KB;
// Compressed mail can unpack to a hundred times its size, which a screenful of rows would hold in memory.
const MOST_UNPACKED = 4 * SMALL_MESSAGE;

/** Puts into the cache what opening a row will need, unless it is there or is large. It never fails. */
export async function fetchAhead(row, {maxBytes} = {}) {
    const {account} = row;
    if (row.onDevice || row.status === 'draft' || row.size > SMALL_MESSAGE) return;
    const ensure = (query) => account.queryClient.ensureQueryData(query).catch(() => null);
    const [message] = await Promise.all([
        ensure(messageQuery(account, row.id)),
        isSealed(row) && ensure(rawQuery(account, row)),
        row.thread?.count > 1 && ensure(conversationQuery(account, row)),
    ]);
    const canDecrypt = message && isSealed(message) && isUnlocked(account);
    if (canDecrypt) await ensure(openedContentQuery(account, message, {maxBytes}));
}

const drawn = new Set();
let changes = 0;

const fetchOnceAtRest = debounce(async () => {
    const changesBefore = changes;
    prepareFrame();
    for (const row of [...drawn].filter(({size}) => size <= LARGEST_UNASKED).sort(newestFirst)) {
        if (changes === changesBefore && drawn.has(row)) await fetchAhead(row, {maxBytes: MOST_UNPACKED});
    }
}, AT_REST);

onLockChange((_id, unlocked) => unlocked && drawn.size > 0 && fetchOnceAtRest());

/** Fetches a row ahead if it is still drawn when its list comes to rest. @returns a function for when it is gone */
export function noteDrawn(row) {
    drawn.add(row);
    changes++;
    fetchOnceAtRest();
    return () => {
        drawn.delete(row);
        if (drawn.size === 0) fetchOnceAtRest.cancel();
    };
}
