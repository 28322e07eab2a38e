import sql from 'sql-template-tag';
import {CODE_LIFETIME} from '../../common/limits.js';
import {MINUTE} from '../../common/units.js';
import {nextAttemptAt} from '../mail/sending/relay.js';
import {sendServiceMail} from '../mail/sending/serviceMail.js';
import {transact} from '../storage/database.js';
import {unsealCode} from './mailedCodes.js';

const WORDING = {
    confirm: (account) => ({
        subject: 'Confirm your recovery address',
        use: `Enter this code in Letterlock to make this the recovery address of ${account}:`,
        otherwise: 'If you did not ask for this, ignore this mail.',
    }),
    reset: (account) => ({
        subject: 'Reset your Letterlock password',
        use: `Enter this code in Letterlock to choose a new password for ${account}:`,
        otherwise: 'If you did not ask for this, ignore this mail. Your password stays as it is.',
    }),
    second_step: (account) => ({
        subject: 'Your Letterlock sign-in code',
        use: `Enter this code to finish signing in as ${account}:`,
        otherwise: 'If this is not you, someone knows your password. Change it in Settings.',
    }),
};

function sendNextCode(ctx) {
    return transact(ctx, async (ctx) => {
        const due = await ctx.db.row(sql`
            select c.*, u.address as account from sign_in_codes c join users u on u.id = c.user_id
            where c.send_at <= ${ctx.clock.now()} limit 1 for update of c skip locked`);
        if (!due) return false;

        const {subject, use, otherwise} = WORDING[due.purpose](due.account);
        const validity = `It works once, for ${CODE_LIFETIME / MINUTE} minutes.`;
        const {sent} = await sendServiceMail(ctx, {
            to: due.address,
            subject,
            text: `${use}\n\n${unsealCode(ctx, due.sealedCode)}\n\n${validity} ${otherwise}\n`,
            key: due.sealedCode.toString('hex', 0, 12),
            date: new Date(due.expiresAt - CODE_LIFETIME),
        });
        await ctx.db.run(sql`
            update sign_in_codes
            set send_attempts = send_attempts + 1, send_at = ${sent ? null : nextAttemptAt(ctx, due.sendAttempts + 1)}
            where user_id = ${due.userId} and purpose = ${due.purpose}`);
        return true;
    });
}

export async function sendDueCodes(ctx, stopSignal) {
    while (!stopSignal.aborted && (await sendNextCode(ctx)));
}
