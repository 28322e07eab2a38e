import {admitUpload, receiveContent, saveFile} from '../../drive/files.js';
import {addFileAtOnce} from '../../drive/newFiles.js';
import {MAX_INLINE_BYTES} from '../../storage/content.js';
import {readBody} from '../body.js';
import {brokeOff} from '../errors.js';
import {clientTime} from './item.js';
import {MOUNT_NAME} from './mounts.js';

// Each of these can be a reason to refuse a PUT of a new file, or to answer before its body.
const DEMANDS = ['if', 'if-match', 'expect', 'content-range', 'content-encoding', 'x-expected-entity-length'];

const uploadOf = (name, headers) => ({
    name,
    // curl and several libraries name a form whatever they send.
    mime: headers['content-type']?.replace('application/x-www-form-urlencoded', ''),
    modifiedAt: headers['x-oc-mtime'] ? clientTime(headers['x-oc-mtime']) : undefined,
    onConflict: 'replace',
});

const answerTo = ({modifiedAt}, {etag}) => ({etag: `"${etag}"`, ...(modifiedAt && {'x-oc-mtime': 'accepted'})});

/** Stores the body of a PUT to `node` in an opened folder, and gives the answer's headers. */
export async function putFile(node, folder, name, {headers, body, raw}, guard) {
    const {ctx, actor} = node;
    const upload = uploadOf(name, headers);
    // Finder sends its body in chunks, and states the length in a header of its own.
    const size = Number(headers['x-expected-entity-length'] ?? headers['content-length']);
    await admitUpload(ctx, folder, {name, size});
    const saved = await receiveContent(ctx, body ?? raw, async (content) => {
        if (size >= 0 && content.size !== size) throw brokeOff();
        const added = !node.exists && (await addFileAtOnce(ctx, actor, {folderId: folder.id}, {...upload, content}));
        return added || saveFile(ctx, actor, folder, {...upload, content}, guard);
    });
    return answerTo(upload, saved);
}

/**
 * Tries a plain PUT of a small, new file into the user's own drive without looking its address up first, which saves
 * one of its two statements. If that fails, the bytes stay in `request.body` for `putFile`.
 * @returns the answer's headers, or null
 */
export async function putFileAtOnce({ctx, actor}, [, segment, address, ...names], request) {
    const {headers} = request;
    const isOwn = segment === 'files' && address === actor.address && names.length > 0 && !MOUNT_NAME.test(names[0]);
    const isSmall = Number(headers['content-length']) <= MAX_INLINE_BYTES;
    if (!isOwn || !isSmall || DEMANDS.some((name) => name in headers)) return null;

    const upload = uploadOf(names.at(-1), headers);
    request.body = await readBody(request);
    const content = {size: request.body.length, inlineBytes: request.body, objectKey: null};
    const added = await addFileAtOnce(ctx, actor, {folderId: 'root', path: names.slice(0, -1)}, {...upload, content});
    return added && answerTo(upload, added);
}
