import {useTranslation} from 'react-i18next';
import RecoveryBanner from '@/components/keys/RecoveryBanner';
import SharedKeyNotice from '@/components/keys/SharedKeyNotice';
import {Banner} from '@/components/ui';
import {useUnsentRows} from '@/hooks/mail/useUnsentRows';
import {useAccount} from '@/hooks/useAccount';
import {goToList} from '../navigation';
import NotificationTip from '../NotificationTip';
import {VIEW_ICONS} from '../wording';

/** What an Inbox has to say above its first row. */
export default function ListNotices({place: {view, mailbox}}) {
    if (view !== 'inbox' && view !== 'inboxes') return null;
    return (
        <>
            <OutboxNotice mailboxId={mailbox.id} />
            {mailbox.workspaceId ? <SharedKeyNotice resourceId={mailbox.id} /> : <RecoveryBanner />}
            {mailbox.notify && <NotificationTip dismissible />}
        </>
    );
}

function OutboxNotice({mailboxId}) {
    const {t} = useTranslation('mail');
    const account = useAccount();
    const unsent = useUnsentRows('outbox');
    const failed = unsent.filter(({status}) => status === 'failed').length;
    if (unsent.length === 0) return null;

    return (
        <Banner
            tone={failed > 0 ? 'error' : 'warning'}
            icon={VIEW_ICONS.outbox}
            message={failed > 0 ? t('outbox.failed', {count: failed}) : t('outbox.waiting', {count: unsent.length})}
            action={{
                label: t('views.outbox'),
                onPress: () => goToList(account, {mailbox: mailboxId, folder: 'outbox'}),
            }}
        />
    );
}
