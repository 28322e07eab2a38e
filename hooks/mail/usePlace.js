import {useLocalSearchParams} from 'expo-router';
import {useMemo} from 'react';
import {SYSTEM_FOLDERS, VIEWS} from '@/common/mail/places';
import {findFolder} from '@/helpers/mail/folders';
import {useLabels} from '@/hooks/labels/useLabels';
import {useFolders} from './useMailboxes';

/** Lists that only the device knows: the Inboxes of all its accounts, and mail that has not left it. */
const DEVICE_VIEWS = ['inboxes', 'outbox'];
const NAMED = [...SYSTEM_FOLDERS, ...VIEWS, ...DEVICE_VIEWS];

/**
 * The list that the address names. What no longer exists gives way to the user's own Inbox.
 * `view` is a system folder's or a view's name, 'folder' for one that the user made, or 'label'.
 */
export function usePlace(mailboxes) {
    const params = useLocalSearchParams();
    const mailbox = mailboxes.find(({id}) => id === params.mailbox) ?? mailboxes[0];
    const folders = useFolders(mailbox.id);
    const label = useLabels('mail', mailbox.workspaceId).find(({id}) => id === params.label);

    const exists = NAMED.includes(params.folder) || folders.length === 0 || findFolder(folders, params.folder);
    const key = label ? 'all' : (exists && params.folder) || 'inbox';
    const view = label ? 'label' : NAMED.includes(key) ? key : 'folder';
    const address = useMemo(
        () => ({mailbox: params.mailbox, folder: params.folder, label: params.label}),
        [params.mailbox, params.folder, params.label],
    );
    return useMemo(
        () => ({
            params: address,
            id: `${mailbox.id} ${label?.id ?? key}`,
            mailbox,
            folders,
            key,
            view,
            label,
            folder: findFolder(folders, key),
        }),
        [address, mailbox, folders, key, view, label],
    );
}
