import {useQuery} from '@tanstack/react-query';
import {IN_MEMORY} from '@/helpers/accounts/queryClient';
import {findRecipientKeys} from '@/helpers/keys/recipients';
import {useAccount} from '@/hooks/useAccount';

/** A query of `findRecipientKeys`. */
export function useRecipientKeys(addresses) {
    const account = useAccount();
    return useQuery({
        queryKey: ['keys', 'recipients', addresses],
        queryFn: () => findRecipientKeys(account, addresses),
        staleTime: 0,
        ...IN_MEMORY,
    });
}
