import {useQuery} from '@tanstack/react-query';
import {useAccount} from '../useAccount';

/** One part of the account's settings: `storage`, `security`, `devices` or `app-passwords`. */
export function useAccountSettings(part) {
    const {api} = useAccount();
    return useQuery({queryKey: ['account', part], queryFn: () => api.get(`/account/${part}`), staleTime: 0});
}

/** @returns `change(path, body, method)`, which settles once the screens show the result */
export function useChangeSettings() {
    const {api, queryClient} = useAccount();
    return async (path, body, method = 'post') => {
        const answer = await api[method](`/account/${path}`, body);
        await queryClient.invalidateQueries({queryKey: ['account']});
        return answer;
    };
}

/** A new secret for an authenticator app, which stays the same while the user is away in that app. */
export function useAuthenticatorSecret() {
    const {api} = useAccount();
    return useQuery({
        queryKey: ['authenticatorSecret'],
        queryFn: () => api.post('/account/second-step/secret'),
        meta: {persist: false},
        staleTime: 'static',
        gcTime: 0,
    });
}
