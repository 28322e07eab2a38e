import {typedItemName} from '@/common/drive/schemas';
import {confirm, prompt, showSnackbar, VERBATIM} from '@/components/ui';
import {isFolder, nameOf, storedName} from '@/helpers/drive/items';
import {forgetPreviews, refreshDrive} from '@/helpers/drive/queries';
import {t} from '@/helpers/drive/texts';
import {withProgress} from '../dialogs';

/** What a text about one item, or several, needs. */
export const about = (items) => ({count: items.length, name: nameOf(items[0])});

/** Runs `change(item, transfer)` for each item in turn, and shows the result also if one fails. */
export function changeEach(account, title, items, change) {
    return withProgress(title, async ({signal, onProgress}) => {
        for (const [done, item] of items.entries()) {
            onProgress(done / items.length);
            await change(item, {signal, onProgress: (share) => onProgress((done + share) / items.length)});
        }
    }).finally(() => refreshDrive(account));
}

export function rename(account, item) {
    return prompt({
        title: t('rename'),
        label: t('name'),
        initialValue: nameOf(item),
        schema: typedItemName,
        // Typing over all of a file's name would take its extension too.
        selectTextOnFocus: isFolder(item),
        ...VERBATIM,
        async onSubmit(name) {
            await account.api.patch(`/files/${item.id}`, {name: isFolder(item) ? name : storedName(name, item)});
            await refreshDrive(account);
        },
    });
}

export async function restore(account, items) {
    await changeEach(account, t('trash.restoring'), items, ({id}, {signal}) =>
        account.api.post(`/drive/trash/${id}/restore`, undefined, {signal}),
    );
    showSnackbar(t('trash.restored', about(items)));
}

/** @param {() => void} [onGone] called before the screens learn of it */
export async function moveToTrash(account, items, onGone) {
    await changeEach(account, t('trash.deleting'), items, ({id}, {signal}) =>
        account.api.delete(`/files/${id}`, {signal}).then(() => onGone?.()),
    );
    showSnackbar(t('trash.moved', about(items)), {action: {label: t('undo'), onPress: () => restore(account, items)}});
}

export async function deleteForever(account, items) {
    const question = {
        title: t('trash.purgeTitle', about(items)),
        message: t('trash.purgeMessage'),
        confirmLabel: t('trash.purge'),
        destructive: true,
    };
    if (!(await confirm(question))) return;
    forgetPreviews(account);
    await changeEach(account, t('trash.deleting'), items, ({id}, {signal}) =>
        account.api.delete(`/drive/trash/${id}`, {signal}),
    );
}
