// What is in a folder that the caller has opened, and how that changed.
import sql from 'sql-template-tag';
import {removedSince} from '../storage/changes.js';
import {currentIndex} from '../storage/namedIndex.js';
import {slotOf} from './items.js';

/** Names the state that a folder is in. A client hands it back to learn what changed. */
export const folderState = ({id, driveId, driveChange}) => `${id}.${driveId}.${driveChange}`;

/** The change number in a state of this folder, or null if it is not one. */
export function changeIn(folder, state) {
    const change = Number(/\.(\d{1,15})$/.exec(state)?.[1]);
    return change > 0 && state === folderState({...folder, driveChange: change}) ? change : null;
}

/** The `id` and `name` of what has left the folder, or null if that is not known and the client starts afresh. */
export async function departuresSince(ctx, folder, since) {
    // Meanwhile the folder may have been in another drive, which has the tombstones of that time.
    if (since === null || since < folder.change) return null;
    const prefix = slotOf(folder.id, '');
    const tombstones = await removedSince(ctx, folder.driveId, since);
    const own = tombstones?.filter(({key}) => key.startsWith(prefix));
    return own?.map(({id, key}) => ({id, name: key.slice(prefix.length)})) ?? null;
}

// Explorer's and Finder's notes fit. An entry with longer ones has `false` in their place.
const LONGEST_LISTED_PROPERTIES = 800;

/** What DAV clients have noted on an item or entry. */
export async function propertiesOf(ctx, {id, properties}) {
    if (properties !== false) return properties ?? {};
    return (await ctx.db.value(sql`select properties from drive_items where id = ${id}`)) ?? {};
}

function entriesAfter(ctx, folder, change) {
    return ctx.db.rows(sql`
        select id, is_folder, name, version_id as etag, mime, size, change, created_at, modified_at, key_folder_id,
            case when coalesce(length(properties::text), 0) <= ${LONGEST_LISTED_PROPERTIES} then properties
                else 'false' end as properties
        from drive_items where parent_id = ${folder.id} and change > ${change} and trashed_with is null`);
}

/** @returns {Promise<{changed: object[], removed: string[]} | null>} entries and names */
export async function entryChangesSince(ctx, folder, since) {
    if (since === folder.driveChange) return {changed: [], removed: []};
    const [departures, changed] = await Promise.all([
        departuresSince(ctx, folder, since),
        entriesAfter(ctx, folder, since),
    ]);
    return departures && {changed, removed: departures.map(({name}) => name)};
}

/** The folder's items in short, from memory. They are shared between requests, and never change. */
export async function listEntries(ctx, folder) {
    const {entries} = await currentIndex(ctx, {
        key: `${folder.id}.${folder.driveId}`,
        change: folder.driveChange,
        loadAll: () => entriesAfter(ctx, folder, 0),
        changesSince: (since) => entryChangesSince(ctx, folder, since),
    });
    return entries;
}
