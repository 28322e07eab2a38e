import {useQuery} from '@tanstack/react-query';
import {IN_MEMORY} from '@/helpers/accounts/queryClient';
import {run} from '@/helpers/crypto/engine';
import {loadPins} from '@/helpers/keys/pins';
import {loadKeyrings} from '@/helpers/keys/sharedKeys';
import {useAccount} from '@/hooks/useAccount';

// The helpers keep their own copies for offline use.
const useKeyQuery = (key, queryFn) => useQuery({queryKey: ['keys', ...key], queryFn, staleTime: 0, ...IN_MEMORY});

/** The account's `current` and `retired` keys, and whether a passphrase protects them. */
export function useOwnKeys() {
    const {encryptedPrivateKey, keyring} = useAccount().user;
    return useKeyQuery(['own', encryptedPrivateKey], async () => {
        const [current, ...retired] = await run('describeKeys', [encryptedPrivateKey, ...(keyring?.retiredKeys ?? [])]);
        return {current, retired, isProtected: await run('isProtected', encryptedPrivateKey)};
    });
}

export function usePins() {
    const account = useAccount();
    return useKeyQuery(['pins'], async () =>
        [...(await loadPins(account)).values()].sort((a, b) => a.address.localeCompare(b.address)),
    );
}

export function useKeyrings() {
    const account = useAccount();
    return useKeyQuery(['keyrings'], () => loadKeyrings(account));
}
