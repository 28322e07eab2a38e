import sql from 'sql-template-tag';
import {Refusal} from '../../../common/errors.js';
import {DAY, HOUR, SECOND} from '../../../common/units.js';
import {countAttempt} from '../../accounts/attempts.js';
import {transact} from '../../storage/database.js';

/** Counts recipients against the user's daily limit. Those of a refused or rolled back send do not count. */
export function countRecipients(ctx, userId, added) {
    return transact(ctx, async (ctx) => {
        const own = await ctx.db.value(sql`select daily_recipients from users where id = ${userId}`);
        const limit = own ?? ctx.settings.dailyRecipients;
        const {count, resetsAt} = await countAttempt(ctx, ['recipients', userId], {window: DAY}, added);
        if (count <= limit) return;

        const wait = resetsAt - ctx.clock.now();
        const message = `You can write to ${limit} recipients a day. Try again in ${Math.ceil(wait / HOUR)} h.`;
        throw new Refusal(429, 'daily_limit', message, {limit, retryAfterSeconds: Math.ceil(wait / SECOND)});
    });
}
