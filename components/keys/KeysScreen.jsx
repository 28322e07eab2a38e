import {useTranslation} from 'react-i18next';
import {Banner, ListRow, QueryState, Screen, Section, showActions} from '@/components/ui';
import {formatDate} from '@/helpers/format';
import {provenPublicKey} from '@/helpers/keys/ownKeys';
import {useOwnKeys} from '@/hooks/keys/useKeyLists';
import {useAccount} from '@/hooks/useAccount';
import {shortFingerprint} from './Fingerprint';
import {exportPublicKey, keySources} from './keyFileActions';
import KeyStatusChip from './KeyStatusChip';
import LockSection from './LockSection';
import {backUp, changePassphrase, createRecoveryCode, importOwnKey, replace} from './ownKeyActions';
import SharedKeyNotice from './SharedKeyNotice';
import {showKey} from './showKey';

export default function KeysScreen() {
    const {t} = useTranslation('keys');
    return (
        <Screen scroll title={t('title')}>
            <QueryState query={useOwnKeys()}>{(keys) => <Sections {...keys} />}</QueryState>
        </Screen>
    );
}

function Sections({current, retired, isProtected}) {
    const {t} = useTranslation('keys');
    const account = useAccount();
    const {address, user} = account;
    const describe = ({fingerprint, createdAt}) => ({
        title: shortFingerprint(fingerprint),
        subtitle: t('own.created', {date: formatDate(createdAt)}),
    });
    const chooseKey = () =>
        showActions({title: t('importOwn.title'), actions: keySources((bytes) => importOwnKey(account, bytes))});

    return (
        <>
            {!isProtected && <Banner rounded tone="warning" message={t('own.unprotected')} />}
            {current.status !== 'ok' && <Banner rounded tone="warning" message={t('own.unusable')} />}
            <SharedKeyNotice />

            <Section title={t('own.title')}>
                <ListRow
                    icon="key-outline"
                    {...describe(current)}
                    mark={<KeyStatusChip of={current} />}
                    chevron
                    onPress={() => showKey(address)}
                />
                <ListRow
                    icon="share-outline"
                    title={t('exportKey.title')}
                    onPress={async () => exportPublicKey(address, await provenPublicKey(account))}
                />
                <ListRow icon="archive-outline" title={t('backUp.title')} onPress={() => backUp(account)} />
                <ListRow icon="download-outline" title={t('importOwn.title')} onPress={chooseKey} />
                <ListRow icon="refresh-outline" title={t('replace.title')} onPress={() => replace(account)} />
            </Section>

            <Section title={t('own.protection')} footer={t('own.protectionFooter')}>
                <ListRow
                    icon="keypad-outline"
                    title={t(`newPassphrase.title.${isProtected ? 'passphrase' : 'none'}`)}
                    onPress={() => changePassphrase(account)}
                />
                <ListRow
                    icon="help-buoy-outline"
                    title={user.keyring?.recovery ? t('recovery.renew') : t('recovery.create.title')}
                    onPress={() => createRecoveryCode(account)}
                />
            </Section>

            <LockSection />

            {retired.length > 0 && (
                <Section title={t('own.retired')} footer={t('own.retiredFooter')}>
                    {retired.map((key) => (
                        <ListRow key={key.fingerprint} icon="key-outline" iconColor="muted" {...describe(key)} />
                    ))}
                </Section>
            )}

            <Section title={t('more')}>
                <ListRow icon="people-outline" title={t('people.title')} href="/settings/keys/people" />
                <ListRow icon="shield-checkmark-outline" title={t('check.title')} href="/settings/keys/check" />
            </Section>
        </>
    );
}
