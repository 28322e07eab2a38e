import {buildMessage} from '../../common/mime/build.js';
import {wordingFor} from '../texts.js';

/** The mail that a recipient gets in place of the message: who wrote, and the link. */
export function buildNotice(ctx, {from, to, messageId, date, token, expiresAt, locale: wanted}) {
    const {t, locale} = wordingFor(wanted);
    const subject = t('protected.subject', {name: from.name || from.address});
    const lines = [
        t('protected.open', {sender: from.name ? `${from.name} (${from.address})` : from.address}),
        `${ctx.settings.publicUrl}/m/${token}`,
        t('protected.password', {day: expiresAt.toLocaleDateString(locale, {dateStyle: 'long', timeZone: 'UTC'})}),
    ];
    const text = `${lines.join('\n\n')}\n`;
    return Buffer.from(buildMessage({from, to, subject, text, messageId, date}));
}
