import {WIDEST_DESIGN} from '@/common/html/frame';

// The frame runs no scripts, so sharing our origin gives it nothing, and lets this page measure it.
const SANDBOX = 'allow-same-origin allow-popups allow-popups-to-escape-sandbox';

/** Shrinks content that is wider than the frame, and makes the frame as tall as the result. */
function fit(frame, main) {
    main.style.width = main.style.transform = '';
    if (main.scrollWidth > Math.max(main.clientWidth, WIDEST_DESIGN)) main.className = 'reflowed';
    const scale = Math.min(1, main.clientWidth / main.scrollWidth);
    if (scale < 1) Object.assign(main.style, {width: `${100 / scale}%`, transform: `scale(${scale})`});
    // A screen further back is hidden, and measures nothing.
    if (main.clientWidth > 0) frame.style.height = `${Math.ceil(main.getBoundingClientRect().height)}px`;
}

export default function BodyFrame({page, title, onLink}) {
    function attach({currentTarget: frame}) {
        const {document: inner, ResizeObserver} = frame.contentWindow;
        const main = inner.querySelector('main');
        if (!main) return;
        fit(frame, main);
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

    // Changing a frame's page would add a step to the browser's history, so each page gets a new frame.
    return <iframe key={page} title={title} srcDoc={page} sandbox={SANDBOX} onLoad={attach} style={frameStyle} />;
}

const frameStyle = {display: 'block', width: '100%', height: 80, border: 0, flexShrink: 0};
