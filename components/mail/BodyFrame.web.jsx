import {useEffectEvent, useLayoutEffect, useRef} from 'react';
import {WIDEST_DESIGN} from '@/common/html/frame';
import {addFrame, prepareFrame} from '@/helpers/mail/frames';
import {afterDrawing} from '@/helpers/drawing';

const FRAME_STYLE = 'display: block; width: 100%; height: 80px; border: 0';

/** Shrinks content that is wider than the frame, and makes the frame as tall as the result. */
function fit(frame, main) {
    main.style.width = main.style.transform = '';
    if (main.scrollWidth > Math.max(main.clientWidth, WIDEST_DESIGN)) main.className = 'reflowed';
    const scale = Math.min(1, main.clientWidth / main.scrollWidth);
    if (scale < 1) Object.assign(main.style, {width: `${100 / scale}%`, transform: `scale(${scale})`});
    // A screen further back is hidden, and measures nothing.
    if (main.clientWidth > 0) frame.style.height = `${Math.ceil(main.getBoundingClientRect().height)}px`;
}

function fill(frame, {css, body}) {
    const main = frame.contentDocument?.querySelector('main');
    if (!main) return;
    frame.contentDocument.querySelector('style').textContent = css;
    Object.assign(main, {className: '', innerHTML: body});
    fit(frame, main);
}

function listen(frame, onLink) {
    const {document: inner, ResizeObserver} = frame.contentWindow;
    const main = inner.querySelector('main');
    if (!main) return;
    new ResizeObserver(() => fit(frame, main)).observe(inner.body);

    inner.addEventListener('click', (event) => {
        const link = event.target.closest('a[href^="mailto:" i]');
        if (!link) return;
        event.preventDefault();
        onLink(link.href);
    });
    // The app's shortcuts go on working after a click into the text.
    inner.addEventListener('keydown', (event) => {
        if (!frame.dispatchEvent(new KeyboardEvent('keydown', event))) event.preventDefault();
    });
}

export default function BodyFrame({page, title, onLink}) {
    const holder = useRef(null);
    const follow = useEffectEvent(onLink);
    const show = useEffectEvent((frame) => fill(frame, page));
    const {allowRemote} = page;

    // A page's policy cannot be widened, so remote pictures need a new frame.
    useLayoutEffect(() => {
        const frame = Object.assign(addFrame(holder.current, allowRemote), {title, style: FRAME_STYLE});
        listen(frame, (address) => follow(address));
        frame.addEventListener('load', () => {
            listen(frame, (address) => follow(address));
            show(frame);
        });
        afterDrawing(prepareFrame);
        return () => frame.remove();
    }, [allowRemote, title]);
    useLayoutEffect(() => show(holder.current.firstChild), [page, title]);

    return <div ref={holder} />;
}
