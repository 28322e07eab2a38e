import {useTranslation} from 'react-i18next';
import {confirm, EmptyState, IconButton, ListRow, QueryState, Section} from '@/components/ui';
import {formatDate, formatDateTime} from '@/helpers/format';
import {useAccountSettings, useChangeSettings} from '@/hooks/settings/useAccountSettings';

/** Devices or app passwords, each with its last use and a way to revoke it. `texts` is their key in the namespace. */
export default function CredentialList({part, texts, icon, revokeIcon}) {
    const {t} = useTranslation('settings');
    const query = useAccountSettings(part);
    const change = useChangeSettings();

    async function revoke(id, name) {
        const question = {title: t(`${texts}.revokeTitle`, {name}), message: t(`${texts}.revokeMessage`)};
        if (await confirm({...question, confirmLabel: t(`${texts}.revoke`), destructive: true})) {
            await change(`${part}/${id}`, undefined, 'delete');
        }
    }

    function describeUse({current, lastUsedAt}) {
        if (current) return t('devices.current');
        return lastUsedAt ? t('lastUsed', {date: formatDateTime(lastUsedAt)}) : t('neverUsed');
    }

    function drawRow(credential) {
        const name = credential.name || t('devices.unnamed');
        const button = {
            label: t(`${texts}.revokeNamed`, {name}),
            onPress: () => revoke(credential.id, name),
        };
        return (
            <ListRow
                key={credential.id}
                icon={credential.current ? 'checkmark-circle-outline' : icon}
                iconColor={credential.current ? 'success' : 'muted'}
                title={name}
                subtitle={`${describeUse(credential)}\n${t('added', {date: formatDate(credential.createdAt)})}`}
                right={!credential.current && <IconButton icon={revokeIcon} color="error" {...button} />}
            />
        );
    }

    return (
        <QueryState query={query}>
            {({items}) =>
                items.length > 0 ? (
                    <Section>{items.map(drawRow)}</Section>
                ) : (
                    <EmptyState icon={icon} title={t('appPasswords.none')} />
                )
            }
        </QueryState>
    );
}
