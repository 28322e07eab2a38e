import {HOUR} from '../../common/units.js';
import {forgetOldAttempts} from './attempts.js';
import {purgeClosedAccounts} from './deletion.js';
import {forgetOldInvitationCodes} from './invitationCodes.js';
import {forgetOldCodes} from './mailedCodes.js';
import {forgetIdleSessions} from './sessions.js';

async function forgetExpired(ctx) {
    await forgetOldAttempts(ctx);
    await forgetOldCodes(ctx);
    await forgetOldInvitationCodes(ctx);
    await forgetIdleSessions(ctx);
}

export default {
    name: 'accounts',
    timedWork: [
        {name: 'expired tokens', every: HOUR, run: forgetExpired},
        {name: 'purge', every: HOUR, run: purgeClosedAccounts},
    ],
};
