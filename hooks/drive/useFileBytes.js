import {useQuery} from '@tanstack/react-query';
import {MB} from '@/common/units';
import {IN_MEMORY} from '@/helpers/accounts/queryClient';
import {storedBytesOf, toPlainBytes} from '@/helpers/drive/contents';
import {FILE_BYTES} from '@/helpers/drive/queries';
import {useAccount} from '../useAccount';

const LARGEST_KEPT_OFFLINE = 2 * MB;
const WHILE_SHOWN = {...IN_MEMORY, gcTime: 0};

/** A query of what a file holds. A small one stays readable offline; of an encrypted one the ciphertext is kept. */
export function useFileBytes(item) {
    const account = useAccount();
    const {id, versionId, size, keyFolderId} = item;
    const stored = useQuery({
        queryKey: [FILE_BYTES, id, versionId],
        queryFn: ({signal}) => storedBytesOf(account, item, {signal}),
        staleTime: Infinity,
        ...(size > LARGEST_KEPT_OFFLINE && WHILE_SHOWN),
    });
    const decrypted = useQuery({
        queryKey: ['decrypted', FILE_BYTES, id, versionId],
        queryFn: () => toPlainBytes(account, item, stored.data),
        enabled: Boolean(keyFolderId && stored.data),
        staleTime: Infinity,
        ...WHILE_SHOWN,
    });
    return keyFolderId && stored.data ? decrypted : stored;
}
