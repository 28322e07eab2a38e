import {useTranslation} from 'react-i18next';
import {allows} from '@/common/workspaces/rights';
import {showActions} from '@/components/ui';
import {inTreeOrder, keyOf} from '@/helpers/mail/folders';
import {useUnsentRows} from '@/hooks/mail/useUnsentRows';
import {useAccount} from '@/hooks/useAccount';
import {createFolder, folderCommands} from '../folderCommands';
import {folderName, VIEW_ICONS} from '../wording';
import {SwitcherHeading, SwitcherRow} from './SwitcherRow';

export default function FolderRows({place, onOpen}) {
    const {t} = useTranslation('mail');
    const account = useAccount();
    const waiting = useUnsentRows('outbox').length;
    const canWrite = allows(place.mailbox.right, 'write');
    const viewsBefore = {
        sent: ['starred', 'snoozed', ...(waiting > 0 || place.view === 'outbox' ? ['outbox'] : [])],
        drafts: ['scheduled'],
    };

    const viewRow = (view) => (
        <SwitcherRow
            key={view}
            icon={VIEW_ICONS[view]}
            title={t(`views.${view}`)}
            total={view === 'outbox' ? waiting : 0}
            selected={place.view === view}
            onPress={() => onOpen({folder: view})}
        />
    );
    const edit = (folder) => showActions({title: folder.name, actions: folderCommands(account, folder)});
    const folderRow = (folder) => (
        <SwitcherRow
            key={folder.id}
            icon={VIEW_ICONS[folder.system]}
            title={folderName(folder)}
            depth={folder.above.length}
            {...(folder.system === 'drafts'
                ? {total: folder.total}
                : {unread: folder.system === 'trash' ? 0 : folder.unread})}
            selected={place.folder?.id === folder.id}
            onPress={() => onOpen({folder: keyOf(folder)})}
            onEdit={canWrite && folder.system === 'none' ? () => edit(folder) : undefined}
        />
    );

    return (
        <>
            <SwitcherHeading
                title={t('folders.title')}
                add={canWrite && {label: t('folders.new'), onPress: () => createFolder(account, place.mailbox.id)}}
            />
            {inTreeOrder(place.folders).flatMap((folder) => [
                ...(viewsBefore[folder.system] ?? []).map(viewRow),
                folderRow(folder),
            ])}
        </>
    );
}
