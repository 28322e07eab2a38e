// Finds or makes the folders and labels that imported mail names.
import {MAX_LABELS, MAX_NAME_LENGTH} from '../../../common/limits.js';
import {createLabel, labelsOf} from '../../labels/labels.js';
import {createFolder} from '../mailboxes/folders.js';
import {readFolders} from '../mailboxes/lookup.js';
import {storable} from '../parsing/summary.js';

const asName = (text) => storable(text.replace(/\p{Cc}/gu, ' ').trim(), MAX_NAME_LENGTH) || '_';
const isNamed = (wanted) => (candidate) => candidate.name.toLowerCase() === wanted.toLowerCase();

export async function createPlaces(ctx, actor, mailbox) {
    let folders = await readFolders(ctx, actor, mailbox.id);
    let labels = await labelsOf(ctx, mailbox, 'mail');
    // Another import may make the same one at the same time.
    const unlessTaken = (error) => error.status === 409 || Promise.reject(error);

    async function folderIn(parentId, name) {
        const find = () => folders.filter((folder) => folder.parentId === parentId).find(isNamed(name));
        if (!find()) {
            await createFolder(ctx, actor, mailbox.id, {name, parentId}).catch(unlessTaken);
            folders = await readFolders(ctx, actor, mailbox.id);
        }
        return find();
    }

    return {
        async folderAt(path) {
            let folder;
            for (const step of path) folder = await folderIn(folder?.id ?? null, asName(step).replaceAll('/', '-'));
            return folder;
        },

        /** @returns the label, or undefined if the mailbox can have no more */
        async label({name: given, color}) {
            const name = asName(given);
            if (!labels.some(isNamed(name)) && labels.length < MAX_LABELS) {
                await createLabel(ctx, actor, {scope: 'mail', resourceId: mailbox.id, name, color}).catch(unlessTaken);
                labels = await labelsOf(ctx, mailbox, 'mail');
            }
            return labels.find(isNamed(name));
        },
    };
}
