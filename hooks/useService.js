import {useQuery} from '@tanstack/react-query';
import {localPartFault} from '@/common/addresses';
import {createQueryClient} from '@/helpers/accounts/queryClient';
import {publicApi} from '@/helpers/api/server';
import {useDebounced} from './useDebounced';

// What anyone may ask belongs to no account's cache.
const publicClient = createQueryClient();
publicClient.mount();

/** The service's domains, how one signs up, and who operates it. */
export function useService() {
    return useQuery({queryKey: ['service'], queryFn: () => publicApi.get('/service'), staleTime: 0}, publicClient);
}

/** @returns {'checking' | 'free' | 'taken' | null} null while the address is not a possible one, or nobody can say */
export function useAvailability(local, domain) {
    const settled = useDebounced(local, 300);
    const {data, error} = useQuery(
        {
            queryKey: ['available', settled, domain],
            queryFn: ({signal}) => publicApi.get('/auth/available', {params: {local: settled, domain}, signal}),
            enabled: !localPartFault(settled),
            gcTime: 0,
        },
        publicClient,
    );
    if (localPartFault(local) || error) return null;
    if (settled !== local || !data) return 'checking';
    return data.available ? 'free' : 'taken';
}

/** For when the server has just refused an address that looked free. */
export function markTaken({local, domain}) {
    publicClient.setQueryData(['available', local, domain], {available: false});
}
