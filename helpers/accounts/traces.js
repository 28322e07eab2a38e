// Removes what an account has left outside its own storage, however its sign-in ends. This needs no screen, since a
// phone's background check may be the first to hear that the sign-in was revoked.
import {announceReminders} from '../calendar/reminders';
import {discardTemporaryFiles} from '../files/files';
import {discardHandedFiles} from '../files/handOver';
import {forgetKeys} from '../keys/lock';
import {reportFailure} from '../notices';
import {withdrawNotifications} from '../notifications';
import {accountsState} from './accounts';

const removalsFor = (account) => [
    () => forgetKeys(account),
    () => announceReminders(account, []),
    () => withdrawNotifications(account.id),
    discardHandedFiles,
    discardTemporaryFiles,
];

accountsState.subscribe(({accounts}, before) => {
    const closed = before.accounts.filter((account) => !accounts.includes(account));
    closed.flatMap(removalsFor).forEach(reportFailure);
});
