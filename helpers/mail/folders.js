/** A folder by its id or its system name. */
export const findFolder = (folders, key) => folders.find(({id, system}) => id === key || system === key);

/** What names a folder in an address or a request. */
export const keyOf = (folder) => (folder.system === 'none' ? folder.id : folder.system);

export const isBin = (system) => system === 'trash' || system === 'spam';

/** Each folder with the folders `above` it, and straight after it those inside it. */
export function inTreeOrder(folders) {
    const children = new Map();
    for (const folder of folders) {
        if (!children.has(folder.parentId)) children.set(folder.parentId, []);
        children.get(folder.parentId).push(folder);
    }
    const below = (parentId, above) =>
        (children.get(parentId) ?? []).flatMap((folder) => [
            {...folder, above},
            ...below(folder.id, [...above, folder]),
        ]);
    return below(null, []);
}

/** Where mail can be filed. Sent and Drafts fill by themselves. */
export const filingFolders = (folders) =>
    inTreeOrder(folders).filter(({system}) => system !== 'sent' && system !== 'drafts');
