import debounce from 'lodash.debounce';
import {useEffect} from 'react';
import {SECOND} from '@/common/units';
import {refreshDrive, topFoldersQuery} from '@/helpers/drive/queries';
import '@/helpers/drive/sending';
import {useAccount} from '@/hooks/useAccount';

/** Sends queued uploads, and shows what others change in the drive as it happens. */
export default function DriveServices() {
    const account = useAccount();

    useEffect(() => {
        const changedFolders = new Set();
        function refreshChanged() {
            refreshDrive(account, new Set(changedFolders));
            changedFolders.clear();
        }
        // A WebDAV client that copies a tree changes the drive many times a second.
        const refreshSoon = debounce(refreshChanged, 200, {maxWait: SECOND});
        function noteChange({kind, resourceId}) {
            if (kind !== 'drive_folder') return;
            changedFolders.add(resourceId);
            refreshSoon();
        }
        function catchUp() {
            refreshDrive(account);
            // With this, files can be queued offline even if the Drive tab was never opened.
            account.queryClient.prefetchQuery(topFoldersQuery(account));
        }

        const {on} = account.realtime;
        const stops = [
            on('changed', noteChange),
            on('resources:changed', noteChange),
            on('connect', catchUp),
            refreshSoon.cancel,
        ];
        return () => stops.forEach((stop) => stop());
    }, [account]);
    return null;
}
