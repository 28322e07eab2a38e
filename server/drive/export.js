import {Readable} from 'node:stream';
import {numberedName} from '../../common/drive/names.js';
import {streamContent} from '../storage/content.js';
import {listEntries} from './contents.js';
import {openFolder} from './items.js';
import {readVersion} from './versions.js';

async function* bytesOf(ctx, file) {
    yield* streamContent(ctx, await readVersion(ctx, file));
}

// A zip reader takes a backslash for a slash.
function zipNameOf({name, isFolder}, taken) {
    if (!name.includes('\\')) return name;
    const safe = name.replaceAll('\\', '_');
    let free = safe;
    for (let number = 2; taken.has(free); number++) free = numberedName(safe, number, isFolder);
    taken.add(free);
    return free;
}

async function* filesBelow(ctx, folder, folderPath) {
    const entries = await listEntries(ctx, folder);
    const taken = new Set(entries.map(({name}) => name));
    if (entries.length === 0) yield {path: folderPath, modifiedAt: folder.modifiedAt};
    for (const entry of entries) {
        const path = `${folderPath}/${zipNameOf(entry, taken)}`;
        if (entry.isFolder) yield* filesBelow(ctx, {...folder, ...entry}, path);
        else
            yield {
                path,
                modifiedAt: entry.modifiedAt,
                open: () => Readable.from(bytesOf(ctx, entry), {objectMode: false}),
            };
    }
}

/** The current version of every file in the user's own drive. */
export async function* exportDrive(ctx, actor) {
    yield* filesBelow(ctx, await openFolder(ctx, actor, 'root', 'read'), 'drive');
}
