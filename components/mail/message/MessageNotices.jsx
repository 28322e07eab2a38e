import {useTranslation} from 'react-i18next';
import {cancelSend} from '@/components/compose/outboxActions';
import ProtectedLinks from '@/components/keys/ProtectedLinks';
import {Banner} from '@/components/ui';
import {formatDateTime} from '@/helpers/format';
import {refreshMail} from '@/helpers/mail/queries';
import {isOutgoing} from '@/helpers/mail/rows';
import {useCanWrite} from '@/hooks/mail/useMailboxes';
import {useAccount} from '@/hooks/useAccount';
import {commandsFor} from '../commands';

const MOST_NAMED = 20;

const asLink = (command) => command && {label: command.label, onPress: command.onPress};

/** Why a message is where it is: in Spam, snoozed, or on its way. */
export default function MessageNotices({message, inSpam}) {
    const {t} = useTranslation('mail');
    const account = useAccount();
    const canWrite = useCanWrite(message.mailboxId);
    const commands = () => commandsFor([{...message, account}]);
    const {spamReason, snoozedUntil} = message;
    // Doubt about who sent it holds in every folder.
    const isDoubtful = spamReason === 'forged' || spamReason === 'policy';

    return (
        <>
            {(isDoubtful || inSpam) && (
                <Banner
                    tone="warning"
                    message={t(`spamReasons.${spamReason ?? 'moved'}`)}
                    action={inSpam && asLink(commands().spam)}
                />
            )}
            {Boolean(snoozedUntil) && (
                <Banner
                    tone="neutral"
                    icon="time-outline"
                    message={t('snooze.until', {time: formatDateTime(snoozedUntil)})}
                    action={asLink(commands().snooze)}
                />
            )}
            {isOutgoing(message) && <Delivery message={message} canWrite={canWrite} />}
            {message.protected && isOutgoing(message) && <ProtectedLinks messageId={message.id} readOnly={!canWrite} />}
        </>
    );
}

function Delivery({message: {id, status, sendAt, recipients}, canWrite}) {
    const {t} = useTranslation('mail');
    const account = useAccount();
    const troubled = recipients.filter((recipient) => recipient.status !== 'sent' && recipient.reason);
    const reasons = troubled.slice(0, MOST_NAMED).map(({address, reason}) => `${address}: ${reason}`);
    if (troubled.length > MOST_NAMED) reasons.push(t('delivery.others', {count: troubled.length - MOST_NAMED}));

    async function retry() {
        await account.api.post(`/messages/${id}/retry`);
        await refreshMail(account);
    }

    if (status === 'failed') {
        return (
            <Banner
                tone="error"
                title={t('delivery.failed')}
                message={reasons.join('\n')}
                action={canWrite && {label: t('retry'), onPress: retry}}
            />
        );
    }
    if (sendAt) {
        const action = canWrite && {label: t('delivery.cancel'), onPress: () => cancelSend(account, id)};
        return (
            <Banner
                icon="calendar-outline"
                message={t('delivery.leavesAt', {time: formatDateTime(sendAt)})}
                action={action}
            />
        );
    }
    return (
        status === 'queued' &&
        reasons.length > 0 && <Banner tone="warning" title={t('delivery.retrying')} message={reasons.join('\n')} />
    );
}
