// A browser takes longer to make a frame than to show a message in it, so an empty one is kept ready.
import {FRAME_FONTS, frameDocument} from '@/common/html/frame';

// The frame runs no scripts, so sharing our origin gives it nothing, and lets this page fill and measure it.
const SANDBOX = 'allow-same-origin allow-popups allow-popups-to-escape-sandbox';
// It is laid out, unseen, with two spaces, which makes the browser find its fonts now.
const WAITING_PAGE = {css: `main { font-family: ${FRAME_FONTS}; }`, body: '&nbsp;<b>&nbsp;</b>'};
const UNSEEN = 'position: fixed; top: 0; visibility: hidden';

let spare = null;

const createFrame = (page) =>
    Object.assign(document.createElement('iframe'), {sandbox: SANDBOX, srcdoc: frameDocument(page), style: UNSEEN});

/** Does nothing without `moveBefore`, since any other move loads a frame anew. */
export function prepareFrame() {
    if (globalThis.document?.body.moveBefore) spare ??= document.body.appendChild(createFrame(WAITING_PAGE));
}

/** Puts a frame that has shown nothing yet into `holder`. Its empty page may still have to load. */
export function addFrame(holder, allowRemote) {
    if (allowRemote || !spare) return holder.appendChild(createFrame({allowRemote}));
    const frame = spare;
    spare = null;
    holder.moveBefore(frame, null);
    return frame;
}
