// On a phone a file is {name, mime, size, uri}. Its bytes stay on the disk until they are asked for.
import {Directory, File, FileMode, Paths} from 'expo-file-system';
import {safeFileName, UNKNOWN_TYPE} from './names';

const OWN_FOLDER = 'temporary';
const LIBRARIES_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ShareIntent'];

export function fileFrom({uri, name, mime}) {
    const onDisk = new File(uri);
    return {uri, name: name ?? onDisk.name, mime: mime || onDisk.type || UNKNOWN_TYPE, size: onDisk.size};
}

/** A new place in the cache. It has a folder to itself, so that other apps see the file's own name. */
export function temporaryPlace(name, folderName = OWN_FOLDER) {
    const folder = new Directory(Paths.cache, folderName, crypto.randomUUID());
    folder.create({intermediates: true});
    return new File(folder, safeFileName(name));
}

/** Builds a file from chunks: `write(bytes)` each, then `finish()`. */
export function createFileWriter({name, mime}) {
    const onDisk = temporaryPlace(name);
    onDisk.create();
    return {
        write: (bytes) => onDisk.write(bytes, {append: true}),
        finish: () => fileFrom({uri: onDisk.uri, name, mime}),
    };
}

export function fileFromBytes({bytes, ...description}) {
    const writer = createFileWriter(description);
    writer.write(bytes);
    return writer.finish();
}

export const readBytes = ({uri}) => new File(uri).bytes();

export function readPiece({uri}, start, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
        handle.offset = start;
        return handle.readBytes(length);
    } finally {
        handle.close();
    }
}

/** Removes our copy of a file, and never the user's original. */
export function discardFile({uri}) {
    const onDisk = new File(uri);
    if (uri.startsWith(Paths.cache.uri) && onDisk.exists) onDisk.delete();
}

export function discardTemporaryFiles(folderNames = [OWN_FOLDER, ...LIBRARIES_FOLDERS]) {
    for (const name of folderNames) {
        const folder = new Directory(Paths.cache, name);
        if (folder.exists) folder.delete();
    }
}

/** The form in which React Native streams a file into a request. */
export const asRequestPart = ({uri, name, mime}) => ({uri, name, type: mime});

/** An address for an Image, and the function that releases it. */
export const lendUri = ({uri}) => ({uri, release() {}});
