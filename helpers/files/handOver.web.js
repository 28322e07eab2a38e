import {MINUTE} from '@/common/units';
import {asRequestPart, canShowInBrowser, lendUri} from './files';

export const canShare = Boolean(globalThis.navigator?.canShare);

const lent = new Set();

function follow(file, attributes) {
    const {uri, release} = lendUri(file);
    Object.assign(document.createElement('a'), {href: uri, ...attributes}).click();
    lent.add(release);
    setTimeout(() => lent.delete(release) && release(), 5 * MINUTE);
}

export function discardHandedFiles() {
    for (const release of lent) release();
    lent.clear();
}

export async function saveFile(file) {
    follow(file, {download: file.name});
}

export async function openFile(file) {
    return canShowInBrowser(file) ? follow(file, {target: '_blank'}) : saveFile(file);
}

export async function shareFile(file) {
    const offer = {files: [asRequestPart(file)]};
    if (!navigator.canShare?.(offer)) return saveFile(file);
    // Browsers refuse once the press that asked for it lies a few seconds back.
    await navigator.share(offer).catch((error) => error.name === 'AbortError' || saveFile(file));
}
