import MailboxSummary from '@/components/mail/settings/MailboxSummary';
import {QueryState} from '@/components/ui';
import {useMailboxes} from '@/hooks/mail/useMailboxes';

export default function MailboxSection() {
    return (
        <QueryState query={useMailboxes()}>
            {(mailboxes) => mailboxes.map((mailbox) => <MailboxSummary key={mailbox.id} mailbox={mailbox} />)}
        </QueryState>
    );
}
