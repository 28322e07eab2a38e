import {Readable} from 'node:stream';
import {AwsClient} from 'aws4fetch';
import {SaxesParser} from 'saxes';
import {MB} from '../../common/units.js';

// S3's smallest part; an upload holds about two of them in memory.
const PART_BYTES = 5 * MB;

const outage = (message, cause) => Object.assign(new Error(message, {cause}), {code: 'BLOB_STORE'});

async function* inParts(chunks) {
    let held = [];
    let size = 0;
    for await (const chunk of chunks) {
        if (size >= PART_BYTES) {
            yield {body: Buffer.concat(held), last: false};
            [held, size] = [[], 0];
        }
        held.push(chunk);
        size += chunk.length;
    }
    yield {body: Buffer.concat(held), last: true};
}

/** The blob store in an S3-compatible bucket, which several machines can share. It acts as diskBlobs.js does. */
export function openS3Blobs({s3Url, s3Region}) {
    const {origin, pathname, username, password} = new URL(s3Url);
    const client = new AwsClient({
        accessKeyId: decodeURIComponent(username),
        secretAccessKey: decodeURIComponent(password),
        service: 's3',
        region: s3Region,
        retries: 2,
    });

    async function call(method, key, query, options) {
        const url = new URL(`${origin}${pathname.replace(/\/$/, '')}/${key}`);
        url.search = new URLSearchParams(query);
        const response = await client.fetch(url, {method, ...options}).catch((cause) => {
            throw outage('The blob store is out of reach.', cause);
        });
        if (response.ok) return response;
        await response.body?.cancel();
        throw outage(`The blob store answered ${method} with ${response.status}.`);
    }

    /** Returns a function that gives the texts of the answer's elements of one name. */
    async function callForXml(...request) {
        const elements = [];
        let text;
        const parser = new SaxesParser({xmlns: true});
        parser.on('text', (read) => (text = read));
        parser.on('closetag', ({local}) => elements.push({name: local, text}));
        parser.write((await (await call(...request)).text()).trim()).close();
        // Completing an upload can fail after the status line has said 200.
        if (elements.at(-1).name === 'Error') throw outage('The blob store reported an error.');
        return (wanted) => elements.filter(({name}) => name === wanted).map((element) => element.text);
    }

    async function put(key, query, body) {
        const response = await call('PUT', key, query, {body});
        await response.arrayBuffer();
        return response.headers.get('etag');
    }

    async function* download(key, {start = 0, end = Infinity} = {}) {
        const range = `bytes=${start}-${Number.isFinite(end) ? end : ''}`;
        yield* (await call('GET', key, {}, {headers: {range}})).body;
    }

    return {
        async write(key, chunks) {
            const parts = [];
            let uploadId;
            try {
                for await (const {body, last} of inParts(chunks)) {
                    if (last && !uploadId) return void (await put(key, {}, body));
                    uploadId ??= (await callForXml('POST', key, {uploads: ''}))('UploadId')[0];
                    const partNumber = parts.length + 1;
                    const etag = await put(key, {uploadId, partNumber}, body);
                    parts.push(`<Part><PartNumber>${partNumber}</PartNumber><ETag>${etag}</ETag></Part>`);
                }
                const body = `<CompleteMultipartUpload>${parts.join('')}</CompleteMultipartUpload>`;
                await callForXml('POST', key, {uploadId}, {body});
            } catch (error) {
                // If this fails too, the bucket's rule for unfinished uploads clears the parts.
                if (uploadId) await call('DELETE', key, {uploadId}).catch(() => {});
                throw error;
            }
        },

        read: (key, range) => Readable.from(download(key, range), {objectMode: false}),

        remove: (key) => call('DELETE', key),

        async *keys() {
            let token;
            do {
                const textsOf = await callForXml('GET', '', {
                    'list-type': 2,
                    ...(token && {'continuation-token': token}),
                });
                yield* textsOf('Key');
                token = textsOf('IsTruncated')[0] === 'true' && textsOf('NextContinuationToken')[0];
            } while (token);
        },
    };
}
