import debounce from 'lodash.debounce';
import {useEffect, useMemo, useState} from 'react';

/** `value`, once it has stayed the same for `delay` milliseconds. */
export function useDebounced(value, delay = 250) {
    const [settled, setSettled] = useState(value);
    const settle = useMemo(() => debounce(setSettled, delay), [delay]);
    useEffect(() => {
        settle(value);
        return settle.cancel;
    }, [settle, value]);
    return settled;
}
