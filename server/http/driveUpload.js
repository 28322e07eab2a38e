import {uploadFields} from '../../common/drive/schemas.js';
import {invalid} from '../../common/errors.js';
import {KB} from '../../common/units.js';
import {admitUpload, checkSize, receiveContent, saveFile} from '../drive/files.js';
import {openFolder} from '../drive/items.js';

// The drive counts the file's bytes itself.
const LIMITS = {fileSize: Infinity, fields: 16, fieldSize: 2 * KB};
const MOST_BYTES_AROUND_FILE = 64 * KB;

const oneFileNeeded = () => invalid('file_missing', 'Send one file, in a multipart field named "file".');

// The HTML standard has browsers spell these three characters of a file name so, and no others.
const unescapeName = (filename = '') => filename.replace(/%(22|0D|0A)/g, decodeURIComponent);

function checkFields(fields) {
    const {success, data, error} = uploadFields.safeParse(fields);
    if (success) return data;
    const [{path, message}] = error.issues;
    throw invalid(path[0] === 'name' ? message : 'invalid_request', `Check ${path[0]}.`, {field: path[0]});
}

/** Adds fields to `fields` up to the next file, which it returns. */
async function readFields(parts, fields) {
    for (;;) {
        const {value: part} = await parts.next();
        if (part?.type !== 'field') return part;
        if (part.value !== '') fields[part.fieldname] = part.value;
    }
}

async function storeUpload(ctx, request) {
    const {actor, headers, query} = request;
    const leastSize = Number(headers['content-length']) - MOST_BYTES_AROUND_FILE;
    checkSize(leastSize);

    const parts = request.parts({limits: LIMITS});
    const fields = {...query};
    const part = await readFields(parts, fields);
    if (part?.fieldname !== 'file') throw oneFileNeeded();
    async function readWish() {
        const {folderId, name = unescapeName(part.filename), ...rest} = checkFields(fields);
        return {folder: await openFolder(ctx, actor, folderId, 'write'), name, ...rest};
    }

    const early = await readWish();
    // Some clients send their fields after the file, so the drive's top may not be where it is meant to go.
    await admitUpload(ctx, early.folder, {name: early.name, size: fields.folderId ? leastSize : NaN});
    return receiveContent(ctx, part.file, async (content) => {
        if (await readFields(parts, fields)) throw oneFileNeeded();
        const {folder, ...wish} = await readWish();
        return saveFile(ctx, actor, folder, {...wish, mime: part.mimetype, content});
    });
}

/** Streams the file of a multipart request into the drive, and returns its id. */
export async function receiveDriveUpload(ctx, request) {
    try {
        return (await storeUpload(ctx, request)).id;
    } catch (error) {
        // A client that is still sending reads the refusal only when it is done.
        request.raw.unpipe().resume();
        const brokeOff = request.raw.readableAborted || /multipart data|Boundary not found/.test(error.message);
        throw brokeOff ? invalid('upload_incomplete', 'The upload broke off. Nothing was changed.') : error;
    }
}
