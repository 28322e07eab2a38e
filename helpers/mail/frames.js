// A browser takes longer to make a frame than to show a message in it, so an empty one is kept ready.
import {frameDocument} from '@/common/html/frame';

// The frame runs no scripts, so sharing our origin gives it nothing, and lets this page fill and measure it.
const SANDBOX = 'allow-same-origin allow-popups allow-popups-to-escape-sandbox';

let spare = null;

function createFrame(allowRemote) {
    const frame = document.createElement('iframe');
    return Object.assign(frame, {sandbox: SANDBOX, srcdoc: frameDocument({allowRemote}), style: 'display: none'});
}

/** Does nothing without `moveBefore`, since any other move loads a frame anew. */
export function prepareFrame() {
    if (globalThis.document?.body.moveBefore) spare ??= document.body.appendChild(createFrame(false));
}

/** Puts a frame that has shown nothing yet into `holder`. Its empty page may still have to load. */
export function addFrame(holder, allowRemote) {
    if (allowRemote || !spare) return holder.appendChild(createFrame(allowRemote));
    const frame = spare;
    spare = null;
    holder.moveBefore(frame, null);
    return frame;
}
