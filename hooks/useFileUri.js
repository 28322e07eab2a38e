import {useEffect, useState} from 'react';
import {lendUri} from '@/helpers/files/files';

/** An address under which an Image can show `file`, for as long as the caller is mounted. */
export function useFileUri(file) {
    const [lent, setLent] = useState(null);
    useEffect(() => {
        if (!file) return;
        const {uri, release} = lendUri(file);
        // eslint-disable-next-line react-hooks/set-state-in-effect -- the address lives as long as this effect
        setLent({file, uri});
        return release;
    }, [file]);
    return file && lent?.file === file ? lent.uri : undefined;
}
