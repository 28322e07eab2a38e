import {STATUS_CODES} from 'node:http';
import {Readable} from 'node:stream';
import {MB} from '../../common/units.js';
import {documentStart, href, tag, XML_TYPE} from './xml.js';

const START = Buffer.from(documentStart('D:multistatus'));
const END = Buffer.from('</D:multistatus>');
const LARGEST_WHOLE_ANSWER = 4 * MB;

const statusOf = (status) => `<D:status>HTTP/1.1 ${status} ${STATUS_CODES[status]}</D:status>`;
const errorOf = (condition) => (condition ? tag('D:error', tag(condition)) : '');

export const propstat = (status, properties, condition) =>
    `<D:propstat><D:prop>${properties}</D:prop>${statusOf(status)}${errorOf(condition)}</D:propstat>`;

export const response = (path, inner) => Buffer.from(`<D:response>${href(path)}${inner}</D:response>`);
export const goneResponse = (path) => response(path, statusOf(404));

/** RFC 6578 §3.6, RFC 6352 §8.6.2: there are more results than the client's limit allows. */
export const truncatedResponse = (path) => response(path, statusOf(507) + errorOf('D:number-of-matches-within-limits'));

/**
 * Answers 207, in one piece if the answer is short and else as a stream.
 * @param {...(AsyncIterable<Buffer[]> | Buffer[][])} sources batches of the elements inside
 */
export async function sendMultistatus(reply, ...sources) {
    async function* allBatches() {
        for (const source of sources) yield* source;
        yield [END];
    }
    const batches = allBatches();
    const parts = [START];
    let size = START.length;
    while (size < LARGEST_WHOLE_ANSWER) {
        const {value, done} = await batches.next();
        if (done) return reply.code(207).type(XML_TYPE).send(Buffer.concat(parts, size));
        for (const part of value) {
            parts.push(part);
            size += part.length;
        }
    }

    async function* chunks() {
        yield Buffer.concat(parts.splice(0));
        for await (const batch of batches) yield Buffer.concat(batch);
    }
    return reply
        .code(207)
        .type(XML_TYPE)
        .send(Readable.from(chunks(), {objectMode: false}));
}
