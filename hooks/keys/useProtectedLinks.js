import {useQuery} from '@tanstack/react-query';
import {useAccount} from '@/hooks/useAccount';

/** The links of a sent protected message, and `revoke(linkId)`, which without an id revokes all. */
export function useProtectedLinks(messageId) {
    const {api} = useAccount();
    const path = `/protected-messages/${messageId}/links`;
    const query = useQuery({queryKey: ['protectedLinks', messageId], queryFn: () => api.get(path), staleTime: 0});

    async function revoke(linkId) {
        await api.delete(linkId ? `${path}?linkId=${linkId}` : path);
        await query.refetch();
    }
    return {links: query.data?.items ?? [], revoke};
}
