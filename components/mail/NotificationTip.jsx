import {openSettings} from 'expo-linking';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {Banner} from '@/components/ui';
import {HAS_HAD_NEWS} from '@/helpers/mail/catchUp';
import {useNotificationPermission} from '@/hooks/mail/useNotificationPermission';
import {useStored, useStoredOnDevice} from '@/hooks/useStored';

/** Offers to ask for the permission to notify or, once it was denied, says where to give it. */
export default function NotificationTip({dismissible, ...banner}) {
    const {t} = useTranslation('mail');
    const {permission, request} = useNotificationPermission();
    const [dismissedAt, setDismissedAt] = useStoredOnDevice('mail.notificationTip');
    const [hasHadNews] = useStored(HAS_HAD_NEWS);
    const inBrowser = Platform.OS === 'web';

    const tip = {
        undetermined: (hasHadNews || !dismissible) && {
            icon: 'notifications-outline',
            message: t('notifications.offer'),
            action: {label: t('notifications.turnOn'), onPress: request},
        },
        denied: {
            icon: 'notifications-off-outline',
            title: t('notifications.off'),
            message: t(inBrowser ? 'notifications.allowInBrowser' : 'notifications.allowInSettings'),
            action: inBrowser ? undefined : {label: t('openSettings'), onPress: openSettings},
        },
    }[permission];
    if (!tip || (dismissible && dismissedAt === permission)) return null;
    return <Banner tone="neutral" {...tip} {...banner} onDismiss={dismissible && (() => setDismissedAt(permission))} />;
}
