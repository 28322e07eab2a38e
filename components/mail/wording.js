import i18next from 'i18next';
import {MINUTE} from '@/common/units';
import {isOutgoing, isSealed} from '@/helpers/mail/rows';

export const t = i18next.getFixedT(null, 'mail');

export const STAR_COLOR = '#E08600';

export const VIEW_ICONS = {
    inboxes: 'file-tray-stacked-outline',
    inbox: 'file-tray-outline',
    starred: 'star-outline',
    snoozed: 'time-outline',
    outbox: 'cloud-upload-outline',
    scheduled: 'calendar-outline',
    sent: 'paper-plane-outline',
    drafts: 'document-outline',
    archive: 'archive-outline',
    trash: 'trash-outline',
    spam: 'alert-circle-outline',
    none: 'folder-outline',
};

export const folderName = ({system, name}) => (system === 'none' ? name : t(`views.${system}`));

/** For a folder from `inTreeOrder`. */
export const folderPath = (folder) => [...folder.above, folder].map(folderName).join(' / ');

export function placeName({view, label, folder}) {
    if (view === 'folder') return folder?.name ?? '';
    return label?.name ?? t(`views.${view}`);
}

/** @param opened what the device has decrypted of the message, if anything */
export function subjectOf(message, opened) {
    const isReadable = opened || !isSealed(message) || (message.onDevice && message.subject);
    return isReadable ? (opened ?? message).subject || t('noSubject') : t('encryptedMessage');
}

export const senderOf = (message) => message.fromName || message.from || t('unknownSender');

/** Whom a row is from or, for the user's own mail, to. */
export function correspondentsOf(row) {
    if (isOutgoing(row)) {
        const recipients = [row.to, row.cc, row.bcc].find((addresses) => addresses?.length > 0) ?? [];
        return (
            recipients
                .slice(0, 10)
                .map((address) => row.names[address] || address)
                .join(', ') || t('noRecipients')
        );
    }
    const senders = row.thread?.senders ?? [];
    if (senders.length < 2) return senderOf(row);
    const shortName = ({address, name}) =>
        address === row.account.address ? t('me') : (name || address).split(/[\s,@]/)[0];
    return senders.map(shortName).join(', ');
}

/** The icon and name of how a message is encrypted. Only what is end to end earns the solid lock. */
export function sealOf(message) {
    if (message.protected) return {icon: 'key', color: 'success', label: t('seals.password')};
    if (message.storedEncrypted) return {icon: 'lock-closed-outline', color: 'muted', label: t('seals.stored')};
    // Every draft is stored encrypted, whichever way it will be sent.
    const isLocked = message.encrypted && message.status !== 'draft';
    return isLocked ? {icon: 'lock-closed', color: 'success', label: t('seals.endToEnd')} : null;
}

const STATUS_TONES = {draft: 'warning', queued: 'warning', scheduled: 'info', failed: 'error'};

/** The chip for how far the user's own mail has come. */
export function statusOf(message) {
    const status =
        message.status === 'queued' && Date.parse(message.sendAt) > Date.now() + MINUTE ? 'scheduled' : message.status;
    return isOutgoing(message) ? {label: t(`status.${status}`), tone: STATUS_TONES[status]} : null;
}
