import {useQuery} from '@tanstack/react-query';
import {IN_MEMORY} from '@/helpers/accounts/queryClient';
import {notificationPermission, requestNotificationPermission} from '@/helpers/notifications';

/** It is read again whenever the app comes to the front, since the user may have been to the system's settings. */
export function useNotificationPermission() {
    const {data: permission, refetch} = useQuery({
        queryKey: ['notificationPermission'],
        queryFn: notificationPermission,
        staleTime: 0,
        ...IN_MEMORY,
    });
    return {permission, request: () => requestNotificationPermission().then(() => refetch())};
}
