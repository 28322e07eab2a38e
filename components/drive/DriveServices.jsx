import {refreshDrive, refreshDriveSoon, topFoldersQuery} from '@/helpers/drive/queries';
import {useAccount} from '@/hooks/useAccount';
import {useRealtime} from '@/hooks/useRealtime';

/** Shows what others change in the drive as it happens. */
export default function DriveServices() {
    const account = useAccount();
    const noteChange = ({kind}) => kind === 'drive_folder' && refreshDriveSoon(account);

    useRealtime('changed', noteChange);
    useRealtime('resources:changed', noteChange);
    useRealtime('connect', () => {
        refreshDrive(account);
        // With this, files can be queued offline even if the Drive tab was never opened.
        account.queryClient.prefetchQuery(topFoldersQuery(account));
    });
    return null;
}
