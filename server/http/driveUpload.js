import {uploadFields} from '../../common/drive/schemas.js';
import {KB} from '../../common/units.js';
import {admitUpload, checkSize, receiveContent, saveFile} from '../drive/files.js';
import {openFolder} from '../drive/items.js';
import {withUploadedFile} from './fileUpload.js';

const MOST_BYTES_AROUND_FILE = 64 * KB;

/** Streams the file of a multipart request into the drive, and returns its id. */
export function receiveDriveUpload(ctx, request) {
    const {actor, headers} = request;
    const leastSize = Number(headers['content-length']) - MOST_BYTES_AROUND_FILE;
    checkSize(leastSize);

    return withUploadedFile(request, uploadFields, async ({name, mime, chunks, fields}) => {
        const openTarget = () => openFolder(ctx, actor, fields().folderId ?? 'root', 'write');
        // Some clients send their fields after the file, and only then is it known where it goes.
        if (fields().folderId) await admitUpload(ctx, await openTarget(), {name, ...fields(), size: leastSize});
        const save = async (content) => saveFile(ctx, actor, await openTarget(), {name, ...fields(), mime, content});
        return (await receiveContent(ctx, chunks, save)).id;
    });
}
