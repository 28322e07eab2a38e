import {Readable} from 'node:stream';
import parseRange from 'range-parser';
import {Refusal} from '../../common/errors.js';
import {streamContent} from '../storage/content.js';
import {asDownload} from './download.js';

const UNSATISFIABLE = -1;

// RFC 9110 §13.2.2.
function isUnchanged(headers, validators) {
    const held = headers['if-none-match'];
    if (held) return held === '*' || held.includes(validators.etag);
    return Date.parse(headers['if-modified-since']) >= Date.parse(validators['last-modified']);
}

// Several ranges, or a range of an older version, get the whole file. RFC 9110 §14.2.
function rangeOf(headers, size, validators) {
    const {range, 'if-range': version} = headers;
    if (!range?.startsWith('bytes=') || (version && !Object.values(validators).includes(version))) return null;
    // RFC 9110 §14.1.2: a suffix longer than the file means all of it.
    if (Number(/^bytes=-(\d+)$/.exec(range)?.[1]) > size) return size > 0 ? {start: 0, end: size - 1} : null;
    const ranges = parseRange(size, range, {combine: true});
    if (ranges === UNSATISFIABLE) return UNSATISFIABLE;
    return ranges.length === 1 ? ranges[0] : null;
}

async function sendBlob(ctx, reply, content, range) {
    if (!ctx.blobs.send) return reply.send(streamContent(ctx, content, range));
    try {
        await ctx.blobs.send(content.objectKey, range, () =>
            reply.hijack().raw.writeHead(reply.statusCode, reply.getHeaders()),
        );
    } catch (err) {
        if (!reply.sent) throw err;
        ctx.log.error({err}, 'a download failed');
        reply.raw.destroy();
    }
}

/** Sends stored `content` as a download, with ranges and conditions, in constant memory. */
export function sendFile(request, reply, {name, mime, charset, etag, modifiedAt, content}) {
    const {size} = content;
    const validators = {etag: `"${etag}"`, 'last-modified': modifiedAt.toUTCString()};
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'private, no-cache');
    if (isUnchanged(request.headers, validators)) return reply.code(304).headers(validators).send();

    const range = rangeOf(request.headers, size, validators);
    if (range === UNSATISFIABLE) {
        reply.header('content-range', `bytes */${size}`);
        throw new Refusal(416, 'bad_range', 'This range lies outside the file.');
    }
    const {start, end} = range ?? {start: 0, end: size - 1};
    if (range) reply.code(206).header('content-range', `bytes ${start}-${end}/${size}`);
    asDownload(reply, {name, mime}).headers({
        ...validators,
        'accept-ranges': 'bytes',
        'content-length': end - start + 1,
    });
    if (charset) reply.type(`${mime}; charset=${charset}`);

    if (request.method === 'HEAD') return reply.send(Readable.from([]));
    if (content.inlineBytes) return reply.send(content.inlineBytes.subarray(start, end + 1));
    return sendBlob(request.server.ctx, reply, content, {start, end});
}
