import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import AccountScope from '@/components/shell/AccountScope';
import {goBack, IconButton, QueryState, Screen} from '@/components/ui';
import {messageQuery} from '@/helpers/mail/queries';
import {useAccount, useAccounts} from '@/hooks/useAccount';
import Conversation from './Conversation';

/** A message in its conversation. With `onClose` it is a pane beside the list. `accountId` names another account's. */
export default function MessageScreen({accountId, ...props}) {
    const current = useAccount();
    const account = useAccounts().find(({id}) => id === accountId) ?? current;
    return (
        <AccountScope account={account}>
            <LoadedMessage {...props} />
        </AccountScope>
    );
}

function LoadedMessage({id, onClose}) {
    const {t} = useTranslation('mail');
    const query = useQuery(messageQuery(useAccount(), id));
    const frame = {
        plain: true,
        pageTitle: t('message'),
        left: onClose && <IconButton icon="close" label={t('close')} onPress={onClose} />,
    };

    if (query.data) return <Conversation message={query.data} frame={frame} onLeave={onClose ?? (() => goBack())} />;
    return (
        <Screen {...frame}>
            <QueryState query={query} />
        </Screen>
    );
}
