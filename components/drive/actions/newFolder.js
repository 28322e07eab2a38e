import {typedItemName} from '@/common/drive/schemas';
import {prompt} from '@/components/ui';
import {createFolder} from '@/helpers/drive/folders';
import {refreshDrive} from '@/helpers/drive/queries';
import {t} from '@/helpers/drive/texts';

/**
 * @param parent a folder, or only `{workspaceId}` for the top of that workspace
 * @returns the new folder, unless the user cancelled
 */
export async function askForNewFolder(account, {id: parentId, workspaceId}, {encrypted = false} = {}) {
    let folder;
    await prompt({
        title: encrypted ? t('newEncryptedFolder') : t('newFolder'),
        message: encrypted && t('encrypted.explanation'),
        label: t('name'),
        confirmLabel: t('create'),
        schema: typedItemName,
        async onSubmit(name) {
            folder = await createFolder(account, {name, parentId, workspaceId, encrypted});
            await refreshDrive(account);
        },
    });
    return folder;
}
