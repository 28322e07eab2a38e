import {useTranslation} from 'react-i18next';
import {Banner, showActions} from '@/components/ui';
import {useRecipientKeys} from '@/hooks/keys/useRecipientKeys';
import {useAccount} from '@/hooks/useAccount';
import {keyImports, reviewChangedKey} from './correspondentActions';

const BLOCKING = ['missing', 'unchecked', 'changed', 'expired', 'revoked', 'unsupported'];

/** Names every recipient whom mail cannot be encrypted to, and why. */
export default function RecipientKeyNotice({addresses}) {
    const {t} = useTranslation('keys');
    const account = useAccount();
    const recipients = useRecipientKeys(addresses).data ?? [];
    const importing = {
        label: t('offer.import'),
        onPress: () => showActions({title: t('offer.import'), actions: keyImports(account)}),
    };

    return BLOCKING.map((status) => {
        const blocked = recipients.filter((recipient) => recipient.status === status);
        if (blocked.length === 0) return null;
        const review = {label: t('change.review'), onPress: () => reviewChangedKey(account, blocked[0])};
        return (
            <Banner
                key={status}
                tone="error"
                icon="key-outline"
                title={t(`blocked.${status}.title`, {addresses: blocked.map(({address}) => address).join(', ')})}
                message={t(`blocked.${status}.message`)}
                action={status === 'changed' ? review : importing}
            />
        );
    });
}
