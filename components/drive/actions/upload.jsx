import {MAX_FILE_BYTES} from '@/common/limits';
import {Dialog, inform, present} from '@/components/ui';
import {isOwnDrive, storedName} from '@/helpers/drive/items';
import {listingQuery} from '@/helpers/drive/queries';
import {t} from '@/helpers/drive/texts';
import {isTooLarge, queueUploads} from '@/helpers/drive/uploads';
import {formatSize} from '@/helpers/format';
import {withProgress} from '../dialogs';

function ConflictDialog({names, onDone}) {
    const values = {count: names.length, name: names[0]};
    const actions = [
        {label: t('cancel'), onPress: () => onDone()},
        {label: t('conflict.keepBoth'), onPress: () => onDone('keepBoth')},
        {label: t('conflict.replace'), onPress: () => onDone('replace'), primary: true},
    ];
    return (
        <Dialog
            title={t('conflict.title', values)}
            message={t('conflict.message')}
            onClose={() => onDone()}
            actions={actions}
        />
    );
}

// A folder that this device has not listed keeps both, which loses nothing.
function namesInUse(account, folder, arrivals) {
    const {queryKey} = listingQuery(account, isOwnDrive(folder) ? 'root' : folder.id);
    const taken = new Set(account.queryClient.getQueryData(queryKey)?.items.map(({name}) => name));
    const clashing = arrivals.filter(({file, folders}) => taken.has(folders?.[0] ?? storedName(file.name, folder)));
    return [...new Set(clashing.map(({file, folders}) => folders?.[0] ?? file.name))];
}

/**
 * Queues files for a folder, after asking about names in use and telling of files that are too large.
 * @returns {Promise<boolean>} whether any were queued
 */
export async function upload(account, folder, arrivals) {
    const tooLarge = arrivals.filter(({file}) => isTooLarge(file));
    const fitting = arrivals.filter(({file}) => !isTooLarge(file));
    if (tooLarge.length > 0) {
        const values = {
            count: tooLarge.length,
            names: tooLarge.map(({file}) => file.name).join(', '),
            size: formatSize(MAX_FILE_BYTES),
        };
        await inform({title: t('tooLarge.title', values), message: t('tooLarge.message', values)});
    }

    const names = namesInUse(account, folder, fitting);
    const onConflict = names.length > 0 ? await present(ConflictDialog, {names}) : 'keepBoth';
    if (!onConflict || fitting.length === 0) return false;
    const title = folder.keyFolderId ? t('encrypting') : t('preparing');
    await withProgress(title, (transfer) => queueUploads(account, folder, fitting, {onConflict, ...transfer}));
    return true;
}

export const uploadFiles = (account, folder, files) =>
    upload(
        account,
        folder,
        files.map((file) => ({file})),
    );
