import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/ui';
import {useAccount} from '@/hooks/useAccount';
import {useStored} from '@/hooks/useStored';
import {createRecoveryCode} from './ownKeyActions';

export default function RecoveryBanner() {
    const {t} = useTranslation('keys');
    const account = useAccount();
    const [dismissed, setDismissed] = useStored('keys:recoveryDismissed', false);
    if (dismissed || account.user.keyring?.recovery) return null;

    return (
        <Banner
            icon="key-outline"
            message={t('recovery.banner')}
            action={{label: t('recovery.bannerAction'), onPress: () => createRecoveryCode(account)}}
            onDismiss={() => setDismissed(true)}
        />
    );
}
