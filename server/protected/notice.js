import {buildMessage} from '../../common/mime/build.js';

const WORDS = {
    en: ({name, sender, link, day}) => ({
        subject: `${name} sent you a protected message`,
        lines: [
            `${sender} sent you a password-protected message. Open it here:`,
            link,
            `You need the password that the sender gave you. The link works until ${day}.`,
        ],
    }),
    fr: ({name, sender, link, day}) => ({
        subject: `${name} vous a envoyé un message protégé`,
        lines: [
            `${sender} vous a envoyé un message protégé par mot de passe. Ouvrez-le ici :`,
            link,
            `Il vous faut le mot de passe que l’expéditeur vous a donné. Le lien est valable jusqu’au ${day}.`,
        ],
    }),
    de: ({name, sender, link, day}) => ({
        subject: `${name} hat Ihnen eine geschützte Nachricht gesendet`,
        lines: [
            `${sender} hat Ihnen eine passwortgeschützte Nachricht gesendet. Hier können Sie sie öffnen:`,
            link,
            `Sie brauchen das Passwort, das Sie vom Absender erhalten haben. Der Link gilt bis zum ${day}.`,
        ],
    }),
};

/** The mail that a recipient gets in place of the message: who wrote, and the link. */
export function buildNotice(ctx, {from, to, messageId, date, token, expiresAt, language}) {
    const {subject, lines} = WORDS[language]({
        name: from.name || from.address,
        sender: from.name ? `${from.name} (${from.address})` : from.address,
        link: `${ctx.settings.publicUrl}/m/${token}`,
        day: expiresAt.toLocaleDateString(language, {dateStyle: 'long', timeZone: 'UTC'}),
    });
    const text = `${lines.join('\n\n')}\n`;
    return Buffer.from(buildMessage({from, to, subject, text, messageId, date}));
}
