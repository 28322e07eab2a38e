import {folderName as folderNameRule} from '@/common/mail/schemas';
import {confirm, inform, present, prompt} from '@/components/ui';
import {isBin} from '@/helpers/mail/folders';
import {cachedFolders, foldersQuery, refreshMail} from '@/helpers/mail/queries';
import FolderPicker from './FolderPicker';
import {folderName, t} from './wording';

/** @returns the new folder, unless the user cancelled */
export async function createFolder(account, mailboxId, parentId = null) {
    let created;
    await prompt({
        title: t('folders.new'),
        label: t('name'),
        confirmLabel: t('create'),
        schema: folderNameRule,
        async onSubmit(name) {
            created = await account.api.post(`/mailboxes/${mailboxId}/folders`, {name, parentId});
            await account.queryClient.refetchQueries(foldersQuery(account, mailboxId));
        },
    });
    return created;
}

/** What someone with write rights can do to a folder, as a menu's actions. */
export function folderCommands(account, folder) {
    const {api} = account;
    const path = `/folders/${folder.id}`;
    const folders = cachedFolders(account, folder.mailboxId);
    const name = folderName(folder);

    // Mail that the user has just taken out of the folder must have left it first.
    async function send(request) {
        await account.queue.flush();
        await request();
        await refreshMail(account);
    }

    function rename() {
        const onSubmit = (typed) => send(() => api.patch(path, {name: typed}));
        return prompt({
            title: t('folders.rename'),
            label: t('name'),
            initialValue: name,
            schema: folderNameRule,
            onSubmit,
        });
    }

    async function move() {
        const parent = await present(FolderPicker, {
            folders,
            isOffered: (other) =>
                other.id !== folder.parentId && ![...other.above, other].some(({id}) => id === folder.id),
            extra: folder.parentId && {icon: 'arrow-up-outline', title: t('folders.top'), onPress: () => ({id: null})},
        });
        if (parent) await send(() => api.patch(path, {parentId: parent.id}));
    }

    async function remove() {
        if (folder.total > 0 || folders.some(({parentId}) => parentId === folder.id)) {
            return inform({title: t('folders.notEmpty', {name}), message: t('errors.folder_not_empty')});
        }
        const question = {title: t('folders.deleteTitle', {name}), confirmLabel: t('delete'), destructive: true};
        if (await confirm(question)) await send(() => api.delete(path));
    }

    async function empty() {
        const question = {title: t('purge.title', {count: folder.total}), message: t('purge.message')};
        if (!(await confirm({...question, confirmLabel: t('purge.confirm'), destructive: true}))) return;
        await send(() => api.delete(`${path}/messages`));
    }

    const own = [
        {icon: 'add', label: t('folders.newInside'), onPress: () => createFolder(account, folder.mailboxId, folder.id)},
        {icon: 'pencil-outline', label: t('folders.rename'), onPress: rename},
        {icon: 'folder-outline', label: t('folders.move'), onPress: move},
        {icon: 'trash-outline', label: t('folders.delete'), destructive: true, onPress: remove},
    ];
    return [
        folder.unread > 0 && {
            icon: 'mail-open-outline',
            label: t('folders.readAll'),
            onPress: () => send(() => api.post(`${path}/read`)),
        },
        isBin(folder.system) &&
            folder.total > 0 && {
                icon: 'trash-outline',
                label: t(`folders.empty.${folder.system}`),
                destructive: true,
                onPress: empty,
            },
        ...(folder.system === 'none' ? own : []),
    ];
}
