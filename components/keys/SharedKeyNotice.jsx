import {useTranslation} from 'react-i18next';
import {Banner, confirm} from '@/components/ui';
import {acceptKeyring, createSharedKeyring, needOf, updateSharedKeys} from '@/helpers/keys/sharing';
import {useKeyrings} from '@/hooks/keys/useKeyLists';
import {useAccount} from '@/hooks/useAccount';

/** Says what the keys of one mailbox or folder, of a workspace's, or of all are waiting for. */
export default function SharedKeyNotice({resourceId, workspaceId, rounded = !resourceId}) {
    const keyrings = useKeyrings().data ?? [];
    return keyrings
        .filter((keyring) => !resourceId || keyring.resourceId === resourceId)
        .filter((keyring) => !workspaceId || keyring.workspaceId === workspaceId)
        .map((keyring) => <Need key={keyring.resourceId} keyring={keyring} rounded={rounded} />);
}

function Need({keyring, rounded}) {
    const {t} = useTranslation('keys');
    const account = useAccount();
    const need = needOf(account, keyring);
    if (!need) return null;

    const {resourceId} = keyring;
    const waiting = keyring.readers.filter(({holdsKey}) => !holdsKey).map(({address}) => address);
    const text = (part) =>
        t(`shared.${need}.${part}`, {name: keyring.address ?? keyring.name, addresses: waiting.join(', ')});
    const ifConfirmed = (act) => async () =>
        (await confirm({
            title: text('action'),
            message: text('warning'),
            confirmLabel: t('continue'),
            destructive: true,
        })) && act();
    const onPress = {
        create: () => createSharedKeyring(account, {resourceId}),
        restart: ifConfirmed(() => createSharedKeyring(account, {resourceId})),
        accept: ifConfirmed(() => acceptKeyring(account, keyring)),
        replace: () => updateSharedKeys(account, {resourceId}),
        admit: () => updateSharedKeys(account, {resourceId, admit: waiting}),
    }[need];

    return (
        <Banner
            rounded={rounded}
            icon="key-outline"
            tone={['create', 'admit', 'wait'].includes(need) ? 'info' : 'warning'}
            message={text('message')}
            action={onPress && {label: text('action'), onPress}}
        />
    );
}
