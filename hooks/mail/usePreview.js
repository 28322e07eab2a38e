import {useEffect} from 'react';
import {useStore} from 'zustand';
import {encryptedIndexOf} from '@/helpers/mail/encrypted/encryptedIndex';
import {isSealed} from '@/helpers/mail/rows';

/** An encrypted message's subject and snippet, while the keys are unlocked and once the device has read it. */
export function usePreview(account, summary) {
    const index = encryptedIndexOf(account);
    const isIndexed = isSealed(summary) && !summary.onDevice;
    const preview = useStore(index.state, () => (isIndexed ? index.previewOf(summary) : undefined));
    const isWanted = useStore(index.state, ({isOpen}) => isOpen && isIndexed && !preview);
    useEffect(() => {
        if (isWanted) index.prefer(summary);
    }, [index, summary, isWanted]);
    return preview;
}
