import {useEffect, useState} from 'react';
import {afterDrawing} from '@/helpers/drawing';

/** False until the caller's first render is on the screen, so that what can wait does not hold it up. */
export function useIsDrawn() {
    const [isDrawn, setIsDrawn] = useState(false);
    useEffect(() => afterDrawing(() => setIsDrawn(true)), []);
    return isDrawn;
}
