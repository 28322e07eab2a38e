import {Directory, File} from 'expo-file-system';
import {startActivityAsync} from 'expo-intent-launcher';
import {shareAsync} from 'expo-sharing';
import {Platform} from 'react-native';
import {discardTemporaryFiles, temporaryPlace} from './files';

const FOLDER = 'temporary/handed';
const GRANT_READ_URI_PERMISSION = 1;

export const canShare = true;

// The other app may go on reading after our caller has discarded its file.
async function copyOf({uri, name}) {
    const copy = temporaryPlace(name, FOLDER);
    await new File(uri).copy(copy);
    return copy;
}

/** Removes the copies that other apps were given, which may have been decrypted. */
export const discardHandedFiles = () => discardTemporaryFiles([FOLDER]);

export async function shareFile(file) {
    await shareAsync((await copyOf(file)).uri, {mimeType: file.mime, dialogTitle: file.name});
}

/** On iOS the share sheet is where a file is opened in another app, or saved to Files. */
export async function openFile(file) {
    if (Platform.OS === 'ios') return shareFile(file);
    const intent = {data: (await copyOf(file)).contentUri, type: file.mime, flags: GRANT_READ_URI_PERMISSION};
    // It fails when no installed app shows this type.
    await startActivityAsync('android.intent.action.VIEW', intent).catch(() => shareFile(file));
}

export async function saveFile(file) {
    if (Platform.OS === 'ios') return shareFile(file);
    const folder = await Directory.pickDirectoryAsync().catch((error) => {
        throw error.code === 'ERR_PICKER_CANCELLED' ? Object.assign(error, {code: 'cancelled'}) : error;
    });
    await (await copyOf(file)).move(folder);
}
