import {useEffect, useEffectEvent} from 'react';

/** Hands over text with line breaks that is pasted into a one-line input, which a browser would join into one line. */
export function usePastedText(inputRef, onPaste) {
    const paste = useEffectEvent((event) => {
        const text = event.clipboardData.getData('text/plain');
        if (!text.includes('\n')) return;
        event.preventDefault();
        onPaste(text);
    });
    useEffect(() => {
        const stopper = new AbortController();
        inputRef.current.addEventListener('paste', (event) => paste(event), {signal: stopper.signal});
        return () => stopper.abort();
    }, [inputRef]);
}
