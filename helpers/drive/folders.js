import {findKeyring} from '../keys/sharedKeys';
import {createSharedKeyring} from '../keys/sharing';

/** Makes an encrypted folder's key unless it has one. The device that made the folder may have failed to. */
export async function ensureFolderKey(account, {keyFolderId: resourceId}) {
    if (resourceId && !(await findKeyring(account, resourceId))?.keys) await createSharedKeyring(account, {resourceId});
}

export async function createFolder(account, fields) {
    const folder = await account.api.post('/drive/folders', fields);
    await ensureFolderKey(account, folder);
    return folder;
}
