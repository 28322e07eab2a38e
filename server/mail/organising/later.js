import {invalid} from '../../../common/errors.js';
import {MAX_MAIL_DELAY} from '../../../common/limits.js';

/** The time for a timed send or a snooze. One that passed while the phone was offline means now. */
export function timeAhead(ctx, instant) {
    const now = ctx.clock.now();
    const time = new Date(instant);
    if (time - now > MAX_MAIL_DELAY) throw invalid('too_far_ahead', 'Choose a time within the next five years.');
    return time > now ? time : now;
}
