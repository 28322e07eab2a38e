import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {confirm, ListRow, Section, showActions, showSnackbar} from '@/components/ui';
import {mayWrite} from '@/helpers/drive/items';
import {refreshDrive, versionsQuery} from '@/helpers/drive/queries';
import {saveFile} from '@/helpers/files/handOver';
import {formatDateTime, formatSize} from '@/helpers/format';
import {useAccount} from '@/hooks/useAccount';
import {handOver} from '../actions/handOver';

export default function Versions({item}) {
    const {t} = useTranslation('drive');
    const account = useAccount();
    const earlier = useQuery(versionsQuery(account, item.id)).data?.filter(({current}) => !current) ?? [];
    if (earlier.length === 0) return null;

    async function restore({id}) {
        await account.api.post(`/files/${item.id}/versions/${id}/restore`);
        await refreshDrive(account);
        showSnackbar(t('versions.restored'));
    }

    async function remove({id}) {
        const question = {
            title: t('versions.deleteTitle'),
            message: t('versions.deleteMessage'),
            confirmLabel: t('trash.purge'),
            destructive: true,
        };
        if (!(await confirm(question))) return;
        await account.api.delete(`/files/${item.id}/versions/${id}`);
        await refreshDrive(account);
    }

    const actionsFor = (version) => [
        {
            icon: 'download-outline',
            label: t('download'),
            onPress: () => handOver(account, [{...item, versionId: version.id}], saveFile),
        },
        mayWrite(item) && {icon: 'arrow-undo-outline', label: t('trash.restore'), onPress: () => restore(version)},
        item.right === 'manage' && {
            icon: 'trash-outline',
            label: t('trash.purge'),
            destructive: true,
            onPress: () => remove(version),
        },
    ];

    return (
        <Section title={t('versions.title')} footer={t('versions.footer')}>
            {earlier.map((version) => (
                <ListRow
                    key={version.id}
                    icon="time-outline"
                    title={formatDateTime(version.savedAt)}
                    subtitle={formatSize(version.size)}
                    chevron="ellipsis-horizontal"
                    onPress={() => showActions({title: formatDateTime(version.savedAt), actions: actionsFor(version)})}
                />
            ))}
        </Section>
    );
}
