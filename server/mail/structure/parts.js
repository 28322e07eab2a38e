import {
    MAX_DESCRIBED_ADDRESSES,
    MAX_DESCRIBED_FIELD_BYTES,
    MAX_DESCRIBED_PARAMETERS,
    MAX_DESCRIBED_PARTS,
    MAX_HEADER_BYTES,
    MAX_MIME_DEPTH,
} from '../../../common/limits.js';
import {readEnvelope} from './envelope.js';
import {fieldValue, findBody, splitFields} from './headers.js';
import {parameterOf, readParameterized} from './parameters.js';

const CR = 13;
const LF = 10;
const DASH = 45;
const SPACE = 32;
const OPAQUE = {type: 'application', subtype: 'octet-stream'};

/** `take(read)` cuts the lists that `read` makes, so that together they have at most `left` entries. */
function createAllowance(left) {
    return {
        take(read) {
            const list = left > 0 ? read().slice(0, left) : [];
            left -= list.length;
            return list;
        },
    };
}

function describeContent(fields, defaultType, allowance) {
    function value(name) {
        const field = fields.find((candidate) => candidate.name === name);
        return field && fieldValue(field);
    }
    const contentType = readParameterized(value('content-type'));
    const disposition = readParameterized(value('content-disposition'));
    const languages = value('content-language')?.match(/[\w-]+/g);
    // RFC 2045 §5.2: a type that cannot be read counts as missing.
    const [type, subtype] = (/^[^/]+\/[^/]+$/.test(contentType.value) ? contentType.value : defaultType).split('/');
    return {
        type,
        subtype,
        parameters: allowance.take(() => contentType.parameters),
        encoding: readParameterized(value('content-transfer-encoding')).value || '7bit',
        disposition: disposition.value
            ? {...disposition, parameters: allowance.take(() => disposition.parameters)}
            : undefined,
        id: value('content-id'),
        description: value('content-description'),
        md5: value('content-md5'),
        languages: languages ? allowance.take(() => languages) : undefined,
        location: value('content-location'),
    };
}

/** Walks one message from its first byte to its last. Its allowances bound the work that any input can cause. */
class PartReader {
    #raw;
    #partsLeft = MAX_DESCRIBED_PARTS;
    #headerBytesLeft = MAX_HEADER_BYTES;
    #addresses = createAllowance(MAX_DESCRIBED_ADDRESSES);
    #parameters = createAllowance(MAX_DESCRIBED_PARAMETERS);
    #counted = {offset: 0, lines: 0};

    constructor(raw) {
        this.#raw = raw;
    }

    #linesBefore(end) {
        const raw = this.#raw;
        let {offset, lines} = this.#counted;
        for (; offset < end; offset++) if (raw[offset] === LF) lines++;
        this.#counted = {offset, lines};
        return lines;
    }

    #readFields(start, end) {
        const length = Math.min(end - start, this.#headerBytesLeft);
        this.#headerBytesLeft -= length;
        const fields = splitFields(this.#raw.toString('latin1', start, start + length));
        return fields.map(({name, text}) => ({name, text: text.slice(0, MAX_DESCRIBED_FIELD_BYTES)}));
    }

    // RFC 2046 §5.1.1: the line end before a delimiter belongs to the delimiter.
    #splitAtBoundary({body, end}, boundary) {
        const raw = this.#raw.subarray(0, end);
        const delimiter = Buffer.from(`\n--${boundary}`, 'latin1');
        const ranges = [];
        for (let at = raw.indexOf(delimiter, body - 1); at >= 0; at = raw.indexOf(delimiter, at + 1)) {
            if (this.#partsLeft-- <= 0) break;
            const after = at + delimiter.length;
            const closes = raw[after] === DASH && raw[after + 1] === DASH;
            if (raw[closes ? after + 2 : after] > SPACE) continue;

            const open = ranges.at(-1);
            if (open) open.end = Math.max(open.start, raw[at - 1] === CR ? at - 1 : at);
            if (closes) break;
            ranges.push({start: raw.indexOf(LF, after) + 1 || end, end});
        }
        return ranges;
    }

    #readInside(part, depth) {
        const isMultipart = part.type === 'multipart';
        if (!isMultipart && !(part.type === 'message' && part.subtype === 'rfc822')) return {};
        if (depth > MAX_MIME_DEPTH || this.#partsLeft-- <= 0) return OPAQUE;
        if (!isMultipart) return {message: this.read({start: part.body, end: part.end, depth, isMessage: true})};

        const boundary = parameterOf(part, 'boundary');
        const defaultType = part.subtype === 'digest' ? 'message/rfc822' : undefined;
        const ranges = boundary ? this.#splitAtBoundary(part, boundary) : [];
        // IMAP cannot describe a multipart without parts.
        if (ranges.length === 0) ranges.push({start: part.end, end: part.end});
        return {parts: ranges.map((range) => this.read({...range, depth, defaultType}))};
    }

    read({start, end, depth, isMessage = false, defaultType = 'text/plain'}) {
        const body = findBody(this.#raw.subarray(0, end), start);
        const fields = this.#readFields(start, body);
        const part = {start, body, end, ...describeContent(fields, defaultType, this.#parameters)};
        if (isMessage) part.envelope = readEnvelope(fields, this.#addresses);

        const linesAbove = this.#linesBefore(body);
        Object.assign(part, this.#readInside(part, depth + 1));
        part.lines = this.#linesBefore(end) - linesAbove;
        return part;
    }
}

/**
 * The tree of a message's MIME parts. Each has the offsets of its header (`start`), its `body` and its `end`.
 * A multipart has `parts`, an attached message has `message`, and every message has an `envelope`.
 */
export function readParts(raw) {
    return new PartReader(raw).read({start: 0, end: raw.length, depth: 0, isMessage: true});
}
