import {MAX_INLINE_IMAGE_BYTES} from '../../../common/limits.js';
import {leavesOf} from '../../../common/mime/parts.js';
import {MAX_INLINE_BYTES} from '../../storage/content.js';

/** Where a part's undecoded body lies in the message; `end` is inclusive. */
export function locateBody(raw, {body}) {
    const start = body.byteOffset - raw.byteOffset;
    return {start, end: start + body.length - 1};
}

/**
 * A large message without the bodies of its files, so that it opens without a visit to the blob store.
 * Null if the message is small anyway, or would not read the same.
 */
export function abridge(raw, root) {
    if (raw.length <= MAX_INLINE_BYTES) return null;
    const isFile = ({mime, disposition}, index) =>
        !mime.startsWith('text/') || (disposition === 'attachment' && index > 0);
    const files = leavesOf(root).filter(isFile);
    // Only its size keeps such a picture out of the body.
    const isHugePicture = ({mime, disposition, body}) =>
        mime.startsWith('image/') && disposition !== 'attachment' && body.length > MAX_INLINE_IMAGE_BYTES;
    const size = files.reduce((left, {body}) => left - body.length, raw.length);
    if (size > MAX_INLINE_BYTES || files.some(isHugePicture)) return null;

    const gaps = files.map((part) => locateBody(raw, part));
    const starts = [0, ...gaps.map(({end}) => end + 1)];
    return Buffer.concat(starts.map((start, index) => raw.subarray(start, gaps[index]?.start)));
}
