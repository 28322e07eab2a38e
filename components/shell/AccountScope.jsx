import {QueryClientProvider} from '@tanstack/react-query';
import {AccountContext} from '@/hooks/useAccount';

/** Everything inside works as `account`, and starts afresh when that becomes another one. */
export default function AccountScope({account, children}) {
    return (
        <AccountContext key={account.signInId} value={account}>
            <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
        </AccountContext>
    );
}
