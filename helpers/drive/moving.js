import {fetchFile} from './contents';
import {createFolder, ensureFolderKey} from './folders';
import {isFolder} from './items';
import {forgetPreviews, loadListing} from './queries';
import {sendAsStored} from './uploads';

/** Whether a move changes the key that the item needs. An encrypted folder takes its own along to a plain place. */
export function changesKey(item, target) {
    const takesKeyAlong = item.keyFolderId === item.id && !target.keyFolderId;
    return !takesKeyAlong && item.keyFolderId !== (target.keyFolderId ?? null);
}

async function copyThroughDevice(account, item, folder, {signal, onProgress}) {
    if (isFolder(item)) {
        const copy = await createFolder(account, {name: item.name, parentId: folder.id, onConflict: 'keepBoth'});
        for (const child of (await loadListing(account, item.id)).items) {
            await copyThroughDevice(account, child, copy, {signal, onProgress});
        }
        return;
    }
    const half = (done) => ({signal, onProgress: (share) => onProgress?.((done + share) / 2)});
    // The listing may be older than the file's last change.
    const latest = await fetchFile(account, {...item, versionId: undefined}, half(0));
    await sendAsStored(account, folder, latest, (file) =>
        account.api.upload('/files', {fields: {folderId: folder.id, name: file.name}, file, ...half(1)}),
    );
}

/**
 * Moves an item into a folder or, if `target` is only `{workspaceId}`, to the top of that workspace. Where the key
 * changes, the device makes a copy, and the original goes to the trash once that is whole.
 */
export async function moveItem(account, item, target, transfer = {}) {
    if (!changesKey(item, target)) {
        const place = target.id ? {folderId: target.id, onConflict: 'keepBoth'} : {workspaceId: target.workspaceId};
        return account.api.patch(`/files/${item.id}`, place, {signal: transfer.signal});
    }
    await ensureFolderKey(account, target);
    await copyThroughDevice(account, item, target, transfer);
    await account.api.delete(`/files/${item.id}`);
    forgetPreviews(account);
}
