import {useTranslation} from 'react-i18next';
import {
    Banner,
    copyText,
    EmptyState,
    ListRow,
    QrCode,
    QueryState,
    Screen,
    Section,
    SwitchRow,
    Text,
} from '@/components/ui';
import {formatDate} from '@/helpers/format';
import {useRecipientKeys} from '@/hooks/keys/useRecipientKeys';
import {useAccount} from '@/hooks/useAccount';
import {markVerified, reviewChangedKey} from './correspondentActions';
import Fingerprint from './Fingerprint';
import {exportPublicKey} from './keyFileActions';

/** The key that stands for an address, the user's own included. */
export default function KeyScreen({address}) {
    const {t} = useTranslation('keys');
    return (
        <Screen scroll title={t('publicKey')}>
            <QueryState query={useRecipientKeys([address])}>
                {([key]) => (key.fingerprint ? <Details of={key} /> : <NoKey {...key} />)}
            </QueryState>
        </Screen>
    );
}

function NoKey({address, status}) {
    const {t} = useTranslation('keys');
    const title = t(`blocked.${status}.title`, {addresses: address});
    return status === 'missing' ? (
        <EmptyState icon="key-outline" title={title} message={t('people.emptyMessage')} />
    ) : (
        <EmptyState icon="cloud-offline-outline" title={title} message={t('blocked.unchecked.message')} />
    );
}

function Details({of: key}) {
    const {t} = useTranslation('keys');
    const account = useAccount();
    const {address, fingerprint, status, source, pin} = key;

    return (
        <>
            {status !== 'ok' && (
                <Banner
                    rounded
                    tone="warning"
                    message={t(`blocked.${status}.title`, {addresses: address})}
                    action={
                        status === 'changed' && {
                            label: t('change.review'),
                            onPress: () => reviewChangedKey(account, key),
                        }
                    }
                />
            )}
            <Section padded>
                <Text heading center variant="headline">
                    {address}
                </Text>
                <QrCode value={`OPENPGP4FPR:${fingerprint}`} label={t('key.qrCode')} />
                <Fingerprint center label={t('key.fingerprint')} value={fingerprint} />
            </Section>
            {source !== 'own' && status === 'ok' && (
                <Section footer={t('key.verifyFooter')}>
                    <SwitchRow
                        icon="shield-checkmark-outline"
                        title={t('key.verify')}
                        value={Boolean(pin?.verified)}
                        onChange={(verified) => markVerified(account, key, verified)}
                    />
                </Section>
            )}
            <Section>
                <ListRow title={t('key.source')} value={t(`key.sources.${source}`)} />
                <ListRow title={t('key.created')} value={formatDate(key.createdAt)} />
                <ListRow title={t('key.expires')} value={key.expiresAt ? formatDate(key.expiresAt) : t('key.never')} />
                {key.addresses.join() !== address && key.addresses.length > 0 && (
                    <ListRow title={t('key.addresses')} subtitle={key.addresses.join('\n')} />
                )}
            </Section>
            <Section>
                <ListRow icon="copy-outline" title={t('key.copy')} onPress={() => copyText(fingerprint)} />
                <ListRow
                    icon="share-outline"
                    title={t('exportKey.title')}
                    onPress={() => exportPublicKey(address, key.publicKey)}
                />
            </Section>
        </>
    );
}
