import {useTranslation} from 'react-i18next';
import {ListRow, Section, Select, showSnackbar, SwitchRow} from '@/components/ui';
import {hasBiometrics} from '@/helpers/keys/biometrics';
import {forgetUnlock, REMEMBERED, rememberUnlock} from '@/helpers/keys/remembered';
import {useIdleMinutes} from '@/hooks/keys/useAutoLock';
import {useLock} from '@/hooks/keys/useLock';
import {useAccount} from '@/hooks/useAccount';
import {useStored} from '@/hooks/useStored';

const IDLE_MINUTES = [1, 5, 15, 30, 60];

export default function LockSection() {
    const {t} = useTranslation('keys');
    const account = useAccount();
    const {unlocked, lock, requestUnlock} = useLock();
    const [idleMinutes, setIdleMinutes] = useIdleMinutes();
    const [remembered] = useStored(REMEMBERED, false);
    const options = [
        ...IDLE_MINUTES.map((count) => ({value: count, label: t('lock.minutes', {count})})),
        {value: 0, label: t('lock.never')},
    ];

    async function remember(wanted) {
        if (!wanted) return forgetUnlock(account);
        if (!(await requestUnlock())) return;
        await rememberUnlock(account, t('unlock.title')).catch(() => showSnackbar(t('unlock.notRemembered')));
    }

    return (
        <Section title={t('lock.title')} footer={t('lock.footer')}>
            {unlocked ? (
                <ListRow icon="lock-open-outline" title={t('lock.now')} onPress={lock} />
            ) : (
                <ListRow
                    icon="lock-closed-outline"
                    title={t('lock.open')}
                    value={t('lock.locked')}
                    onPress={requestUnlock}
                />
            )}
            <Select
                row
                icon="timer-outline"
                label={t('lock.idle')}
                value={idleMinutes}
                options={options}
                onChange={setIdleMinutes}
            />
            {hasBiometrics() && (
                <SwitchRow
                    icon="finger-print-outline"
                    title={t('unlock.remember')}
                    value={remembered}
                    onChange={remember}
                />
            )}
        </Section>
    );
}
