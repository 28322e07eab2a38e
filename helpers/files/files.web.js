// In a browser a file is {name, mime, size, blob}.
import {UNKNOWN_TYPE} from './names';

export function fileFrom(blob) {
    return {blob, name: blob.name, mime: blob.type || UNKNOWN_TYPE, size: blob.size};
}

export function createFileWriter({name, mime}) {
    const parts = [];
    return {
        // The browser may keep a Blob on its disk, unlike the bytes it was made from.
        write: (bytes) => void parts.push(new Blob([bytes])),
        finish: () => fileFrom(new File(parts, name ?? 'file', {type: mime ?? ''})),
    };
}

export const fileFromBytes = ({name = 'file', mime, bytes}) => fileFrom(new File([bytes], name, {type: mime ?? ''}));

export const readBytes = async ({blob}) => new Uint8Array(await blob.arrayBuffer());

export const readPiece = ({blob}, start, length) => readBytes({blob: blob.slice(start, start + length)});

// A Blob goes with its last reference.
export function discardFile() {}
export function discardTemporaryFiles() {}

export const asRequestPart = ({blob, name, mime}) => new File([blob], name, {type: mime});

// A blob address shares our origin, so one that opened as a page could read the user's mail.
const CANNOT_RUN = /^(image\/(png|jpeg|gif|webp|avif|bmp)|application\/pdf)$/;

export const canShowInBrowser = ({mime}) => CANNOT_RUN.test(mime);

export function lendUri(file) {
    const uri = URL.createObjectURL(new Blob([file.blob], {type: canShowInBrowser(file) ? file.mime : UNKNOWN_TYPE}));
    return {uri, release: () => URL.revokeObjectURL(uri)};
}
