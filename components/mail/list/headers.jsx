// The list's header in its two modes, as props of its Screen.
import {router} from 'expo-router';
import {allows} from '@/common/workspaces/rights';
import {IconButton, showActions} from '@/components/ui';
import {folderCommands} from '../folderCommands';
import {placeName, t} from '../wording';

export function browsingHeader({account, place, listing, selection, onOpenDrawer}) {
    const {mailbox, folder, view} = place;
    const title = placeName(place);
    const canWrite = allows(mailbox.right, 'write');
    const canSelect = canWrite && view !== 'outbox' && listing.rows.length > 0;

    const showMenu = () =>
        showActions({
            title,
            actions: [
                {icon: 'refresh-outline', label: t('refresh'), onPress: listing.refresh},
                ...(folder && canWrite ? folderCommands(account, folder) : []),
                {
                    icon: 'settings-outline',
                    label: t('settings.title'),
                    onPress: () => router.push(`/settings/mailbox/${mailbox.id}`),
                },
            ],
        });

    return {
        title,
        subtitle: view === 'inboxes' ? undefined : mailbox.address,
        pageTitle: view === 'inbox' && mailbox.unread > 0 ? `${title} (${mailbox.unread})` : title,
        left: onOpenDrawer && <IconButton icon="menu-outline" size={26} label={t('openMenu')} onPress={onOpenDrawer} />,
        actions: [
            canSelect && {icon: 'checkmark-circle-outline', label: t('select'), onPress: selection.selectNone},
            {icon: 'ellipsis-horizontal-circle-outline', label: t('listOptions'), onPress: showMenu},
        ],
    };
}

export function selectingHeader(selection) {
    const count = selection.rows.length;
    return {
        title: count > 0 ? t('selected', {count}) : t('select'),
        subtitle: selection.isCut ? t('selectedNewest') : undefined,
        large: false,
        left: <IconButton icon="close" size={25} label={t('done')} onPress={selection.end} />,
        actions: [
            selection.hasAll
                ? {label: t('selectNone'), onPress: selection.selectNone}
                : {label: t('selectAll'), onPress: selection.selectAll},
        ],
    };
}
