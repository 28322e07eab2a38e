import {confirm, showSnackbar} from '@/components/ui';
import {nameOf} from '@/helpers/drive/items';
import {t} from '@/helpers/drive/texts';
import {presentFor} from '../dialogs';
import DrivePicker from '../DrivePicker';
import {download, mayRead} from './handOver';
import {uploadFiles} from './upload';

/** Lets the user choose files of the drive, and brings them to the device, decrypted. None if they cancel. */
export async function pickFromDrive(account) {
    const items = await presentFor(account, DrivePicker, {
        title: t('picker.attachTitle'),
        confirmLabel: t('picker.attach'),
        picksFiles: true,
    });
    const files = [];
    if (items && (await mayRead(account, items))) for (const item of items) files.push(await download(account, item));
    return files;
}

/** Asks for a folder, and queues for it the files that `loadFiles()` then gives. */
export async function saveToDrive(account, loadFiles, {wasEncrypted = false} = {}) {
    const title = t('picker.saveTitle');
    const folder = await presentFor(account, DrivePicker, {title, confirmLabel: t('picker.save')});
    if (!folder) return;
    const decrypts = wasEncrypted && !folder.keyFolderId;
    if (decrypts && !(await confirm({title, message: t('moving.decrypts'), confirmLabel: t('continue')}))) return;
    if (await uploadFiles(account, folder, await loadFiles())) showSnackbar(t('savingTo', {name: nameOf(folder)}));
}
