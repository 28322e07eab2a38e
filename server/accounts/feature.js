import {HOUR} from '../../common/units.js';
import {forgetOldAttempts} from './attempts.js';
import {forgetIdleSessions} from './sessions.js';

export default {
    name: 'accounts',
    timedWork: [
        {name: 'old attempts', every: HOUR, run: forgetOldAttempts},
        {name: 'idle sessions', every: HOUR, run: forgetIdleSessions},
    ],
};
