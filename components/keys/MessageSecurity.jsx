import {useTranslation} from 'react-i18next';
import {normalizeAddress} from '@/common/addresses';
import {Banner} from '@/components/ui';
import {useAccount} from '@/hooks/useAccount';
import {acceptKey} from './correspondentActions';
import SecurityStrip from './SecurityStrip';

const MOST_OFFERS = 3;

/** What goes above the body of a message from `openMessage`. */
export default function MessageSecurity({opened: {message, encryption, signature, offeredKeys}}) {
    const {t} = useTranslation('keys');
    const account = useAccount();
    const sender = normalizeAddress(message.from?.address ?? '');
    const offers = offeredKeys.filter(({kind}) => kind !== 'known').slice(0, MOST_OFFERS);

    return (
        <>
            <SecurityStrip encryption={encryption} signature={signature} address={sender} />
            {offers.map((offer) => (
                <Banner
                    key={`${offer.address} ${offer.fingerprint}`}
                    tone={offer.kind === 'different' ? 'warning' : 'info'}
                    icon="key-outline"
                    message={t(`offer.${offer.kind}`, {address: offer.address})}
                    action={
                        offer.address === sender
                            ? {
                                  label: t('offer.importSender'),
                                  onPress: () => acceptKey(account, offer, message.from.name),
                              }
                            : {label: t('offer.import'), onPress: () => acceptKey(account, offer)}
                    }
                />
            ))}
        </>
    );
}
