import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {normalizeAddress} from '@/common/addresses';
import {ListRow} from '@/components/ui';
import {IN_MEMORY} from '@/helpers/accounts/queryClient';
import {run} from '@/helpers/crypto/engine';
import {errorText} from '@/helpers/errorText';
import {useRecipientKeys} from '@/hooks/keys/useRecipientKeys';
import {shortFingerprint} from './Fingerprint';
import KeyStatusChip from './KeyStatusChip';
import {showKey} from './showKey';

/** The row for the key on a contact. It leads to the key's page if that key is the one used for an address. */
export default function ContactKey({publicKey, addresses = []}) {
    const {t} = useTranslation('keys');
    const {data: key, error} = useQuery({
        queryKey: ['keys', 'described', publicKey],
        queryFn: () => run('describeKey', publicKey),
        ...IN_MEMORY,
    });
    const recipients = useRecipientKeys(addresses.map(normalizeAddress)).data;
    const used = key && recipients?.find(({fingerprint}) => fingerprint === key.fingerprint);
    const unused = key?.status === 'ok' && recipients?.some(({fingerprint}) => fingerprint) ? {status: 'unused'} : key;

    return (
        <ListRow
            icon="key-outline"
            title={key ? shortFingerprint(key.fingerprint) : t('publicKey')}
            subtitle={error && errorText(error)}
            mark={key && <KeyStatusChip of={used ?? unused} />}
            chevron={Boolean(used)}
            onPress={used ? () => showKey(used.address) : undefined}
        />
    );
}
