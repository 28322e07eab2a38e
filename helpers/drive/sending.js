// The queue's side of an upload. Its payload is `{folderId, folders, name, size, onConflict}`, where `folders` names
// those to make on the way, for a file that came as part of a folder. An empty folder has no file.
import {errorText} from '../errorText';
import {showError} from '../notices';
import {registerQueueHandler} from '../queue/handlers';
import {refreshDriveSoon} from './queries';
import {t} from './texts';

export const UPLOAD = 'drive:upload';

async function run(account, {folderId: start, folders, name, onConflict}, {id, parts: {file}, ...transfer}) {
    let folderId = start;
    for (const name of folders) {
        const folder = {name, parentId: folderId, onConflict: 'reuse'};
        folderId = (await account.api.post('/drive/folders', folder, {signal: transfer.signal})).id;
    }
    if (file) await account.api.upload('/files', {fields: {id, folderId, name, onConflict}, file, ...transfer});
    refreshDriveSoon(account);
}

// The user may be far from the Drive tab, where the upload stays for them to retry.
const onFailed = (account, {name}, error) => showError(t('uploads.refused', {name, reason: errorText(error)}));

registerQueueHandler(UPLOAD, {run, keepFailed: true, onFailed});
