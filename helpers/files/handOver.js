import {Directory, File} from 'expo-file-system';
import {startActivityAsync} from 'expo-intent-launcher';
import {shareAsync} from 'expo-sharing';
import {Platform} from 'react-native';
import {numberedName} from '@/common/drive/names';
import {discardTemporaryFiles, temporaryPlace} from './files';
import {inSystemSheet} from './systemSheet';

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
    const {uri} = await copyOf(file);
    await inSystemSheet(() => shareAsync(uri, {mimeType: file.mime, dialogTitle: file.name}));
}

/** On iOS the share sheet is where a file is opened in another app, or saved to Files. */
export async function openFile(file) {
    if (Platform.OS === 'ios') return shareFile(file);
    const intent = {data: (await copyOf(file)).contentUri, type: file.mime, flags: GRANT_READ_URI_PERMISSION};
    // It fails when no installed app shows this type.
    await startActivityAsync('android.intent.action.VIEW', intent).catch(() => shareFile(file));
}

async function moveUnderFreeName(copy, folder) {
    const {name} = copy;
    for (let number = 2; ; number++) {
        try {
            return await copy.move(folder);
        } catch (error) {
            if (!/Destination already exists/.test(error.message)) throw error;
            await copy.move(new File(copy.parentDirectory, numberedName(name, number)));
        }
    }
}

export async function saveFile(file) {
    if (Platform.OS === 'ios') return shareFile(file);
    const folder = await Directory.pickDirectoryAsync().catch((error) => {
        throw error.code === 'ERR_PICKER_CANCELLED' ? Object.assign(error, {code: 'cancelled'}) : error;
    });
    await moveUnderFreeName(await copyOf(file), folder);
}
