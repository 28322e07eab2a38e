import {useEffect} from 'react';
import {AppState} from 'react-native';
import {MINUTE, SECOND} from '@/common/units';
import {discardHandedFiles} from '@/helpers/files/handOver';
import {idleTime, noteActivity} from '@/helpers/keys/activity';
import {isUnlocked, openedKeys} from '@/helpers/keys/lock';
import {useAccount} from '@/hooks/useAccount';
import {useStored} from '@/hooks/useStored';
import {useLock} from './useLock';

const BROWSER_ACTIVITY = ['pointerdown', 'keydown', 'wheel'];

/** Minutes without a touch before the keys lock; with 0 they stay open until the app ends. */
export const useIdleMinutes = () => useStored('keys:idleMinutes', 30);

/** Locks after idle time, and when another device has replaced the key. */
export function useAutoLock() {
    const account = useAccount();
    const {unlocked, lock} = useLock();
    const [idleMinutes] = useIdleMinutes();
    const {publicKey} = account.user;

    useEffect(() => {
        if (isUnlocked(account) && openedKeys(account).publicKey !== publicKey) lock();
    }, [account, publicKey, lock]);

    useEffect(() => {
        if (!unlocked) return;
        noteActivity();
        const note = () => noteActivity();
        for (const event of BROWSER_ACTIVITY) globalThis.document?.addEventListener(event, note, true);
        return () => {
            for (const event of BROWSER_ACTIVITY) globalThis.document?.removeEventListener(event, note, true);
            // Attachments that were opened in other apps lie decrypted in the cache.
            discardHandedFiles();
        };
    }, [unlocked]);

    useEffect(() => {
        if (!unlocked || idleMinutes === 0) return;
        const lockIfIdle = () => idleTime() >= idleMinutes * MINUTE && lock();
        const timer = setInterval(lockIfIdle, 5 * SECOND);
        // Timers stand still in the background.
        const subscription = AppState.addEventListener('change', lockIfIdle);
        return () => {
            clearInterval(timer);
            subscription.remove();
        };
    }, [unlocked, idleMinutes, lock]);
}
