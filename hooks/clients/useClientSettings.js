import {useQuery} from '@tanstack/react-query';
import {useAccount} from '@/hooks/useAccount';

/** Where mail and DAV clients connect, as the server reports it. */
export function useClientSettings() {
    const {api} = useAccount();
    return useQuery({queryKey: ['client-settings'], queryFn: () => api.get('/client-settings')});
}
