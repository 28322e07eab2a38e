import {unanswered} from '@/helpers/api/errors';
import {requestUnlock} from '@/helpers/keys/lock';

/** Runs `work`, and asks for the passphrase only if that turns out to need it. */
export async function whenUnlocked(account, work) {
    try {
        return await work();
    } catch (error) {
        if (error.code !== 'keys_locked') throw error;
        if (!(await requestUnlock(account))) throw unanswered('cancelled');
        return work();
    }
}
