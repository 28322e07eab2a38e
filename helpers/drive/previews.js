import {KB, MB} from '@/common/units';
import {familyOf, mimeOf} from './items';

const SHOWN_PICTURES = /^image\/(png|jpeg|gif|webp|avif|bmp)$/;
// A preview loads unasked, perhaps over a mobile network.
const LARGEST_PICTURE = 25 * MB;
const LARGEST_TEXT = 2 * MB;
const SHOWN_TEXT_BYTES = 64 * KB;

/** @returns {'picture' | 'text' | null} how to try to show a file. One of an unknown type may turn out to be text. */
export function previewKindOf(item) {
    const mime = mimeOf(item);
    if (SHOWN_PICTURES.test(mime)) return item.size <= LARGEST_PICTURE ? 'picture' : null;
    const mayBeText = mime.startsWith('text/') || ['code', 'other'].includes(familyOf(item));
    return mayBeText && item.size <= LARGEST_TEXT ? 'text' : null;
}

function decode(bytes, isCut) {
    const marked = {'255,254': 'utf-16le', '254,255': 'utf-16be'}[bytes.subarray(0, 2).join()];
    try {
        return new TextDecoder(marked ?? 'utf-8', {fatal: true}).decode(bytes, {stream: isCut});
    } catch {
        // What Notepad and Excel saved for decades.
        return new TextDecoder('windows-1252').decode(bytes);
    }
}

/** @returns {{text: string, isCut: boolean} | null} the start of a file, unless that is not text */
export function readAsText(bytes) {
    const isCut = bytes.length > SHOWN_TEXT_BYTES;
    const text = decode(bytes.subarray(0, SHOWN_TEXT_BYTES), isCut);
    // eslint-disable-next-line no-control-regex -- no text has these
    return /[\0-\x08]/.test(text) ? null : {text: text.replace(/\r\n?/g, '\n'), isCut};
}
