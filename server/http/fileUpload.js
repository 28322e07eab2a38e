import {invalid} from '../../common/errors.js';
import {KB} from '../../common/units.js';

// Whoever reads the file counts its bytes.
const LIMITS = {fileSize: Infinity, fields: 16, fieldSize: 2 * KB};
// The parser's errors have no code. Its "needle" is the boundary.
const MALFORMED_FORM = /multipart data|Boundary not found|The needle/;

const oneFileNeeded = () => invalid('file_missing', 'Send one file, in a multipart field named "file".');
const brokeOff = () => invalid('upload_incomplete', 'The upload broke off. Try again.');

/**
 * Runs `work({name, mime, chunks, fields})` on the one file of a multipart request.
 * `chunks` ends only if the whole request has arrived. `fields()` gives the query and the fields read so far, checked
 * by `schema`: some clients send theirs after the file.
 */
export async function withUploadedFile(request, schema, work) {
    if (!request.isMultipart()) throw oneFileNeeded();
    const parts = request.parts({limits: LIMITS});
    const given = {...request.query};

    async function nextFile() {
        for (;;) {
            const {value: part} = await parts.next();
            if (part?.type !== 'field') return part;
            if (part.value !== '') given[part.fieldname] = part.value;
        }
    }
    async function* chunksOf({file}) {
        yield* file;
        if (await nextFile()) throw oneFileNeeded();
        if (request.raw.readableAborted) throw brokeOff();
    }
    function fields() {
        const {success, data, error} = schema.safeParse(given);
        if (success) return data;
        const [field] = error.issues[0].path;
        throw invalid('invalid_request', `Check ${field}.`, {field});
    }

    try {
        const part = await nextFile();
        if (part?.fieldname !== 'file') throw oneFileNeeded();
        // The HTML standard has browsers spell these three characters of a file name so, and no others.
        const name = (part.filename ?? '').replace(/%(22|0D|0A)/g, decodeURIComponent);
        return await work({name, mime: part.mimetype, chunks: chunksOf(part), fields});
    } catch (error) {
        throw request.raw.readableAborted || MALFORMED_FORM.test(error.message) ? brokeOff() : error;
    } finally {
        // A client that is still sending reads the answer only when it is done.
        request.raw.unpipe().resume();
    }
}
