import sql from 'sql-template-tag';
import {CODE_LIFETIME} from '../../common/limits.js';
import {MINUTE} from '../../common/units.js';
import {nextAttemptAt} from '../mail/sending/relay.js';
import {sendServiceMail} from '../mail/sending/serviceMail.js';
import {transact} from '../storage/database.js';
import {wordingFor} from '../texts.js';
import {unsealCode} from './mailedCodes.js';

function sendNextCode(ctx) {
    return transact(ctx, async (ctx) => {
        const due = await ctx.db.row(sql`
            select c.*, u.address as account from sign_in_codes c join users u on u.id = c.user_id
            where c.send_at <= ${ctx.clock.now()} limit 1 for update of c skip locked`);
        if (!due) return false;

        const {t} = wordingFor(due.locale);
        const {subject, use, otherwise} = t(`code.${due.purpose}`, {account: due.account, returnObjects: true});
        const validity = t('code.validity', {minutes: CODE_LIFETIME / MINUTE});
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
