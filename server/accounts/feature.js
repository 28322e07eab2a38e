import {HOUR, SECOND} from '../../common/units.js';
import {forgetOldAttempts} from './attempts.js';
import {sendDueCodes} from './codeMail.js';
import {purgeClosedAccounts} from './deletion.js';
import {forgetOldInvitationCodes} from './invitationCodes.js';
import {CODE_MAIL, forgetOldCodes} from './mailedCodes.js';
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
        {name: CODE_MAIL, every: 5 * SECOND, run: sendDueCodes},
        {name: 'expired tokens', every: HOUR, run: forgetExpired},
        {name: 'purge', every: HOUR, run: purgeClosedAccounts},
    ],
};
